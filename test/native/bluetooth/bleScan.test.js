import {DeviceEventEmitter} from 'react-native';

import {BlePlx} from './bluetoothModules';

const android =
  require('../../../src/native/bluetooth/bluetooth.android').bluetooth;
const ios = require('../../../src/native/bluetooth/bluetooth.ios').bluetooth;

const clientCountAfterImport = BlePlx.createClient.mock.calls.length;

const emitDevice = device =>
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
const emitError = errorCode =>
  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({errorCode}), null]);

const startScan = adapter => {
  const controller = new AbortController();
  const results = [];
  const completion = adapter.scanBle({
    signal: controller.signal,
    onResult: result => results.push(result),
  });
  const cancelScan = () => {
    controller.abort();
    return completion;
  };
  return {results, completion, cancelScan};
};

beforeEach(() => jest.clearAllMocks());

it('creates no native client at import', () => {
  expect(clientCountAfterImport).toBe(0);
});

it.each([
  ['Android', android, {scanMode: 2, legacyScan: false}],
  ['iOS', ios, {allowDuplicates: true}],
])('asks %s for every advertisement', async (_, adapter, expectedOptions) => {
  await startScan(adapter).cancelScan();

  expect(BlePlx.startDeviceScan).toHaveBeenCalledWith(null, expectedOptions);
});

it('stops the radio after an abort', async () => {
  await startScan(android).cancelScan();

  expect(BlePlx.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('passes on the raw record on Android', async () => {
  const scan = startScan(android);

  emitDevice({id: 'C8:25:E1:6D:30:9B', rssi: -60, rawScanRecord: 'AgEG'});
  await scan.cancelScan();

  expect(scan.results).toMatchObject([
    {address: 'C8:25:E1:6D:30:9B', rssi: -60, recordBase64: 'AgEG'},
  ]);
});

it('passes on fields instead of the JSON record on iOS', async () => {
  const id = '10203040-5060-4070-8090-A0B0C0D0E0F0';
  const scan = startScan(ios);

  emitDevice({
    id,
    localName: 'Lamp',
    serviceUUIDs: null,
    serviceData: null,
    rawScanRecord: btoa('{"localName":"Lamp"}'),
  });
  await scan.cancelScan();

  expect(scan.results).toEqual([
    {
      address: id,
      fields: {localName: 'Lamp', serviceUuids: [], serviceData: {}},
    },
  ]);
});

it.each([
  [100, 'unsupported'],
  [101, 'unauthorized'],
  [102, 'adapter_off'],
  [600, 'failed'],
  [601, 'location_off'],
])('maps error code %i to %s', async (errorCode, expectedOutcome) => {
  const scan = startScan(android);

  emitError(errorCode);

  expect(await scan.completion).toBe(expectedOutcome);
});

it('removes its listener after a failure', async () => {
  const scan = startScan(android);
  emitError(600);
  await scan.completion;

  emitDevice({id: 'C8:25:E1:6D:30:9B'});

  expect(scan.results).toEqual([]);
});

it('waits for Core Bluetooth to leave the Unknown state', async () => {
  BlePlx.state.mockResolvedValueOnce('Unknown');
  const isEnabled = ios.isEnabled();
  await jest.advanceTimersByTimeAsync(100);

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

  expect(await isEnabled).toBe(false);
});
