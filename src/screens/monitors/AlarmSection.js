import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {useGetTrustedNetworksQuery} from '../../store/evilTwinQueries';
import TrustedNetworkRow from '../evilTwin/TrustedNetworkRow';

const AlarmSection = () => {
  const navigation = useNavigation();
  const {data: networks} = useGetTrustedNetworksQuery();
  if (!networks) {
    return null;
  }

  const openSurvey = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Wifi', params: {tab: 'networks'}},
      {pop: true},
    );

  return (
    <>
      <SectionHeader title="Evil-twin alarm" />
      <RowGroup>
        {networks.map(network => (
          <TrustedNetworkRow key={network.id} network={network} />
        ))}
        {networks.length === 0 && (
          <ListRow
            icon="shield-plus-outline"
            title="Trust a network"
            subtitle="Picket then warns you about copies of it"
            hasChevron
            onPress={openSurvey}
          />
        )}
      </RowGroup>
    </>
  );
};

export default AlarmSection;
