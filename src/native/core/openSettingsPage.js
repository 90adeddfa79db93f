import {Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';

const MAIN_SETTINGS_ACTION = 'android.settings.SETTINGS';

const INTENT_ACTIONS = {
  accessibility: 'android.settings.ACCESSIBILITY_SETTINGS',
  apps: 'android.settings.MANAGE_APPLICATIONS_SETTINGS',
  // Android has no public action for the backup page.
  backup: MAIN_SETTINGS_ACTION,
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  developer: 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  nfc: 'android.settings.NFC_SETTINGS',
  privacy: 'android.settings.PRIVACY_SETTINGS',
  screenLock: 'android.app.action.SET_NEW_PASSWORD',
  security: 'android.settings.SECURITY_SETTINGS',
  systemUpdate: 'android.settings.SYSTEM_UPDATE_SETTINGS',
  vpn: 'android.settings.VPN_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

/** Opens a page of the system settings. iOS lets an app open only its own pages. */
export const openSettingsPage = page => {
  if (page === 'notifications') {
    return openSettings('notifications');
  }
  if (page === 'app' || Platform.OS === 'ios') {
    return openSettings('application');
  }
  // sendIntent rejects if the manufacturer's Settings app lacks the page.
  return Linking.sendIntent(INTENT_ACTIONS[page]).catch(() =>
    Linking.sendIntent(MAIN_SETTINGS_ACTION),
  );
};
