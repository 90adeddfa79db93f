import {buildTwinDetection} from '../evilTwin/buildTwinDetection';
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

const WITHHELD_SUSPECT_ROW = {
  label: 'Left out',
  value:
    'A suspect that the phone has joined as another network. A report on all networks shows it.',
};

// Another client's network with the same SSID is flagged as a suspect too.
const withholdSuspects = (finding, otherBssids) => {
  const {baseline, incident} = finding.evidence;
  const suspects = incident.suspects.filter(
    ({bssid}) => !otherBssids.has(bssid),
  );
  if (suspects.length === incident.suspects.length) {
    return finding;
  }
  const rows =
    suspects.length > 0
      ? buildTwinDetection(baseline, {suspects}).evidence.rows
      : [];
  return {...finding, evidence: {rows: [...rows, WITHHELD_SUSPECT_ROW]}};
};

const usesNetworkName = ({ssid, bssid}, network) =>
  ssid === network.ssid && (ssid !== null || network.bssids.includes(bssid));

/**
 * Removes everything of other networks from `records`. A record that cannot be
 * attributed to `network` is removed too.
 * @param {import('./content/buildReportContent').ReportRecords} records
 */
export const limitRecordsToNetwork = (records, network) => {
  const isOnNetwork = ({networkId}) => network.memberIds.includes(networkId);
  const otherBssids = new Set(
    records.networks
      .filter(({id}) => id !== network.id)
      .flatMap(({bssids}) => bssids),
  );
  const findings = records.findings.flatMap(finding => {
    if (isIncidentOfNetwork(finding, network)) {
      return withholdSuspects(finding, otherBssids);
    }
    return isOnNetwork(finding) || isPersonalFinding(finding) ? finding : [];
  });
  const findingIds = new Set(findings.map(({id}) => id));

  return {
    ...records,
    networks: [network],
    findings,
    accessPoints: records.accessPoints.filter(
      row => usesNetworkName(row, network) && !otherBssids.has(row.bssid),
    ),
    guardianEvents: records.guardianEvents.filter(
      event => isOnNetwork(event) || findingIds.has(event.findingId),
    ),
    honeypotSources: records.honeypotSources.filter(isOnNetwork),
    portalChecks: records.portalChecks.filter(isOnNetwork),
  };
};
