import {EventType} from 'react-native-notify-kit';

import {createNotifications} from '../../../src/native/core/createNotifications';
import {buildAlert} from '../support/buildAlert';
import {
  emitBackgroundEvent,
  emitForegroundEvent,
  getLastNotification,
  notifyKitModule,
} from '../support/notifyKitModule';

const ALERT = buildAlert();

let notifications;
let routes;
let unsubscribe;

const displayAlert = async () => {
  await notifications.displayNotification(ALERT);
  return {notification: getLastNotification(), pressAction: {id: 'default'}};
};

const subscribeToTaps = async () => {
  unsubscribe = notifications.subscribeToTaps(route => routes.push(route));
  await jest.runAllTimersAsync();
};

beforeEach(() => {
  notifications = createNotifications();
  routes = [];
});

afterEach(() => unsubscribe());

it.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('delivers the route of a tap in the %s', async (state, emitEvent) => {
  await subscribeToTaps();

  emitEvent({type: EventType.PRESS, detail: await displayAlert()});

  expect(routes).toEqual([ALERT.route]);
});

it('delivers a tap that launched the app to the first subscriber', async () => {
  const detail = await displayAlert();
  emitBackgroundEvent({type: EventType.PRESS, detail});
  notifyKitModule.getInitialNotification.mockResolvedValueOnce(detail);

  await subscribeToTaps();

  expect(routes).toEqual([ALERT.route]);
});

it('delivers a tap once when it is both the initial notification and an event', async () => {
  const detail = await displayAlert();
  notifyKitModule.getInitialNotification.mockResolvedValueOnce(detail);
  await subscribeToTaps();

  emitForegroundEvent({type: EventType.PRESS, detail});

  expect(routes).toHaveLength(1);
});

it('delivers a tap on a later alert with the same id', async () => {
  await subscribeToTaps();

  emitForegroundEvent({type: EventType.PRESS, detail: await displayAlert()});
  emitForegroundEvent({type: EventType.PRESS, detail: await displayAlert()});

  expect(routes).toHaveLength(2);
});

it('ignores a launch intent that Android replays from Recents', async () => {
  const {notification} = await displayAlert();
  notifyKitModule.getInitialNotification.mockResolvedValueOnce({notification});

  await subscribeToTaps();

  expect(routes).toEqual([]);
});

it('ignores a dismissal', async () => {
  await subscribeToTaps();

  emitForegroundEvent({
    type: EventType.DISMISSED,
    detail: await displayAlert(),
  });

  expect(routes).toEqual([]);
});
