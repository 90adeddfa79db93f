// The native halves of ble-plx and bluetooth-classic. Their JavaScript runs unchanged.
import {NativeModules} from 'react-native';

export const BlePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
};

export const RNBluetoothClassic = {
  addListener: jest.fn(),
  removeListener: jest.fn(),
  removeListeners: jest.fn(),
  isBluetoothEnabled: jest.fn(async () => true),
  startDiscovery: jest.fn(() => new Promise(() => {})),
  cancelDiscovery: jest.fn(async () => true),
};

Object.assign(NativeModules, {BlePlx, RNBluetoothClassic});
