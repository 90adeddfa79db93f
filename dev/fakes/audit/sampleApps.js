/** A package as `DeviceAudit` describes it. By default it came from Google Play. */
export const buildRawApp = (label, permissionNames = [], overrides = {}) => ({
  packageName: `com.example.${label.toLowerCase().replace(/\W/g, '')}`,
  label,
  isSystem: false,
  allowsBackup: true,
  installer: 'com.android.vending',
  grantedPermissions: ['INTERNET', ...permissionNames].map(
    name => `android.permission.${name}`,
  ),
  ...overrides,
});

const BUILT_IN = {isSystem: true, installer: null};

export const PHONE_FINDER_APP = buildRawApp(
  'Phone Finder',
  ['ACCESS_FINE_LOCATION'],
  BUILT_IN,
);

export const WORK_MANAGER_APP = buildRawApp('Work Device Manager');

export const REMOTE_SUPPORT_APP = buildRawApp(
  'Remote Support',
  ['RECORD_AUDIO', 'CAMERA', 'READ_SMS'],
  {installer: 'com.google.android.packageinstaller'},
);

export const PERSONAL_APPS = [
  PHONE_FINDER_APP,
  buildRawApp('Phone', ['CALL_PHONE', 'READ_CONTACTS'], BUILT_IN),
  buildRawApp('Authenticator', ['CAMERA'], {allowsBackup: false}),
  buildRawApp('Bank', ['CAMERA'], {allowsBackup: false}),
  buildRawApp('Chat', [
    'CAMERA',
    'RECORD_AUDIO',
    'READ_CONTACTS',
    'READ_MEDIA_IMAGES',
  ]),
  buildRawApp('City Maps', ['ACCESS_FINE_LOCATION']),
  buildRawApp('Crossword'),
  buildRawApp('Mail', ['READ_CONTACTS', 'READ_CALENDAR']),
  buildRawApp('Photo Editor', ['READ_MEDIA_IMAGES']),
  buildRawApp('Podcasts'),
  buildRawApp('Run Tracker', [
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'ACTIVITY_RECOGNITION',
  ]),
  buildRawApp('Video Calls', ['CAMERA', 'RECORD_AUDIO']),
  buildRawApp('Weather', ['ACCESS_COARSE_LOCATION']),
];

const WORK_APP_TEMPLATES = [
  {name: 'Field Survey', permissionNames: ['ACCESS_FINE_LOCATION', 'CAMERA']},
  {name: 'Meeting Room', permissionNames: ['RECORD_AUDIO', 'READ_CALENDAR']},
  {name: 'Stock Scanner', permissionNames: ['CAMERA']},
  {name: 'Timesheet', permissionNames: []},
];

export const buildWorkApps = appCount =>
  Array.from({length: appCount}, (_, index) => {
    const {name, permissionNames} =
      WORK_APP_TEMPLATES[index % WORK_APP_TEMPLATES.length];
    return buildRawApp(`${name} ${index + 100}`, permissionNames);
  });

const OFFICE_APP_COUNT = 500;

export const buildOfficeApps = () => {
  const namedApps = [
    ...PERSONAL_APPS,
    WORK_MANAGER_APP,
    REMOTE_SUPPORT_APP,
    buildRawApp(
      'Warehouse Inventory and Loading Dock Companion (test build 7)',
      ['CAMERA', 'ACCESS_FINE_LOCATION'],
      {installer: null},
    ),
  ];
  return [...namedApps, ...buildWorkApps(OFFICE_APP_COUNT - namedApps.length)];
};
