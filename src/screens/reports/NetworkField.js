import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {getNetworkName} from '../../domain/network/networkNames';
import {
  ALL_NETWORKS_LABEL,
  describeNetwork,
} from '../../domain/reports/reportLabels';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useGetReportNetworksQuery} from '../../store/reportQueries';
import {useGetConnectionQuery} from '../../store/wifiQueries';

const ALL_NETWORKS_CHOICE = {
  id: null,
  icon: 'earth',
  label: ALL_NETWORKS_LABEL,
  description: 'Every Wi-Fi you’ve joined',
};

const NetworkField = ({networkId, now, onChange}) => {
  const {data: networks = []} = useGetReportNetworksQuery();
  const {data: connection} = useGetConnectionQuery();
  const [sheet, showOptions] = useOptionSheet();

  const choices = [
    ALL_NETWORKS_CHOICE,
    ...networks.map(network => ({
      id: network.id,
      icon: 'wifi',
      label: getNetworkName(network.ssid),
      description: describeNetwork(network, {
        now,
        isConnected: network.id === connection?.networkId,
      }),
      isSelected: network.memberIds.includes(networkId),
    })),
  ];
  const selectedChoice =
    choices.find(choice => choice.isSelected) ?? ALL_NETWORKS_CHOICE;

  const showChoices = () =>
    showOptions({
      title: 'Report on',
      options: choices.map(choice => ({
        ...choice,
        key: choice.id,
        isSelected: choice === selectedChoice,
        onSelect: () => onChange(choice.id),
      })),
    });

  return (
    <>
      <SectionHeader title="Network" />
      <RowGroup>
        <ListRow
          icon={selectedChoice.icon}
          title={selectedChoice.label}
          subtitle={selectedChoice.description}
          hasChevron
          onPress={showChoices}
        />
      </RowGroup>
      <Footnote
        icon={networkId === null ? 'information-outline' : 'lock-outline'}>
        {networkId === null
          ? 'For a client, choose only their network.'
          : 'Other networks are left out. So are your own results, unless you tick them below.'}
      </Footnote>
      {sheet}
    </>
  );
};

export default NetworkField;
