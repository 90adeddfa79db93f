import {createReportHarness} from '../../support/createReportHarness';

jest.mock('react-native-quick-crypto', () => ({install: jest.fn()}));
jest.useRealTimers();

it('generates a report on an engine without structuredClone', async () => {
  const {generateReport} = await createReportHarness();
  globalThis.structuredClone = undefined;

  await import('../../../src/native/core/polyfills');

  expect(await generateReport()).toMatchObject({pageCount: 2});
});
