import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {EMPTY_BYTES} from '../binary/bytes';
import {redactSecrets} from '../payloads/redactSecrets';
import {decodeRecord} from './decodeRecord';
import {encodeNdefMessage, splitNdefMessage} from './ndefFraming';
import {encodeTextPayload, encodeUriPayload} from './wellKnownRecords';
import {redactWifiPayload} from './wifiRecord';

const MAX_TYPE_BYTES = 0xff;
// A smart poster is the only record that holds a message, and it holds no other poster.
const MAX_NESTING_DEPTH = 1;

/** Keeps `bytes` unless `text`, their decoded form, has a secret. */
const redactBytes = (
  bytes,
  text = utf8toStringLoose(bytes),
  encodeText = utf8fromStringLoose,
) => {
  const redactedText = redactSecrets(text);
  return redactedText === text ? bytes : encodeText(redactedText);
};

const redactPayload = (record, depth) => {
  const {payload} = record;
  const {kind, decoded, language} = decodeRecord({
    ...record,
    isMalformed: false,
  });
  if (kind === 'wifi') {
    return redactWifiPayload(payload);
  }
  if (kind === 'smartPoster') {
    return redactNdefMessage(payload, depth + 1);
  }
  if (decoded === null || kind === 'absoluteUri') {
    return redactBytes(payload);
  }
  if (kind === 'text') {
    return redactBytes(payload, decoded, text =>
      encodeTextPayload(text, language),
    );
  }
  return kind === 'uri'
    ? redactBytes(payload, decoded, encodeUriPayload)
    : redactBytes(payload, decoded);
};

/**
 * Returns `bytes` itself if the message has no secret, and otherwise a message with
 * each secret masked. One that does not parse may hold any secret, so none of it is kept.
 */
export const redactNdefMessage = (bytes, depth = 0) => {
  const records = depth <= MAX_NESTING_DEPTH ? splitNdefMessage(bytes) : null;
  if (records === null) {
    return EMPTY_BYTES;
  }
  const redactedBytes = encodeNdefMessage(
    records.map(record => ({
      ...record,
      type: redactBytes(record.type).subarray(0, MAX_TYPE_BYTES),
      payload: redactPayload(record, depth),
    })),
  );
  const isUnchanged =
    toHex(redactedBytes) === toHex(encodeNdefMessage(records));
  return isUnchanged ? bytes : redactedBytes;
};
