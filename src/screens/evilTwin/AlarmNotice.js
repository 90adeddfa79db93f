import {useNavigation} from '@react-navigation/native';

import Notice from '../../components/Notice';
import {
  describeConnection,
  describeSuspect,
} from '../../domain/evilTwin/describeSuspect';
import {
  findConnectedSuspect,
  getStrongestEvidence,
} from '../../domain/evilTwin/suspects';
import {useGetConnectionQuery} from '../../store/wifiQueries';

/** One alarm, as a notice that leads to its screen. */
const AlarmNotice = ({alarm}) => {
  const navigation = useNavigation();
  const {data: connection} = useGetConnectionQuery();
  const {trustedNetworkId, findingId, ssid, suspects} = alarm;
  const connectedSuspect = findConnectedSuspect(suspects, connection?.link);
  const suspect = connectedSuspect ?? suspects[0];
  const {headline, assessment, advice} = describeSuspect(
    suspect,
    ssid,
    suspect === connectedSuspect,
  );

  const isIgnored = alarm.status === 'ignored';

  const getMessage = () => {
    if (isIgnored) {
      return 'You ignored this';
    }
    if (findingId === null) {
      return `${advice} Picket couldn’t save the details. Free up some storage.`;
    }
    if (connectedSuspect) {
      return `${describeConnection(suspect, connection.link).label}. ${advice}`;
    }
    return connection?.isTrusted &&
      connection.trustedNetworkId === trustedNetworkId
      ? 'You are still on the one you trust'
      : assessment;
  };
  const openAlarm = () =>
    navigation.navigate('EvilTwinAlarm', {findingId}, {pop: true});

  return (
    <Notice
      tone={isIgnored ? 'neutral' : getStrongestEvidence(suspects[0]).severity}
      icon={isIgnored ? 'eye-off-outline' : 'alert'}
      title={headline}
      message={getMessage()}
      onPress={findingId === null ? undefined : openAlarm}
    />
  );
};

export default AlarmNotice;
