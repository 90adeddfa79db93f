import pLimit from 'p-limit';

import {CANCELLED_OUTCOME} from '../../domain/grade/gradeChecks';
import {
  getSweepObstacle,
  SWEEP_OBSTACLES,
} from '../../domain/hosts/sweepObstacles';
import {buildSkippedSweepOutcome} from '../../domain/hosts/sweepOutcome';
import {
  deleteSweepConsent,
  insertSweepConsent,
} from '../../storage/sweepConsentRepository';
import {executeRescan} from './executeRescan';
import {executeSweep} from './executeSweep';
import {getSweepTarget} from './getSweepTarget';

/** Calls `onAbort` if the optional `signal` aborts before `completion` settles. */
const watchSignal = async (signal, completion, onAbort) => {
  signal?.addEventListener('abort', onAbort);
  try {
    return await completion;
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
};

/** Runs sweeps and rescans, one at a time, and keeps the user's consent to them. */
export const createSweepService = context => {
  const {database, clock, scans, onRecordsChanged, onProgress, reportError} =
    context;
  const enqueueScan = pLimit(1);
  const listeners = new Set();
  let activeSweep = null;
  let lifetime = new AbortController();

  const notifyListeners = event =>
    Promise.all([...listeners].map(async listener => listener(event))).catch(
      reportError,
    );

  const recordSweep = async (target, signal) => {
    const {networkId, isTrusted} = target;
    const {outcome, completion} = await scans
      .runScan({kind: 'sweep', networkId, signal}, scan =>
        executeSweep(context, target, scan),
      )
      .finally(() => onProgress('sweep', null));
    if (completion !== null) {
      const {scanId} = outcome;
      await notifyListeners({...completion, scanId, networkId, isTrusted});
    }
    return outcome;
  };

  const startSweep = (target, signal) => {
    const controller = new AbortController();
    const completion = enqueueScan(
      recordSweep,
      target,
      controller.signal,
    ).finally(() => {
      if (activeSweep?.controller === controller) {
        activeSweep = null;
      }
    });
    activeSweep = {linkId: target.link.linkId, controller, completion};
    return watchSignal(signal, completion, () => controller.abort());
  };

  const joinSweep = ({completion}, signal) =>
    new Promise((resolve, reject) => {
      watchSignal(signal, completion, () => resolve(CANCELLED_OUTCOME)).then(
        resolve,
        reject,
      );
    });

  /**
   * Sweeps the current network, or joins the sweep that is running on it.
   * @param {object} [options]
   * @param {AbortSignal} [options.signal] Cancels a sweep that this call started.
   *   A call that joined one only stops waiting for it.
   * @param {boolean} [options.trustedOnly] Skips an untrusted network even if
   *   the user allowed sweeps of it. Background callers must set it.
   * @returns {Promise<import('../../domain/grade/gradeChecks').CheckOutcome>}
   *   With `scanId`, `networkId` and `hostCount` if a sweep ran.
   */
  const runSweep = async ({signal, trustedOnly} = {}) => {
    const target = await getSweepTarget(context);
    if (signal?.aborted || lifetime.signal.aborted) {
      return CANCELLED_OUTCOME;
    }
    const obstacle = getSweepObstacle(target, {trustedOnly});
    if (obstacle !== null) {
      return buildSkippedSweepOutcome(obstacle);
    }
    const canJoin =
      activeSweep?.linkId === target.link.linkId &&
      !activeSweep.controller.signal.aborted;
    return canJoin
      ? joinSweep(activeSweep, signal)
      : startSweep(target, signal);
  };

  /** Resolves once the partial results are stored. */
  const cancelSweep = async () => {
    activeSweep?.controller.abort();
    await Promise.allSettled([activeSweep?.completion]);
  };

  /** Probes one stored host again. For the result, see `executeRescan`. */
  const rescanHost = async host => {
    const target = await getSweepTarget(context);
    const {signal} = lifetime;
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

  /**
   * `listener({scanId, networkId, isTrusted, isBaseline, changes})` is awaited
   * after each completed sweep. For `changes`, see `detectHostChanges`.
   */
  const subscribeToCompletedSweeps = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const start = () => {
    lifetime = new AbortController();
  };

  const stop = async () => {
    lifetime.abort();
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
    subscribeToCompletedSweeps,
    start,
    stop,
  };
};
