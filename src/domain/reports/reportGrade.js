import {calculateGrade} from '../grade/calculateGrade';
import {describeGrade} from '../grade/describeGrade';
import {getIncompleteSweepObstacle} from '../hosts/sweepLabels';
import {buildClippedObstacle} from '../hosts/sweepObstacles';
import {getNetworkName} from '../network/networkNames';
import {assessLinkSecurity} from '../wifi/assessLinkSecurity';
import {
  ENCRYPTION_CHECK_NAME,
  getEncryptionObstacle,
} from '../wifi/wifiCheckOutcome';
import {isPersonalFinding} from './limitRecords';

export const wasClosedByLeaving = finding =>
  finding.resolutionReason === 'network_changed';

/** Leaving a network closes its findings in the app, but fixes nothing. */
export const isUnfixed = finding =>
  finding.status === 'open' || wasClosedByLeaving(finding);

/** An entry of "What was not checked", in the shape of a grade's `skippedChecks`. */
export const buildSkippedCheck = (name, title, message) => ({
  name,
  obstacle: {title, message},
});

export const MISSING_SWEEP_CHECK = buildSkippedCheck(
  'Devices',
  'No sweep in this period',
  'Devices and their open ports are unknown.',
);

/** Lists what the `sweep` of an inventory, which may be null, did not cover. */
export const listSkippedSweepChecks = ({network, sweep}) => {
  const obstacles = sweep
    ? [
        getIncompleteSweepObstacle(sweep),
        sweep.isClipped && buildClippedObstacle(sweep.cidr),
      ]
    : [MISSING_SWEEP_CHECK.obstacle];
  const name = `Devices on ${getNetworkName(network.ssid)}`;
  return obstacles.filter(Boolean).map(obstacle => ({name, obstacle}));
};

const MISSING_ENCRYPTION_CHECK = buildSkippedCheck(
  ENCRYPTION_CHECK_NAME,
  'Not checked in this period',
  'Run the grade while connected to this network.',
);

const didGradeCheckEncryption = ({storedGrade}) =>
  storedGrade !== null &&
  storedGrade.completedChecks.some(({checkId}) => checkId === 'wifi') &&
  storedGrade.skippedChecks.every(({name}) => name !== ENCRYPTION_CHECK_NAME);

// A scan that the system started is stored without raising findings.
const didSurveyCheckEncryption = ({survey, accessPoints, findings}) => {
  const link = accessPoints.find(({bssid}) => bssid === survey.connectedBssid);
  if (!link || getEncryptionObstacle(link.profile)) {
    return false;
  }
  return assessLinkSecurity({link}, link.profile).detected.every(({kind}) =>
    findings.some(finding => finding.kind === kind),
  );
};

const calculateNetworkGrade = records => {
  const [inventory] = records.inventories;
  const findings = records.findings.filter(
    finding => isUnfixed(finding) && !isPersonalFinding(finding),
  );
  const isEncryptionChecked =
    didGradeCheckEncryption(records) || didSurveyCheckEncryption(records);
  if (!inventory && !isEncryptionChecked) {
    return null;
  }
  return {
    ...calculateGrade(findings),
    skippedChecks: [
      ...(isEncryptionChecked ? [] : [MISSING_ENCRYPTION_CHECK]),
      ...(inventory
        ? listSkippedSweepChecks(inventory)
        : [MISSING_SWEEP_CHECK]),
    ],
  };
};

/**
 * The grade on a report's first page, or null. A stored grade counts the phone and
 * other networks, so a report on one network is graded from its own findings.
 */
export const getReportGrade = records => {
  const grade = records.network
    ? calculateNetworkGrade(records)
    : records.storedGrade;
  return grade && describeGrade(grade, null);
};
