import {format} from 'date-fns/format';
import {subMonths} from 'date-fns/subMonths';

import {
  buildOfficeApps,
  PERSONAL_APPS,
  PHONE_FINDER_APP,
  REMOTE_SUPPORT_APP,
  WORK_MANAGER_APP,
} from './sampleApps';

const ENCRYPTION_STATUS_ACTIVE_PER_USER = 5;

export const INSPECTION_CERTIFICATE = {
  alias: 'user:5f1c9a3e.0',
  commonName: 'Example Inspection CA',
  organization: 'Example Ltd',
  expiresAt: Date.UTC(2034, 5, 15),
};

const buildPatchLevel = (now, ageMonths) =>
  format(subMonths(now, ageMonths), 'yyyy-MM-01');

/** A personal phone whose only problem is that developer options are on. */
export const buildAndroidFacts = now => ({
  model: 'Pixel 9',
  osVersion: '16',
  apiLevel: 36,
  securityPatch: buildPatchLevel(now, 1),
  isDeviceSecure: true,
  encryptionStatus: ENCRYPTION_STATUS_ACTIVE_PER_USER,
  developerOptionsSetting: 1,
  usbDebuggingSetting: 0,
  wirelessDebuggingSetting: 0,
  userCertificates: [],
  proxy: null,
  accessibilityApps: [],
  deviceAdminApps: [PHONE_FINDER_APP],
  installedApps: PERSONAL_APPS,
});

const buildOfficePhone = now => ({
  facts: {
    ...buildAndroidFacts(now),
    model: 'SM-A536B',
    osVersion: '14',
    apiLevel: 34,
    securityPatch: buildPatchLevel(now, 9),
    usbDebuggingSetting: 1,
    userCertificates: [INSPECTION_CERTIFICATE],
    proxy: {host: 'proxy.example.com', port: 8080, pacUrl: ''},
    accessibilityApps: [REMOTE_SUPPORT_APP],
    deviceAdminApps: [PHONE_FINDER_APP, WORK_MANAGER_APP],
    installedApps: buildOfficeApps(),
  },
  readErrors: {
    wirelessDebuggingSetting:
      'java.lang.SecurityException: Settings key: <adb_wifi_enabled> is not readable',
  },
});

/** The true `facts` of a scenario's phone, and the `readErrors` that hide some of them. */
export const buildSamplePhone = ({os, site}, now) => {
  if (os === 'ios') {
    return {
      facts: {model: 'iPhone 16', osVersion: '26.2', isDeviceSecure: true},
      readErrors: {},
    };
  }
  return site === 'office'
    ? buildOfficePhone(now)
    : {facts: buildAndroidFacts(now), readErrors: {}};
};
