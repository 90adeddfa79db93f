import {toBase64} from '@exodus/bytes/base64.js';
import {fromHex, toHex} from '@exodus/bytes/hex.js';
import fc from 'fast-check';

import {encodeStructure} from '../../../dev/fakes/bluetooth/advertisers';
import {createDeviceTable} from '../../../src/domain/bluetooth/createDeviceTable';
import {describeBeacon} from '../../../src/domain/bluetooth/describeBeacon';
import {DEVICE_KINDS} from '../../../src/domain/bluetooth/deviceKinds';
import {parseAdvertisement} from '../../../src/domain/bluetooth/parseAdvertisement';

const RUN_OPTIONS = {seed: 20270108, numRuns: 2000};

const dataHex = fc.uint8Array({maxLength: 40, size: 'max'}).map(toHex);
const structureStart = fc.oneof(
  fc.tuple(
    fc.constantFrom(
      1,
      2,
      3,
      4,
      5,
      6,
      7,
      8,
      9,
      10,
      0x16,
      0x19,
      0x20,
      0x21,
      0xff,
    ),
    fc.constant(''),
  ),
  fc.tuple(
    fc.constant(0x16),
    fc.constantFrom('aafe00', 'aafe100003', 'aafe2000', 'aafe30'),
  ),
  fc.constant([0xff, '4c000215']),
);
const structureHex = fc
  .tuple(structureStart, dataHex)
  .map(([[type, prefixHex], hex]) => encodeStructure(type, prefixHex + hex));
const record = fc.oneof(
  fc.uint8Array({maxLength: 1650, size: 'max'}),
  fc.array(structureHex).map(structures => fromHex(structures.join(''))),
);

const assertProperty = (arbitrary, predicate) =>
  fc.assert(fc.property(arbitrary, predicate), RUN_OPTIONS);

it('turns any record into a device of a known kind', () => {
  assertProperty(record, bytes => {
    const table = createDeviceTable('ble');

    table.addResult(
      {address: 'C8:25:E1:6D:30:9B', rssi: -60, recordBase64: toBase64(bytes)},
      0,
    );

    expect(DEVICE_KINDS).toHaveProperty(table.listDevices()[0].kind);
  });
});

it('describes any decoded beacon without a missing value', () => {
  assertProperty(record, bytes => {
    const descriptions = parseAdvertisement(bytes).beacons.map(describeBeacon);

    expect(JSON.stringify(descriptions)).not.toMatch(/NaN|undefined|null/);
  });
});

it('gives the same result with zero padding between structures', () => {
  assertProperty(fc.array(structureHex), structures => {
    expect(parseAdvertisement(fromHex(structures.join('000000')))).toEqual(
      parseAdvertisement(fromHex(structures.join(''))),
    );
  });
});

it('marks any structure without its last byte as malformed', () => {
  assertProperty(structureHex, hex => {
    expect(parseAdvertisement(fromHex(hex.slice(0, -2))).malformed).toBe(true);
  });
});
