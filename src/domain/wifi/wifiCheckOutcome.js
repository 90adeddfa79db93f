import {GRADE_CHECKS} from '../grade/gradeChecks';
import {buildSkippedOutcome} from '../system/checkOutcome';
import {formatCount} from '../text/numberFormat';
import {formatAge} from '../time/timeFormat';
import {getLatestSeenAt} from './accessPoints';
import {formatSecurity} from './wifiLabels';
import {WIFI_OBSTACLES} from './wifiObstacles';

export const ENCRYPTION_CHECK_NAME = 'Wi-Fi encryption';

/** Returns why a requested scan delivered no new rows, or null if it delivered some. */
export const getScanResultObstacle = ({
  accessPoints,
  newRowCount,
  isThrottled,
}) => {
  if (newRowCount > 0) {
    return null;
  }
  if (isThrottled) {
    return WIFI_OBSTACLES.scanThrottled;
  }
  return accessPoints.length === 0
    ? WIFI_OBSTACLES.scanEmpty
    : WIFI_OBSTACLES.scanStale;
};

export const buildSkippedWifiOutcome = obstacle =>
  buildSkippedOutcome(GRADE_CHECKS.wifi.name, obstacle);

export const getEncryptionObstacle = profile => {
  if (profile === null) {
    return WIFI_OBSTACLES.notConnected;
  }
  return profile.strongestMode === 'unknown' || profile.wps === null
    ? WIFI_OBSTACLES.securityUnknown
    : null;
};

/** The outcome of a usable scan. `profile` is the connected network's, or null. */
export const buildScanOutcome = (
  {accessPoints, newRowCount, isThrottled},
  profile,
  now,
) => {
  const obstacle = getEncryptionObstacle(profile);
  const isEarlierScan = isThrottled || newRowCount === 0;
  const summaryParts = [
    !obstacle && formatSecurity(profile),
    `${formatCount(accessPoints.length, 'network')} in range`,
    isEarlierScan && `scanned ${formatAge(getLatestSeenAt(accessPoints), now)}`,
  ];
  return {
    status: 'done',
    summary: summaryParts.filter(Boolean).join(' · '),
    skippedChecks: obstacle ? [{name: ENCRYPTION_CHECK_NAME, obstacle}] : [],
  };
};

/**
 * The outcome on iOS, which reports only the link. What it never exposes is
 * named in the summary, because no rerun could complete a partial grade.
 */
export const buildLinkOnlyOutcome = profile => {
  if (profile === null) {
    return buildSkippedWifiOutcome(WIFI_OBSTACLES.notConnected);
  }
  if (profile.authentication === 'unknown') {
    return buildSkippedWifiOutcome(WIFI_OBSTACLES.securityUnknown);
  }
  const summary =
    profile.strongestMode === 'unknown'
      ? 'Encrypted · iPhone hides the WPA version, WPS and nearby networks'
      : `${formatSecurity(profile)} · iPhone hides WPS and nearby networks`;
  return {status: 'done', summary, skippedChecks: []};
};
