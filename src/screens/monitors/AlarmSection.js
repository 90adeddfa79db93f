import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import WatchObstacles from '../../components/WatchObstacles';
import {useGetTrustedNetworksQuery} from '../../store/evilTwinQueries';
import TrustedNetworkRow from '../evilTwin/TrustedNetworkRow';
import {useAlarmHealth} from '../evilTwin/useAlarmHealth';

/** The alarm switches, and the alarm's obstacles that are not among `listedObstacles`. */
const AlarmSection = ({listedObstacles}) => {
  const navigation = useNavigation();
  const health = useAlarmHealth();
  const {data: networks} = useGetTrustedNetworksQuery();
  if (!networks) {
    return null;
  }

  const hasEnabledAlarm = networks.some(network => network.evilTwinAlarm);
  const unlistedObstacles = (health?.obstacles ?? []).filter(({code}) =>
    listedObstacles.every(listed => listed.code !== code),
  );
  const openSurvey = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Wifi', params: {tab: 'networks'}},
      {pop: true},
    );

  return (
    <>
      <SectionHeader title="Evil-twin alarm" />
      {hasEnabledAlarm && <WatchObstacles obstacles={unlistedObstacles} />}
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
