import {SECRET_MASK} from '../links/redactLinks';
import {buildTextPayload, buildWifiPayload} from './buildPayload';
import {getFieldValues, parseFields} from './fields';

// "WiFi: ask at the desk" is a sentence, not a network configuration.
const WIFI_PREFIX_PATTERN = /^\s*WIFI:(?:(?!\s)|\s+[A-Z]:)/i;
const EMBEDDED_WIFI_PATTERN = /WIFI:[A-Z]:/i;

const OPEN_AUTHENTICATION_TYPES = ['NOPASS', 'NONE', 'OPEN'];

// Any other field is the password, or the rest of one with an unescaped ";".
const PUBLIC_KEYS = ['S', 'T', 'H', 'R', 'E', 'PH2', 'A', 'I', 'K'];

const normalizeAuthentication = (value, hasPassword) => {
  const type = value?.trim().toUpperCase();
  if (!type) {
    return hasPassword ? 'Unknown' : 'nopass';
  }
  return OPEN_AUTHENTICATION_TYPES.includes(type) ? 'nopass' : type;
};

// Some generators end a field with a line break instead of ";".
const parseWifiFields = text =>
  parseFields(text.replace(/\r?\n(?=[STPH]:)/gi, ';'));

export const isWifiText = text => WIFI_PREFIX_PATTERN.test(text);

/** Parses "WIFI:T:WPA;S:name;P:password;;" into a `Payload`. */
export const parseWifiText = text => {
  const fields = parseWifiFields(text);
  const getValue = key => getFieldValues(fields, key)[0];

  const ssid = getValue('S');
  if (ssid === undefined) {
    return buildTextPayload(text, ['invalid_wifi']);
  }
  const password = getValue('P') ?? null;
  return buildWifiPayload({
    ssid,
    authentication: normalizeAuthentication(getValue('T'), password !== null),
    password,
    hidden: getValue('H')?.trim().toLowerCase() === 'true',
  });
};

const isSecretField = ({key, value}) =>
  !PUBLIC_KEYS.includes(key) && value.trim() !== '';

const maskField = ({key}) => (key === 'P' ? `P:${SECRET_MASK}` : SECRET_MASK);

/** Masks the password of a Wi-Fi configuration anywhere in `text`, valid or not. */
export const redactWifiText = text => {
  const startIndex = isWifiText(text) ? 0 : text.search(EMBEDDED_WIFI_PATTERN);
  const fields =
    startIndex === -1 ? [] : parseWifiFields(text.slice(startIndex));
  if (!fields.some(isSecretField)) {
    return text;
  }
  const sources = fields.map(field =>
    isSecretField(field) ? maskField(field) : field.source,
  );
  return `${text.slice(0, startIndex)}WIFI:${sources.join(';')};;`;
};
