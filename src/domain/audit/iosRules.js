import {evaluateHardware} from './evaluateHardware';
import {evaluateScreenLock} from './protectionRules';

// iOS Data Protection is active exactly while a passcode is set. The screen lock
// row already raises the finding for a missing passcode.
const evaluateDataProtection = ({isDeviceSecure}) =>
  isDeviceSecure
    ? {
        status: 'pass',
        summary: 'Protected by your passcode',
        title: 'Your storage is encrypted',
        detail: 'iOS locks your files with a key that needs your passcode.',
      }
    : {
        status: 'warn',
        summary: 'Needs a passcode',
        title: 'Encryption needs a passcode',
        detail:
          'iOS encrypts your files, but without a passcode they open for anyone.',
      };

const createManualRule = (title, settingsPath) => ({
  evaluate: () => ({
    status: 'manual',
    summary: settingsPath,
    title,
    detail: `Picket can’t check this on iOS. Look in Settings › ${settingsPath}.`,
  }),
});

/**
 * iOS has no debugging switches and no third-party accessibility services.
 * @type {Object<string, import('./evaluateAudit').AuditRule>}
 */
export const IOS_RULES = {
  audit_screen_lock: {factName: 'isDeviceSecure', evaluate: evaluateScreenLock},
  audit_encryption: {
    factName: 'isDeviceSecure',
    evaluate: evaluateDataProtection,
  },
  audit_patch_age: createManualRule(
    'Make sure iOS is up to date',
    'General › Software Update',
  ),
  audit_user_certificates: createManualRule(
    'Look for certificates you don’t know',
    'General › About › Certificate Trust Settings',
  ),
  audit_developer_options: createManualRule(
    'Make sure Developer Mode is off',
    'Privacy & Security › Developer Mode',
  ),
  audit_proxy: createManualRule(
    'Make sure no proxy is set',
    'Wi-Fi › your network › Configure Proxy',
  ),
  audit_device_admins: createManualRule(
    'Look for profiles you don’t know',
    'General › VPN & Device Management',
  ),
  audit_sideloaded_apps: createManualRule(
    'Look for app developers you don’t know',
    'General › VPN & Device Management',
  ),
  audit_app_permissions: createManualRule(
    'Review what your apps can use',
    'Privacy & Security',
  ),
  audit_backup: createManualRule(
    'Make sure backup is on',
    'Your name › iCloud › iCloud Backup',
  ),
  audit_hardware: {factName: 'hardware', evaluate: evaluateHardware},
};
