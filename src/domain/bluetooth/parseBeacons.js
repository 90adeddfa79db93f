import {fromHex, toHex} from '@exodus/bytes/hex.js';

import {createDataView} from '../binary/bytes';
import {EDDYSTONE_UUID, parseEddystoneFrame} from './parseEddystoneFrame';
import {expandUuid} from './uuids';

export const APPLE_COMPANY_ID = 0x004c;

// Apple's Proximity Beacon Specification: type 0x02 and length 0x15, then big-endian fields.
const IBEACON_PREFIX = '0215';
const IBEACON_OFFSETS = {uuid: 2, major: 18, minor: 20, power: 22, end: 23};

export const isIBeaconFrame = ({companyId, dataHex}) =>
  companyId === APPLE_COMPANY_ID &&
  dataHex.startsWith(IBEACON_PREFIX) &&
  dataHex.length / 2 >= IBEACON_OFFSETS.end;

const parseIBeaconFrame = bytes => {
  const view = createDataView(bytes);
  const {uuid, major, minor, power} = IBEACON_OFFSETS;
  return {
    format: 'ibeacon',
    uuid: expandUuid(toHex(bytes.subarray(uuid, major))),
    major: view.getUint16(major),
    minor: view.getUint16(minor),
    calibratedPower: view.getInt8(power),
  };
};

/** Lists the valid iBeacon and Eddystone frames of an advertisement. */
export const parseBeacons = ({manufacturerData, serviceData}) => [
  ...manufacturerData
    .filter(isIBeaconFrame)
    .map(({dataHex}) => parseIBeaconFrame(fromHex(dataHex))),
  ...serviceData
    .filter(({uuid}) => uuid === EDDYSTONE_UUID)
    .map(({dataHex}) => parseEddystoneFrame(fromHex(dataHex)))
    .filter(frame => frame !== null),
];
