import pLimit from 'p-limit';

import {getCutoffTime} from '../../domain/settings/retentionPeriods';
import {isDailyTaskDue} from '../../domain/time/isDailyTaskDue';
import {
  getLastPurgeTime,
  saveLastPurgeTime,
} from '../../storage/data/retentionRepository';
import {createTaskGroup} from '../concurrency/createTaskGroup';

/** Deletes history that is older than the retention period, through each service's `purgeRecordsBefore`. */
export const createRetentionService = context => {
  const {platform, clock, settings, getServices, reportError} = context;
  const {appState, keyValueStore} = platform;
  const tasks = createTaskGroup();
  const enqueue = pLimit(1);
  let unsubscribeFromAppState = null;

  const runExclusively = operation =>
    tasks.runTask(signal => enqueue(operation, signal));

  const purgeRecords = async signal => {
    const now = clock.now();
    const {retentionDays} = await settings.getSettings();
    const cutoffTime = getCutoffTime(retentionDays, now);
    let isComplete = true;
    for (const service of getServices()) {
      if (signal.aborted) {
        return;
      }
      try {
        await service.purgeRecordsBefore?.(cutoffTime);
      } catch (error) {
        isComplete = false;
        reportError(error);
      }
    }
    // An incomplete purge stays due.
    await saveLastPurgeTime(keyValueStore, isComplete ? now : null);
  };

  /** Purges unless a purge completed within the last day. Never rejects. */
  const purgeIfDue = () =>
    runExclusively(async signal => {
      if (isDailyTaskDue(await getLastPurgeTime(keyValueStore), clock.now())) {
        await purgeRecords(signal);
      }
    }).catch(reportError);

  /** Stores the period and applies it at once. */
  const setRetentionDays = retentionDays =>
    runExclusively(async signal => {
      await settings.updateSettings({retentionDays});
      await purgeRecords(signal);
    });

  const start = async () => {
    tasks.start();
    // With no monitor there is no periodic event, and the process can live for days.
    unsubscribeFromAppState = appState.subscribe(async isActive => {
      if (isActive) {
        await purgeIfDue();
      }
    });
    await purgeIfDue();
  };

  const stop = async () => {
    unsubscribeFromAppState?.();
    await tasks.stop();
  };

  return {purgeIfDue, setRetentionDays, start, stop};
};
