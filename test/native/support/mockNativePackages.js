// Replaces native code, and nothing else, as on a phone in airplane mode.
import '../bluetooth/bluetoothModules';
import './notifyKitModule';

import {NativeModules} from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-device-info', () => ({
  ...require('react-native-device-info/jest/react-native-device-info-mock'),
  getSystemAvailableFeatures: async () => ['android.hardware.wifi'],
}));
jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {isSupported: async () => false, setEventListener: jest.fn()},
  NfcAdapter: {},
  NfcError: {},
  NfcEvents: {},
  NfcTech: {},
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-quick-crypto', () => ({install: jest.fn()}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({WebView: () => null}));

NativeModules.LocalNetwork = {
  getNetworkState: async () => ({
    isWifiEnabled: false,
    isLocationEnabled: true,
    isOnline: false,
    isVpnActive: false,
    link: null,
  }),
};
