import {NativeModules} from 'react-native';

const {Honeypot} = NativeModules;

export const createListener = () => ({
  setAddresses: addresses => Honeypot.setAddresses(addresses),
  takeBatch: () => Honeypot.takeBatch(),
  subscribeToBatches: () => () => {},
});
