import pLimit from 'p-limit';

import {buildGuardianAlert} from '../../domain/guardian/guardianAlert';
import {buildHostEvent} from '../../domain/guardian/guardianEvents';
import {isGuardianEnabled} from '../../domain/monitors/monitorTypes';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {createGuardianTimeline} from './createGuardianTimeline';
import {createJoinReporter} from './createJoinReporter';
import {createSuspectReporter} from './createSuspectReporter';

/**
 * Reports what any sweep, join or Wi-Fi scan reveals while the Guardian monitor
 * is enabled. That monitor schedules the sweeps; this service starts none.
 */
export const createGuardianService = context => {
  const {platform, alerts, connection, evilTwin, monitors, sweep, reportError} =
    context;
  const timeline = createGuardianTimeline(context);
  const enqueue = pLimit(1);
  let unsubscribeFunctions = [];

  // The alert precedes the write, so that a full disk cannot suppress it.
  const publishReport = async ({shouldAlert, ...report}) => {
    if (report.events.length === 0) {
      return;
    }
    const {isPaused} = await platform.monitorRuntime.getStatus();
    if (shouldAlert && !isPaused) {
      await alerts.sendAlert(buildGuardianAlert(report)).catch(reportError);
    }
    await timeline.addEvents(report);
  };

  const reportSweep = async ({networkId, isTrusted, isBaseline, changes}) => {
    if (!isTrusted || isBaseline) {
      return;
    }
    const network = await connection.getJoinedNetwork(networkId);
    await publishReport({
      topic: `hosts:${networkId}`,
      networkName: formatSsid(network.ssid),
      events: changes.map(buildHostEvent),
      shouldAlert: true,
    });
  };

  // Listeners can run inside `getConnection`, so a reporter must never call it.
  const createListener = report => change =>
    enqueue(async () => {
      if (isGuardianEnabled(await monitors.getMonitors())) {
        await report(change);
      }
    }).catch(reportError);

  const start = () => {
    const reportJoin = createJoinReporter(context, publishReport);
    const reportSuspect = createSuspectReporter(context, publishReport);
    unsubscribeFunctions = [
      sweep.subscribeToCompletedSweeps(createListener(reportSweep)),
      connection.subscribeToConnection(createListener(reportJoin)),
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
