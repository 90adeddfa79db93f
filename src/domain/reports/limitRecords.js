import {FINDING_KINDS} from '../findings/findingKinds';
import {compareSeverities} from '../findings/severity';
import {isRecentRow} from '../wifi/accessPoints';
import {isIncidentOfNetwork, limitIncident} from './limitIncident';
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

const usesNetworkName = ({ssid, bssid}, network) =>
  ssid === network.ssid && (ssid !== null || network.bssids.includes(bssid));

/**
 * Removes everything of other networks from `records`. A record that cannot be
 * attributed to `records.network` is removed too.
 * @param {import('./content/buildReportContent').ReportRecords} records
 * @param {{onSiteBssids: string[], offSiteBssids: string[]}} suspectLocations
 */
export const limitRecordsToNetwork = (
  records,
  {onSiteBssids, offSiteBssids},
) => {
  const {network, survey} = records;
  const isOnNetwork = ({networkId}) => network.memberIds.includes(networkId);
  const otherBssids = new Set(
    records.networks
      .filter(({id}) => id !== network.id)
      .flatMap(({bssids}) => bssids),
  );
  const printableBssids = [...network.bssids, ...onSiteBssids].filter(
    bssid => !otherBssids.has(bssid),
  );
  const findings = records.findings
    .flatMap(finding => {
      if (isIncidentOfNetwork(finding, network)) {
        return limitIncident(finding, {offSiteBssids, printableBssids}) ?? [];
      }
      return isOnNetwork(finding) || isPersonalFinding(finding) ? finding : [];
    })
    .sort(compareSeverities);
  // A Guardian event does not say which suspect of its incident it describes.
  const unchangedFindings = new Set(records.findings);
  const findingIds = new Set(
    findings
      .filter(finding => unchangedFindings.has(finding))
      .map(({id}) => id),
  );

  return {
    ...records,
    networks: [network],
    findings,
    // A cached row may be from the previous site.
    accessPoints: records.accessPoints.filter(
      row =>
        usesNetworkName(row, network) &&
        !otherBssids.has(row.bssid) &&
        (network.bssids.includes(row.bssid) ||
          isRecentRow(row, survey.scannedAt)),
    ),
    guardianEvents: records.guardianEvents.filter(
      event => isOnNetwork(event) || findingIds.has(event.findingId),
    ),
    honeypotSources: records.honeypotSources.filter(isOnNetwork),
    portalChecks: records.portalChecks.filter(isOnNetwork),
  };
};
