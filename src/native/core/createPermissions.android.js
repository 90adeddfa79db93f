import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import {PERMISSION_STATUSES} from './permissionStatus';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  BLUETOOTH_CONNECT,
  BLUETOOTH_SCAN,
  CAMERA,
} = PERMISSIONS.ANDROID;

// Android 12 ignores a request for fine location that omits coarse location.
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

const PERMISSION_GROUPS = {
  location: LOCATION_PERMISSIONS,
  backgroundLocation: [...LOCATION_PERMISSIONS, ACCESS_BACKGROUND_LOCATION],
  bluetooth: [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ...LOCATION_PERMISSIONS],
  camera: [CAMERA],
};

// UNAVAILABLE means that this Android version predates the permission.
const SATISFIED_RESULTS = [RESULTS.GRANTED, RESULTS.UNAVAILABLE];

const combineResults = results => {
  const missingPermissions = Object.keys(results).filter(
    permission => !SATISFIED_RESULTS.includes(results[permission]),
  );
  if (missingPermissions.length === 0) {
    return 'granted';
  }
  if (Object.values(results).includes(RESULTS.BLOCKED)) {
    return 'blocked';
  }
  const lacksOnlyPrecision = missingPermissions.every(
    permission => permission === ACCESS_FINE_LOCATION,
  );
  return lacksOnlyPrecision ? 'approximate' : 'requestable';
};

const checkStatus = async name =>
  name === 'notifications'
    ? PERMISSION_STATUSES[(await checkNotifications()).status]
    : combineResults(await checkMultiple(PERMISSION_GROUPS[name]));

const promptForPermission = async name => {
  if (name === 'notifications') {
    return PERMISSION_STATUSES[(await requestNotifications()).status];
  }
  if (name === 'backgroundLocation') {
    // Android 11 ignores a request that combines foreground and background location.
    const foregroundStatus = await promptForPermission('location');
    return foregroundStatus === 'granted'
      ? combineResults(await requestMultiple([ACCESS_BACKGROUND_LOCATION]))
      : foregroundStatus;
  }
  return combineResults(await requestMultiple(PERMISSION_GROUPS[name]));
};

export const createPermissions = appState => {
  // Android reveals that a permission is blocked only in reply to a request.
  // The reply holds until the user leaves the app, possibly for system settings.
  const blockedNames = new Set();
  appState.subscribe(isActive => {
    if (!isActive) {
      blockedNames.clear();
    }
  });

  return {
    checkPermission: async name => {
      const status = await checkStatus(name);
      return status !== 'granted' && blockedNames.has(name)
        ? 'blocked'
        : status;
    },
    requestPermission: async name => {
      const status = await promptForPermission(name);
      if (status === 'blocked') {
        blockedNames.add(name);
      }
      return status;
    },
  };
};
