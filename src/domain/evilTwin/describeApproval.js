import {formatCount} from '../text/numberFormat';
import {formatSsid} from '../wifi/wifiLabels';
import {formatProfile} from './accessPointLabels';
import {hasApprovedBssid, isConflict, isLookalike} from './suspects';

const describeEffect = (suspect, subject, trustedSsid) => {
  if (isLookalike(suspect)) {
    return `Picket will stop warning you about the name of ${subject}.`;
  }
  return hasApprovedBssid(suspect)
    ? `Picket will accept this change to ${subject}.`
    : `Picket will treat ${subject} as part of ${formatSsid(trustedSsid)}.`;
};

/** The confirmation before approving `suspects`, which are similar to each other. */
export const describeApproval = (suspects, trustedSsid) => {
  const [suspect] = suspects;
  const isSingle = suspects.length === 1;
  const subject = isSingle
    ? suspect.bssid
    : formatCount(suspects.length, 'access point');
  const message = [
    isConflict(suspect) &&
      suspect.evidenceTypes[0] !== 'cloned_bssid' &&
      `Its security (${formatProfile(suspect.profile)}) conflicts with what you trusted, just as an imitation’s would.`,
    describeEffect(suspect, subject, trustedSsid),
    suspect.frequenciesMhz &&
      'It will no longer warn you when that address is on two channels.',
    suspect.ipSettings &&
      'The new gateway, DHCP and DNS addresses will be accepted too.',
  ]
    .filter(Boolean)
    .join(' ');

  if (isConflict(suspect)) {
    return {
      icon: 'alert-outline',
      title: 'Are you sure it’s yours?',
      message,
      confirmLabel: 'Trust it anyway',
      isDestructive: true,
    };
  }
  return {
    icon: 'shield-check-outline',
    title: isSingle ? 'Trust this access point?' : `Trust ${subject}?`,
    message,
    confirmLabel: isSingle ? 'Trust it' : 'Trust them',
  };
};
