import {State} from 'react-native-ble-plx';

import {getBleManager, runBleScan} from './bleScanner';

const STATE_TIMEOUT_MS = 3000;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];

// Core Bluetooth reports Unknown for a moment after the manager is created.
const waitForStableState = () =>
  new Promise(resolve => {
    const resolveState = state => {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    };
    const timer = setTimeout(
      () => resolveState(State.Unknown),
      STATE_TIMEOUT_MS,
    );
    const subscription = getBleManager().onStateChange(state => {
      if (!TRANSIENT_STATES.includes(state)) {
        resolveState(state);
      }
    }, true);
  });

// `rawScanRecord` is not the advertisement on iOS: it is these same fields as JSON.
const convertDevice = device => ({
  address: device.id,
  name: device.name,
  rssi: device.rssi,
  isConnectable: device.isConnectable,
  fields: {
    localName: device.localName,
    txPower: device.txPowerLevel,
    serviceUuids: [
      ...(device.serviceUUIDs ?? []),
      ...(device.overflowServiceUUIDs ?? []),
    ],
    serviceData: device.serviceData ?? {},
    manufacturerData: device.manufacturerData,
  },
});

export const bluetooth = {
  // In any other unusable state, the scan itself reports the cause.
  isEnabled: async () => (await waitForStableState()) !== State.PoweredOff,
  scanBle: ({signal, onResult}) =>
    runBleScan({
      // By default iOS reports each device once, which gives no signal history.
      scanOptions: {allowDuplicates: true},
      signal,
      onDevice: device => onResult(convertDevice(device)),
    }),
  discoverClassic: async () => 'unsupported',
};
