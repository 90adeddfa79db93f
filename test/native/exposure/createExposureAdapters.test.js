import {createExposureAdapters} from '../../../src/native/exposure/createExposureAdapters';

// quick-crypto implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

it('computes the SHA-1 of the FIPS 180 test vector', () => {
  const {crypto} = createExposureAdapters();

  expect(crypto.computeSha1('abc')).toBe(
    'a9993e364706816aba3e25717850c26c9cd0d89d',
  );
});
