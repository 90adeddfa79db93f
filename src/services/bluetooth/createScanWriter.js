import pLimit from 'p-limit';

import {splitIntoBlocks} from '../../domain/collections/splitIntoBlocks';
import {upsertBluetoothDevices} from '../../storage/bluetooth/bluetoothDeviceRepository';
import {upsertBluetoothScan} from '../../storage/bluetooth/bluetoothScanRepository';

// Serializing thousands of devices at once would block the JavaScript thread.
const BATCH_SIZE = 200;

/** Returns `saveDevices(devices)`, which writes those changed since its last success. */
export const createScanWriter = ({database, clock}, {id, type}) => {
  const enqueue = pLimit(1);
  // Devices are immutable, so a changed device is a new object.
  const savedDevices = new WeakSet();

  const saveDevices = async devices => {
    if (devices.length === 0) {
      return;
    }
    const changedDevices = devices.filter(device => !savedDevices.has(device));
    await database.runTransaction(async transaction => {
      await upsertBluetoothScan(transaction, {
        id,
        type,
        updatedAt: clock.now(),
        deviceCount: devices.length,
      });
      for (const batch of splitIntoBlocks(changedDevices, BATCH_SIZE)) {
        await upsertBluetoothDevices(transaction, id, batch);
      }
    });
    changedDevices.forEach(device => savedDevices.add(device));
  };

  return devices => enqueue(saveDevices, devices);
};
