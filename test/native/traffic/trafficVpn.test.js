import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {createTrafficVpn as createAndroidVpn} from '../../../src/native/traffic/createTrafficVpn.android';
import {createTrafficVpn as createIosVpn} from '../../../src/native/traffic/createTrafficVpn.ios';

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.TrafficVpn = {};
  });

  it.each([
    ['requestConsent', 'declined'],
    ['startTunnel', null],
    ['stopTunnel', null],
    ['getStatus', {isRunning: true, privateDnsMode: 'strict'}],
    ['takeRecords', {records: [], droppedCount: 3}],
  ])('%s resolves with the native result', async (methodName, result) => {
    NativeModules.TrafficVpn[methodName] = async () => result;

    expect(await createAndroidVpn()[methodName]()).toEqual(result);
  });

  it('passes the UID to getAppLabel', async () => {
    NativeModules.TrafficVpn.getAppLabel = async uid => `App ${uid}`;

    expect(await createAndroidVpn().getAppLabel(10123)).toBe('App 10123');
  });

  it('rejects when the tunnel cannot be established', async () => {
    const error = new Error('establish() returned null');
    NativeModules.TrafficVpn.startTunnel = () => Promise.reject(error);

    await expect(createAndroidVpn().startTunnel()).rejects.toBe(error);
  });

  it('passes on why the tunnel closed', () => {
    const listener = jest.fn();
    const event = {reason: 'revoked', message: null};
    createAndroidVpn().subscribeToTunnelClosed(listener);

    DeviceEventEmitter.emit('TrafficVpnClosed', event);

    expect(listener).toHaveBeenCalledWith(event);
  });

  it('announces waiting records until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = createAndroidVpn().subscribeToRecords(listener);

    DeviceEventEmitter.emit('TrafficVpnRecords');
    unsubscribe();
    DeviceEventEmitter.emit('TrafficVpnRecords');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('has the same members as on Android', () => {
    expect(Object.keys(createIosVpn())).toEqual(
      Object.keys(createAndroidVpn()),
    );
  });

  it('is unsupported', () => {
    expect(createIosVpn().isSupported).toBe(false);
  });

  it.each(['requestConsent', 'startTunnel'])('rejects %s', async methodName => {
    await expect(createIosVpn()[methodName]()).rejects.toThrow('isSupported');
  });
});
