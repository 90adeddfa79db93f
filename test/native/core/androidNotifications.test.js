import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import {createNotifications} from '../../../src/native/core/createNotifications';
import {buildAlert} from '../support/buildAlert';
import {getLastNotification, notifyKitModule} from '../support/notifyKitModule';

const notifications = createNotifications();

it('posts the evil-twin alarm on a high-importance channel with sound', async () => {
  await notifications.displayNotification(buildAlert());

  expect(notifyKitModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: getLastNotification().android.channelId,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
});

it.each(['guardian', 'honeypot'])(
  'posts %s alerts on their own channel',
  async category => {
    await notifications.displayNotification(buildAlert({category}));

    expect(getLastNotification().android.channelId).toBe(category);
  },
);

it('lets an audible update sound again', async () => {
  await notifications.displayNotification(buildAlert({isAudible: true}));

  expect(getLastNotification().android).toMatchObject({
    groupAlertBehavior: AndroidGroupAlertBehavior.ALL,
    onlyAlertOnce: false,
  });
});

it('mutes a silent update on the same channel', async () => {
  await notifications.displayNotification(buildAlert({isAudible: false}));

  expect(getLastNotification().android).toMatchObject({
    channelId: 'evil-twin',
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    groupId: 'silent',
    groupSummary: false,
  });
});

it('keeps markup in an SSID from being parsed as HTML', async () => {
  await notifications.displayNotification(
    buildAlert({body: '<!--B&B is fake'}),
  );

  expect(getLastNotification().body).toBe('&#60;!--B&#38;B is fake');
});

it('cancels a notification by the id of its alert', async () => {
  await notifications.cancelNotification('evil-twin-1');

  expect(
    notifyKitModule.cancelAllNotificationsWithIds.mock.lastCall[0],
  ).toEqual(['evil-twin-1']);
});

describe('isCategoryBlocked', () => {
  it('is false when the app and the channel may notify', async () => {
    expect(await notifications.isCategoryBlocked('evilTwin')).toBe(false);
  });

  it('is true without the notification permission', async () => {
    notifyKitModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await notifications.isCategoryBlocked('evilTwin')).toBe(true);
  });

  it('is true when the user has blocked the channel', async () => {
    notifyKitModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.isCategoryBlocked('evilTwin')).toBe(true);
  });
});
