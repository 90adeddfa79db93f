import pLimit from 'p-limit';

import {isGuardianEnabled} from '../../domain/monitors/monitorTypes';
import {createChangeReporters} from './createChangeReporters';
import {createGuardianTimeline} from './createGuardianTimeline';

/**
 * Reports what any sweep, join or Wi-Fi scan reveals while the Guardian monitor
 * is enabled. That monitor schedules the sweeps; this service starts none.
 */
export const createGuardianService = context => {
  const {connection, evilTwin, monitors, sweep, reportError} = context;
  const timeline = createGuardianTimeline(context);
  const enqueue = pLimit(1);
  let unsubscribeFunctions = [];

  // Listeners can run inside `getConnection`, so a reporter must never call it.
  const createListener = report => change =>
    enqueue(async () => {
      if (isGuardianEnabled(await monitors.getMonitors())) {
        await report(change);
      }
    }).catch(reportError);

  const start = () => {
    const {reportSweep, reportConnection, reportSuspect} =
      createChangeReporters(context, timeline);
    unsubscribeFunctions = [
      sweep.subscribeToCompletedSweeps(createListener(reportSweep)),
      connection.subscribeToConnection(createListener(reportConnection)),
      evilTwin.subscribeToSuspects(createListener(reportSuspect)),
    ];
  };

  const stop = async () => {
    unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    // The queue runs in order, so an empty task waits for pending reports.
    await enqueue(() => {});
  };

  return {...timeline, start, stop};
};
