import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
} from 'react-native-permissions';

import {PERMISSION_STATUSES} from './permissionStatus';

const SYSTEM_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  backgroundLocation: PERMISSIONS.IOS.LOCATION_ALWAYS,
  bluetooth: PERMISSIONS.IOS.BLUETOOTH,
  camera: PERMISSIONS.IOS.CAMERA,
};

const LOCATION_NAMES = ['location', 'backgroundLocation'];

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'WifiIdentity';

const checkPermission = async name => {
  if (name === 'notifications') {
    return PERMISSION_STATUSES[(await checkNotifications()).status];
  }
  const status = PERMISSION_STATUSES[await check(SYSTEM_PERMISSIONS[name])];
  // checkLocationAccuracy rejects unless location is granted.
  const isApproximate =
    status === 'granted' &&
    LOCATION_NAMES.includes(name) &&
    (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
};

const requestPermission = async name => {
  if (name === 'notifications') {
    await requestNotifications(['alert', 'sound']);
  } else if ((await checkPermission(name)) === 'approximate') {
    await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
  } else {
    await request(SYSTEM_PERMISSIONS[name]);
  }
  return checkPermission(name);
};

export const createPermissions = () => ({checkPermission, requestPermission});
