import {Platform} from 'react-native';
import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
} from 'react-native-notify-kit';

import {LIGHT_PALETTE} from '../../theme/palette';

/** The Android channel of each alert category. Android fixes a channel's sound and importance at creation. */
export const CHANNELS = {
  evilTwin: {
    id: 'evil-twin',
    name: 'Evil-twin alarm',
    description: 'An access point is imitating a network that you trust.',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  guardian: {
    id: 'guardian',
    name: 'Guardian',
    description: 'Something changed on your network.',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  honeypot: {
    id: 'honeypot',
    name: 'Honeypot',
    description: 'A device connected to one of your decoy ports.',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

// A notification that leaves alerting to its group's summary makes no sound on
// any channel. onlyAlertOnce would sound again after the user dismissed the first.
const ANDROID_SILENT_OPTIONS = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

// notify-kit parses text as HTML on Android, and an SSID can contain markup.
const escapeHtml = text =>
  text
    .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    .replace(/\n/g, '<br>');

const buildAndroidContent = ({category, title, body, isAudible}) => ({
  title: escapeHtml(title),
  body: escapeHtml(body),
  android: {
    channelId: CHANNELS[category].id,
    // Android 7 has no channels, and reads the importance from the notification.
    importance: CHANNELS[category].importance,
    smallIcon: 'ic_notification',
    color:
      category === 'evilTwin'
        ? LIGHT_PALETTE.severityHigh
        : LIGHT_PALETTE.primary,
    style: {type: AndroidStyle.BIGTEXT, text: escapeHtml(body)},
    showTimestamp: true,
    pressAction: {id: 'default', launchActivity: 'default'},
    ...(!isAudible && ANDROID_SILENT_OPTIONS),
  },
});

const getInterruptionLevel = ({category, isAudible}) => {
  if (!isAudible) {
    return 'passive';
  }
  return category === 'evilTwin' ? 'timeSensitive' : 'active';
};

const buildIosContent = ({category, title, body, isAudible}) => ({
  title,
  body,
  ios: {
    threadId: category,
    interruptionLevel: getInterruptionLevel({category, isAudible}),
    ...(isAudible && {sound: 'default'}),
    // In the foreground the app shows its own banner.
    foregroundPresentationOptions: {
      banner: false,
      badge: false,
      list: true,
      sound: isAudible,
    },
  },
});

/** Returns the notify-kit text and options for an alert. */
export const buildNotificationContent = alert =>
  Platform.OS === 'ios' ? buildIosContent(alert) : buildAndroidContent(alert);
