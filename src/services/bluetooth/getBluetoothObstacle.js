import {BLUETOOTH_OBSTACLES} from '../../domain/bluetooth/bluetoothObstacles';

const getHardwareObstacle = async (platform, type) => {
  const {hasBle, hasClassicBluetooth} = await platform.system.getHardware();
  if (!hasBle && !hasClassicBluetooth) {
    return BLUETOOTH_OBSTACLES.missing;
  }
  if (type === 'classic' && !hasClassicBluetooth) {
    return platform.os === 'ios'
      ? BLUETOOTH_OBSTACLES.classicForbidden
      : BLUETOOTH_OBSTACLES.classicMissing;
  }
  return type === 'ble' && !hasBle ? BLUETOOTH_OBSTACLES.bleMissing : null;
};

const getPermissionObstacle = async platform => {
  const status = await platform.permissions.checkPermission('bluetooth');
  if (status === 'granted') {
    return null;
  }
  if (platform.os === 'ios') {
    return BLUETOOTH_OBSTACLES.permission;
  }
  return status === 'approximate'
    ? BLUETOOTH_OBSTACLES.locationApproximate
    : BLUETOOTH_OBSTACLES.androidPermission;
};

const getSettingObstacle = async platform => {
  if (!(await platform.bluetooth.isEnabled())) {
    return BLUETOOTH_OBSTACLES.adapterOff;
  }
  if (platform.os === 'ios') {
    return null;
  }
  const {isLocationEnabled} = await platform.localNetwork.getNetworkState();
  return isLocationEnabled ? null : BLUETOOTH_OBSTACLES.locationOff;
};

/**
 * Resolves with what prevents a scan of `type`, or null. The order matters:
 * on iOS, reading the adapter's state without the permission shows the system prompt.
 */
export const getBluetoothObstacle = async (platform, type) =>
  (await getHardwareObstacle(platform, type)) ??
  (await getPermissionObstacle(platform)) ??
  (await getSettingObstacle(platform));
