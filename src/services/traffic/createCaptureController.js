import pLimit from 'p-limit';

import {NAMING_DELAY_MS} from '../../domain/traffic/createFlowTracker';
import {
  closeOpenSessions,
  finishSession,
  markSessionRunning,
} from '../../storage/traffic/captureSessionRepository';
import {createRecorder} from './createRecorder';
import {openSession} from './openSession';

export const TRAFFIC_RECORD_TYPES = ['CaptureSession', 'Connection'];

const OUTCOMES_BY_CLOSE_REASON = {
  stopped: {state: 'stopped', stopReason: 'user'},
  revoked: {state: 'stopped', stopReason: 'revoked'},
  error: {state: 'error', stopReason: 'tunnel_failed'},
};
const RECORDING_FAILURE = {state: 'error', stopReason: 'recording_failed'};

/**
 * Owns the tunnel and its session. The live topic "traffic" is `{sessionId}`
 * while the tunnel is up, so that showing Stop never depends on the database.
 */
export const createCaptureController = context => {
  const {platform, database, clock, onRecordsChanged, onProgress, reportError} =
    context;
  const {trafficVpn} = platform;
  const enqueue = pLimit(1);
  let recorder = null;
  let delayedFlowTimer = null;
  let unsubscribeFunctions = [];

  const setRecorder = nextRecorder => {
    clearTimeout(delayedFlowTimer);
    recorder = nextRecorder;
    onProgress('traffic', recorder && {sessionId: recorder.sessionId});
    onRecordsChanged(TRAFFIC_RECORD_TYPES);
  };

  const storeOutcome = outcome =>
    finishSession(database, {
      ...outcome,
      id: recorder.sessionId,
      stoppedAt: clock.now(),
    });

  /** A tunnel that records nothing only looks like monitoring, so a failure closes it. */
  const closeOnFailure = async operation => {
    try {
      await operation();
    } catch (error) {
      await trafficVpn.stopTunnel();
      // This write is likely to fail too. The first error is the one to report.
      await Promise.allSettled([storeOutcome(RECORDING_FAILURE)]);
      setRecorder(null);
      throw error;
    }
  };

  const closeSession = async closeReason => {
    if (recorder !== null) {
      await recorder.flushRecords();
      await storeOutcome(OUTCOMES_BY_CLOSE_REASON[closeReason]);
      setRecorder(null);
    }
  };

  const storeRecords = async () => {
    if (recorder === null) {
      return;
    }
    clearTimeout(delayedFlowTimer);
    const {hasDelayedFlows} = await recorder.storeRecords();
    // Timers stop in the background, where the next batch releases these flows.
    if (platform.appState.isActive()) {
      onRecordsChanged(['CaptureSession']);
      if (hasDelayedFlows) {
        delayedFlowTimer = setTimeout(handleRecords, NAMING_DELAY_MS);
      }
    }
  };

  // The event repeats while records wait, so a busy queue can skip it.
  const handleRecords = async () => {
    if (enqueue.pendingCount === 0) {
      await enqueue(closeOnFailure, storeRecords).catch(reportError);
    }
  };

  const handleTunnelClosed = ({reason}) =>
    enqueue(closeOnFailure, async () => {
      // The event of a stopped tunnel can arrive after the next one has started.
      if (reason !== 'stopped' || !(await trafficVpn.getStatus()).isRunning) {
        await closeSession(reason);
      }
    }).catch(reportError);

  /** Resolves with `{state: 'running', sessionId}` or `{state: 'consent_needed' | 'error'}`. */
  const startCapture = () =>
    enqueue(async () => {
      if (recorder !== null) {
        return {state: 'running', sessionId: recorder.sessionId};
      }
      const {state, sessionId, isBaseline, startedAt} =
        await openSession(context);
      if (state !== 'running') {
        return {state};
      }
      recorder = createRecorder(context, {sessionId, isBaseline});
      await closeOnFailure(async () => {
        await markSessionRunning(database, {id: sessionId, startedAt});
        await recorder.checkPrivateDns();
      });
      setRecorder(recorder);
      return {state, sessionId};
    });

  const stopCapture = async () => {
    // The tunnel closes at once, without waiting for queued writes.
    if (recorder !== null) {
      await trafficVpn.stopTunnel();
    }
    await enqueue(async () => {
      // A start that was ahead in the queue has opened a tunnel since.
      if (recorder !== null && (await trafficVpn.getStatus()).isRunning) {
        await trafficVpn.stopTunnel();
      }
      await closeOnFailure(() => closeSession('stopped'));
    });
  };

  const start = async () => {
    if (!trafficVpn.isSupported) {
      return;
    }
    // The native service outlives a reload of the JavaScript runtime.
    if ((await trafficVpn.getStatus()).isRunning) {
      await trafficVpn.stopTunnel();
    }
    // A capture can end because the disk is full, which must not also block start-up.
    await closeOpenSessions(database, 'interrupted').catch(reportError);
    unsubscribeFunctions = [
      trafficVpn.subscribeToRecords(handleRecords),
      trafficVpn.subscribeToTunnelClosed(handleTunnelClosed),
      platform.appState.subscribe(isActive => isActive && handleRecords()),
    ];
  };

  const stop = () => {
    unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    // Erasing all data must go on when the disk is too full to close the session.
    return stopCapture().catch(reportError);
  };

  return {
    getRunningSessionId: () => recorder?.sessionId ?? null,
    startCapture,
    stopCapture,
    start,
    stop,
  };
};
