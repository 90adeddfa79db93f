import {buildListenerOutcome} from '../../domain/honeypot/decoyStatus';
import {getHoneypotPorts} from '../../storage/honeypot/honeypotPortRepository';
import {createConnectionRecorder} from './createConnectionRecorder';
import {createDecoyEditor} from './createDecoyEditor';
import {createEventLog} from './createEventLog';
import {createListenerController} from './createListenerController';
import {readAlertObstacles} from './readAlertObstacles';

/** Decoy ports, and the log, findings and alerts of what connects to them. See docs/honeypot.md. */
export const createHoneypotServices = context => {
  const {platform, database, connection, lifecycle, reportError} = context;
  const listeners = createListenerController(context);
  const recorder = createConnectionRecorder(context, listeners.getNetworkId);
  let unsubscribeFunctions = [];

  const handleBatchReady = () => recorder.drainConnections().catch(reportError);
  const handleConditionChange = () => syncListeners().catch(reportError);

  /** Binds or releases each decoy and stores what is still queued. Resolves with a `CheckOutcome`. */
  const syncListeners = async () => {
    const state = await listeners
      .bindDecoys()
      .finally(() => context.onRecordsChanged(['HoneypotPort']));
    await handleBatchReady();
    return buildListenerOutcome(state);
  };

  const {waitForChanges, ...editor} = createDecoyEditor(context, syncListeners);

  /**
   * Resolves with `{decoys, ip, ssid, obstacles}`. It asks the listener each
   * time, which retries busy ports, so a status is never stale.
   */
  const getStatus = async () => {
    // Otherwise a service that a new decoy is still starting would be reported as stopped.
    await waitForChanges();
    const {obstacle, ...state} = await listeners.bindDecoys();
    const alertObstacles = state.decoys.some(({enabled}) => enabled)
      ? await readAlertObstacles(context)
      : [];
    return {...state, obstacles: [obstacle, ...alertObstacles].filter(Boolean)};
  };

  const countEnabledPorts = async () =>
    (await getHoneypotPorts(database)).filter(({enabled}) => enabled).length;

  const start = () => {
    listeners.start();
    recorder.start();
    unsubscribeFunctions = [
      platform.honeypot.subscribeToBatches(handleBatchReady),
      platform.appState.subscribe(handleConditionChange),
      connection.subscribeToConnection(handleConditionChange),
    ];
    // Binding reads the connection, and Guardian must have subscribed before the first read.
    Promise.allSettled([lifecycle.startApp()]).then(handleConditionChange);
  };

  const stop = async () => {
    unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    await waitForChanges();
    await listeners.stop();
    await recorder.stop();
  };

  return {
    honeypot: {
      ...editor,
      ...createEventLog(context),
      getStatus,
      countEnabledPorts,
      syncListeners,
      drainConnections: recorder.drainConnections,
      start,
      stop,
    },
  };
};
