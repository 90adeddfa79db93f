import {BleErrorCode, BleManager} from 'react-native-ble-plx';

const ERROR_OUTCOMES = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.BluetoothPoweredOff]: 'adapter_off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

let manager = null;

/** Lazy, because the constructor crashes on Android without Bluetooth and prompts on iOS. */
export const getBleManager = () => {
  manager ??= new BleManager();
  return manager;
};

/** Scans until `signal` aborts or the scan fails, and resolves with a `ScanOutcome`. */
export const runBleScan = async ({scanOptions, signal, onDevice}) => {
  if (signal.aborted) {
    return 'cancelled';
  }
  const outcome = await new Promise(resolve => {
    const handleError = error =>
      resolve(ERROR_OUTCOMES[error.errorCode] ?? 'failed');

    signal.addEventListener('abort', () => resolve('cancelled'));
    // A failed start usually resolves, and reports its error to the listener.
    getBleManager()
      .startDeviceScan(null, scanOptions, (error, device) =>
        error ? handleError(error) : onDevice(device),
      )
      .catch(handleError);
  });
  // After a failure too, since only this call removes the listener.
  await getBleManager().stopDeviceScan();
  return outcome;
};
