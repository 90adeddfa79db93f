import BluetoothClassic from 'react-native-bluetooth-classic';

import {appState} from '../core/appState';
import {raceWithTimeout} from '../core/raceWithTimeout';

// An inquiry takes about 12 s, and name requests follow it. The library
// ignores a failed start, and its promise then never settles.
const DISCOVERY_TIMEOUT_MS = 30000;
const CANCELLATION_TIMEOUT_MS = 1000;

const ERROR_OUTCOMES = {
  BLUETOOTH_NOT_ENABLED: 'adapter_off',
  BLUETOOTH_IN_DISCOVERY: 'busy',
};

const runDiscovery = async onDevice => {
  try {
    // A name that Android resolved after the device's event is only in this list.
    const devices = await BluetoothClassic.startDiscovery();
    devices.forEach(device => onDevice(device));
    // Switching the adapter off also ends a discovery normally.
    return (await BluetoothClassic.isBluetoothEnabled())
      ? 'completed'
      : 'adapter_off';
  } catch (error) {
    return ERROR_OUTCOMES[error.code] ?? 'failed';
  }
};

// The library refuses a new discovery until Android confirms the end of this one.
// cancelDiscovery rejects if the adapter is off, when nothing is left to cancel.
const cancelDiscovery = discovery =>
  raceWithTimeout(
    [Promise.allSettled([BluetoothClassic.cancelDiscovery(), discovery])],
    CANCELLATION_TIMEOUT_MS,
  );

const convertDevice = device => ({
  address: device.address,
  name: device.name,
  rssi: device.extra.rssi,
  deviceClass: device.deviceClass?.deviceClass ?? null,
  isPaired: device.bonded,
});

/** Runs one discovery and resolves with a `ScanOutcome`. A device is reported again if its name changes. */
export const discoverClassic = async ({signal, onResult}) => {
  if (signal.aborted) {
    return 'cancelled';
  }
  const namesByAddress = new Map();
  const reportDevice = device => {
    // The library emits each device twice, and includes those with no Classic radio.
    const isRepeated = namesByAddress.get(device.address) === device.name;
    if (!isRepeated && device.type !== 'LOW_ENERGY') {
      namesByAddress.set(device.address, device.name);
      onResult(convertDevice(device));
    }
  };
  const subscription = BluetoothClassic.onDeviceDiscovered(event =>
    reportDevice(event.device),
  );
  const cancellation = new Promise(resolve => {
    signal.addEventListener('abort', () => resolve('cancelled'));
  });
  const discovery = runDiscovery(reportDevice);

  const outcome = await raceWithTimeout(
    [discovery, cancellation],
    DISCOVERY_TIMEOUT_MS,
  );
  subscription.remove();
  const isInterrupted = outcome === 'cancelled' || outcome === 'timeout';
  // In the background the library has already cancelled, without settling
  // `discovery`, and no timer would fire to end the wait.
  if (isInterrupted && appState.isActive()) {
    await cancelDiscovery(discovery);
  }
  return outcome;
};
