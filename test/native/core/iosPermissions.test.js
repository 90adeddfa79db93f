import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';

import {createPermissions} from '../../../src/native/core/createPermissions.ios';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const permissions = createPermissions();

beforeEach(() => {
  check.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('reduced');
});

it.each([
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the location result %s as %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);
  checkLocationAccuracy.mockRejectedValue(
    new Error("Location permission hasn't been requested first"),
  );

  expect(await permissions.checkPermission('location')).toBe(expectedStatus);
});

it.each([
  ['location', 'approximate'],
  ['backgroundLocation', 'approximate'],
  ['bluetooth', 'granted'],
])(
  'reports %s as %s with reduced location accuracy',
  async (name, expectedStatus) => {
    expect(await permissions.checkPermission(name)).toBe(expectedStatus);
  },
);

it('upgrades approximate location through the accuracy prompt', async () => {
  requestLocationAccuracy.mockImplementationOnce(async () =>
    checkLocationAccuracy.mockResolvedValue('full'),
  );

  expect(await permissions.requestPermission('location')).toBe('granted');
});

it('resolves a request with the status that the user chose', async () => {
  check.mockResolvedValue('denied');
  request.mockImplementationOnce(async () =>
    check.mockResolvedValue('blocked'),
  );

  expect(await permissions.requestPermission('camera')).toBe('blocked');
});
