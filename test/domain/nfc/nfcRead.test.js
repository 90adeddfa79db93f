import {fromHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import fc from 'fast-check';

import {
  buildRecord,
  buildSmartPoster,
  buildTag,
  buildTextRecord,
  buildUriRecord,
  buildWifiRecord,
} from '../../../dev/fakes/nfc/ndefRecords';
import {SAMPLE_TAGS} from '../../../dev/fakes/nfc/sampleTags';
import {TNF} from '../../../src/domain/nfc/ndefFraming';
import {buildNfcRead, restoreNfcRead} from '../../../src/domain/nfc/nfcRead';
import cases from '../../fixtures/ndef.json';

const SECRET = 's3cr3t';
const SECRET_LINK = `https://user:${SECRET}@example.test/`;
const SECRET_PATTERN = new RegExp(
  [
    SECRET,
    Buffer.from(SECRET).toString('hex'),
    Buffer.from(SECRET, 'utf16le').toString('hex'),
  ].join('|'),
);

const WIFI_RECORD = buildWifiRecord('Net', `${SECRET}!`);
const UTF_16_PAYLOAD = [
  0x80,
  ...Buffer.from(`\ufeffWIFI:S:Net;P:${SECRET};;`, 'utf16le'),
];

it.each([
  ['a Wi-Fi record', WIFI_RECORD],
  [
    'a truncated Wi-Fi record',
    {...WIFI_RECORD, payload: WIFI_RECORD.payload.slice(0, -1)},
  ],
  ['a text record', buildTextRecord(`WIFI:S:Net;P:${SECRET};;`)],
  ['a UTF-16 text record', buildRecord(TNF.wellKnown, 'T', UTF_16_PAYLOAD)],
  ['an otpauth URI', buildUriRecord(`otpauth://totp/Example?secret=${SECRET}`)],
  [
    'an abbreviated URI',
    buildRecord(
      TNF.wellKnown,
      'U',
      utf8fromString(`\x04user:${SECRET}@example.test`),
    ),
  ],
  ['an absolute URI', buildRecord(TNF.absoluteUri, SECRET_LINK, [])],
  ['a smart poster', buildSmartPoster([buildUriRecord(SECRET_LINK)])],
  [
    'an external record',
    buildRecord(TNF.external, 'example.test:link', utf8fromString(SECRET_LINK)),
  ],
])('keeps the secret of %s out of the stored text and hex', (name, record) => {
  expect(JSON.stringify(buildNfcRead(buildTag([record])))).not.toMatch(
    SECRET_PATTERN,
  );
});

it('keeps the network name of a redacted Wi-Fi record', () => {
  const {inspection} = restoreNfcRead(buildNfcRead(buildTag([WIFI_RECORD])));

  expect(inspection.records[0].content.ssid).toBe('Net');
});

it('stores no bytes of a truncated message', () => {
  expect(buildNfcRead(SAMPLE_TAGS.damaged)).toMatchObject({
    status: 'truncated_message',
    rawHex: null,
  });
});

it.each(cases.filter(({expected}) => !expected.error))(
  'stores a message without secrets unchanged: $name',
  ({input}) => {
    const read = buildNfcRead(buildTag([], {message: fromHex(input)}));

    expect(read).toMatchObject({rawHex: input, isRedacted: false});
  },
);

it('stores and restores any message without throwing', () => {
  const validMessages = [
    ...cases.map(({input}) => fromHex(input)),
    SAMPLE_TAGS.wifi.message,
  ];
  const mutatedMessages = fc
    .tuple(fc.constantFrom(...validMessages), fc.nat(), fc.nat(0xff))
    .map(([bytes, index, value]) => bytes.with(index % bytes.length, value));

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), mutatedMessages), message => {
      expect(() =>
        restoreNfcRead(buildNfcRead(buildTag([], {message}))),
      ).not.toThrow();
    }),
    {seed: 14443, numRuns: 6000},
  );
});
