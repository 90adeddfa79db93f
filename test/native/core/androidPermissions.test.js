import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import {createFakeAppState} from '../../../dev/fakes/core/createFakeAppState';
import {createPermissions} from '../../../src/native/core/createPermissions.android';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_FINE_LOCATION: FINE,
  BLUETOOTH_CONNECT,
  BLUETOOTH_SCAN,
} = PERMISSIONS.ANDROID;

/** Makes `libraryMethod` answer from `results`, and with "granted" for other permissions. */
const mockResults = (libraryMethod, results) =>
  libraryMethod.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, results[name] ?? 'granted'])),
  );

let appState;
let permissions;

beforeEach(() => {
  jest.clearAllMocks();
  appState = createFakeAppState();
  permissions = createPermissions(appState);
});

it.each([
  ['location', 'granted', {}],
  ['location', 'approximate', {[FINE]: 'denied'}],
  ['location', 'requestable', {[FINE]: 'denied', [COARSE]: 'denied'}],
  ['backgroundLocation', 'requestable', {[BACKGROUND]: 'denied'}],
  ['backgroundLocation', 'granted', {[BACKGROUND]: 'unavailable'}],
  ['bluetooth', 'requestable', {[BLUETOOTH_CONNECT]: 'denied'}],
  ['bluetooth', 'requestable', {[FINE]: 'denied', [COARSE]: 'denied'}],
  [
    'bluetooth',
    'granted',
    {[BLUETOOTH_CONNECT]: 'unavailable', [BLUETOOTH_SCAN]: 'unavailable'},
  ],
])('reports %s as %s for %j', async (name, expectedStatus, results) => {
  mockResults(checkMultiple, results);

  expect(await permissions.checkPermission(name)).toBe(expectedStatus);
});

it('reports denied notifications as requestable', async () => {
  checkNotifications.mockResolvedValueOnce({status: 'denied', settings: {}});

  expect(await permissions.checkPermission('notifications')).toBe(
    'requestable',
  );
});

it('requests background location separately, after fine and coarse location', async () => {
  mockResults(requestMultiple, {});

  await permissions.requestPermission('backgroundLocation');

  expect(requestMultiple.mock.calls).toEqual([
    [[FINE, COARSE]],
    [[BACKGROUND]],
  ]);
});

it('does not request background location once foreground location is refused', async () => {
  mockResults(requestMultiple, {[FINE]: 'denied', [COARSE]: 'denied'});

  await permissions.requestPermission('backgroundLocation');

  expect(requestMultiple).not.toHaveBeenCalledWith([BACKGROUND]);
});

describe('after a request is blocked', () => {
  beforeEach(async () => {
    mockResults(checkMultiple, {[FINE]: 'denied', [COARSE]: 'denied'});
    mockResults(requestMultiple, {[FINE]: 'blocked', [COARSE]: 'blocked'});
    await permissions.requestPermission('location');
  });

  it('reports the permission as blocked', async () => {
    expect(await permissions.checkPermission('location')).toBe('blocked');
  });

  it('reports it as requestable once the user has left the app', async () => {
    await appState.simulator.setActive(false);

    expect(await permissions.checkPermission('location')).toBe('requestable');
  });
});
