import {v4 as createUuid} from 'uuid';

import {
  deleteScansBefore,
  failInterruptedScans,
  finishScan,
  insertScan,
} from '../../storage/core/scanRepository';

/** Tracks every running scan, so that none stays "running" and all can be cancelled. */
export const createScanService = ({database, clock, onRecordsChanged}) => {
  const activeScans = new Map();

  const recordScan = async ({id, kind, networkId, signal}, operation) => {
    const storeOutcome = async (status, error = null) => {
      await finishScan(database, {id, status, error, endedAt: clock.now()});
      onRecordsChanged(['Scan']);
    };

    await insertScan(database, {id, kind, networkId, startedAt: clock.now()});
    try {
      // A scan whose outcome could not be written is still marked as running.
      await failInterruptedScans(database, [...activeScans.keys()]);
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
    const controller = new AbortController();
    const abortScan = () => controller.abort();
    if (signal?.aborted) {
      abortScan();
    }
    signal?.addEventListener('abort', abortScan);

    const completion = recordScan(
      {id, kind, networkId, signal: controller.signal},
      operation,
    );
    activeScans.set(id, {abortScan, completion});
    try {
      return await completion;
    } finally {
      activeScans.delete(id);
      signal?.removeEventListener('abort', abortScan);
    }
  };

  const stop = async () => {
    const scans = [...activeScans.values()];
    scans.forEach(scan => scan.abortScan());
    await Promise.allSettled(scans.map(scan => scan.completion));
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
    stop,
  };
};
