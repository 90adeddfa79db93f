import initSqlJs from 'sql.js';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {answerPermissions, SCENARIOS} from '../../dev/scenarios';
import {registerBackgroundTask} from '../../src/services/background/registerBackgroundTask';
import {createServices} from '../../src/services/createServices';

/**
 * Builds a fake platform for `scenarioId` with every permission already answered.
 * `scenarioOverrides` replaces scenario fields; other options go to `createFakePlatform`.
 */
export const createTestPlatform = async ({
  scenarioId = 'home',
  scenarioOverrides,
  ...options
} = {}) =>
  createFakePlatform({
    scenario: {
      ...answerPermissions(SCENARIOS[scenarioId]),
      ...scenarioOverrides,
    },
    sqlJs: await initSqlJs(),
    ...options,
  });

/** Builds the platform that the phone would have after process death or a reboot. */
export const restartPlatform = platform =>
  createTestPlatform({
    scenario: platform.simulator.scenario,
    disk: platform.simulator.exportDisk(),
    clock: platform.clock,
  });

/** Starts the real services over `platform`. `liveState` collects `onProgress` by topic. */
export const startServices = async platform => {
  const liveState = {};
  const services = createServices({
    platform,
    onRecordsChanged: () => {},
    onProgress: (topic, state) => {
      liveState[topic] = state;
    },
  });
  registerBackgroundTask(platform, services);
  await services.lifecycle.startApp();
  return {platform, services, liveState};
};

export const createTestServices = async options =>
  startServices(await createTestPlatform(options));
