/**
 * @typedef {object} Obstacle A condition that prevents a check, worded for the user.
 * @property {string} code
 * @property {string} icon
 * @property {string} title
 * @property {string} message
 * @property {?{label: string, permission?: string, settingsPage?: string, route?: {name: string, params?: object}}} fix
 *   Requests `permission`, opens the system's `settingsPage`, or navigates to `route`.
 */

/** Obstacles that several features share. A feature declares its own beside its rules. */
export const OBSTACLES = {
  wifiMissing: {
    code: 'wifi_missing',
    icon: 'wifi-cancel',
    title: 'This device has no Wi-Fi',
    message: 'Picket can’t look at Wi-Fi networks without a Wi-Fi radio.',
    fix: null,
  },
  wifiOff: {
    code: 'wifi_off',
    icon: 'wifi-off',
    title: 'Wi-Fi is off',
    message: 'Picket can’t see any network while Wi-Fi is off.',
    fix: {label: 'Turn on Wi-Fi', settingsPage: 'wifi'},
  },
  locationPermission: {
    code: 'location_permission',
    icon: 'map-marker-alert-outline',
    title: 'Picket needs location access',
    message:
      'Your phone shows Wi-Fi names only to apps with location access. Picket never reads where you are.',
    fix: {label: 'Allow location', permission: 'location'},
  },
  locationApproximate: {
    code: 'location_approximate',
    icon: 'map-marker-radius-outline',
    title: 'Picket needs precise location',
    message:
      'Your phone hides Wi-Fi names from apps with approximate location.',
    fix: {label: 'Allow precise location', permission: 'location'},
  },
  locationOff: {
    code: 'location_off',
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    message: 'Your phone hides Wi-Fi names while location is switched off.',
    fix: {label: 'Turn on location', settingsPage: 'location'},
  },
  notificationsBlocked: {
    code: 'notifications_blocked',
    icon: 'bell-off-outline',
    title: 'Notifications are blocked',
    message: 'Alerts can’t reach you while Picket is closed.',
    fix: {label: 'Allow notifications', permission: 'notifications'},
  },
  batteryRestricted: {
    code: 'battery_restricted',
    icon: 'battery-alert-variant-outline',
    title: 'Battery saver may delay checks',
    message: 'Let Picket run in the background',
    fix: {label: 'Battery settings', settingsPage: 'battery'},
  },
};

/** Returns what keeps the app from using location, or null. `locationStatus` is the permission's. */
export const getLocationObstacle = ({isLocationEnabled, locationStatus}) => {
  // With location off, iOS also reports the permission as blocked.
  if (!isLocationEnabled) {
    return OBSTACLES.locationOff;
  }
  if (locationStatus === 'granted') {
    return null;
  }
  return locationStatus === 'approximate'
    ? OBSTACLES.locationApproximate
    : OBSTACLES.locationPermission;
};
