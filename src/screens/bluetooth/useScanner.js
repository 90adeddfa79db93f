import {useNavigationState} from '@react-navigation/native';
import {useEffect} from 'react';

import {SECOND_MS} from '../../domain/time/units';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {
  useGetBluetoothObstacleQuery,
  useGetLatestBluetoothScanQuery,
} from '../../store/bluetoothQueries';
import {useLiveState} from '../../store/liveSlice';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
// A device's screen charts its live signal, so the scan continues beneath it.
const SCANNING_ROUTES = ['Bluetooth', 'BluetoothDevice'];

/**
 * Controls scans of `type`, and stops one when the user leaves or an obstacle appears.
 * @returns {object} `scan` is the live scan, or else the latest stored one, or null.
 *   `query` is for a `QueryView`, and has data once `scan` and `obstacle` are known.
 */
export const useScanner = type => {
  const {bluetooth} = useServices();
  const isActive = useIsScreenActive();
  const isScannerVisible = useNavigationState(({routes, index}) =>
    SCANNING_ROUTES.includes(routes[index].name),
  );
  const liveScan = useLiveState('bluetooth');
  const storedQuery = useGetLatestBluetoothScanQuery(type);
  // Quick settings change Bluetooth and location without leaving the app.
  const obstacleQuery = useGetBluetoothObstacleQuery(type, {
    pollingInterval: isActive ? POLL_INTERVAL_MS : 0,
  });
  const [startScan] = useCommand(() => bluetooth.runScan(type));

  const obstacle = obstacleQuery.currentData;
  const canScan = isScannerVisible && obstacle === null;
  useEffect(() => {
    if (!canScan) {
      return undefined;
    }
    return () => {
      bluetooth.stopScan();
    };
  }, [bluetooth, canScan, type]);

  const scan = liveScan?.type === type ? liveScan : storedQuery.currentData;
  return {
    type,
    scan,
    obstacle,
    query:
      obstacle === undefined
        ? {...obstacleQuery, data: undefined}
        : {...storedQuery, data: scan},
    startScan,
    stopScan: bluetooth.stopScan,
  };
};
