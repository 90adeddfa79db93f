import {INSPECTION_CERTIFICATE} from '../../../dev/fakes/audit/samplePhones';
import {SCENARIOS} from '../../../dev/scenarios';
import {evaluateRow} from './evaluateRow';

it.each([
  [true, 'pass'],
  [false, 'fail'],
])('rates isDeviceSecure=%s as %s', (isDeviceSecure, status) => {
  expect(evaluateRow('audit_screen_lock', {isDeviceSecure}).status).toBe(
    status,
  );
});

it.each([
  [0, 'fail'],
  [1, 'fail'],
  [2, 'fail'],
  [3, 'pass'],
  [4, 'fail'],
  [5, 'pass'],
  [6, 'unreadable'],
])('rates encryption status %i as %s', (encryptionStatus, status) => {
  expect(evaluateRow('audit_encryption', {encryptionStatus}).status).toBe(
    status,
  );
});

it.each([
  ['2027-02-01', 'pass'],
  ['2026-07-08', 'pass'],
  ['2026-07-07', 'warn'],
  ['2028-01-01', 'unreadable'],
  ['2026-13-01', 'unreadable'],
  ['unknown', 'unreadable'],
  ['', 'unreadable'],
])('rates patch level "%s" on 2027-01-08 as %s', (securityPatch, status) => {
  expect(evaluateRow('audit_patch_age', {securityPatch}).status).toBe(status);
});

describe.each([
  ['audit_developer_options', 'developerOptionsSetting'],
  ['audit_usb_debugging', 'usbDebuggingSetting'],
  ['audit_wireless_debugging', 'wirelessDebuggingSetting'],
])('%s', (checkId, factName) => {
  it.each([
    [0, 36, 'pass'],
    [1, 36, 'warn'],
    [0, 37, 'manual'],
    [1, 37, 'warn'],
  ])('rates value %i on API level %i as %s', (value, apiLevel, status) => {
    expect(evaluateRow(checkId, {[factName]: value, apiLevel}).status).toBe(
      status,
    );
  });
});

it('omits wireless debugging before Android 11', () => {
  expect(
    evaluateRow('audit_wireless_debugging', {apiLevel: 29}),
  ).toBeUndefined();
});

it.each([
  [{commonName: 'Office CA'}, 'Office CA'],
  [{commonName: '', organization: 'Example Ltd'}, 'Example Ltd'],
  [{commonName: '', organization: '', alias: 'user:1.0'}, 'user:1.0'],
  [{commonName: 'CA\u202E'}, 'CA<U+202E>'],
])('labels the certificate %j as %s', (fields, label) => {
  const userCertificates = [{...INSPECTION_CERTIFICATE, ...fields}];

  expect(
    evaluateRow('audit_user_certificates', {userCertificates}),
  ).toMatchObject({status: 'warn', evidenceRows: [{label}]});
});

it.each([null, {host: '', port: 0, pacUrl: ''}])(
  'passes the proxy %j',
  proxy => {
    expect(evaluateRow('audit_proxy', {proxy}).status).toBe('pass');
  },
);

it.each([
  [{host: 'proxy.test', port: 3128, pacUrl: ''}, 'proxy.test:3128'],
  [
    {host: 'localhost', port: -1, pacUrl: 'http://proxy.test/a.pac'},
    'http://proxy.test/a.pac',
  ],
])('warns about the proxy %j as %s', (proxy, value) => {
  expect(evaluateRow('audit_proxy', {proxy})).toMatchObject({
    status: 'warn',
    evidenceRows: [{value}],
  });
});

it('does not take a failed proxy read for an absent proxy', () => {
  const readErrors = {proxy: 'SecurityException'};

  expect(
    evaluateRow('audit_proxy', {proxy: undefined}, {readErrors}).status,
  ).toBe('unreadable');
});

it('passes a phone without radios or a camera', () => {
  const {hardware} = SCENARIOS['no-hardware'];

  expect(evaluateRow('audit_hardware', {hardware})).toMatchObject({
    status: 'pass',
    summary: '0 of 5 features available',
  });
});

describe('on iOS', () => {
  const options = {os: 'ios'};

  it.each([
    'audit_usb_debugging',
    'audit_wireless_debugging',
    'audit_accessibility',
  ])('omits %s', checkId => {
    expect(evaluateRow(checkId, {}, options)).toBeUndefined();
  });

  it.each([
    'audit_patch_age',
    'audit_user_certificates',
    'audit_developer_options',
    'audit_proxy',
    'audit_device_admins',
    'audit_sideloaded_apps',
    'audit_app_permissions',
    'audit_backup',
  ])('leaves %s to a manual check', checkId => {
    expect(evaluateRow(checkId, {}, options).status).toBe('manual');
  });

  it('raises no second finding for encryption without a passcode', () => {
    expect(
      evaluateRow('audit_encryption', {isDeviceSecure: false}, options),
    ).toMatchObject({status: 'warn', raisesFinding: false});
  });
});
