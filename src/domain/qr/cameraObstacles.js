const CAMERA_MISSING = {
  code: 'camera_missing',
  icon: 'camera-off-outline',
  title: 'This device has no camera',
  message: 'You can still paste a link to see where it really goes.',
  fix: null,
};

const CAMERA_NOT_REQUESTED = {
  code: 'camera_not_requested',
  icon: 'qrcode-scan',
  title: 'See where a code leads first',
  message:
    'Picket shows what a QR code holds and warns you about tricks. Nothing opens until you say so.',
  fix: {label: 'Allow camera', permission: 'camera'},
};

const CAMERA_BLOCKED = {
  code: 'camera_blocked',
  icon: 'camera-lock-outline',
  title: 'Picket can’t use the camera',
  message:
    'Allow the camera in settings to scan codes, or paste a link instead.',
  fix: {label: 'Open settings', settingsPage: 'app'},
};

/** Returns the Obstacle that prevents scanning, or null. */
export const getCameraObstacle = ({hasCamera, permissionStatus}) => {
  if (!hasCamera || permissionStatus === 'unavailable') {
    return CAMERA_MISSING;
  }
  if (permissionStatus === 'granted') {
    return null;
  }
  return permissionStatus === 'blocked' ? CAMERA_BLOCKED : CAMERA_NOT_REQUESTED;
};
