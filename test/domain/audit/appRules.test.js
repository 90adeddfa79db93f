import {buildRawApp} from '../../../dev/fakes/audit/sampleApps';
import {describeApps} from '../../../src/domain/audit/describeApps';
import {groupAppsByPermission} from '../../../src/domain/audit/permissionGroups';
import {evaluateRow} from './evaluateRow';

const APPS = {
  store: buildRawApp('Chat', ['CAMERA', 'RECORD_AUDIO']),
  system: buildRawApp('Phone', ['CAMERA'], {isSystem: true, installer: null}),
  sideloaded: buildRawApp('Torch', ['CAMERA'], {installer: null}),
};

it.each([
  ['audit_accessibility', 'system', 'pass', 'accessibilityApps'],
  ['audit_accessibility', 'store', 'warn', 'accessibilityApps'],
  ['audit_device_admins', 'system', 'pass', 'deviceAdminApps'],
  ['audit_device_admins', 'store', 'warn', 'deviceAdminApps'],
  ['audit_sideloaded_apps', 'system', 'pass', 'installedApps'],
  ['audit_sideloaded_apps', 'store', 'pass', 'installedApps'],
  ['audit_sideloaded_apps', 'sideloaded', 'warn', 'installedApps'],
  ['audit_app_permissions', 'store', 'pass', 'installedApps'],
  ['audit_app_permissions', 'sideloaded', 'warn', 'installedApps'],
])(
  '%s rates a %s app as %s without a finding',
  (checkId, origin, status, factName) => {
    expect(evaluateRow(checkId, {[factName]: [APPS[origin]]})).toMatchObject({
      status,
      raisesFinding: false,
    });
  },
);

it.each([
  ['com.android.vending', 'store'],
  ['org.fdroid.fdroid', 'store'],
  ['com.google.android.packageinstaller', 'sideloaded'],
  [null, 'sideloaded'],
])('classifies the installer %s as %s', (installer, origin) => {
  expect(describeApps([{...APPS.store, installer}])).toMatchObject([{origin}]);
});

it.each([
  [' ', 'com.example.chat'],
  ['\u200B', '<U+200B>'],
])('shows the app label %j as %s', (label, expectedLabel) => {
  expect(describeApps([{...APPS.store, label}])).toMatchObject([
    {label: expectedLabel},
  ]);
});

it('sorts sideloaded apps before the others', () => {
  const apps = describeApps([APPS.system, APPS.store, APPS.sideloaded]);

  expect(apps.map(app => app.label)).toEqual(['Torch', 'Chat', 'Phone']);
});

it('groups apps under each permission that they hold', () => {
  const apps = describeApps([APPS.store, APPS.sideloaded]);

  expect(groupAppsByPermission(apps)).toMatchObject([
    {id: 'camera', apps: [{label: 'Torch'}, {label: 'Chat'}]},
    {id: 'microphone', apps: [{label: 'Chat'}]},
  ]);
});

it('lists only installed apps that allow backup', () => {
  const installedApps = [
    APPS.store,
    APPS.system,
    buildRawApp('Bank', [], {allowsBackup: false}),
  ];

  expect(evaluateRow('audit_backup', {installedApps}).apps).toMatchObject([
    {label: 'Chat'},
  ]);
});

it('keeps backup a manual check when the app list is unreadable', () => {
  const readErrors = {installedApps: 'DeadObjectException'};

  expect(
    evaluateRow('audit_backup', {installedApps: undefined}, {readErrors})
      .status,
  ).toBe('manual');
});
