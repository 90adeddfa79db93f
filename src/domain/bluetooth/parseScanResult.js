import {fromBase64} from '@exodus/bytes/base64.js';
import {toHex} from '@exodus/bytes/hex.js';

import {
  COMPANY_ID_BYTES,
  parseAdvertisement,
  readManufacturerData,
} from './parseAdvertisement';
import {parseBeacons} from './parseBeacons';

// The range that a controller can report. The libraries use 127 and -32768 for "unknown".
const MIN_RSSI = -127;
const MAX_RSSI = 20;

export const parseRssi = rssi =>
  Number.isFinite(rssi) && rssi >= MIN_RSSI && rssi <= MAX_RSSI ? rssi : null;

// Core Bluetooth exposes neither the raw record, nor its flags and appearance.
const parseIosFields = fields => {
  const manufacturerBytes = fromBase64(fields.manufacturerData ?? '');
  const hasCompanyId = manufacturerBytes.length >= COMPANY_ID_BYTES;
  const manufacturerData = hasCompanyId
    ? [readManufacturerData(manufacturerBytes)]
    : [];
  const serviceData = Object.entries(fields.serviceData).map(
    ([uuid, base64]) => ({
      uuid: uuid.toLowerCase(),
      dataHex: toHex(fromBase64(base64)),
    }),
  );
  return {
    flags: null,
    name: fields.localName,
    txPower: fields.txPower ?? null,
    appearance: null,
    serviceUuids: fields.serviceUuids.map(uuid => uuid.toLowerCase()),
    serviceData,
    manufacturerData,
    beacons: parseBeacons({manufacturerData, serviceData}),
    malformed: manufacturerBytes.length > 0 && !hasCompanyId,
  };
};

/** Returns what a `RawScanResult` of either radio and either OS says about its device. */
export const parseScanResult = result => {
  const advertisement = result.fields
    ? parseIosFields(result.fields)
    : parseAdvertisement(fromBase64(result.recordBase64 ?? ''));
  const name = [advertisement.name, result.name].find(
    candidate => candidate?.trim() && candidate !== result.address,
  );
  return {
    ...advertisement,
    name: name ?? null,
    isConnectable: result.isConnectable ?? null,
    isPaired: result.isPaired ?? null,
    deviceClass: result.deviceClass ?? null,
  };
};
