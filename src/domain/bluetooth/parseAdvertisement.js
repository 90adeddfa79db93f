import {toHex} from '@exodus/bytes/hex.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {createDataView} from '../binary/bytes';
import {parseBeacons} from './parseBeacons';
import {expandUuid} from './uuids';

// Bluetooth Assigned Numbers, 2.3 "Common Data Types".
const FLAGS_TYPE = 0x01;
const SHORTENED_NAME_TYPE = 0x08;
const COMPLETE_NAME_TYPE = 0x09;
const TX_POWER_TYPE = 0x0a;
const APPEARANCE_TYPE = 0x19;
const MANUFACTURER_DATA_TYPE = 0xff;
// The size of a UUID, by data type.
const SERVICE_LIST_UUID_BYTES = {
  0x02: 2,
  0x03: 2,
  0x04: 4,
  0x05: 4,
  0x06: 16,
  0x07: 16,
};
const SERVICE_DATA_UUID_BYTES = {0x16: 2, 0x20: 4, 0x21: 16};

export const COMPANY_ID_BYTES = 2;

const MIN_DATA_BYTES = {
  ...SERVICE_DATA_UUID_BYTES,
  [TX_POWER_TYPE]: 1,
  [APPEARANCE_TYPE]: 2,
  [MANUFACTURER_DATA_TYPE]: COMPANY_ID_BYTES,
};

// Core Specification, Vol 3, Part C, 11: a structure is a length, a type and data.
const splitStructures = bytes => {
  const structures = [];
  let offset = 0;
  while (offset < bytes.length) {
    const endOffset = offset + 1 + bytes[offset];
    if (endOffset > bytes.length) {
      return {structures, isTruncated: true};
    }
    // A zero length is padding, which the scan response may follow.
    if (bytes[offset] > 0) {
      structures.push({
        type: bytes[offset + 1],
        data: bytes.subarray(offset + 2, endOffset),
      });
    }
    offset = endOffset;
  }
  return {structures, isTruncated: false};
};

const isTooShort = ({type, data}) => data.length < (MIN_DATA_BYTES[type] ?? 0);

const hasPartialUuid = ({type, data}) =>
  type in SERVICE_LIST_UUID_BYTES &&
  data.length % SERVICE_LIST_UUID_BYTES[type] !== 0;

const readUuid = littleEndianBytes =>
  expandUuid(toHex(Uint8Array.from(littleEndianBytes).reverse()));

const readServiceUuids = ({type, data}) => {
  const size = SERVICE_LIST_UUID_BYTES[type];
  return Array.from({length: Math.floor(data.length / size)}, (_, index) =>
    readUuid(data.subarray(index * size, (index + 1) * size)),
  );
};

const readServiceData = ({type, data}) => ({
  uuid: readUuid(data.subarray(0, SERVICE_DATA_UUID_BYTES[type])),
  dataHex: toHex(data.subarray(SERVICE_DATA_UUID_BYTES[type])),
});

/** `data` holds at least `COMPANY_ID_BYTES`. */
export const readManufacturerData = data => ({
  companyId: createDataView(data).getUint16(0, true),
  dataHex: toHex(data.subarray(COMPANY_ID_BYTES)),
});

const readName = data => utf8toStringLoose(data).replace(/\0+$/, '');

/**
 * Parses a BLE advertisement followed by its scan response. An invalid structure
 * sets `malformed` and does not discard the valid ones. `beacons` lists every
 * iBeacon and Eddystone frame, and `beacon` is the first.
 * @param {Uint8Array} bytes
 */
export const parseAdvertisement = bytes => {
  const {structures, isTruncated} = splitStructures(bytes);
  const readableStructures = structures.filter(
    structure => structure.data.length > 0 && !isTooShort(structure),
  );
  const listData = expectedType =>
    readableStructures
      .filter(({type}) => type === expectedType)
      .map(({data}) => data);

  const [flags] = listData(FLAGS_TYPE);
  const [txPower] = listData(TX_POWER_TYPE);
  const [appearance] = listData(APPEARANCE_TYPE);
  const names = [COMPLETE_NAME_TYPE, SHORTENED_NAME_TYPE]
    .flatMap(listData)
    .map(readName);
  const serviceUuids = readableStructures
    .filter(({type}) => type in SERVICE_LIST_UUID_BYTES)
    .flatMap(readServiceUuids);
  const serviceData = readableStructures
    .filter(({type}) => type in SERVICE_DATA_UUID_BYTES)
    .map(readServiceData);
  const manufacturerData = listData(MANUFACTURER_DATA_TYPE).map(
    readManufacturerData,
  );
  const beacons = parseBeacons({manufacturerData, serviceData});

  return {
    flags: flags ? flags[0] : null,
    name: names.find(name => name !== '') ?? null,
    txPower: txPower ? createDataView(txPower).getInt8(0) : null,
    appearance: appearance
      ? createDataView(appearance).getUint16(0, true)
      : null,
    serviceUuids: [...new Set(serviceUuids)],
    serviceData,
    manufacturerData,
    beacons,
    beacon: beacons[0],
    malformed:
      isTruncated ||
      structures.some(isTooShort) ||
      structures.some(hasPartialUuid),
  };
};
