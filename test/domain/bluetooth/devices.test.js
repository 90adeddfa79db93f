import {
  buildAndroidResult,
  buildIosResult,
} from '../../../dev/fakes/bluetooth/advertisers';
import {
  ADVERTISERS,
  buildAdvertisers,
  CLASSIC_DEVICES,
  TRACKER,
} from '../../../dev/fakes/bluetooth/sampleDevices';
import {createDeviceTable} from '../../../src/domain/bluetooth/createDeviceTable';
import {
  orderByAddresses,
  searchDevices,
} from '../../../src/domain/bluetooth/deviceList';
import {MAX_DEVICE_COUNT} from '../../../src/domain/bluetooth/scanLimits';
import {
  MAX_ENTRY_COUNT,
  MAX_READING_COUNT,
} from '../../../src/domain/bluetooth/updateDevice';

const {anonymous, eddystone, headphones, iBeacon, sensor, watch} = ADVERTISERS;

const collectResults = (results, type = 'ble') => {
  const table = createDeviceTable(type);
  results.forEach((result, index) => table.addResult(result, index * 2000));
  return table.listDevices();
};
const collectDevices = advertisers =>
  collectResults(advertisers.map(buildAndroidResult));
const getNames = devices => devices.map(device => device.name);

describe('the order of devices', () => {
  it('is strongest first among those found together', () => {
    expect(getNames(collectDevices([sensor, watch]))).toEqual([
      watch.name,
      sensor.name,
    ]);
  });

  it('keeps a listed device ahead of a stronger one', () => {
    const table = createDeviceTable('ble');
    table.addResult(buildAndroidResult(sensor), 0);
    table.listDevices();

    table.addResult(buildAndroidResult(watch), 1000);

    expect(getNames(table.listDevices())).toEqual([sensor.name, watch.name]);
  });

  it('puts devices found after a sort last', () => {
    const devices = collectDevices([headphones, watch, sensor]);

    expect(getNames(orderByAddresses(devices, [devices[2].address]))).toEqual([
      sensor.name,
      headphones.name,
      watch.name,
    ]);
  });
});

describe('a device', () => {
  it('keeps its name when a later packet has none', () => {
    expect(
      getNames(collectDevices([watch, {...watch, name: undefined}])),
    ).toEqual([watch.name]);
  });

  it('collects Eddystone frames that are sent in rotation', () => {
    const [device] = collectDevices(Array(4).fill(eddystone));

    expect(device.beacons.map(({format}) => format)).toEqual([
      'eddystone_tlm',
      'eddystone_uid',
      'eddystone_url',
    ]);
  });

  it('keeps its signal when the radio reports an unknown one', () => {
    const [device] = collectDevices([watch, {...watch, rssi: 127}]);

    expect(device).toMatchObject({rssi: -57, signalHistory: [{rssi: -57}]});
  });

  it('has the same advertised data on iOS as on Android', () => {
    const [{name, txPower, serviceUuids, serviceData, manufacturerData}] =
      collectDevices([headphones]);

    expect(collectResults([buildIosResult(headphones)])).toMatchObject([
      {name, txPower, serviceUuids, serviceData, manufacturerData},
    ]);
  });

  it('maps the Classic library’s placeholders to null', () => {
    expect(collectResults([CLASSIC_DEVICES[3]], 'classic')).toMatchObject([
      {name: null, rssi: null},
    ]);
  });

  it('is identified by its Classic class and address', () => {
    expect(collectResults([CLASSIC_DEVICES[2]], 'classic')).toMatchObject([
      {kind: 'computer', maker: 'Dell'},
    ]);
  });

  it.each([
    ['headphones', 'Bose', headphones],
    ['wearable', 'Garmin', watch],
    ['beacon', null, iBeacon],
    ['tracker', 'Apple', TRACKER],
    ['tracker', 'Tile', {...anonymous, serviceIds: [0xfeed]}],
    ['unknown', 'Apple', {...anonymous, manufacturerHex: '4c0012020001'}],
    ['unknown', null, anonymous],
  ])('is identified as %s by %s', (kind, maker, advertiser) => {
    expect(collectDevices([advertiser])).toMatchObject([{kind, maker}]);
  });
});

describe('limits', () => {
  it('bounds the signal history', () => {
    expect(
      collectDevices(Array(600).fill(watch))[0].signalHistory,
    ).toHaveLength(MAX_READING_COUNT);
  });

  it('bounds the services of one device', () => {
    const advertisers = Array.from({length: 320}, (_, index) => ({
      ...watch,
      serviceIds: [0x2000 + index],
    }));

    expect(collectDevices(advertisers)[0].serviceUuids).toHaveLength(
      MAX_ENTRY_COUNT,
    );
  });

  it('bounds the number of devices', () => {
    expect(collectDevices(buildAdvertisers(MAX_DEVICE_COUNT + 1))).toHaveLength(
      MAX_DEVICE_COUNT,
    );
  });
});

it.each([' TRAIL ', 'D4-1F-62', 'garmin', 'heart rate', '0x180d'])(
  'finds a device by "%s"',
  query => {
    const devices = collectDevices(Object.values(ADVERTISERS));

    expect(getNames(searchDevices(devices, query))).toEqual([watch.name]);
  },
);
