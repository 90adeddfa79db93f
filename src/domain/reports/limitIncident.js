import {buildTwinDetection} from '../evilTwin/buildTwinDetection';

const WITHHELD_DETAIL = 'Another access point used this network’s name.';
const WITHHELD_SUSPECT_ROW = {
  label: 'Left out',
  value:
    'A suspect that may belong to another network. A report on all networks shows it.',
};

export const isIncident = finding => finding.kind === 'evil_twin';

// An incident has no networkId, and an SSID does not identify a network.
export const isIncidentOfNetwork = (finding, network) =>
  isIncident(finding) &&
  finding.evidence.baseline.accessPoints.some(({bssid}) =>
    network.bssids.includes(bssid),
  );

export const listSuspectBssids = (findings, network) =>
  findings
    .filter(finding => isIncidentOfNetwork(finding, network))
    .flatMap(({evidence}) => evidence.incident.suspects)
    .map(({bssid}) => bssid);

/**
 * The alarm also flags the access points of another client with the same SSID.
 * Returns `finding` without them, or null if it has no other suspect.
 * @param {object} finding
 * @param {object} bssids
 * @param {string[]} bssids.offSiteBssids Suspects that are removed.
 * @param {string[]} bssids.printableBssids Any other suspect counts, but is not described.
 */
export const limitIncident = (finding, {offSiteBssids, printableBssids}) => {
  const {baseline, incident} = finding.evidence;
  const countedSuspects = incident.suspects.filter(
    ({bssid}) => !offSiteBssids.includes(bssid),
  );
  const printedSuspects = countedSuspects.filter(({bssid}) =>
    printableBssids.includes(bssid),
  );
  if (printedSuspects.length === incident.suspects.length) {
    return finding;
  }
  if (countedSuspects.length === 0) {
    return null;
  }

  const {severity} = buildTwinDetection(baseline, {suspects: countedSuspects});
  const {detail, evidence} =
    printedSuspects.length > 0
      ? buildTwinDetection(baseline, {suspects: printedSuspects})
      : {detail: WITHHELD_DETAIL, evidence: {rows: []}};
  const rows =
    printedSuspects.length < countedSuspects.length
      ? [...evidence.rows, WITHHELD_SUSPECT_ROW]
      : evidence.rows;
  const lastSeenAt = Math.max(
    ...countedSuspects.map(suspect => suspect.lastSeenAt),
  );
  return {...finding, severity, detail, lastSeenAt, evidence: {rows}};
};
