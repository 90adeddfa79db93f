import {OBSTACLES} from '../system/obstacles';
import {isAlertCategoryEnabled} from './alertCategories';

const NOT_YET_ALLOWED = {
  ...OBSTACLES.notificationsBlocked,
  title: 'Notifications aren’t allowed yet',
};

const CATEGORY_BLOCKED = {
  code: 'alert_category_blocked',
  icon: 'bell-off-outline',
  title: 'Your phone blocks some alerts',
  message: 'They are turned off in its notification settings.',
  fix: {label: 'Notification settings', settingsPage: 'notifications'},
};

/** Returns what keeps the system from showing an alert that the user switched on, or null. */
export const getBlockedAlertsObstacle = ({
  settings,
  permissionStatus,
  blockedCategories,
}) => {
  if (
    !blockedCategories.some(category =>
      isAlertCategoryEnabled(settings, category),
    )
  ) {
    return null;
  }
  if (permissionStatus === 'requestable') {
    return NOT_YET_ALLOWED;
  }
  return permissionStatus === 'granted'
    ? CATEGORY_BLOCKED
    : OBSTACLES.notificationsBlocked;
};
