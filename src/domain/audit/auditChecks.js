const SECURITY_SETTINGS = {page: 'security', label: 'Open security settings'};
const DEVELOPER_SETTINGS = {page: 'developer', label: 'Open developer options'};

/**
 * Every row of the audit, from most to least important. A key is also the id of
 * the row's article and, if the row raises a finding, the finding's kind.
 */
export const AUDIT_CHECKS = {
  audit_screen_lock: {
    name: 'Screen lock',
    shortcut: {page: 'screenLock', label: 'Open screen lock settings'},
  },
  audit_encryption: {name: 'Encryption', shortcut: SECURITY_SETTINGS},
  audit_patch_age: {
    name: 'Security updates',
    shortcut: {page: 'systemUpdate', label: 'Check for updates'},
  },
  audit_usb_debugging: {name: 'USB debugging', shortcut: DEVELOPER_SETTINGS},
  audit_wireless_debugging: {
    name: 'Wireless debugging',
    shortcut: DEVELOPER_SETTINGS,
  },
  audit_user_certificates: {
    name: 'Added certificates',
    shortcut: SECURITY_SETTINGS,
  },
  audit_developer_options: {
    name: 'Developer options',
    shortcut: DEVELOPER_SETTINGS,
  },
  audit_proxy: {
    name: 'Proxy',
    shortcut: {page: 'wifi', label: 'Open Wi-Fi settings'},
  },
  audit_accessibility: {
    name: 'Accessibility access',
    appListTitle: 'Apps with access',
    shortcut: {page: 'accessibility', label: 'Open accessibility settings'},
  },
  audit_device_admins: {
    name: 'Device admins',
    appListTitle: 'Admin apps',
    shortcut: SECURITY_SETTINGS,
  },
  audit_sideloaded_apps: {
    name: 'Sideloaded apps',
    appListTitle: 'Not from a store',
    shortcut: {page: 'apps', label: 'Open app settings'},
  },
  audit_app_permissions: {
    name: 'App permissions',
    appListTitle: 'Apps by permission',
    isGroupedByPermission: true,
    shortcut: {page: 'privacy', label: 'Open privacy settings'},
  },
  audit_backup: {
    name: 'Backup',
    appListTitle: 'Apps that allow backup',
    shortcut: {page: 'backup', label: 'Open backup settings'},
  },
  audit_hardware: {
    name: 'Hardware',
    shortcut: {page: 'app', label: 'Open Picket’s permissions'},
  },
};
