// Adds the app's Android-only native modules to those of mockNativePackages.js.
import './mockNativePackages';

import {NativeModules} from 'react-native';

Object.assign(NativeModules, {
  Honeypot: {
    setAddresses: async () => [],
    takeBatch: async () => ({connections: [], previews: {}}),
  },
  MonitorRuntime: {
    applyConfig: jest.fn(async () => {}),
    getStatus: async () => ({
      isServiceRunning: false,
      canScanInBackground: false,
      isBatteryRestricted: false,
      isPaused: false,
      bootTime: 0,
    }),
  },
  TrafficVpn: {
    getStatus: async () => ({isRunning: false, privateDnsMode: 'off'}),
  },
});
