import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {revealSsid} from '../../domain/evilTwin/accessPointLabels';
import {formatCount} from '../../domain/text/numberFormat';
import {useDeletion} from '../../hooks/useDeletion';

const ApprovedLookalikes = ({network}) => {
  const [dialog, confirmRemoval] = useDeletion(
    {
      title: 'Stop allowing this name?',
      message: 'If Picket sees it again, it will raise the alarm.',
      confirmLabel: 'Remove',
    },
    ({trustedNetworks}, ssid) =>
      trustedNetworks.removeLookalike({id: network.id, ssid}),
  );
  const ssids = network.approvedLookalikes.map(({ssid}) => ssid);

  const renderRow = ssid => {
    const name = revealSsid(ssid, network.ssid);
    const count = ssids.filter(other => other === ssid).length;
    return (
      <ListRow
        key={ssid}
        title={name}
        subtitle={formatCount(count, 'access point')}
        control={
          <IconButton
            icon="close"
            label={`Stop allowing ${name}`}
            onPress={() => confirmRemoval(ssid)}
          />
        }
      />
    );
  };

  return (
    <>
      <SectionHeader title="Similar names you allowed" />
      <RowGroup>{[...new Set(ssids)].map(renderRow)}</RowGroup>
      {dialog}
    </>
  );
};

export default ApprovedLookalikes;
