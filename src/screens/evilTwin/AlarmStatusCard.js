import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {
  describeAlarmStatus,
  describeLastCheck,
} from '../../domain/evilTwin/describeAlarmStatus';
import {formatCount} from '../../domain/text/numberFormat';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useGetTrustedNetworksQuery} from '../../store/evilTwinQueries';
import {useGetHardwareQuery} from '../../store/systemQueries';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import {useAlarmHealth} from './useAlarmHealth';

const buildInvitation = ssid => ({
  icon: 'shield-alert-outline',
  tone: 'medium',
  title: 'Turn on the evil-twin alarm',
  subtitle: `Trust ${ssid ? formatSsid(ssid) : 'your Wi-Fi'} to be told about copies`,
});

const buildSubtitle = (watchedNetworks, health, now) => {
  if (watchedNetworks.length === 0) {
    return 'Turn it on for a trusted network';
  }
  const networkNames =
    watchedNetworks.length === 1
      ? formatSsid(watchedNetworks[0].ssid)
      : formatCount(watchedNetworks.length, 'network');
  return (
    health?.obstacles[0]?.title ??
    `${networkNames} · ${describeLastCheck(health, now)}`
  );
};

const buildStatus = (networks, health, now) => {
  const watchedNetworks = networks.filter(network => network.evilTwinAlarm);
  const {icon, tone, title} = describeAlarmStatus(
    watchedNetworks.length > 0,
    health,
  );
  return {
    icon,
    tone,
    title,
    subtitle: buildSubtitle(watchedNetworks, health, now),
  };
};

/** Home's invitation to trust a network, and afterwards the alarm's health. */
const AlarmStatusCard = () => {
  const navigation = useNavigation();
  const now = useNow();
  const health = useAlarmHealth();
  const {data: hardware} = useGetHardwareQuery();
  const {data: networks} = useGetTrustedNetworksQuery();
  const {data: connection} = useGetConnectionQuery();
  if (!networks || !hardware?.hasWifi) {
    return null;
  }

  const rowProps =
    networks.length === 0
      ? buildInvitation(connection?.link?.ssid)
      : buildStatus(networks, health, now);
  const openTrustedTab = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Wifi', params: {tab: 'trusted'}},
      {pop: true},
    );

  return (
    <RowGroup>
      <ListRow {...rowProps} hasChevron onPress={openTrustedTab} />
    </RowGroup>
  );
};

export default AlarmStatusCard;
