import {SEVERITIES} from '../findings/severity';

/** From strongest to weakest. */
const EVIDENCE_CLASSES = [
  'security_conflict',
  'confusable_ssid',
  'profile_mismatch',
  'profile_match',
];

// One rule yields at most one type per suspect. Its types are listed strongest first.
const EVIDENCE_TABLE = [
  // type, rule, severity, evidence class
  ['unknown_weaker', 'bssid', 'high', 'security_conflict'],
  ['unknown_authentication', 'bssid', 'high', 'security_conflict'],
  ['known_weaker', 'security', 'high', 'security_conflict'],
  ['known_authentication', 'security', 'high', 'security_conflict'],
  ['cloned_bssid', 'clone', 'high', 'security_conflict'],
  ['ssid_confusable', 'ssid', 'high', 'confusable_ssid'],
  ['unknown_mismatch', 'bssid', 'high', 'profile_mismatch'],
  ['unknown_match', 'bssid', 'high', 'profile_match'],
  ['ssid_variant_open', 'ssid', 'medium', 'confusable_ssid'],
  ['ip_changed', 'ip', 'medium', 'profile_mismatch'],
  ['frequency_mismatch', 'frequency', 'medium', 'profile_mismatch'],
  ['band_changed', 'band', 'medium', 'profile_mismatch'],
  ['ssid_variant', 'ssid', 'low', 'confusable_ssid'],
  ['ssid_similar_open', 'ssid', 'low', 'confusable_ssid'],
];

/** Each type's `{rule, severity, evidenceClass, rank}`. Rank 0 is the strongest. */
export const EVIDENCE_TYPES = Object.fromEntries(
  EVIDENCE_TABLE.map(([type, rule, severity, evidenceClass], rank) => [
    type,
    {rule, severity, evidenceClass, rank},
  ]),
);

/** Sorts the strongest type first. */
export const compareEvidenceTypes = (first, second) =>
  EVIDENCE_TYPES[first].rank - EVIDENCE_TYPES[second].rank;

/** Keeps the strongest of `types` for each rule, strongest first. */
export const reduceEvidenceTypes = types =>
  [...types]
    .sort(compareEvidenceTypes)
    .filter(
      (type, index, sortedTypes) =>
        sortedTypes.findIndex(
          other => EVIDENCE_TYPES[other].rule === EVIDENCE_TYPES[type].rule,
        ) === index,
    );

/** True if `type` is more severe than `previousType`, or as severe and of a stronger class. */
export const isEscalation = (type, previousType) => {
  const current = EVIDENCE_TYPES[type];
  const previous = EVIDENCE_TYPES[previousType];
  if (current.severity !== previous.severity) {
    return (
      SEVERITIES.indexOf(current.severity) <
      SEVERITIES.indexOf(previous.severity)
    );
  }
  return (
    EVIDENCE_CLASSES.indexOf(current.evidenceClass) <
    EVIDENCE_CLASSES.indexOf(previous.evidenceClass)
  );
};
