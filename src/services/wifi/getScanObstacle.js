import {getLocationObstacle, OBSTACLES} from '../../domain/system/obstacles';

/** Resolves with what prevents reading Wi-Fi names and addresses, or null. */
export const getScanObstacle = async platform => {
  const [hardware, networkState, locationStatus] = await Promise.all([
    platform.system.getHardware(),
    platform.localNetwork.getNetworkState(),
    platform.permissions.checkPermission('location'),
  ]);
  if (!hardware.hasWifi) {
    return OBSTACLES.wifiMissing;
  }
  // iOS reports null: it does not expose the Wi-Fi switch.
  if (networkState.isWifiEnabled === false) {
    return OBSTACLES.wifiOff;
  }
  return getLocationObstacle({...networkState, locationStatus});
};
