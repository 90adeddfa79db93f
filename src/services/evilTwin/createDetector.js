import {createListenerSet} from '../concurrency/createListenerSet';
import {evaluateObservation} from './evaluateObservation';

/** Evaluates observations one at a time and publishes the suspects that they raise. */
export const createDetector = context => {
  const {enqueue, networkStore, reportError} = context;
  const suspectListeners = createListenerSet(reportError);

  const runEvaluation = async evaluate => {
    const {suspectEvents, errors} = await enqueue(async () =>
      evaluate(await networkStore.getTrustIndex()),
    );
    // Listeners run outside the queue, so that they can call these services.
    await Promise.all(
      suspectEvents.map(event => suspectListeners.notifyListeners(event)),
    );
    if (errors.length > 0) {
      throw errors[0];
    }
  };

  /** Compares the network `ssid` alone with rows that arrived before it was trusted. */
  const evaluateEarlierRows = (ssid, {accessPoints, link}) =>
    runEvaluation(trustIndex => {
      const rows = accessPoints
        .filter(row => row.ssid === ssid || !trustIndex.has(row.ssid))
        .map(row => ({...row, isNew: true}));
      return evaluateObservation(
        context,
        {accessPoints: rows, link},
        new Map([...trustIndex].filter(([key]) => key === ssid)),
      );
    });

  return {
    /**
     * The one path of every scan, join and roam. If a write fails, it still notifies
     * and then rejects.
     * @param {{accessPoints: object[], link: ?object}} observation
     */
    evaluateObservation: observation =>
      runEvaluation(trustIndex =>
        evaluateObservation(context, observation, trustIndex),
      ),
    evaluateEarlierRows,
    /**
     * Calls and awaits `listener` for each suspect that is new or gained evidence, with
     * `{trustedNetworkId, findingId, suspect, newEvidenceTypes}`.
     * The types are keys of `EVIDENCE_TYPES`. `findingId` is null if the write failed.
     * A join is evaluated inside `getConnection`, so `listener` must not await that.
     */
    subscribeToSuspects: suspectListeners.addListener,
  };
};
