import {EVIDENCE_TYPES} from './evidenceTypes';

/**
 * @typedef {object} Suspect An access point that the detector flagged.
 * @property {string} ssid Differs from the trusted SSID for a look-alike.
 * @property {string} bssid
 * @property {string[]} evidenceTypes Keys of `EVIDENCE_TYPES`, strongest first.
 * @property {object} profile The security that gave the strongest evidence.
 * @property {boolean} isLink The profile comes from a connection, not from a scan row.
 * @property {?string} band
 * @property {?number} channel
 * @property {?number} rssi
 * @property {number[]} [frequenciesMhz] The frequencies that contradict each other.
 * @property {import('./ipBaseline').IpSettings} [ipSettings] Set if they differ from the baseline.
 * @property {boolean} wasConnected
 * @property {number} firstSeenAt
 * @property {number} lastSeenAt
 */

/** Identifies an access point or suspect. One BSSID can advertise several SSIDs. */
export const getBeaconKey = ({bssid, ssid}) => `${bssid} ${ssid}`;

export const getStrongestEvidence = suspect =>
  EVIDENCE_TYPES[suspect.evidenceTypes[0]];

export const hasEvidenceOfRule = (suspect, rule) =>
  suspect.evidenceTypes.some(type => EVIDENCE_TYPES[type].rule === rule);

export const isConflict = suspect =>
  getStrongestEvidence(suspect).evidenceClass === 'security_conflict';

export const isLookalike = suspect => hasEvidenceOfRule(suspect, 'ssid');

export const hasApprovedBssid = suspect =>
  !isLookalike(suspect) && !hasEvidenceOfRule(suspect, 'bssid');

export const findConnectedSuspect = (suspects, link) =>
  suspects.find(({bssid, ssid}) => bssid === link?.bssid && ssid === link.ssid);

/** The suspects that may be approved together with `suspect`, itself included. */
export const findSimilarSuspects = (suspects, suspect) =>
  isConflict(suspect)
    ? [suspect]
    : suspects.filter(
        other =>
          !isConflict(other) &&
          other.ssid === suspect.ssid &&
          hasApprovedBssid(other) === hasApprovedBssid(suspect) &&
          JSON.stringify(other.ipSettings) ===
            JSON.stringify(suspect.ipSettings),
      );
