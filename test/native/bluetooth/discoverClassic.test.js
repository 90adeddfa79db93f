import {DeviceEventEmitter, Platform} from 'react-native';

import {appState} from '../../../src/native/core/appState';
import {RNBluetoothClassic} from './bluetoothModules';

jest.replaceProperty(Platform, 'OS', 'android');
const {
  discoverClassic,
} = require('../../../src/native/bluetooth/discoverClassic');

const ADDRESS = '04:52:C7:3B:8E:10';
const SPEAKER = {
  name: 'Speaker',
  address: ADDRESS,
  id: ADDRESS,
  bonded: true,
  type: 'DUAL',
  deviceClass: {deviceClass: 0x414, majorClass: 0x400},
  extra: {rssi: -54},
};

/** Emits `devices` during a discovery, and waits past every timeout. */
const runDiscovery = async ({devices = [], isAborted = false} = {}) => {
  const controller = new AbortController();
  const results = [];
  const completion = discoverClassic({
    signal: controller.signal,
    onResult: result => results.push(result),
  });
  devices.forEach(device =>
    DeviceEventEmitter.emit('DEVICE_DISCOVERED', {device}),
  );
  if (isAborted) {
    controller.abort();
  }
  await jest.runAllTimersAsync();
  return {outcome: await completion, results};
};

beforeEach(() => jest.clearAllMocks());

it('reports a device once although its event fires twice', async () => {
  const {results} = await runDiscovery({devices: [SPEAKER, SPEAKER]});

  expect(results).toEqual([
    {
      address: ADDRESS,
      name: 'Speaker',
      rssi: -54,
      deviceClass: 0x414,
      isPaired: true,
    },
  ]);
});

it('reports a name that arrives only with the final list', async () => {
  RNBluetoothClassic.startDiscovery.mockResolvedValueOnce([SPEAKER]);

  const {results} = await runDiscovery({
    devices: [{...SPEAKER, name: ADDRESS}],
  });

  expect(results.at(-1)).toMatchObject({name: 'Speaker', deviceClass: 0x414});
});

it('omits devices that have only Low Energy', async () => {
  const devices = [{...SPEAKER, type: 'LOW_ENERGY'}];
  RNBluetoothClassic.startDiscovery.mockResolvedValueOnce(devices);

  expect(await runDiscovery({devices})).toEqual({
    outcome: 'completed',
    results: [],
  });
});

it('times out when the library never settles', async () => {
  expect((await runDiscovery()).outcome).toBe('timeout');
});

it('cancels the native discovery after an abort', async () => {
  await runDiscovery({isAborted: true});

  expect(RNBluetoothClassic.cancelDiscovery).toHaveBeenCalledTimes(1);
});

it('ends without a timer after an abort in the background', async () => {
  jest.spyOn(appState, 'isActive').mockReturnValueOnce(false);
  const controller = new AbortController();
  const completion = discoverClassic({
    signal: controller.signal,
    onResult: jest.fn(),
  });

  controller.abort();

  expect(await completion).toBe('cancelled');
});

it('is not completed when the adapter was switched off', async () => {
  RNBluetoothClassic.startDiscovery.mockResolvedValueOnce([]);
  RNBluetoothClassic.isBluetoothEnabled.mockResolvedValueOnce(false);

  expect((await runDiscovery()).outcome).toBe('adapter_off');
});

it.each([
  ['BLUETOOTH_NOT_ENABLED', 'adapter_off'],
  ['BLUETOOTH_IN_DISCOVERY', 'busy'],
  ['DISCOVERY_FAILED', 'failed'],
])('maps %s to %s', async (code, expectedOutcome) => {
  RNBluetoothClassic.startDiscovery.mockRejectedValueOnce({code});

  expect((await runDiscovery()).outcome).toBe(expectedOutcome);
});
