import {DeviceEventEmitter, NativeModules} from 'react-native';

import {wifi as iosWifi} from '../../../src/native/wifi/wifiScanner.ios';

const WifiManager = {loadWifiList: jest.fn(), reScanAndLoadWifiList: jest.fn()};
Object.assign(NativeModules, {
  LocalNetwork: {getElapsedRealtime: async () => 90000},
  WifiManager,
});

const {localNetwork, wifi} =
  require('../../../src/native/wifi/createWifiAdapters').createWifiAdapters();

const SCAN_ENTRY = {
  SSID: 'CafeNet',
  BSSID: '3c:84:6a:1f:20:b4',
  capabilities: '[WPA2-PSK-CCMP][ESS]',
  frequency: 2437,
  level: -52,
  timestamp: 88000000,
};

describe('requestScan', () => {
  it('is completed when the library resolves with entries', async () => {
    WifiManager.reScanAndLoadWifiList.mockResolvedValue([]);

    expect(await wifi.requestScan()).toBe('completed');
  });

  it('is throttled when the library resolves with a string', async () => {
    WifiManager.reScanAndLoadWifiList.mockResolvedValue(
      "Starting Android 9, it's only allowed to scan 4 times",
    );

    expect(await wifi.requestScan()).toBe('throttled');
  });

  it('times out when the library never settles', async () => {
    WifiManager.reScanAndLoadWifiList.mockReturnValue(new Promise(() => {}));

    const outcome = wifi.requestScan();
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('timeout');
  });

  it.each(['locationPermissionMissing', 'locationServicesOff'])(
    'rejects with the code %s',
    async code => {
      WifiManager.reScanAndLoadWifiList.mockRejectedValue(
        Object.assign(new Error('Location'), {code}),
      );

      await expect(wifi.requestScan()).rejects.toMatchObject({code});
    },
  );
});

describe('getScanResults', () => {
  it('returns the rows with the clock of their timestamps', async () => {
    WifiManager.loadWifiList.mockResolvedValue([SCAN_ENTRY]);

    expect(await wifi.getScanResults()).toEqual({
      elapsedRealtimeMs: 90000,
      rows: [
        {
          ssid: 'CafeNet',
          bssid: '3c:84:6a:1f:20:b4',
          capabilities: '[WPA2-PSK-CCMP][ESS]',
          frequencyMhz: 2437,
          rssi: -52,
          timestampUs: 88000000,
        },
      ],
    });
  });

  it('gives a hidden network an empty SSID', async () => {
    WifiManager.loadWifiList.mockResolvedValue([
      {...SCAN_ENTRY, SSID: '(hidden SSID)'},
    ]);

    const {rows} = await wifi.getScanResults();

    expect(rows[0].ssid).toBe('');
  });

  it('rejects on iOS instead of reporting no networks', async () => {
    await expect(iosWifi.getScanResults()).rejects.toThrow('no scan API');
  });
});

describe.each([
  ['subscribeToLinkChanges', 'LocalNetworkLinkChanged'],
  ['subscribeToScanResults', 'LocalNetworkScanResults'],
])('%s', (methodName, eventName) => {
  it('calls the listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = localNetwork[methodName](listener);

    DeviceEventEmitter.emit(eventName);
    unsubscribe();
    DeviceEventEmitter.emit(eventName);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
