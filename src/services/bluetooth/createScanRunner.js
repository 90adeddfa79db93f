import {
  hasScanStarted,
  MAX_SCAN_DURATION_MS,
} from '../../domain/bluetooth/scanLimits';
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
  let activeRun = null;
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
  const runScan = type => {
    if (activeRun === null) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), MAX_SCAN_DURATION_MS);
      const completion = recordScan(type, controller.signal).finally(() => {
        clearTimeout(timer);
        activeRun = null;
        onRecordsChanged(['BluetoothScan', 'DeviceStatus']);
      });
      activeRun = {controller, completion};
    }
    return activeRun.completion;
  };

  /** Never rejects: an error goes to the caller of `runScan`. */
  const stopScan = async () => {
    activeRun?.controller.abort();
    await Promise.allSettled([activeRun?.completion]);
  };

  /** Stops and forgets the live scan, so that screens read stored records again. */
  const clearLiveScan = async () => {
    await stopScan();
    publishScan(null);
  };

  return {runScan, stopScan, clearLiveScan, getLiveScan: () => liveScan};
};
