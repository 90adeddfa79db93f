import {OBSTACLES} from './obstacles';

const SWITCHED_OFF_OBSTACLES = {
  evilTwin: {
    code: 'evil_twin_alerts_off',
    icon: 'bell-off-outline',
    title: 'Alerts are off in Picket’s settings',
    message: 'Copies are recorded, but you aren’t told about them.',
    fix: {label: 'Open Settings', route: {name: 'Settings'}},
  },
  guardian: {
    code: 'guardian_alerts_off',
    icon: 'bell-off-outline',
    title: 'Guardian alerts are switched off',
    message: 'Changes appear in the timeline, but you aren’t notified.',
    fix: {label: 'Open Settings', route: {name: 'Settings'}},
  },
  honeypot: {
    code: 'honeypot_alerts_off',
    icon: 'bell-off-outline',
    title: 'Honeypot alerts are switched off',
    message: 'Connections are logged, but you aren’t notified.',
    fix: {label: 'Open Settings', route: {name: 'Settings'}},
  },
};

const CHANNEL_BLOCKED = {
  ...OBSTACLES.notificationsBlocked,
  // The permission is granted, so only the system's settings can unblock the channel.
  fix: {label: 'Notification settings', settingsPage: 'notifications'},
};

const getNotificationObstacle = ({notificationStatus, isChannelBlocked}) => {
  if (notificationStatus !== 'granted') {
    return OBSTACLES.notificationsBlocked;
  }
  return isChannelBlocked ? CHANNEL_BLOCKED : null;
};

/** Lists what keeps an alert of `category` from reaching the user. */
export const listAlertObstacles = (category, facts) =>
  [
    getNotificationObstacle(facts),
    !facts.isAlertEnabled && SWITCHED_OFF_OBSTACLES[category],
  ].filter(Boolean);
