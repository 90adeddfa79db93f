import {buildOpenNetworkEvent} from '../../domain/guardian/guardianEvents';
import {isRepeatedJoin} from '../../domain/guardian/isRepeatedJoin';
import {
  assessLinkSecurity,
  getConnectedProfile,
} from '../../domain/wifi/assessLinkSecurity';
import {INITIAL_SCAN_CURSOR, parseScan} from '../../domain/wifi/parseScan';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {
  getReportedJoin,
  saveReportedJoin,
} from '../../storage/guardian/guardianJoinRepository';

/** Returns a connection listener that reports each visit to an open network once. */
export const createJoinReporter = (context, publishReport) => {
  const {platform, clock, findings, reportError} = context;
  let reportedJoin = null;

  // Before Android 12 a link has no security type, but its cached scan row does.
  const getProfile = async link => {
    const needsScanRow =
      link.profile.authentication === 'unknown' &&
      link.bssid !== null &&
      platform.wifi.canListNetworks;
    if (!needsScanRow) {
      return link.profile;
    }
    const {scan} = parseScan(
      await platform.wifi.getScanResults(),
      clock.now(),
      INITIAL_SCAN_CURSOR,
    );
    return getConnectedProfile(link, scan.accessPoints);
  };

  const recordFinding = async detection =>
    (await findings.recordFindings({detected: [detection]}))[0];

  return async ({link, networkId}) => {
    if (link === null) {
      return;
    }
    const {detected} = assessLinkSecurity(
      {link, networkId},
      await getProfile(link),
    );
    const detection = detected.find(({kind}) => kind === 'wifi_open');
    const join = {linkId: link.linkId, networkId, at: clock.now()};
    reportedJoin ??= await getReportedJoin(platform.keyValueStore);
    if (!detection || isRepeatedJoin(join, reportedJoin)) {
      return;
    }

    reportedJoin = join;
    const result = await recordFinding(detection).catch(reportError);
    await publishReport({
      topic: 'open_network',
      networkName: formatSsid(link.ssid),
      events: [buildOpenNetworkEvent(result?.finding.id ?? null)],
      shouldAlert: result?.change !== 'ignored',
    });
    await saveReportedJoin(platform.keyValueStore, join);
  };
};
