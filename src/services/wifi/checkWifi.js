import {CANCELLED_OUTCOME} from '../../domain/system/checkOutcome';
import {isRecentRow} from '../../domain/wifi/accessPoints';
import {
  assessLinkSecurity,
  getConnectedProfile,
} from '../../domain/wifi/assessLinkSecurity';
import {
  buildLinkOnlyOutcome,
  buildScanOutcome,
  buildSkippedWifiOutcome,
  getScanResultObstacle,
} from '../../domain/wifi/wifiCheckOutcome';
import {waitForAbort} from '../concurrency/waitForAbort';
import {getScanObstacle} from './getScanObstacle';

const NO_SCAN = {isThrottled: false, newRowCount: 0, resultObstacle: null};

// The OS cannot cancel a scan, so an abort only stops the wait for it.
const requestScan = (platform, signal) =>
  Promise.race([platform.wifi.requestScan(), waitForAbort(signal)]);

/** Records the connected network's findings. Resolves with its profile, or null without a link. */
const recordLinkFindings = async ({connection, findings}, accessPoints) => {
  const {link, networkId} = await connection.getConnection();
  if (link === null) {
    return null;
  }
  const profile = getConnectedProfile(link, accessPoints);
  await findings.recordFindings(assessLinkSecurity({link, networkId}, profile));
  return profile;
};

// A phone may report an open or WEP link even while it withholds the name.
const recordVisibleProblems = async ({connection, findings}) => {
  const {link, networkId} = await connection.getConnection();
  if (link !== null) {
    const {detected} = assessLinkSecurity({link, networkId}, link.profile);
    await findings.recordFindings({detected});
  }
};

const checkLinkOnly = async context => {
  const {link} = await context.connection.getConnection();
  await context.evilTwin.evaluateObservation({accessPoints: [], link});
  return buildLinkOnlyOutcome(await recordLinkFindings(context, []));
};

const checkWithScan = async (context, signal) => {
  const {platform, clock, scanProcessor} = context;
  // The system's scan event may deliver the requested rows before the request resolves.
  const initialRowCount = scanProcessor.getTotalNewRowCount();
  const requestStatus = await requestScan(platform, signal);
  if (signal.aborted) {
    return CANCELLED_OUTCOME;
  }
  const {accessPoints} = await scanProcessor.processCachedResults();
  const newRowCount = scanProcessor.getTotalNewRowCount() - initialRowCount;
  const isThrottled = requestStatus === 'throttled';

  const result = {accessPoints, newRowCount, isThrottled};
  const resultObstacle = getScanResultObstacle(result);
  const scanFields = {isThrottled, newRowCount, resultObstacle};
  const now = clock.now();
  const recentRows = accessPoints.filter(row => isRecentRow(row, now));
  if (resultObstacle && recentRows.length === 0) {
    const obstacle = (await getScanObstacle(platform)) ?? resultObstacle;
    return {...buildSkippedWifiOutcome(obstacle), ...scanFields};
  }
  const profile = await recordLinkFindings(context, recentRows);
  return {...buildScanOutcome(result, profile, now), ...scanFields};
};

const runCheck = async (context, {signal, onRequest}) => {
  const {platform} = context;
  const obstacle = await getScanObstacle(platform);
  if (signal.aborted) {
    return CANCELLED_OUTCOME;
  }
  if (obstacle) {
    await recordVisibleProblems(context);
    return buildSkippedWifiOutcome(obstacle);
  }
  onRequest();
  try {
    return platform.wifi.canListNetworks
      ? await checkWithScan(context, signal)
      : await checkLinkOnly(context);
  } catch (error) {
    // The adapter rejects if location access is withdrawn during the scan.
    const newObstacle = await getScanObstacle(platform);
    if (!newObstacle) {
      throw error;
    }
    return buildSkippedWifiOutcome(newObstacle);
  }
};

/**
 * Scans, runs the alarm and records the connected network's findings.
 * `onRequest` is called once no obstacle prevents the scan.
 * @returns A `CheckOutcome` with `isThrottled`, `newRowCount` and `resultObstacle`,
 *   which says why no row was new. A recent scan's rows can make such a check "done".
 */
export const checkWifi = async (context, options) => ({
  ...NO_SCAN,
  ...(await runCheck(context, options)),
});
