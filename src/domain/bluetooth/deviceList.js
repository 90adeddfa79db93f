import {memoize} from '../collections/memoize';
import {createSearchMatcher} from '../text/search';
import {SECOND_MS} from '../time/units';
import {formatUuid, UNNAMED_LABEL} from './bluetoothLabels';
import {DEVICE_KINDS} from './deviceKinds';
import {findServiceName} from './serviceNames';

const STALE_AFTER_MS = 20 * SECOND_MS;
const UNKNOWN_RSSI_RANK = -128;

export const DEVICE_FILTERS = {
  all: {label: 'All', isMatch: () => true},
  named: {label: 'Named', isMatch: device => device.name !== null},
  trackers: {label: 'Trackers', isMatch: device => device.kind === 'tracker'},
  beacons: {label: 'Beacons', isMatch: device => device.kind === 'beacon'},
};

export const sortBySignal = devices =>
  [...devices].sort(
    (first, second) =>
      (second.rssi ?? UNKNOWN_RSSI_RANK) - (first.rssi ?? UNKNOWN_RSSI_RANK),
  );

/** Puts `devices` in the order of `addresses`. Other devices follow in their own order. */
export const orderByAddresses = (devices, addresses) => {
  const indexes = new Map(addresses.map((address, index) => [address, index]));
  const getIndex = device => indexes.get(device.address) ?? addresses.length;
  return [...devices].sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
};

const buildSearchText = device =>
  [
    device.name ?? UNNAMED_LABEL,
    device.address,
    device.maker,
    device.manufacturerHex,
    DEVICE_KINDS[device.kind].label,
    ...device.serviceUuids.map(formatUuid),
    ...device.serviceUuids.map(findServiceName),
  ].join(' ');

// Devices are immutable, and every keystroke searches the same ones again.
const getSearchText = memoize(buildSearchText, new WeakMap());

export const searchDevices = (devices, query) => {
  if (query === '') {
    return devices;
  }
  const isMatch = createSearchMatcher(query);
  return devices.filter(device => isMatch([getSearchText(device)]));
};

/** True for a BLE device that had stopped advertising at `time`. Classic devices answer only once. */
export const isStaleDevice = (device, time) =>
  device.type === 'ble' && time - device.lastSeenAt > STALE_AFTER_MS;
