import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import {FINDING_KINDS} from '../findings/findingKinds';
import {formatCount} from '../text/numberFormat';
import {EXPOSURE_TARGETS} from './exposureTargets';

/** "March 2019" for "2019-03-01". */
export const formatBreachDate = date => format(parseISO(date), 'MMMM yyyy');

export const hasLeakedPasswords = breach =>
  breach.dataClasses.some(dataClass => /passwords?$/i.test(dataClass));

export const formatTarget = ({targetKind, targetLabel}) =>
  targetKind === 'email' ? targetLabel : 'A password';

/** Returns the `{icon, tone, headline}` of a stored result. */
export const getExposureVerdict = ({targetKind, found, breachCount}) => {
  const target = EXPOSURE_TARGETS[targetKind];
  if (!found) {
    return {icon: target.icon, tone: 'pass', headline: 'Not found'};
  }
  return {
    icon: target.alertIcon,
    tone: FINDING_KINDS[target.findingKind].severity,
    headline:
      breachCount > 0
        ? `Found in ${formatCount(breachCount, 'breach', 'breaches')}`
        : 'Found in a breach',
  };
};

/** Says what a stored result means for the user. */
export const explainResult = ({targetKind, found, breaches}) => {
  if (targetKind === 'password') {
    return found
      ? 'Criminals try leaked passwords first. Change it wherever you use it.'
      : 'This password isn’t in any breach that your source knows.';
  }
  if (!found) {
    return 'This address isn’t in any breach that your source knows.';
  }
  return breaches.some(hasLeakedPasswords)
    ? 'Passwords leaked along with this address. Change them wherever you still use them.'
    : 'Details tied to this address have leaked. Watch for scam messages that use them.';
};
