import {toHex} from '@exodus/bytes/hex.js';

import {createDataView} from '../binary/bytes';
import {expandUuid} from './uuids';

export const EDDYSTONE_UUID = expandUuid('feaa');

// The Eddystone Protocol Specification. Byte 0 is the frame type; numbers are big-endian.
const POWER_OFFSET = 1;
const UID_OFFSETS = {namespace: 2, instance: 12, end: 18};
const URL_OFFSETS = {scheme: 2, text: 3};
const TLM_OFFSETS = {
  version: 1,
  battery: 2,
  temperature: 4,
  count: 6,
  uptime: 10,
  end: 14,
};
const EID_OFFSETS = {identifier: 2, end: 10};

const URL_SCHEMES = ['http://www.', 'https://www.', 'http://', 'https://'];
const URL_DOMAINS = ['.com', '.org', '.edu', '.net', '.info', '.biz', '.gov'];
const URL_EXPANSIONS = [
  ...URL_DOMAINS.map(domain => `${domain}/`),
  ...URL_DOMAINS,
];
const GRAPHIC_ASCII_PATTERN = /^[!-~]+$/;

const UNENCRYPTED_TLM_VERSION = 0;
const UNKNOWN_BATTERY_MV = 0;
const UNKNOWN_TEMPERATURE_CELSIUS = -128;
const TEMPERATURE_STEPS_PER_DEGREE = 256;
const UPTIME_STEP_MS = 100;

const readPower = bytes => createDataView(bytes).getInt8(POWER_OFFSET);

const parseUidFrame = bytes => ({
  format: 'eddystone_uid',
  namespace: toHex(bytes.subarray(UID_OFFSETS.namespace, UID_OFFSETS.instance)),
  instance: toHex(bytes.subarray(UID_OFFSETS.instance, UID_OFFSETS.end)),
  calibratedPower: readPower(bytes),
});

const parseUrlFrame = bytes => {
  const scheme = URL_SCHEMES[bytes[URL_OFFSETS.scheme]];
  const text = Array.from(
    bytes.subarray(URL_OFFSETS.text),
    code => URL_EXPANSIONS[code] ?? String.fromCharCode(code),
  ).join('');
  if (!scheme || !GRAPHIC_ASCII_PATTERN.test(text)) {
    return null;
  }
  return {
    format: 'eddystone_url',
    url: scheme + text,
    calibratedPower: readPower(bytes),
  };
};

const parseTelemetryFrame = bytes => {
  if (bytes[TLM_OFFSETS.version] !== UNENCRYPTED_TLM_VERSION) {
    return null;
  }
  const view = createDataView(bytes);
  const batteryMv = view.getUint16(TLM_OFFSETS.battery);
  const temperature =
    view.getInt16(TLM_OFFSETS.temperature) / TEMPERATURE_STEPS_PER_DEGREE;
  return {
    format: 'eddystone_tlm',
    batteryMv: batteryMv === UNKNOWN_BATTERY_MV ? null : batteryMv,
    temperatureCelsius:
      temperature === UNKNOWN_TEMPERATURE_CELSIUS ? null : temperature,
    advertisementCount: view.getUint32(TLM_OFFSETS.count),
    uptimeMs: view.getUint32(TLM_OFFSETS.uptime) * UPTIME_STEP_MS,
  };
};

const parseEphemeralIdFrame = bytes => ({
  format: 'eddystone_eid',
  ephemeralId: toHex(bytes.subarray(EID_OFFSETS.identifier, EID_OFFSETS.end)),
  calibratedPower: readPower(bytes),
});

const FRAME_TYPES = {
  0x00: {minBytes: UID_OFFSETS.end, parseFrame: parseUidFrame},
  0x10: {minBytes: URL_OFFSETS.text, parseFrame: parseUrlFrame},
  0x20: {minBytes: TLM_OFFSETS.end, parseFrame: parseTelemetryFrame},
  0x30: {minBytes: EID_OFFSETS.end, parseFrame: parseEphemeralIdFrame},
};

/** Returns null for an unknown, encrypted or invalid frame. */
export const parseEddystoneFrame = bytes => {
  const frameType = FRAME_TYPES[bytes[0]];
  return frameType && bytes.length >= frameType.minBytes
    ? frameType.parseFrame(bytes)
    : null;
};
