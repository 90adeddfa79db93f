import {isAlertCategoryEnabled} from '../../domain/settings/alertCategories';
import {listAlertObstacles} from '../../domain/system/alertObstacles';

/** Delivers alerts as a system notification and, while the app is open, a banner. */
export const createAlertService = ({platform, settings, onProgress}) => {
  /**
   * @param {object} alert
   * @param {string} alert.id An alert with the same id replaces the earlier one.
   * @param {'evilTwin' | 'guardian' | 'honeypot'} alert.category
   * @param {string} alert.title
   * @param {string} alert.body
   * @param {boolean} alert.isAudible
   * @param {{name: string, params?: object}} alert.route The screen that a tap opens.
   * @returns {Promise<boolean>} False if the user switched the category off.
   */
  const sendAlert = async alert => {
    if (!isAlertCategoryEnabled(await settings.getSettings(), alert.category)) {
      return false;
    }
    if (alert.isAudible && platform.appState.isActive()) {
      const {category, title, body, route} = alert;
      onProgress('banner', {category, title, body, route});
    }
    await platform.notifications.displayNotification(alert);
    return true;
  };

  /** Resolves with what keeps an alert of `category` from reaching the user. */
  const getAlertObstacles = async category =>
    listAlertObstacles(category, {
      notificationStatus:
        await platform.permissions.checkPermission('notifications'),
      isChannelBlocked:
        await platform.notifications.isCategoryBlocked(category),
      isAlertEnabled: isAlertCategoryEnabled(
        await settings.getSettings(),
        category,
      ),
    });

  return {
    sendAlert,
    getAlertObstacles,
    cancelAlert: id => platform.notifications.cancelNotification(id),
    subscribeToTaps: listener =>
      platform.notifications.subscribeToTaps(listener),
  };
};
