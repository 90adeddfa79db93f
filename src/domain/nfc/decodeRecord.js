import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {recognizeLink} from '../links/recognizeLink';
import {
  buildLinkPayload,
  buildTextPayload,
  buildWifiPayload,
} from '../payloads/buildPayload';
import {parseQrPayload} from '../qr/parseQrPayload';
import {getRecordKind} from './getRecordKind';
import {splitNdefMessage} from './ndefFraming';
import {decodeTextPayload, decodeUriPayload} from './wellKnownRecords';
import {decodeWifiPayload} from './wifiRecord';

const OPAQUE_RECORD = {decoded: null, content: buildTextPayload('')};
const INVALID_RECORD = {
  decoded: null,
  content: buildTextPayload('', ['invalid_record']),
};

const buildUriRecord = uri =>
  uri === null
    ? INVALID_RECORD
    : {decoded: uri, content: buildLinkPayload(recognizeLink(uri) ?? uri)};

const decodeUri = ({payload}) => buildUriRecord(decodeUriPayload(payload));

const decodeText = ({payload}) => {
  const fields = decodeTextPayload(payload);
  if (fields === null) {
    return INVALID_RECORD;
  }
  const {text, language, encoding} = fields;
  return {decoded: text, language, encoding, content: parseQrPayload(text)};
};

const decodeSmartPoster = ({payload}) => {
  const records = splitNdefMessage(payload) ?? [];
  const filterRecords = kind =>
    records.filter(record => getRecordKind(record) === kind);
  const uriRecords = filterRecords('uri');
  const [titleRecord] = filterRecords('text');
  return {
    // A smart poster has exactly one URI. With more, readers disagree on which to open.
    ...(uriRecords.length === 1 ? decodeUri(uriRecords[0]) : INVALID_RECORD),
    title: titleRecord ? decodeText(titleRecord).decoded : null,
  };
};

const decodeMimeText = ({payload}) => {
  // UTF-8, unless a byte order mark names another encoding.
  const text = legacyHookDecode(payload, 'utf-8');
  return {decoded: text, content: parseQrPayload(text)};
};

const decodeWifi = ({payload}) => {
  const network = decodeWifiPayload(payload);
  return network === null
    ? INVALID_RECORD
    : {decoded: null, content: buildWifiPayload(network)};
};

const decodeApplication = ({payload}) => {
  const packageName = utf8toStringLoose(payload);
  return {
    decoded: packageName,
    content: buildTextPayload(packageName, ['application_launch']),
  };
};

const RECORD_DECODERS = {
  empty: () => OPAQUE_RECORD,
  binary: () => OPAQUE_RECORD,
  text: decodeText,
  uri: decodeUri,
  absoluteUri: ({type}) => buildUriRecord(utf8toStringLoose(type)),
  smartPoster: decodeSmartPoster,
  mimeText: decodeMimeText,
  wifi: decodeWifi,
  application: decodeApplication,
};

/**
 * Decodes a `RawRecord`. `decoded` is its text form or null, and `content` a `Payload`.
 * A text record adds `language` and `encoding`, and a smart poster `title`.
 */
export const decodeRecord = record => {
  const kind = getRecordKind(record);
  return {
    tnf: record.tnf,
    type: utf8toStringLoose(record.type),
    kind,
    byteCount: record.payload.length,
    ...(record.isMalformed ? INVALID_RECORD : RECORD_DECODERS[kind](record)),
  };
};
