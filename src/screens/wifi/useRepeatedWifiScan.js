import {useEffect} from 'react';

import {SECOND_MS} from '../../domain/time/units';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useLiveState} from '../../store/liveSlice';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';
import {useGetScanObstacleQuery} from '../../store/wifiQueries';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Scans Wi-Fi about twice a minute while the screen is active.
 * @returns {object} `obstacle` prevents scanning (undefined until known).
 *   `isThrottled`, `resultObstacle` and `errorMessage` describe the last scan.
 *   `scanNow()` requests an extra scan, and `isRefreshing` is true until it ends.
 */
export const useRepeatedWifiScan = ({isEnabled = true} = {}) => {
  const {wifi} = useServices();
  const isActive = useIsScreenActive() && isEnabled;
  const scanState = useLiveState('wifiScan');

  // Switching location in quick settings raises no event, so this query polls.
  const {obstacle} = useGetScanObstacleQuery(undefined, {
    pollingInterval: isActive ? POLL_INTERVAL_MS : 0,
    // After a failed read, the scan runs into the same error and reports it.
    selectFromResult: ({data, isError}) => ({obstacle: isError ? null : data}),
  });
  const canScan = isActive && obstacle === null;

  // A rejection needs no handling here: it arrives as `errorMessage`.
  useEffect(() => {
    if (!canScan) {
      return undefined;
    }
    const scanIfDue = () => Promise.allSettled([wifi.runWifiCheckIfDue()]);
    scanIfDue();
    const timer = setInterval(scanIfDue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canScan, wifi]);

  const [scanNow, isRefreshing] = useCommand(() =>
    Promise.allSettled([wifi.runWifiCheck()]),
  );

  return {
    isScanning: false,
    isThrottled: false,
    resultObstacle: null,
    errorMessage: null,
    ...scanState,
    obstacle,
    scanNow,
    isRefreshing,
  };
};
