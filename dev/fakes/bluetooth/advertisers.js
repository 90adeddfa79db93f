import {toBase64} from '@exodus/bytes/base64.js';
import {fromHex, toHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

/**
 * @typedef {object} Advertiser A simulated BLE device. Service IDs have 16 bits.
 * @property {string} address
 * @property {number} rssi
 * @property {string} [name]
 * @property {number} [txPower]
 * @property {number} [appearance]
 * @property {number[]} [serviceIds]
 * @property {string[]} [serviceFrames] Hex data of the first service, sent in rotation.
 * @property {string} [manufacturerHex] Includes the company identifier.
 * @property {string} [trailingHex] Appended to the record as it is.
 * @property {boolean} [isConnectable]
 */

const IBEACON_PREFIX = '4c000215';
// Android pads a legacy advertisement and its scan response to 62 bytes.
const LEGACY_RECORD_HEX_LENGTH = 124;

const encodeByte = value => toHex(Uint8Array.of(value));
const encodeUint16 = value => toHex(Uint8Array.of(value, value >> 8));
const convertHexToBase64 = hex => toBase64(fromHex(hex));
const expandServiceId = id =>
  `0000${id.toString(16)}-0000-1000-8000-00805f9b34fb`;

export const encodeStructure = (type, dataHex) =>
  encodeByte(dataHex.length / 2 + 1) + encodeByte(type) + dataHex;

const selectFrame = ({serviceFrames}, sequence) =>
  serviceFrames?.[sequence % serviceFrames.length];

export const buildAndroidResult = (advertiser, sequence = 0) => {
  const {name, txPower, appearance, serviceIds, manufacturerHex} = advertiser;
  const frame = selectFrame(advertiser, sequence);
  const recordHex = [
    encodeStructure(0x01, '06'),
    serviceIds && encodeStructure(0x03, serviceIds.map(encodeUint16).join('')),
    frame && encodeStructure(0x16, encodeUint16(serviceIds[0]) + frame),
    manufacturerHex && encodeStructure(0xff, manufacturerHex),
    appearance && encodeStructure(0x19, encodeUint16(appearance)),
    txPower !== undefined && encodeStructure(0x0a, encodeByte(txPower)),
    name && encodeStructure(0x09, toHex(utf8fromString(name))),
    advertiser.trailingHex,
  ]
    .filter(Boolean)
    .join('');
  return {
    address: advertiser.address,
    name: name ?? null,
    rssi: advertiser.rssi,
    isConnectable: advertiser.isConnectable ?? true,
    recordBase64: convertHexToBase64(
      recordHex.padEnd(LEGACY_RECORD_HEX_LENGTH, '0'),
    ),
  };
};

/** iOS replaces the address with a UUID and withholds iBeacon frames. */
export const buildIosResult = (advertiser, sequence = 0) => {
  const {name = null, serviceIds = [], manufacturerHex} = advertiser;
  const frame = selectFrame(advertiser, sequence);
  const serviceUuids = serviceIds.map(expandServiceId);
  const addressHex = advertiser.address.replaceAll(':', '');
  return {
    address: `${addressHex.slice(4)}-7C1E-4B5A-9D30-${addressHex}`,
    name,
    rssi: advertiser.rssi,
    isConnectable: advertiser.isConnectable ?? true,
    fields: {
      localName: name,
      txPower: advertiser.txPower ?? null,
      serviceUuids,
      serviceData: frame ? {[serviceUuids[0]]: convertHexToBase64(frame)} : {},
      manufacturerData:
        manufacturerHex && !manufacturerHex.startsWith(IBEACON_PREFIX)
          ? convertHexToBase64(manufacturerHex)
          : null,
    },
  };
};
