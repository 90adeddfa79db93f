import notifee, {AuthorizationStatus} from 'react-native-notify-kit';

import {buildTapData, createTapRouter} from './createTapRouter';
import {buildNotificationContent, CHANNELS} from './notificationContent';

// The channel methods do nothing on iOS and Android 7.
const displayNotification = async alert => {
  await notifee.createChannel(CHANNELS[alert.category]);
  await notifee.displayNotification({
    id: alert.id,
    data: buildTapData(alert.route),
    ...buildNotificationContent(alert),
  });
};

const isCategoryBlocked = async category => {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
    notifee.isChannelBlocked(CHANNELS[category].id)
  );
};

export const createNotifications = () => ({
  displayNotification,
  cancelNotification: id => notifee.cancelDisplayedNotification(id),
  cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
  isCategoryBlocked,
  subscribeToTaps: createTapRouter().subscribeToTaps,
});
