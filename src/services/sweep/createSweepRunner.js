import {CANCELLED_OUTCOME} from '../../domain/system/checkOutcome';
import {executeSweep} from './executeSweep';

/** Calls `onAbort` if the optional `signal` aborts before `completion` settles. */
const watchSignal = async (signal, completion, onAbort) => {
  signal?.addEventListener('abort', onAbort);
  try {
    return await completion;
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
};

/** Shares one running sweep among all callers on the same link. */
export const createSweepRunner = context => {
  const {scans, onProgress, enqueueScan} = context;
  let activeSweep = null;

  const recordSweep = async (target, controller) => {
    try {
      return await scans.runScan(
        {kind: 'sweep', networkId: target.networkId, signal: controller.signal},
        scan => executeSweep(context, target, scan),
      );
    } finally {
      onProgress('sweep', null);
      if (activeSweep?.controller === controller) {
        activeSweep = null;
      }
    }
  };

  const startSweep = (target, signal) => {
    const controller = new AbortController();
    const completion = enqueueScan(recordSweep, target, controller);
    activeSweep = {linkId: target.link.linkId, controller, completion};
    return watchSignal(signal, completion, () => controller.abort());
  };

  const joinSweep = signal =>
    new Promise((resolve, reject) => {
      const stopWaiting = () => resolve(CANCELLED_OUTCOME);
      watchSignal(signal, activeSweep.completion, stopWaiting).then(
        resolve,
        reject,
      );
    });

  const startOrJoinSweep = (target, signal) => {
    const canJoin =
      activeSweep?.linkId === target.link.linkId &&
      !activeSweep.controller.signal.aborted;
    return canJoin ? joinSweep(signal) : startSweep(target, signal);
  };

  /** Resolves once the partial results are stored. */
  const cancelSweep = async () => {
    activeSweep?.controller.abort();
    await Promise.allSettled([activeSweep?.completion]);
  };

  return {startOrJoinSweep, cancelSweep};
};
