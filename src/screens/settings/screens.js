import AboutScreen from './AboutScreen';
import DataSourcesScreen from './DataSourcesScreen';
import ErasureScreen from './ErasureScreen';
import LicenseScreen from './LicenseScreen';
import LicensesScreen from './LicensesScreen';
import PrivacyScreen from './PrivacyScreen';
import SettingsScreen from './SettingsScreen';

export const SETTINGS_SCREENS = {
  About: AboutScreen,
  DataSources: DataSourcesScreen,
  Erasure: ErasureScreen,
  License: LicenseScreen,
  Licenses: LicensesScreen,
  Privacy: PrivacyScreen,
  Settings: SettingsScreen,
};
