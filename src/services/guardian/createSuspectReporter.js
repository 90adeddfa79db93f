import {buildSuspectEvents} from '../../domain/guardian/guardianEvents';
import {isAlertCategoryEnabled} from '../../domain/settings/alertCategories';
import {MINUTE_MS} from '../../domain/time/units';
import {formatSsid} from '../../domain/wifi/wifiLabels';

// One change to a mesh raises a suspect for each of its access points.
const SAME_CHANGE_WINDOW_MS = MINUTE_MS;

/** Returns a suspect listener that reports changed settings, and alerts only if the alarm does not. */
export const createSuspectReporter = (
  {clock, settings, trustedNetworks},
  publishReport,
) => {
  let recentEvents = [];

  return async suspectEvent => {
    const {trustedNetworkId, findingId} = suspectEvent;
    const network = await trustedNetworks.getTrustedNetwork(trustedNetworkId);
    if (network === null) {
      return;
    }
    const at = clock.now();
    const earlierEvents = recentEvents.filter(
      event =>
        event.findingId === findingId &&
        Math.abs(at - event.at) < SAME_CHANGE_WINDOW_MS,
    );
    const events = buildSuspectEvents(suspectEvent, network).filter(
      event => !earlierEvents.some(({type}) => type === event.type),
    );
    recentEvents = [...earlierEvents, ...events.map(event => ({...event, at}))];

    const doesAlarmNotify =
      network.evilTwinAlarm &&
      isAlertCategoryEnabled(await settings.getSettings(), 'evilTwin');
    await publishReport({
      topic: `network:${network.id}`,
      networkName: formatSsid(network.ssid),
      events,
      shouldAlert: !doesAlarmNotify && earlierEvents.length === 0,
    });
  };
};
