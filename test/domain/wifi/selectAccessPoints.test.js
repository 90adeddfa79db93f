import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {buildAccessPoints} from '../../../src/domain/wifi/accessPoints';
import {selectAccessPoints} from '../../../src/domain/wifi/selectAccessPoints';

const ACCESS_POINTS = buildAccessPoints(
  [
    ['Flat 10', '3c:84:6a:1f:20:b4', CAPABILITIES.wpa3, 2412, -60],
    [null, '02:00:5e:00:53:01', null, 5180, -40],
    ['flat 2', '02:00:5e:00:53:02', CAPABILITIES.open, 2437, -80],
  ].map(([ssid, bssid, capabilities, frequencyMhz, rssi]) => ({
    ssid,
    bssid,
    capabilities,
    frequencyMhz,
    rssi,
  })),
);

const selectNames = options =>
  selectAccessPoints(ACCESS_POINTS, options).map(({ssid}) => ssid);

it.each([
  ['signal', [null, 'Flat 10', 'flat 2']],
  ['name', ['flat 2', 'Flat 10', null]],
  ['channel', ['Flat 10', 'flat 2', null]],
  ['security', ['flat 2', 'Flat 10', null]],
])('sorts by %s', (sortKey, expected) => {
  expect(selectNames({sortKey})).toEqual(expected);
});

it.each([
  [' FLAT ', ['Flat 10', 'flat 2']],
  ['3C-84-6A', ['Flat 10']],
  ['tplink', ['Flat 10']],
  ['open', ['flat 2']],
  ['hidden', [null]],
])('finds %j', (query, expected) => {
  expect(selectNames({query})).toEqual(expected);
});
