import {
  evaluateAccessibility,
  evaluateAppPermissions,
  evaluateBackup,
  evaluateDeviceAdmins,
  evaluateSideloadedApps,
} from './appRules';
import {
  evaluateDeveloperOptions,
  evaluateUsbDebugging,
  evaluateWirelessDebugging,
} from './developerRules';
import {evaluateHardware} from './evaluateHardware';
import {
  evaluateEncryption,
  evaluatePatchAge,
  evaluateScreenLock,
} from './protectionRules';
import {evaluateProxy, evaluateUserCertificates} from './trafficRules';

/** @type {Object<string, import('./evaluateAudit').AuditRule>} */
export const ANDROID_RULES = {
  audit_screen_lock: {factName: 'isDeviceSecure', evaluate: evaluateScreenLock},
  audit_encryption: {
    factName: 'encryptionStatus',
    evaluate: evaluateEncryption,
  },
  audit_patch_age: {factName: 'securityPatch', evaluate: evaluatePatchAge},
  audit_usb_debugging: {
    factName: 'usbDebuggingSetting',
    evaluate: evaluateUsbDebugging,
  },
  audit_wireless_debugging: {
    factName: 'wirelessDebuggingSetting',
    evaluate: evaluateWirelessDebugging,
    minApiLevel: 30,
  },
  audit_user_certificates: {
    factName: 'userCertificates',
    evaluate: evaluateUserCertificates,
  },
  audit_developer_options: {
    factName: 'developerOptionsSetting',
    evaluate: evaluateDeveloperOptions,
  },
  audit_proxy: {factName: 'proxy', evaluate: evaluateProxy},
  audit_accessibility: {
    factName: 'accessibilityApps',
    evaluate: evaluateAccessibility,
  },
  audit_device_admins: {
    factName: 'deviceAdminApps',
    evaluate: evaluateDeviceAdmins,
  },
  audit_sideloaded_apps: {
    factName: 'installedApps',
    evaluate: evaluateSideloadedApps,
  },
  audit_app_permissions: {
    factName: 'installedApps',
    evaluate: evaluateAppPermissions,
  },
  audit_backup: {evaluate: evaluateBackup},
  audit_hardware: {factName: 'hardware', evaluate: evaluateHardware},
};
