import {BREACH_SOURCE_URLS} from '../../dev/fakes/exposure/sampleBreaches';
import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';

/** The real services with the simulated breach source set. `options` go to `createTestPlatform`. */
export const createExposureHarness = async options => {
  const app = await createTestServices({
    clock: createManualClock(),
    ...options,
  });
  const {exposure, findings, settings} = app.services;
  await settings.updateSettings(BREACH_SOURCE_URLS);

  return {
    ...app,
    exposure,
    source: app.platform.exposureSource.simulator,
    getResults: () => exposure.getRecentResults(100),
    getOpenFindings: () =>
      findings.getFindingSummaries({status: 'open', limit: 100}),
  };
};
