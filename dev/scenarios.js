const buildHardware = isPresent => ({
  hasWifi: isPresent,
  hasBle: isPresent,
  hasClassicBluetooth: isPresent,
  hasNfc: isPresent,
  hasCamera: isPresent,
});

const ANDROID_AT_HOME = {
  os: 'android',
  site: 'home',
  hardware: buildHardware(true),
  // The initial status of every permission, and the user's answer to a request.
  permissionStatus: 'requestable',
  permissionAnswer: 'granted',
  isAirplaneMode: false,
};

/** Each fake derives its data from `site` ("home", "cafe" or "office") and the other fields. */
export const SCENARIOS = {
  home: {...ANDROID_AT_HOME, label: 'Home'},
  cafe: {
    ...ANDROID_AT_HOME,
    label: 'Café',
    site: 'cafe',
    hardware: {...buildHardware(true), hasNfc: false},
  },
  office: {...ANDROID_AT_HOME, label: 'Large office', site: 'office'},
  iphone: {
    ...ANDROID_AT_HOME,
    label: 'iPhone',
    os: 'ios',
    hardware: {...buildHardware(true), hasClassicBluetooth: false},
  },
  'no-hardware': {
    ...ANDROID_AT_HOME,
    label: 'No hardware',
    hardware: buildHardware(false),
  },
  denied: {
    ...ANDROID_AT_HOME,
    label: 'Permissions denied',
    permissionAnswer: 'blocked',
  },
  airplane: {...ANDROID_AT_HOME, label: 'Airplane mode', isAirplaneMode: true},
};

/** The scenario after the user has answered every permission request. */
export const answerPermissions = scenario => ({
  ...scenario,
  permissionStatus: scenario.permissionAnswer,
});
