import {isEscalation} from './evidenceTypes';
import {mergeSuspects} from './mergeSuspects';
import {findConnectedSuspect, hasApprovedBssid, isConflict} from './suspects';

/**
 * @typedef {object} Incident The detector's part of an evil-twin finding's evidence.
 * @property {import('./suspects').Suspect[]} suspects Strongest first.
 * @property {?string} updateId The latest observation that calls for a notification.
 * @property {?string} escalationId The latest observation that calls for a sound.
 * @property {?string} dangerousLinkKey The latest connection that called for a sound.
 */
export const EMPTY_INCIDENT = {
  suspects: [],
  updateId: null,
  escalationId: null,
  dangerousLinkKey: null,
};

const hasUnapprovedConnection = suspects =>
  suspects.some(suspect => suspect.wasConnected && !hasApprovedBssid(suspect));

// The key is constant while one connection stays dangerous in one way.
const getDangerousLinkKey = (suspects, matches) => {
  const link = matches.find(({sighting}) => sighting.isLink)?.sighting;
  const suspect = findConnectedSuspect(suspects, link);
  if (!suspect) {
    return null;
  }
  if (isConflict(suspect)) {
    return `${link.linkId} conflict ${link.bssid}`;
  }
  const hasChangedIp = matches.some(
    ({evidenceType}) => evidenceType === 'ip_changed',
  );
  return hasChangedIp && !hasApprovedBssid(suspect)
    ? `${link.linkId} ip_changed`
    : null;
};

const hasStrongerEvidence = (suspects, previousSuspects) =>
  previousSuspects.length === 0 ||
  isEscalation(
    suspects[0].evidenceTypes[0],
    previousSuspects[0].evidenceTypes[0],
  );

/**
 * Adds the `matches` of the observation `observationId` to an incident. While its
 * finding `isIgnored`, only new evidence calls for a notification.
 * @returns {{incident: Incident, additions: object[]}} See `mergeSuspects` for `additions`.
 */
export const updateIncident = (
  previous,
  {matches, observationId, isIgnored},
) => {
  const {suspects, additions, hasReturningSuspect} = mergeSuspects(
    previous.suspects,
    matches,
  );
  if (isIgnored && additions.length === 0) {
    return {incident: {...previous, suspects}, additions};
  }

  const dangerousLinkKey =
    getDangerousLinkKey(suspects, matches) ?? previous.dangerousLinkKey;
  const isEscalated =
    hasStrongerEvidence(suspects, previous.suspects) ||
    dangerousLinkKey !== previous.dangerousLinkKey ||
    (hasUnapprovedConnection(suspects) &&
      !hasUnapprovedConnection(previous.suspects));
  const isUpdated = isEscalated || additions.length > 0 || hasReturningSuspect;
  const incident = {
    suspects,
    updateId: isUpdated ? observationId : previous.updateId,
    escalationId: isEscalated ? observationId : previous.escalationId,
    dangerousLinkKey,
  };
  return {incident, additions};
};
