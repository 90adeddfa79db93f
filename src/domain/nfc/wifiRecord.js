// Wi-Fi Simple Configuration 2.0, section 12: attributes with a 16-bit type and length.
import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {encodeUint16, readUint16} from '../binary/bytes';
import {SECRET_MASK} from '../links/redactLinks';

export const WIFI_ATTRIBUTES = {
  authenticationType: 0x1003,
  credential: 0x100e,
  encryptionType: 0x100f,
  networkKey: 0x1027,
  devicePassword: 0x102c,
  ssid: 0x1045,
};
const SECRET_ATTRIBUTES = [
  WIFI_ATTRIBUTES.credential,
  WIFI_ATTRIBUTES.networkKey,
  WIFI_ATTRIBUTES.devicePassword,
];

const HEADER_BYTES = 4;
const LENGTH_OFFSET = 2;

const PERSONAL_AUTHENTICATION_FLAGS = 0x0022;
const ENTERPRISE_AUTHENTICATION_FLAGS = 0x0018;
const SHARED_KEY_AUTHENTICATION_FLAG = 0x0004;
const OPEN_AUTHENTICATION_FLAG = 0x0001;
const WEP_ENCRYPTION_FLAG = 0x0002;

/** Lists each `{type, value}` up to the first that overruns `bytes`. */
const parseAttributes = bytes => {
  const attributes = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= bytes.length) {
    const valueOffset = offset + HEADER_BYTES;
    const endOffset = valueOffset + readUint16(bytes, offset + LENGTH_OFFSET);
    if (endOffset > bytes.length) {
      break;
    }
    attributes.push({
      type: readUint16(bytes, offset),
      value: bytes.subarray(valueOffset, endOffset),
    });
    offset = endOffset;
  }
  return attributes;
};

export const encodeWifiAttributes = attributes =>
  Uint8Array.from(
    attributes.flatMap(({type, value}) => [
      ...encodeUint16(type),
      ...encodeUint16(value.length),
      ...value,
    ]),
  );

const findAttribute = (bytes, type) =>
  parseAttributes(bytes).find(attribute => attribute.type === type)?.value ??
  new Uint8Array();

// The names are those of the T field of a Wi-Fi QR code.
const getAuthentication = (credential, hasPassword) => {
  const flags = readUint16(
    findAttribute(credential, WIFI_ATTRIBUTES.authenticationType),
    0,
  );
  const encryptionFlags = readUint16(
    findAttribute(credential, WIFI_ATTRIBUTES.encryptionType),
    0,
  );
  if (flags & PERSONAL_AUTHENTICATION_FLAGS) {
    return 'WPA';
  }
  if (flags & ENTERPRISE_AUTHENTICATION_FLAGS) {
    return 'WPA2-EAP';
  }
  if (
    flags & SHARED_KEY_AUTHENTICATION_FLAG ||
    encryptionFlags & WEP_ENCRYPTION_FLAG
  ) {
    return 'WEP';
  }
  return flags & OPEN_AUTHENTICATION_FLAG || !hasPassword
    ? 'nopass'
    : 'Unknown';
};

/** Returns `{ssid, authentication, password, hidden}` of the first credential, or null if it has no SSID. */
export const decodeWifiPayload = payload => {
  const credential = findAttribute(payload, WIFI_ATTRIBUTES.credential);
  const readText = type =>
    utf8toStringLoose(findAttribute(credential, type)) || null;
  const ssid = readText(WIFI_ATTRIBUTES.ssid);
  if (ssid === null) {
    return null;
  }
  const password = readText(WIFI_ATTRIBUTES.networkKey);
  return {
    ssid,
    authentication: getAuthentication(credential, password !== null),
    password,
    hidden: false,
  };
};

const maskAttribute = ({type, value}) => ({
  type,
  value:
    SECRET_ATTRIBUTES.includes(type) && value.length > 0
      ? utf8fromString(SECRET_MASK)
      : value,
});

const redactCredential = ({type, value}) => ({
  type,
  value: encodeWifiAttributes(parseAttributes(value).map(maskAttribute)),
});

/** Masks every key in `payload`, and drops bytes that do not parse, since they may hold one. */
export const redactWifiPayload = payload =>
  encodeWifiAttributes(
    parseAttributes(payload).map(attribute =>
      attribute.type === WIFI_ATTRIBUTES.credential
        ? redactCredential(attribute)
        : maskAttribute(attribute),
    ),
  );
