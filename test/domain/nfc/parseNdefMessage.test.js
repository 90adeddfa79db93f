import {fromHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {
  buildRecord,
  buildSmartPoster,
  buildTextRecord,
  buildUriRecord,
  buildWifiRecord,
} from '../../../dev/fakes/nfc/ndefRecords';
import {encodeNdefMessage, TNF} from '../../../src/domain/nfc/ndefFraming';
import {
  MAX_MESSAGE_BYTES,
  MAX_RECORD_COUNT,
  parseNdefMessage,
} from '../../../src/domain/nfc/parseNdefMessage';
import cases from '../../fixtures/ndef.json';

const parseRecords = (...records) =>
  parseNdefMessage(encodeNdefMessage(records));

it.each(cases)('parses: $name', ({input, expected}) => {
  expect(parseNdefMessage(fromHex(input))).toMatchObject(expected);
});

it.each([
  ['a partial header', 'd101'],
  ['a missing final record', '910102550061'],
  ['a missing final chunk', 'b10102550061'],
  ['the largest payload length', 'c101ffffffff55'],
])('reports %s as truncated', (name, hex) => {
  expect(parseNdefMessage(fromHex(hex))).toEqual({error: 'truncated_message'});
});

it.each([
  ['a text record without a status byte', 'd1010054'],
  ['a URI record without an identifier code', 'd1010055'],
  ['a continuation without a first chunk', 'd6000161'],
])('reports %s as invalid', (name, hex) => {
  expect(parseNdefMessage(fromHex(hex)).warnings).toEqual(['invalid_record']);
});

it('decodes a record with a four-byte payload length', () => {
  const text = 'a'.repeat(70000);

  expect(parseRecords(buildTextRecord(text)).records[0].decoded).toBe(text);
});

it('rejects a smart poster with two URIs', () => {
  const poster = buildSmartPoster([
    buildUriRecord('https://a.test/'),
    buildUriRecord('https://b.test/'),
  ]);

  expect(parseRecords(poster).warnings).toEqual(['invalid_record']);
});

it('blocks a script URI', () => {
  expect(parseRecords(buildUriRecord('javascript:void(0)')).warnings).toEqual([
    'blocked_scheme',
  ]);
});

it.each(['http://example.test/', 'Pay at http://example.test/'])(
  'checks the link in the text record %j',
  text => {
    expect(parseRecords(buildTextRecord(text)).warnings).toEqual(['not_https']);
  },
);

it('decodes a Wi-Fi credential', () => {
  const [record] = parseRecords(buildWifiRecord('Net', 'sample-pass')).records;

  expect(record.content).toMatchObject({
    ssid: 'Net',
    authentication: 'WPA',
    password: 'sample-pass',
  });
});

it('checks the links of a vCard record', () => {
  const vCard = utf8fromString(
    'BEGIN:VCARD\nURL:http://example.test\nEND:VCARD',
  );

  expect(
    parseRecords(buildRecord(TNF.mime, 'text/vcard', vCard)).warnings,
  ).toEqual(['not_https']);
});

it.each([
  ['byte', new Uint8Array(MAX_MESSAGE_BYTES + 1)],
  [
    'record',
    encodeNdefMessage(Array(MAX_RECORD_COUNT + 1).fill(buildTextRecord('a'))),
  ],
])('refuses a message over the %s limit', (name, bytes) => {
  expect(parseNdefMessage(bytes)).toEqual({error: 'message_too_large'});
});
