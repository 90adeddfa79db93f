import {useMemo} from 'react';

import {getBeaconKey} from '../../domain/evilTwin/suspects';
import {
  useGetAlarmsQuery,
  useGetTrustedNetworksQuery,
} from '../../store/evilTwinQueries';

/** Returns a function from `{ssid, bssid}` to "trusted", "suspect" or null. */
export const useAccessPointMarks = () => {
  const {data: networks} = useGetTrustedNetworksQuery();
  const {data: alarms} = useGetAlarmsQuery();

  return useMemo(() => {
    const marksByKey = new Map();
    for (const {ssid, knownBssids} of networks ?? []) {
      for (const bssid of knownBssids) {
        marksByKey.set(getBeaconKey({ssid, bssid}), 'trusted');
      }
    }
    for (const suspect of (alarms ?? []).flatMap(alarm => alarm.suspects)) {
      marksByKey.set(getBeaconKey(suspect), 'suspect');
    }
    return accessPoint => marksByKey.get(getBeaconKey(accessPoint)) ?? null;
  }, [networks, alarms]);
};
