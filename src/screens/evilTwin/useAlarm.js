import {useGetAlarmsQuery} from '../../store/evilTwinQueries';

/** Returns the open or ignored alarm of a trusted network, or undefined. */
export const useAlarm = trustedNetworkId => {
  const {data: alarms} = useGetAlarmsQuery();
  return alarms?.find(alarm => alarm.trustedNetworkId === trustedNetworkId);
};
