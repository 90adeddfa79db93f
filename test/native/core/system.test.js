import {Linking, Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import Share from 'react-native-share';

import {getHardware as getIosHardware} from '../../../src/native/core/getHardware.ios';
import {system} from '../../../src/native/core/system';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-device-info', () => ({
  getSystemAvailableFeatures: async () => [
    'android.hardware.wifi',
    'android.hardware.camera.any',
  ],
  isEmulator: async () => false,
}));
jest.mock('react-native-nfc-manager', () => ({isSupported: async () => false}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

describe('getHardware', () => {
  it('reads the system features on Android', async () => {
    expect(await system.getHardware()).toEqual({
      hasWifi: true,
      hasBle: false,
      hasClassicBluetooth: false,
      hasNfc: false,
      hasCamera: true,
    });
  });

  it('reports an iPad as lacking NFC and Classic Bluetooth', async () => {
    expect(await getIosHardware()).toEqual({
      hasWifi: true,
      hasBle: true,
      hasClassicBluetooth: false,
      hasNfc: false,
      hasCamera: true,
    });
  });
});

describe('sharing', () => {
  it('passes a file as an encoded URL with its type', async () => {
    await system.shareFile({
      path: '/cache/Picket report.pdf',
      mimeType: 'application/pdf',
    });

    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: 'file:///cache/Picket%20report.pdf',
      type: 'application/pdf',
    });
  });

  it('does not treat a dismissed sheet as an error', async () => {
    await system.shareText('Evidence');

    expect(Share.open).toHaveBeenCalledWith({
      message: 'Evidence',
      failOnCancel: false,
    });
  });
});

describe('openSettingsPage', () => {
  it('sends the intent of the page on Android', async () => {
    Linking.sendIntent.mockResolvedValueOnce();

    await system.openSettingsPage('wifi');

    expect(Linking.sendIntent.mock.calls).toEqual([
      ['android.settings.WIFI_SETTINGS'],
    ]);
  });

  it('falls back to the main page where the phone lacks the page', async () => {
    Linking.sendIntent.mockRejectedValueOnce(
      new Error('Could not launch Intent'),
    );

    await system.openSettingsPage('developer');

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(
      'android.settings.SETTINGS',
    );
  });

  it.each([
    ['android', 'app', 'application'],
    ['android', 'notifications', 'notifications'],
    ['ios', 'wifi', 'application'],
  ])(
    'on %s opens the page %s as the %s settings of the app',
    async (os, page, expectedType) => {
      const replacedOs = jest.replaceProperty(Platform, 'OS', os);

      await system.openSettingsPage(page);
      replacedOs.restore();

      expect(openSettings).toHaveBeenCalledWith(expectedType);
    },
  );
});
