import {buildGuardianAlert} from '../../domain/guardian/guardianAlert';
import {
  buildHostEvent,
  buildOpenNetworkEvent,
  buildSuspectEvents,
} from '../../domain/guardian/guardianEvents';
import {isAlertCategoryEnabled} from '../../domain/settings/alertCategories';
import {MINUTE_MS} from '../../domain/time/units';
import {assessLinkSecurity} from '../../domain/wifi/assessLinkSecurity';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {
  getReportedLinkId,
  saveReportedLinkId,
} from '../../storage/guardianLinkRepository';

// One change to a mesh raises a suspect for each of its access points.
const SAME_CHANGE_WINDOW_MS = MINUTE_MS;

/** Turns sweeps, connections and suspects into timeline events and alerts. Calls must not overlap. */
export const createChangeReporters = (context, timeline) => {
  const {platform, clock, alerts, connection, findings, reportError} = context;
  let reportedLinkId = null;
  let recentSuspectEvents = [];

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

  const reportConnection = async ({link, networkId}) => {
    const detection =
      link &&
      assessLinkSecurity({link, networkId}, link.profile).detected.find(
        ({kind}) => kind === 'wifi_open',
      );
    // A link outlives this process, and roams and restarts report it again.
    reportedLinkId ??= await getReportedLinkId(platform.keyValueStore);
    if (!detection || link.linkId === reportedLinkId) {
      return;
    }
    reportedLinkId = link.linkId;
    const [result] =
      (await findings
        .recordFindings({detected: [detection]})
        .catch(reportError)) ?? [];
    await publishReport({
      topic: 'open_network',
      networkName: formatSsid(link.ssid),
      events: [buildOpenNetworkEvent(result?.finding.id ?? null)],
      shouldAlert: result?.change !== 'ignored',
    });
    await saveReportedLinkId(platform.keyValueStore, link.linkId);
  };

  const reportSuspect = async suspectEvent => {
    const network = await context.trustedNetworks.getTrustedNetwork(
      suspectEvent.trustedNetworkId,
    );
    if (network === null) {
      return;
    }
    const at = clock.now();
    const earlierEvents = recentSuspectEvents.filter(
      event =>
        event.findingId === suspectEvent.findingId &&
        Math.abs(at - event.at) < SAME_CHANGE_WINDOW_MS,
    );
    const events = buildSuspectEvents(suspectEvent, network).filter(
      event => !earlierEvents.some(({type}) => type === event.type),
    );
    recentSuspectEvents = [
      ...earlierEvents,
      ...events.map(event => ({...event, at})),
    ];

    const doesAlarmNotify =
      network.evilTwinAlarm &&
      isAlertCategoryEnabled(await context.settings.getSettings(), 'evilTwin');
    await publishReport({
      topic: `network:${network.id}`,
      networkName: formatSsid(network.ssid),
      events,
      shouldAlert: !doesAlarmNotify && earlierEvents.length === 0,
    });
  };

  return {reportSweep, reportConnection, reportSuspect};
};
