import {
  countOtherScansWithAddress,
  deleteBluetoothDevice,
  getBluetoothDevice,
  getBluetoothDevices,
} from '../../storage/bluetooth/bluetoothDeviceRepository';
import {
  deleteBluetoothScans,
  getBluetoothScan,
  getBluetoothScans,
  getLatestBluetoothScan,
  recountBluetoothDevices,
} from '../../storage/bluetooth/bluetoothScanRepository';
import {deleteScan} from '../../storage/core/scanRepository';
import {createScanRunner} from './createScanRunner';
import {getBluetoothObstacle} from './getBluetoothObstacle';

/** Bluetooth scans and their history. A device's `key` is `{scanId, address}`. */
export const createBluetoothServices = context => {
  const {platform, database, onRecordsChanged} = context;
  const runner = createScanRunner(context);
  let unsubscribeFromAppState = null;

  const attachDevices = async scan =>
    scan && {...scan, devices: await getBluetoothDevices(database, scan.id)};

  const deleteRecords = async operation => {
    await runner.clearLiveScan();
    await database.runTransaction(operation);
    onRecordsChanged(['BluetoothScan', 'Scan']);
  };

  const deleteDevice = key =>
    deleteRecords(async transaction => {
      await deleteBluetoothDevice(transaction, key);
      await recountBluetoothDevices(transaction, key.scanId);
      const scan = await getBluetoothScan(transaction, key.scanId);
      if (scan?.deviceCount === 0) {
        await deleteScan(transaction, key.scanId);
      }
    });

  // The scan service has already purged the stored rows, by cascade.
  const purgeRecordsBefore = async cutoffTime => {
    const liveScan = runner.getLiveScan();
    if (liveScan && liveScan.startedAt < cutoffTime) {
      await runner.clearLiveScan();
    }
    onRecordsChanged(['BluetoothScan']);
  };

  const start = () => {
    unsubscribeFromAppState = platform.appState.subscribe(isActive => {
      if (!isActive) {
        runner.stopScan();
      }
    });
  };

  const stop = () => {
    unsubscribeFromAppState?.();
    return runner.clearLiveScan();
  };

  return {
    bluetooth: {
      getObstacle: type => getBluetoothObstacle(platform, type),
      runScan: runner.runScan,
      stopScan: runner.stopScan,
      getScan: async id => attachDevices(await getBluetoothScan(database, id)),
      getLatestScan: async type =>
        attachDevices(await getLatestBluetoothScan(database, type)),
      getScanSummaries: limit => getBluetoothScans(database, limit),
      getDevice: key => getBluetoothDevice(database, key),
      countOtherScans: key => countOtherScansWithAddress(database, key),
      deleteDevice,
      deleteScan: id =>
        deleteRecords(transaction => deleteScan(transaction, id)),
      deleteAllScans: () => deleteRecords(deleteBluetoothScans),
      purgeRecordsBefore,
      start,
      stop,
    },
  };
};
