import {NativeModules} from 'react-native';

import {subscribeToNativeEvent} from '../core/subscribeToNativeEvent';

export const createTrafficVpn = () => {
  const {TrafficVpn} = NativeModules;

  return {
    isSupported: true,
    requestConsent: () => TrafficVpn.requestConsent(),
    startTunnel: () => TrafficVpn.startTunnel(),
    stopTunnel: () => TrafficVpn.stopTunnel(),
    getStatus: () => TrafficVpn.getStatus(),
    takeRecords: () => TrafficVpn.takeRecords(),
    getAppLabel: uid => TrafficVpn.getAppLabel(uid),
    subscribeToRecords: listener =>
      subscribeToNativeEvent(TrafficVpn, 'TrafficVpnRecords', listener),
    subscribeToTunnelClosed: listener =>
      subscribeToNativeEvent(TrafficVpn, 'TrafficVpnClosed', listener),
  };
};
