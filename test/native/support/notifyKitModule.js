// Installs a mock of notify-kit's native module, so that its validation and event routing run.
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const AUTHORIZED = 1;

export const notifyKitModule = {
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({ANDROID_API_LEVEL: 36}),
  cancelDisplayedNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: AUTHORIZED,
  })),
  isChannelBlocked: jest.fn(async () => false),
};

NativeModules.NotifeeApiModule = notifyKitModule;

export const getLastNotification = () =>
  notifyKitModule.displayNotification.mock.lastCall[0];

export const emitForegroundEvent = event =>
  DeviceEventEmitter.emit(EVENT_NAME, event);

/** Android delivers a background event as a headless task. */
export const emitBackgroundEvent = event =>
  AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
