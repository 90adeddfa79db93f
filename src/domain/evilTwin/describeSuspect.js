import {escapeUntrustedText} from '../text/untrustedText';
import {
  EVIDENCE_WORDING,
  OPEN_COPY_WORDING,
  WPA2_COPY_WORDING,
} from './evidenceWording';
import {findConnectedSuspect, hasApprovedBssid, isConflict} from './suspects';

const WEAKER_COPY_WORDING = {open: OPEN_COPY_WORDING, wpa2: WPA2_COPY_WORDING};

const getWording = (evidenceType, {profile}) =>
  (evidenceType === 'unknown_weaker' &&
    WEAKER_COPY_WORDING[profile.strongestMode]) ||
  EVIDENCE_WORDING[evidenceType];

const buildAdvice = (suspect, isConnected) => {
  if (isConflict(suspect) || suspect.evidenceTypes[0] === 'ssid_confusable') {
    return isConnected ? 'Disconnect now.' : 'Don’t join it.';
  }
  if (hasApprovedBssid(suspect)) {
    return 'Ask whoever runs the network.';
  }
  return isConnected
    ? 'Disconnect unless you know it.'
    : 'Avoid it unless you know it.';
};

/** Names each piece of evidence against `suspect`, strongest first. */
export const listEvidenceLabels = suspect =>
  suspect.evidenceTypes.map(type => getWording(type, suspect).label);

/** The verdict on `suspect`, by its strongest evidence: `{headline, explanation, advice, assessment}`. */
export const describeSuspect = (suspect, trustedSsid, isConnected) => {
  const {buildHeadline, explanation, assessment} = getWording(
    suspect.evidenceTypes[0],
    suspect,
  );
  return {
    headline: buildHeadline(escapeUntrustedText(trustedSsid)),
    explanation,
    advice: buildAdvice(suspect, isConnected),
    assessment,
  };
};

/** Says whether `link` goes through `suspect`: `{icon, label}`. */
export const describeConnection = (suspect, link) => {
  if (link !== null && link.bssid === null) {
    return {icon: 'help', label: 'Can’t tell if you’re connected to it'};
  }
  if (!findConnectedSuspect([suspect], link)) {
    return {icon: 'check', label: 'You’re not connected to it'};
  }
  // A clone shares its address with the real access point.
  return hasApprovedBssid(suspect) && !suspect.wasConnected
    ? {icon: 'link-variant', label: 'You may be connected to it'}
    : {icon: 'link-variant', label: 'You’re connected to it'};
};
