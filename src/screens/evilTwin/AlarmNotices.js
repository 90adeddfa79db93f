import {useGetAlarmsQuery} from '../../store/evilTwinQueries';
import AlarmNotice from './AlarmNotice';

const AlarmNotices = () => {
  const {data: alarms = []} = useGetAlarmsQuery();

  return alarms
    .filter(alarm => alarm.status === 'open')
    .map(alarm => <AlarmNotice key={alarm.trustedNetworkId} alarm={alarm} />);
};

export default AlarmNotices;
