import {v4 as createUuid} from 'uuid';

import {
  deleteScansBefore,
  failInterruptedScans,
  finishScan,
  insertScan,
} from '../../storage/core/scanRepository';
import {createTaskGroup} from '../concurrency/createTaskGroup';

/** Tracks every running scan, so that none stays "running" and all can be cancelled. */
export const createScanService = ({database, clock, onRecordsChanged}) => {
  const tasks = createTaskGroup({isStartRequired: false});
  const activeIds = new Set();

  const recordScan = async ({id, kind, networkId, signal}, operation) => {
    const storeOutcome = async (status, error = null) => {
      await finishScan(database, {id, status, error, endedAt: clock.now()});
      onRecordsChanged(['Scan']);
    };

    await insertScan(database, {id, kind, networkId, startedAt: clock.now()});
    try {
      // A scan whose outcome could not be written is still marked as running.
      await failInterruptedScans(database, [...activeIds]);
      const result = await operation({scanId: id, signal});
      await storeOutcome(signal.aborted ? 'cancelled' : 'done');
      return result;
    } catch (error) {
      await storeOutcome('failed', error.message);
      throw error;
    }
  };

  /**
   * Runs `operation({scanId, signal})` under a new Scan record and resolves with
   * its result. The scan ends as "failed" if `operation` rejects, as "cancelled"
   * if its signal was aborted, and otherwise as "done". After an abort,
   * `operation` must resolve promptly.
   */
  const runScan = async ({kind, networkId = null, signal}, operation) => {
    const id = createUuid();
    activeIds.add(id);
    try {
      return await tasks.runTask(
        scanSignal =>
          recordScan({id, kind, networkId, signal: scanSignal}, operation),
        signal,
      );
    } finally {
      activeIds.delete(id);
    }
  };

  // Records that reference a scan with ON DELETE CASCADE go with it.
  const purgeRecordsBefore = async cutoffTime => {
    await deleteScansBefore(database, cutoffTime);
    onRecordsChanged(['Scan']);
  };

  return {
    runScan,
    purgeRecordsBefore,
    start: () => failInterruptedScans(database, []),
    stop: tasks.cancelTasks,
  };
};
