import {
  hasScanStarted,
  MAX_SCAN_DURATION_MS,
} from '../../domain/bluetooth/scanLimits';
import {createSharedRun} from '../concurrency/createSharedRun';
import {createRadio} from './createRadio';
import {executeScan, RadioError} from './executeScan';
import {getBluetoothObstacle} from './getBluetoothObstacle';

/** Runs one scan at a time. The live topic "bluetooth" holds the latest, also after it ends. */
export const createScanRunner = ({
  platform,
  database,
  clock,
  scans,
  onProgress,
  onRecordsChanged,
}) => {
  const radio = createRadio({platform, clock});
  const sharedRun = createSharedRun(() =>
    onRecordsChanged(['BluetoothScan', 'DeviceStatus']),
  );
  let liveScan = null;

  const publishScan = scan => {
    liveScan = scan;
    onProgress('bluetooth', scan);
  };

  const recordScan = async (type, runSignal) => {
    if (await getBluetoothObstacle(platform, type)) {
      return;
    }
    try {
      await scans.runScan(
        {kind: 'bluetooth', signal: runSignal},
        ({scanId, signal}) =>
          executeScan(
            {radio, database, clock, publishScan},
            {id: scanId, type, signal},
          ),
      );
    } catch (error) {
      if (!(error instanceof RadioError)) {
        throw error;
      }
    }
    // A scan that was stopped while it waited must not read as "No devices found".
    if (!hasScanStarted(liveScan)) {
      publishScan(null);
    }
  };

  /**
   * Scans with `type` ("ble" or "classic") unless an obstacle prevents it, and
   * resolves when the scan has ended. A call during a scan joins that scan.
   */
  const runScan = type =>
    sharedRun.startOrJoinRun(signal => {
      const timer = setTimeout(sharedRun.abortRun, MAX_SCAN_DURATION_MS);
      return recordScan(type, signal).finally(() => clearTimeout(timer));
    });

  /** Stops and forgets the live scan, so that screens read stored records again. */
  const clearLiveScan = async () => {
    await sharedRun.cancelRun();
    publishScan(null);
  };

  return {
    runScan,
    stopScan: sharedRun.cancelRun,
    clearLiveScan,
    getLiveScan: () => liveScan,
  };
};
