import {OBSTACLES} from '../system/obstacles';

/** See `Obstacle` in domain/system/obstacles.js. */
export const BLUETOOTH_OBSTACLES = {
  missing: {
    code: 'bluetooth_missing',
    icon: 'bluetooth-off',
    title: 'This device has no Bluetooth',
    message: 'Picket can’t look for nearby devices without a Bluetooth radio.',
    fix: null,
  },
  bleMissing: {
    code: 'bluetooth_ble_missing',
    icon: 'bluetooth-off',
    title: 'This device has no Bluetooth Low Energy',
    message: 'You can still look for Classic devices.',
    fix: null,
  },
  classicMissing: {
    code: 'bluetooth_classic_missing',
    icon: 'bluetooth-off',
    title: 'This device has no Classic Bluetooth',
    message: 'You can still look for Low Energy devices.',
    fix: null,
  },
  classicForbidden: {
    code: 'bluetooth_classic_forbidden',
    icon: 'cellphone-information',
    title: 'iPhone doesn’t list Classic devices',
    message:
      'Apple doesn’t let apps search for them. Most recent headphones, speakers and watches also show up under Low Energy.',
    fix: null,
  },
  permission: {
    code: 'bluetooth_permission',
    icon: 'bluetooth-settings',
    title: 'Picket needs Bluetooth access',
    message:
      'It only lists the devices around you, and never connects to them.',
    fix: {label: 'Allow Bluetooth', permission: 'bluetooth'},
  },
  androidPermission: {
    code: 'bluetooth_permission',
    icon: 'bluetooth-settings',
    title: 'Picket needs access to nearby devices',
    message:
      'Android shows them only to apps that may use both Bluetooth and precise location. Picket never reads where you are.',
    fix: {label: 'Allow access', permission: 'bluetooth'},
  },
  locationApproximate: {
    ...OBSTACLES.locationApproximate,
    message:
      'Android hides Bluetooth devices from apps with approximate location.',
    fix: {label: 'Allow precise location', permission: 'bluetooth'},
  },
  locationOff: {
    ...OBSTACLES.locationOff,
    message: 'Android hides Bluetooth devices while location is switched off.',
  },
  adapterOff: {
    code: 'bluetooth_off',
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message:
      'Turn it on in your phone’s settings to see the devices around you.',
    fix: {label: 'Turn on Bluetooth', settingsPage: 'bluetooth'},
  },
};

/** Why a scan ended early, by `ScanOutcome`. */
export const SCAN_PROBLEMS = {
  adapter_off: {
    icon: 'bluetooth-off',
    title: 'Bluetooth went off during the scan',
    message: 'Some devices may be missing. Scan again to find them.',
  },
  location_off: {
    icon: 'map-marker-off-outline',
    title: 'Location was off during the scan',
    message: 'Keep it on, and scan again.',
  },
  unauthorized: {
    icon: 'bluetooth-settings',
    title: 'Your phone refused the scan',
    message: 'Check Picket’s permissions in system settings, then scan again.',
  },
  unsupported: {
    icon: 'bluetooth-off',
    title: 'This device can’t run the scan',
    message: 'Its Bluetooth radio doesn’t support this kind of scanning.',
  },
  timeout: {
    icon: 'timer-sand-complete',
    title: 'The scan didn’t finish',
    message:
      'Picket stopped waiting, so some devices may be missing. Turn Bluetooth off and on, then scan again.',
  },
  busy: {
    icon: 'timer-sand',
    title: 'An earlier scan is still running',
    message:
      'Try again in a few seconds. If it stays stuck, open “Pair new device” in Bluetooth settings, then come back.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Bluetooth didn’t respond',
    message: 'Turn Bluetooth off and on, then scan again.',
  },
};
