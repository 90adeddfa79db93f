import {getAlertObstacles} from '../../domain/honeypot/honeypotObstacles';
import {isAlertCategoryEnabled} from '../../domain/settings/alertCategories';

export const readAlertObstacles = async ({platform, settings}) => {
  const {os, monitorRuntime, notifications, permissions} = platform;
  const {isPaused, isServiceRunning} = await monitorRuntime.getStatus();
  return getAlertObstacles({
    os,
    isPaused,
    isServiceRunning,
    notificationStatus: await permissions.checkPermission('notifications'),
    areAlertsBlocked: await notifications.isCategoryBlocked('honeypot'),
    areAlertsEnabled: isAlertCategoryEnabled(
      await settings.getSettings(),
      'honeypot',
    ),
  });
};
