import {createNotifications} from '../../../src/native/core/createNotifications';
import {buildAlert} from '../support/buildAlert';
import {getLastNotification} from '../support/notifyKitModule';

// notify-kit reads the platform when it is imported.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.ios'),
);

const notifications = createNotifications();

it.each([
  ['evilTwin', true, 'timeSensitive'],
  ['guardian', true, 'active'],
  ['evilTwin', false, 'passive'],
])(
  'posts a %s alert with isAudible %s as %s',
  async (category, isAudible, expectedLevel) => {
    await notifications.displayNotification(buildAlert({category, isAudible}));

    expect(getLastNotification().ios.interruptionLevel).toBe(expectedLevel);
  },
);

it.each([
  [true, 'default'],
  [false, undefined],
])(
  'gives an alert with isAudible %s the sound %s',
  async (isAudible, expectedSound) => {
    await notifications.displayNotification(buildAlert({isAudible}));

    expect(getLastNotification().ios.sound).toBe(expectedSound);
  },
);

it('sounds in the foreground without a second banner', async () => {
  await notifications.displayNotification(buildAlert());

  expect(getLastNotification().ios.foregroundPresentationOptions).toMatchObject(
    {banner: false, list: true, sound: true},
  );
});

it('does not escape text, which iOS shows as it is', async () => {
  await notifications.displayNotification(buildAlert({body: '<B&B>'}));

  expect(getLastNotification().body).toBe('<B&B>');
});
