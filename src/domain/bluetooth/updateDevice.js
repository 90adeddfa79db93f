import {toHex} from '@exodus/bytes/hex.js';

import {SECOND_MS} from '../time/units';
import {findMaker, guessDeviceKind} from './identifyDevice';

const READING_INTERVAL_MS = 2 * SECOND_MS;
export const MAX_READING_COUNT = 60;
// Bounds a device that keeps advertising new identifiers.
export const MAX_ENTRY_COUNT = 32;

const SCALAR_FIELDS = [
  'name',
  'txPower',
  'flags',
  'appearance',
  'deviceClass',
  'isConnectable',
  'isPaired',
];

export const createDevice = ({type, address, seenAt}) => ({
  type,
  address,
  rssi: null,
  firstSeenAt: seenAt,
  lastSeenAt: seenAt,
  signalHistory: [],
  serviceUuids: [],
  serviceData: [],
  manufacturerData: [],
  beacons: [],
  malformed: false,
});

// Sorted by `key`, so that frames sent in rotation keep their order on screen.
const mergeEntries = (entries, newEntries, key) =>
  [
    ...entries.filter(
      entry => !newEntries.some(newEntry => newEntry[key] === entry[key]),
    ),
    ...newEntries,
  ]
    .slice(-MAX_ENTRY_COUNT)
    .sort(
      (first, second) =>
        Number(first[key] > second[key]) - Number(first[key] < second[key]),
    );

const encodeManufacturerBlock = ({companyId, dataHex}) =>
  toHex(Uint8Array.of(companyId & 0xff, companyId >> 8)) + dataHex;

/** Adds `facts` from `parseScanResult`. One packet rarely holds them all, so earlier ones stay. */
export const mergeFacts = (device, facts) => {
  const serviceUuids = new Set([
    ...device.serviceUuids,
    ...facts.serviceUuids,
    ...facts.serviceData.map(({uuid}) => uuid),
  ]);
  const merged = {
    ...device,
    serviceUuids: [...serviceUuids].slice(0, MAX_ENTRY_COUNT),
    serviceData: mergeEntries(device.serviceData, facts.serviceData, 'uuid'),
    manufacturerData: mergeEntries(
      device.manufacturerData,
      facts.manufacturerData,
      'companyId',
    ),
    beacons: mergeEntries(device.beacons, facts.beacons, 'format'),
    malformed: device.malformed || facts.malformed,
  };
  for (const field of SCALAR_FIELDS) {
    merged[field] = facts[field] ?? device[field] ?? null;
  }
  return {
    ...merged,
    kind: guessDeviceKind(merged),
    maker: findMaker(merged),
    manufacturerHex:
      merged.manufacturerData.map(encodeManufacturerBlock).join(' ') || null,
  };
};

/** Records a sighting. `rssi` is null if the radio gave none. */
export const addReading = (device, {rssi, seenAt}) => {
  const lastReading = device.signalHistory.at(-1);
  const isReadingDue =
    !lastReading || seenAt - lastReading.seenAt >= READING_INTERVAL_MS;
  return {
    ...device,
    rssi: rssi ?? device.rssi,
    lastSeenAt: seenAt,
    signalHistory:
      rssi !== null && isReadingDue
        ? [...device.signalHistory, {seenAt, rssi}].slice(-MAX_READING_COUNT)
        : device.signalHistory,
  };
};
