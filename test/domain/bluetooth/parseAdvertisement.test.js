import {fromHex} from '@exodus/bytes/hex.js';

import {encodeStructure} from '../../../dev/fakes/bluetooth/advertisers';
import {parseAdvertisement} from '../../../src/domain/bluetooth/parseAdvertisement';
import cases from '../../fixtures/ble-advertisement.json';

const parseHex = hex => parseAdvertisement(fromHex(hex));
const parseEddystone = frameHex =>
  parseHex(encodeStructure(0x16, `aafe${frameHex}`)).beacons;

it.each(cases)('$name', ({input, expected}) => {
  expect(parseHex(input)).toMatchObject(expected);
});

it.each([
  [
    'a shortened name beside an empty complete name',
    '010903084869',
    {name: 'Hi'},
  ],
  ['a name cut inside a character', '03084bc3', {name: 'K\uFFFD'}],
  ['empty flags', '0101', {flags: null, malformed: false}],
  ['an empty TX power', '010a', {txPower: null, malformed: true}],
  ['an unknown type', '033d0102020106', {flags: 6, malformed: false}],
  [
    'service data shorter than its UUID',
    '02160f',
    {serviceData: [], malformed: true},
  ],
  [
    'a repeated UUID',
    '03020f1803030f18',
    {serviceUuids: ['0000180f-0000-1000-8000-00805f9b34fb']},
  ],
  [
    'a list that ends inside a UUID',
    '04030f180d',
    {serviceUuids: ['0000180f-0000-1000-8000-00805f9b34fb'], malformed: true},
  ],
  ['a short iBeacon frame', '07ff4c0002151020', {beacons: []}],
])('handles %s', (_, hex, expected) => {
  expect(parseHex(hex)).toMatchObject(expected);
});

it.each([
  [
    '00ec0102030405060708090a0000000004d2',
    {
      format: 'eddystone_uid',
      namespace: '0102030405060708090a',
      instance: '0000000004d2',
      calibratedPower: -20,
    },
  ],
  ['1000016578616d706c650061', {url: 'https://www.example.com/a'}],
  ['1000026578616d706c6508', {url: 'http://example.org'}],
  [
    '20000b9afe80000000070000000a',
    {
      format: 'eddystone_tlm',
      batteryMv: 2970,
      temperatureCelsius: -1.5,
      advertisementCount: 7,
      uptimeMs: 1000,
    },
  ],
  ['2000000080000000000000000000', {batteryMv: null, temperatureCelsius: null}],
  [
    '30f00102030405060708',
    {format: 'eddystone_eid', ephemeralId: '0102030405060708'},
  ],
])('decodes the Eddystone frame %s', (frameHex, expected) => {
  expect(parseEddystone(frameHex)).toMatchObject([expected]);
});

it.each([
  ['no content', ''],
  ['an unknown URL scheme', '10000461'],
  ['a reserved URL byte', '1000036120'],
  ['encrypted telemetry', `2001${'00'.repeat(16)}`],
  ['a short UID', '00ec0102'],
])('ignores an Eddystone frame with %s', (_, frameHex) => {
  expect(parseEddystone(frameHex)).toEqual([]);
});
