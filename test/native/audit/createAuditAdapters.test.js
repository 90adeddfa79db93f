import {NativeModules, Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import {createAuditAdapters} from '../../../src/native/audit/createAuditAdapters';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.DeviceAudit = {
    readFacts: jest.fn(),
    openAppSettings: jest.fn(),
  };
  return reactNative;
});

jest.mock('react-native-device-info', () => ({
  getModel: () => 'iPhone 15',
  getSystemVersion: () => '18.2',
  isPinOrFingerprintSet: jest.fn(),
}));

const {deviceAudit} = createAuditAdapters();

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('returns the facts and read errors of the native module', async () => {
    const reading = {facts: {apiLevel: 35}, readErrors: {proxy: 'denied'}};
    NativeModules.DeviceAudit.readFacts.mockResolvedValue(reading);

    expect(await deviceAudit.readFacts()).toEqual(reading);
  });

  it('opens the settings of a package', async () => {
    await deviceAudit.openAppSettings('com.example.maps');

    expect(NativeModules.DeviceAudit.openAppSettings).toHaveBeenCalledWith(
      'com.example.maps',
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reads the model, version and passcode state', async () => {
    DeviceInfo.isPinOrFingerprintSet.mockResolvedValue(false);

    expect(await deviceAudit.readFacts()).toEqual({
      facts: {model: 'iPhone 15', osVersion: '18.2', isDeviceSecure: false},
      readErrors: {},
    });
  });

  it('reports a rejected passcode read as a read error', async () => {
    DeviceInfo.isPinOrFingerprintSet.mockRejectedValue(new Error('failed'));

    const {readErrors} = await deviceAudit.readFacts();

    expect(readErrors).toEqual({isDeviceSecure: 'failed'});
  });
});
