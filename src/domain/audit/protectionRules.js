import {addMonths} from 'date-fns/addMonths';
import {differenceInMonths} from 'date-fns/differenceInMonths';
import {format} from 'date-fns/format';
import {isAfter} from 'date-fns/isAfter';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';

import {formatFullDate} from '../time/timeFormat';
import {buildUnreadableResult} from './auditResults';

const MAX_PATCH_AGE_MONTHS = 6;
// Manufacturers ship some patches early. A larger lead means a wrong clock.
const MAX_PATCH_LEAD_MONTHS = 2;

// Keyed by the DevicePolicyManager.ENCRYPTION_STATUS_* constants.
const ENCRYPTION_STATES = {
  0: {isEncrypted: false, label: 'Not supported by this phone'},
  1: {isEncrypted: false, label: 'Turned off'},
  2: {isEncrypted: false, label: 'Still being turned on'},
  3: {isEncrypted: true, label: 'On for all storage'},
  4: {isEncrypted: false, label: 'Uses the factory password'},
  5: {isEncrypted: true, label: 'On for your files'},
};

export const evaluateScreenLock = ({isDeviceSecure}) =>
  isDeviceSecure
    ? {
        status: 'pass',
        summary: 'Set',
        title: 'Your screen lock is set',
        detail: 'Someone who picks up this phone has to unlock it first.',
      }
    : {
        status: 'fail',
        summary: 'Anyone can open this phone',
        title: 'No screen lock',
        detail:
          'Anyone who picks up this phone can read your messages and use your accounts.',
        evidenceRows: [{label: 'Screen lock', value: 'Not set'}],
        raisesFinding: true,
      };

export const evaluateEncryption = ({encryptionStatus}) => {
  const state = ENCRYPTION_STATES[encryptionStatus];
  if (!state) {
    return buildUnreadableResult([
      {label: 'Unknown status code', value: String(encryptionStatus)},
    ]);
  }
  return state.isEncrypted
    ? {
        status: 'pass',
        summary: state.label,
        title: 'Your storage is encrypted',
        detail: 'Your files can’t be read by taking the phone apart.',
      }
    : {
        status: 'fail',
        summary: state.label,
        title: 'Your storage isn’t protected',
        detail:
          'Someone who has this phone could copy your files without unlocking it.',
        evidenceRows: [{label: 'Encryption', value: state.label}],
        raisesFinding: true,
      };
};

export const evaluatePatchAge = ({securityPatch, osVersion}, now) => {
  const patchDate = parseISO(securityPatch);
  if (
    !isValid(patchDate) ||
    isAfter(patchDate, addMonths(now, MAX_PATCH_LEAD_MONTHS))
  ) {
    return buildUnreadableResult([
      {label: 'Reported update', value: securityPatch || 'None'},
      {label: 'Date on this phone', value: format(now, 'MMMM yyyy')},
    ]);
  }

  const evidenceRows = [
    {label: 'Security update', value: formatFullDate(patchDate)},
    {label: 'Android version', value: osVersion},
  ];
  if (isAfter(startOfDay(now), addMonths(patchDate, MAX_PATCH_AGE_MONTHS))) {
    return {
      status: 'warn',
      summary: `${differenceInMonths(now, patchDate)} months behind`,
      title: 'Security updates are overdue',
      detail: `The last one is more than ${MAX_PATCH_AGE_MONTHS} months old, so flaws made public since then are still open on this phone.`,
      evidenceRows,
      raisesFinding: true,
    };
  }
  return {
    status: 'pass',
    summary: `From ${format(patchDate, 'MMMM yyyy')}`,
    title: 'Security updates are recent',
    detail: `This phone has an update from the last ${MAX_PATCH_AGE_MONTHS} months.`,
    evidenceRows,
  };
};
