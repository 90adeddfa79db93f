import {normalizeMacAddress} from '../../src/domain/network/macAddress';
import {DAY_MS, SECOND_MS} from '../../src/domain/time/units';
import {normalizeSsid} from '../../src/domain/wifi/normalizeSsid';
import {parseCapabilities} from '../../src/domain/wifi/parseCapabilities';
import {createTestServices} from '../../test/support/createTestServices';

const MIN_TRUSTED_RSSI = -70;
// A row can be older than the log, and its time since boot must not be negative.
const INITIAL_UPTIME_MS = DAY_MS;

/** Lists `{ssid, scanIndex, row}` for each network's strongest row, the earliest on a tie. */
const findStrongestSightings = scans => {
  const sightingsBySsid = new Map();
  scans.forEach(({networks}, scanIndex) => {
    for (const row of networks) {
      const ssid = normalizeSsid(row.ssid);
      const isUsable = ssid !== null && normalizeMacAddress(row.bssid) !== null;
      const strongestRssi = sightingsBySsid.get(ssid)?.row.rssi ?? -Infinity;
      if (
        isUsable &&
        row.rssi >= MIN_TRUSTED_RSSI &&
        row.rssi > strongestRssi
      ) {
        sightingsBySsid.set(ssid, {ssid, scanIndex, row});
      }
    }
  });
  return [...sightingsBySsid.values()];
};

const buildScanResults = (networks, elapsedRealtimeMs) => ({
  elapsedRealtimeMs,
  rows: networks.map(({ageSeconds, ...row}) => ({
    ...row,
    timestampUs:
      (elapsedRealtimeMs - Math.round(ageSeconds * SECOND_MS)) * 1000,
  })),
});

const trustNetwork = ({trustedNetworks}, {ssid, row}, nearbyAccessPoints) => {
  const {strongestMode} = parseCapabilities(row.capabilities);
  return trustedNetworks.trustNetwork({
    ssid,
    accessPoints: nearbyAccessPoints.filter(
      other => other.ssid === ssid && other.security === strongestMode,
    ),
    nearbyAccessPoints,
    link: null,
  });
};

const listFindings = async ({evilTwin, findings}) =>
  Promise.all(
    (await evilTwin.getAlarms()).map(async ({findingId, ssid, suspects}) => {
      const {kind, severity} = await findings.getFinding(findingId);
      const bssids = [...new Set(suspects.map(({bssid}) => bssid))].sort();
      return {ssid, kind, severity, bssids};
    }),
  );

/**
 * Runs the app's services over `scans`, on a simulated phone that joins no network.
 * @returns {Promise<{trustedNetworkCount: number, audibleAlertCount: number, findings: object[]}>}
 */
export const replayScans = async scans => {
  const bootTime = Date.now();
  let uptimeMs = INITIAL_UPTIME_MS;
  const {platform, services} = await createTestServices({
    clock: {now: () => bootTime + uptimeMs},
  });
  await platform.localNetwork.simulator.disconnect();

  const strongestSightings = findStrongestSightings(scans);
  for (const [index, {elapsedSeconds, networks}] of scans.entries()) {
    uptimeMs = INITIAL_UPTIME_MS + Math.round(elapsedSeconds * SECOND_MS);
    const {accessPoints} = await services.wifi.processWifiScan(
      buildScanResults(networks, uptimeMs),
    );
    for (const sighting of strongestSightings.filter(
      ({scanIndex}) => scanIndex === index,
    )) {
      await trustNetwork(services, sighting, accessPoints);
    }
  }

  const trustedNetworks = await services.trustedNetworks.getTrustedNetworks();
  const findings = await listFindings(services);
  await services.lifecycle.stopApp();
  return {
    trustedNetworkCount: trustedNetworks.length,
    audibleAlertCount: platform.notifications.simulator
      .getHistory()
      .filter(notification => notification.isAudible).length,
    findings,
  };
};
