import {createFakeEmitter} from '../createFakeEmitter';
import {createFakeLocalNetwork} from './createFakeLocalNetwork';
import {createFakeWifi} from './createFakeWifi';
import {SITES} from './sites';

export const createWifiFakes = context => {
  const {scenario, disk, permissions} = context;
  // The surroundings and the phone's switches outlive the app's process.
  const environment = (disk.wifiEnvironment ??= {
    site: scenario.site,
    accessPoints: SITES[scenario.site].accessPoints,
    isWifiEnabled: scenario.hardware.hasWifi && !scenario.isAirplaneMode,
    isLocationEnabled: true,
    isOnline: !scenario.isAirplaneMode,
    isVpnActive: false,
    link: null,
    linkCount: 0,
  });

  const radioContext = {
    ...context,
    environment,
    scanListeners: createFakeEmitter(),
    hasLocationAccess: () =>
      environment.isLocationEnabled &&
      permissions.simulator.getStatus('location') === 'granted',
  };
  const wifi = createFakeWifi(radioContext);
  return {wifi, localNetwork: createFakeLocalNetwork({...radioContext, wifi})};
};
