import {INSPECTION_CERTIFICATE} from '../fakes/audit/samplePhones';

/** The user leaves Picket, applies `changes` in system settings and comes back. */
const createSettingsEvent = (label, changes) => ({
  label,
  trigger: async ({platform: {appState, deviceAudit}}) => {
    await appState.simulator.setActive(false);
    deviceAudit.simulator.updateFacts(changes);
    await appState.simulator.setActive(true);
  },
});

const DEVELOPER_SETTINGS_OFF = {
  developerOptionsSetting: 0,
  usbDebuggingSetting: 0,
  wirelessDebuggingSetting: 0,
};

export const AUDIT_EVENTS = [
  createSettingsEvent('Turn off developer options', DEVELOPER_SETTINGS_OFF),
  createSettingsEvent('Turn on USB debugging', {
    developerOptionsSetting: 1,
    usbDebuggingSetting: 1,
  }),
  createSettingsEvent('Remove the screen lock', {isDeviceSecure: false}),
  createSettingsEvent('Set a screen lock', {isDeviceSecure: true}),
  createSettingsEvent('Add a certificate', {
    userCertificates: [INSPECTION_CERTIFICATE],
  }),
  createSettingsEvent('Remove added certificates', {userCertificates: []}),
  // Android 17 reports 0 for the developer settings whatever their value.
  createSettingsEvent('Upgrade to Android 17', {
    ...DEVELOPER_SETTINGS_OFF,
    osVersion: '17',
    apiLevel: 37,
  }),
];
