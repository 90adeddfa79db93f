import {assessAlarmHealth} from '../../domain/evilTwin/alarmHealth';
import {
  buildLinkSighting,
  classifySecurityChange,
} from '../../domain/evilTwin/classifySighting';
import {findConnectedSuspect, isConflict} from '../../domain/evilTwin/suspects';
import {getScanObstacle} from '../wifi/getScanObstacle';

/** Read-only questions about the alarm. They do not wait for a running evaluation. */
export const createAlarmQueries = context => {
  const {platform, clock, alerts} = context;
  const {networkStore, alarmStore, stateStore} = context;

  /** A link is trusted only through an approved BSSID that has no security conflict. */
  const getLinkTrust = async link => {
    const trustEntry = (await networkStore.getTrustIndex()).get(link?.ssid);
    const approved = trustEntry?.approvedByBssid.get(link.bssid);
    if (!approved) {
      return {trustedNetworkId: null, isTrusted: false};
    }
    const trustedNetworkId = trustEntry.network.id;
    const alarm = await alarmStore.getAlarm(trustedNetworkId);
    const suspect = findConnectedSuspect(alarm?.incident.suspects ?? [], link);
    const sighting = buildLinkSighting(link, clock.now());
    const hasConflict =
      classifySecurityChange(sighting, approved) !== null ||
      (suspect !== undefined && isConflict(suspect));
    return {trustedNetworkId, isTrusted: !hasConflict};
  };

  /** Lists each open or ignored alarm as `{trustedNetworkId, ssid, findingId, status, suspects}`. */
  const getAlarms = async () => {
    const alarms = [];
    for (const {id, ssid} of await networkStore.getNetworks()) {
      const alarm = await alarmStore.getAlarm(id);
      if (alarm) {
        const {findingId, status, incident} = alarm;
        alarms.push({
          trustedNetworkId: id,
          ssid,
          findingId,
          status,
          suspects: incident.suspects,
        });
      }
    }
    return alarms;
  };

  /** @returns {Promise<import('../../domain/evilTwin/alarmHealth').AlarmHealth>} */
  const getAlarmHealth = async () =>
    assessAlarmHealth({
      os: platform.os,
      scanObstacle: await getScanObstacle(platform),
      backgroundLocationStatus:
        await platform.permissions.checkPermission('backgroundLocation'),
      alertObstacles: await alerts.getAlertObstacles('evilTwin'),
      runtimeStatus: await platform.monitorRuntime.getStatus(),
      lastCheckAt: (await stateStore.getState()).lastCheckAt,
      firstTrustedAt: (await networkStore.getNetworks())[0]?.createdAt,
      now: clock.now(),
    });

  return {getLinkTrust, getAlarms, getAlarmHealth};
};
