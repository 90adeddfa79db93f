import {NativeModules} from 'react-native';

import {createNetworkCoreSession} from './createNetworkCoreSession';

const {Probes} = NativeModules;

export const createProbeSession = options =>
  createNetworkCoreSession(Probes, options);
