import {FINDING_KINDS} from '../findings/findingKinds';
import {PERSONAL_SECTION_IDS} from './reportSections';

// The source of a personal finding is also the id of its section.
const getSource = finding => FINDING_KINDS[finding.kind].source;

export const isPersonalFinding = finding =>
  PERSONAL_SECTION_IDS.includes(getSource(finding));

/** Drops the personal findings whose section is not among `sections`. */
export const limitFindingsToSections = (findings, sections) =>
  findings.filter(
    finding =>
      !isPersonalFinding(finding) || sections.includes(getSource(finding)),
  );

// An incident has no networkId, and an SSID does not identify a network.
const isIncidentOfNetwork = (finding, network) =>
  finding.kind === 'evil_twin' &&
  finding.evidence.baseline.accessPoints.some(({bssid}) =>
    network.bssids.includes(bssid),
  );

const selectOwnAccessPoints = ({accessPoints, networks}, network) => {
  const joinedBssids = new Set(networks.flatMap(({bssids}) => bssids));
  return accessPoints.filter(
    ({ssid, bssid}) =>
      ssid === network.ssid &&
      (network.bssids.includes(bssid) ||
        (ssid !== null && !joinedBssids.has(bssid))),
  );
};

/**
 * Removes everything of other networks from `records`. A record that cannot be
 * attributed to `network` is removed too.
 * @param {import('./content/buildReportContent').ReportRecords} records
 */
export const limitRecordsToNetwork = (records, network) => {
  const isOnNetwork = ({networkId}) => network.memberIds.includes(networkId);
  const findings = records.findings.filter(
    finding =>
      isOnNetwork(finding) ||
      isIncidentOfNetwork(finding, network) ||
      isPersonalFinding(finding),
  );
  const findingIds = new Set(findings.map(({id}) => id));

  return {
    ...records,
    networks: [network],
    findings,
    accessPoints: selectOwnAccessPoints(records, network),
    guardianEvents: records.guardianEvents.filter(
      event => isOnNetwork(event) || findingIds.has(event.findingId),
    ),
    honeypotSources: records.honeypotSources.filter(isOnNetwork),
    portalChecks: records.portalChecks.filter(isOnNetwork),
  };
};
