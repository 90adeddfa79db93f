import {isEscalation} from './evidenceTypes';
import {mergeSuspects} from './mergeSuspects';
import {findConnectedSuspect, hasApprovedBssid, isConflict} from './suspects';

/**
 * @typedef {object} Incident The detector's part of an evil-twin finding's evidence.
 * @property {import('./suspects').Suspect[]} suspects Strongest first.
 * @property {?string} updateId The latest observation that calls for a notification.
 * @property {?string} escalationId The latest observation that calls for a sound.
 * @property {?string} dangerousLinkId The latest connection that called for a sound.
 * @property {boolean} [isApproved] The user approved all of `suspects`.
 */
export const EMPTY_INCIDENT = {
  suspects: [],
  updateId: null,
  escalationId: null,
  dangerousLinkId: null,
};

const hasUnapprovedConnection = suspects =>
  suspects.some(suspect => suspect.wasConnected && !hasApprovedBssid(suspect));

// Roams keep the `linkId`, so moving between the suspects of one mesh sounds once.
const findDangerousLinkId = (suspects, matches) => {
  const link = matches.find(({sighting}) => sighting.isLink)?.sighting;
  const suspect = findConnectedSuspect(suspects, link);
  if (!suspect) {
    return null;
  }
  const hasChangedIp = matches.some(
    ({evidenceType}) => evidenceType === 'ip_changed',
  );
  const isDangerous =
    isConflict(suspect) || (hasChangedIp && !hasApprovedBssid(suspect));
  return isDangerous ? link.linkId : null;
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

  const dangerousLinkId =
    findDangerousLinkId(suspects, matches) ?? previous.dangerousLinkId;
  const isEscalated =
    hasStrongerEvidence(suspects, previous.suspects) ||
    dangerousLinkId !== previous.dangerousLinkId ||
    (hasUnapprovedConnection(suspects) &&
      !hasUnapprovedConnection(previous.suspects));
  const isUpdated = isEscalated || additions.length > 0 || hasReturningSuspect;
  const incident = {
    suspects,
    updateId: isUpdated ? observationId : previous.updateId,
    escalationId: isEscalated ? observationId : previous.escalationId,
    dangerousLinkId,
  };
  return {incident, additions};
};
