import {formatCount} from '../text/numberFormat';
import {formatAge} from '../time/timeFormat';

/** What an enabled alarm may claim for each coverage. See `AlarmHealth`. */
const COVERAGE_WORDING = {
  full: {
    icon: 'bell-ring-outline',
    tone: 'pass',
    title: 'Evil-twin alarm is on',
    status: 'On, also while Picket is closed',
  },
  connection: {
    icon: 'bell-ring-outline',
    tone: 'pass',
    title: 'Evil-twin alarm checks what you join',
    status: 'Checks the network you join, mostly while Picket is open',
  },
  limited: {
    icon: 'bell-ring-outline',
    tone: 'medium',
    title: 'Evil-twin alarm may miss checks',
    status: 'On, with gaps while Picket is closed',
  },
  foreground: {
    icon: 'bell-alert-outline',
    tone: 'medium',
    title: 'Evil-twin alarm needs Picket open',
    status: 'Works only while Picket is open',
  },
  none: {
    icon: 'bell-alert-outline',
    tone: 'medium',
    title: 'Evil-twin alarm can’t warn you',
    status: 'Can’t warn you right now',
  },
};

const DISABLED_WORDING = {
  icon: 'bell-off-outline',
  tone: 'neutral',
  title: 'Evil-twin alarm is off',
  status: 'Off. Copies are still recorded when Picket scans',
};

const UNKNOWN_WORDING = {
  icon: 'bell-outline',
  tone: 'neutral',
  title: 'Evil-twin alarm',
  status: 'Status not known yet',
};

/** `{icon, tone, title, status}`. `health` is undefined until it has been read. */
export const describeAlarmStatus = (isEnabled, health) => {
  if (!isEnabled) {
    return DISABLED_WORDING;
  }
  return health ? COVERAGE_WORDING[health.coverage] : UNKNOWN_WORDING;
};

/** "checked 2 min ago". */
export const describeLastCheck = (health, now) =>
  health?.lastCheckAt
    ? `checked ${formatAge(health.lastCheckAt, now)}`
    : 'not checked yet';

const describeSuspectCount = ({status, suspects}) =>
  status === 'open'
    ? formatCount(suspects.length, 'possible copy', 'possible copies')
    : formatCount(suspects.length, 'ignored suspect');

/** One line for a trusted network's row, such as "1 possible copy · checked just now". */
export const describeNetworkStatus = ({network, alarm, health, now}) => {
  const suspectText = alarm && describeSuspectCount(alarm);
  if (!network.evilTwinAlarm || health?.coverage === 'none') {
    const reason = network.evilTwinAlarm
      ? COVERAGE_WORDING.none.status
      : 'Alarm off';
    return suspectText ? `${reason} · ${suspectText}` : reason;
  }
  if (!health?.lastCheckAt) {
    return suspectText ?? 'Not checked yet';
  }
  const passText = health.isLinkOnly ? 'Not on a copy' : 'No copies found';
  return `${suspectText ?? passText} · ${describeLastCheck(health, now)}`;
};
