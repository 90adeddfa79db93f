import pLimit from 'p-limit';

import {
  getSweepObstacle,
  SWEEP_OBSTACLES,
} from '../../domain/hosts/sweepObstacles';
import {buildSkippedSweepOutcome} from '../../domain/hosts/sweepOutcome';
import {CANCELLED_OUTCOME} from '../../domain/system/checkOutcome';
import {
  deleteSweepConsent,
  insertSweepConsent,
} from '../../storage/sweep/sweepConsentRepository';
import {createListenerSet} from '../concurrency/createListenerSet';
import {createSweepRunner} from './createSweepRunner';
import {executeRescan} from './executeRescan';
import {getSweepTarget} from './getSweepTarget';

/** Runs sweeps and rescans, one at a time, and keeps the user's consent to them. */
export const createSweepService = context => {
  const {
    database,
    clock,
    scans,
    inventoryWriter,
    onRecordsChanged,
    reportError,
  } = context;
  const enqueueScan = pLimit(1);
  const listeners = createListenerSet(reportError);
  let stopController = new AbortController();

  const {startOrJoinSweep, cancelSweep} = createSweepRunner({
    ...context,
    enqueueScan,
    onSweepCompleted: listeners.notifyListeners,
  });

  /**
   * Sweeps the current network, or joins the sweep that is running on it.
   * @param {object} [options]
   * @param {AbortSignal} [options.signal] Cancels a sweep that this call started.
   *   A call that joined one only stops waiting for it.
   * @param {boolean} [options.trustedOnly] Skips an untrusted network even if
   *   the user allowed sweeps of it. Background callers must set it.
   * @returns {Promise<import('../../domain/system/checkOutcome').CheckOutcome>}
   *   With `scanId`, `networkId` and `hostCount` if a sweep ran.
   */
  const runSweep = async ({signal, trustedOnly} = {}) => {
    const target = await getSweepTarget(context);
    if (signal?.aborted || stopController.signal.aborted) {
      return CANCELLED_OUTCOME;
    }
    const obstacle = getSweepObstacle(target, {trustedOnly});
    if (obstacle !== null) {
      return buildSkippedSweepOutcome(obstacle);
    }
    return startOrJoinSweep(target, signal);
  };

  /** Probes one stored host again. For the result, see `executeRescan`. */
  const rescanHost = async host => {
    const target = await getSweepTarget(context);
    const {signal} = stopController;
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    const {networkId} = host;
    const obstacle =
      target.networkId === networkId
        ? getSweepObstacle(target)
        : SWEEP_OBSTACLES.otherNetwork;
    if (obstacle !== null) {
      return {status: 'skipped', obstacle};
    }
    return scans.runScan({kind: 'sweep', networkId, signal}, scan =>
      executeRescan(context, {target, host}, scan),
    );
  };

  const grantConsent = async networkId => {
    await insertSweepConsent(database, {networkId, grantedAt: clock.now()});
    onRecordsChanged(['JoinedNetwork']);
  };

  const revokeConsent = async networkId => {
    await deleteSweepConsent(database, networkId);
    onRecordsChanged(['JoinedNetwork']);
  };

  const start = async () => {
    stopController = new AbortController();
    await inventoryWriter.recoverSnapshots().catch(reportError);
  };

  const stop = async () => {
    stopController.abort();
    await cancelSweep();
    // The queue is in order, so an empty task waits for a running rescan.
    await enqueueScan(() => {});
  };

  return {
    getSweepTarget: () => getSweepTarget(context),
    runSweep,
    cancelSweep,
    rescanHost: host => enqueueScan(rescanHost, host),
    grantConsent,
    revokeConsent,
    /**
     * `listener({scanId, networkId, isTrusted, isBaseline, changes})` is awaited
     * after each completed sweep. For `changes`, see `detectHostChanges`.
     */
    subscribeToCompletedSweeps: listeners.addListener,
    start,
    stop,
  };
};
