import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  IP_SETTING_LABELS,
  readIpSettings,
} from '../../domain/evilTwin/ipBaseline';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useCommand} from '../../store/useCommand';
import {useGetConnectionQuery} from '../../store/wifiQueries';

const buildRows = ipSettings =>
  Object.entries(IP_SETTING_LABELS).map(([name, label]) => ({
    label,
    value: ipSettings[name].join(', ') || 'Not reported',
    isMonospace: ipSettings[name].length > 0,
  }));

const formatSettings = ipSettings =>
  buildRows(ipSettings)
    .map(({label, value}) => `${label}: ${value}`)
    .join('\n');

/** The expected gateway, DHCP server and DNS, which the user can replace while connected. */
const IpBaselineSection = ({network}) => {
  const {data: connection} = useGetConnectionQuery();
  const [dialog, requestConfirmation] = useConfirmation();
  const currentText = formatSettings(readIpSettings(connection?.link));
  const canUpdate =
    connection?.trustedNetworkId === network.id &&
    connection.isTrusted &&
    currentText !== formatSettings(network.ipBaseline);

  const [updateBaseline] = useCommand(async ({trustedNetworks}) => {
    const isConfirmed = await requestConfirmation({
      icon: 'ip-network-outline',
      title: 'Expect the current settings?',
      message: `${currentText}\n\nDo this only if you know that they are right.`,
      confirmLabel: 'Update',
    });
    if (isConfirmed) {
      await trustedNetworks.resetIpBaseline({
        id: network.id,
        link: connection.link,
      });
    }
  });

  return (
    <>
      <SectionHeader
        title="Expected settings"
        actionLabel={canUpdate && 'Update'}
        onAction={updateBaseline}
      />
      <RowGroup>
        {buildRows(network.ipBaseline).map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
      {dialog}
    </>
  );
};

export default IpBaselineSection;
