import {DAY_MS} from '../time/units';
import {pickProfile} from '../wifi/compareProfiles';
import {compareEvidenceTypes, reduceEvidenceTypes} from './evidenceTypes';
import {mergeIpSettings} from './ipBaseline';
import {getBeaconKey, getStrongestEvidence, isLookalike} from './suspects';

// Bounds a finding under a beacon flood. The weakest and oldest suspects are dropped.
const MAX_SUSPECT_COUNT = 10000;

const MIN_ABSENCE_MS = DAY_MS;

const buildEvidenceKey = (suspect, fact) => {
  const addresses =
    fact === 'ip_changed' ? JSON.stringify(suspect.ipSettings) : '';
  return `${fact}${addresses} ${getBeaconKey(suspect)}`;
};

// Roams between access points that match the approved ones are routine on a large network.
const isConnectionEvidence = suspect => {
  const {severity, evidenceClass} = getStrongestEvidence(suspect);
  return (
    suspect.wasConnected &&
    (isLookalike(suspect) ||
      (severity === 'high' && evidenceClass !== 'profile_match'))
  );
};

/** What ignoring a finding covers of `suspect`. A key outside that set reopens it. */
export const listEvidenceKeys = suspect => {
  const facts = isConnectionEvidence(suspect)
    ? [...suspect.evidenceTypes, 'connected']
    : suspect.evidenceTypes;
  return facts.map(fact => buildEvidenceKey(suspect, fact));
};

const pickRadioFields = sighting => ({
  profile: pickProfile(sighting.profile),
  isLink: sighting.isLink ?? false,
  band: sighting.band,
  channel: sighting.channel,
});

const createSuspect = ({sighting, evidenceType, details}) => ({
  ssid: sighting.ssid,
  bssid: sighting.bssid,
  evidenceTypes: [evidenceType],
  ...pickRadioFields(sighting),
  ...details,
  rssi: sighting.rssi,
  wasConnected: sighting.isLink ?? false,
  firstSeenAt: sighting.seenAt,
  lastSeenAt: sighting.seenAt,
});

// Addresses accumulate, because the first event of a join reports only some of them.
const mergeDetails = (suspect, details) =>
  suspect.ipSettings && details?.ipSettings
    ? {ipSettings: mergeIpSettings(suspect.ipSettings, details.ipSettings)}
    : details;

const updateSuspect = (suspect, {sighting, evidenceType, details}) => {
  const order = compareEvidenceTypes(evidenceType, suspect.evidenceTypes[0]);
  // For equal evidence, a scan row describes the radio better than a connection.
  const isBetterDescription =
    order < 0 || (order === 0 && (suspect.isLink || !sighting.isLink));
  return {
    ...suspect,
    ...(isBetterDescription && pickRadioFields(sighting)),
    ...mergeDetails(suspect, details),
    evidenceTypes: reduceEvidenceTypes([
      ...suspect.evidenceTypes,
      evidenceType,
    ]),
    rssi: sighting.rssi ?? suspect.rssi,
    wasConnected: suspect.wasConnected || (sighting.isLink ?? false),
    lastSeenAt: Math.max(suspect.lastSeenAt, sighting.seenAt),
  };
};

const compareSuspects = (first, second) =>
  compareEvidenceTypes(first.evidenceTypes[0], second.evidenceTypes[0]) ||
  second.firstSeenAt - first.firstSeenAt;

const findAddition = (suspect, previous) => {
  const previousKeys = previous ? listEvidenceKeys(previous) : [];
  if (listEvidenceKeys(suspect).every(key => previousKeys.includes(key))) {
    return null;
  }
  const newEvidenceTypes = suspect.evidenceTypes.filter(
    type => !previousKeys.includes(buildEvidenceKey(suspect, type)),
  );
  return {suspect, newEvidenceTypes};
};

const hasReturned = (suspect, previous) =>
  previous !== undefined &&
  getStrongestEvidence(suspect).severity === 'high' &&
  suspect.lastSeenAt - previous.lastSeenAt >= MIN_ABSENCE_MS;

/**
 * Merges the `matches` of one observation into a finding's suspects.
 * @returns {{suspects: object[], additions: object[], hasReturningSuspect: boolean}}
 *   All suspects, strongest first; `{suspect, newEvidenceTypes}` for each that is new
 *   or gained evidence; and whether a high-severity one is back after a day or more.
 */
export const mergeSuspects = (previousSuspects, matches) => {
  const previousByKey = new Map(
    previousSuspects.map(suspect => [getBeaconKey(suspect), suspect]),
  );
  const sightedByKey = new Map();
  for (const match of matches) {
    const key = getBeaconKey(match.sighting);
    const suspect = sightedByKey.get(key) ?? previousByKey.get(key);
    sightedByKey.set(
      key,
      suspect ? updateSuspect(suspect, match) : createSuspect(match),
    );
  }

  const sightedSuspects = [...sightedByKey.values()].sort(compareSuspects);
  const getPrevious = suspect => previousByKey.get(getBeaconKey(suspect));
  return {
    suspects: [...new Map([...previousByKey, ...sightedByKey]).values()]
      .sort(compareSuspects)
      .slice(0, MAX_SUSPECT_COUNT),
    additions: sightedSuspects.flatMap(
      suspect => findAddition(suspect, getPrevious(suspect)) ?? [],
    ),
    hasReturningSuspect: sightedSuspects.some(suspect =>
      hasReturned(suspect, getPrevious(suspect)),
    ),
  };
};
