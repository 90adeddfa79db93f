import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import {
  describeAlarmStatus,
  describeNetworkStatus,
} from '../../domain/evilTwin/describeAlarmStatus';
import {getStrongestEvidence} from '../../domain/evilTwin/suspects';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useAlarm} from './useAlarm';
import {useAlarmHealth} from './useAlarmHealth';
import {useAlarmToggle} from './useAlarmToggle';

const getIconProps = (network, alarm, health) => {
  if (alarm?.status === 'open') {
    return {
      icon: 'wifi-strength-3-alert',
      tone: getStrongestEvidence(alarm.suspects[0]).severity,
    };
  }
  const {tone} = describeAlarmStatus(network.evilTwinAlarm, health);
  return {icon: tone === 'pass' ? 'wifi-check' : 'wifi', tone};
};

/** A trusted network with its state and its alarm toggle. */
const TrustedNetworkRow = ({network}) => {
  const navigation = useNavigation();
  const now = useNow();
  const health = useAlarmHealth();
  const alarm = useAlarm(network.id);
  const [permissionDialog, setAlarmEnabled] = useAlarmToggle(network.id);
  const name = formatSsid(network.ssid);

  return (
    <>
      <ListRow
        {...getIconProps(network, alarm, health)}
        title={name}
        subtitle={describeNetworkStatus({network, alarm, health, now})}
        control={
          <Toggle
            label={`Evil-twin alarm for ${name}`}
            value={network.evilTwinAlarm}
            onChange={setAlarmEnabled}
          />
        }
        onPress={() =>
          navigation.navigate('TrustedNetwork', {trustedNetworkId: network.id})
        }
      />
      {permissionDialog}
    </>
  );
};

export default TrustedNetworkRow;
