const qualifyNames = (...names) =>
  names.map(name => `android.permission.${name}`);

/** The Android runtime permissions that the audit treats as sensitive. */
export const PERMISSION_GROUPS = {
  backgroundLocation: {
    label: 'Location all the time',
    icon: 'map-marker-radius-outline',
    permissions: qualifyNames('ACCESS_BACKGROUND_LOCATION'),
  },
  location: {
    label: 'Location',
    icon: 'map-marker-outline',
    permissions: qualifyNames('ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'),
  },
  camera: {
    label: 'Camera',
    icon: 'camera-outline',
    permissions: qualifyNames('CAMERA'),
  },
  microphone: {
    label: 'Microphone',
    icon: 'microphone-outline',
    permissions: qualifyNames('RECORD_AUDIO'),
  },
  messages: {
    label: 'Text messages',
    icon: 'message-text-outline',
    permissions: qualifyNames('READ_SMS', 'RECEIVE_SMS', 'SEND_SMS'),
  },
  calls: {
    label: 'Calls',
    icon: 'phone-outline',
    permissions: qualifyNames(
      'READ_CALL_LOG',
      'CALL_PHONE',
      'ANSWER_PHONE_CALLS',
    ),
  },
  contacts: {
    label: 'Contacts',
    icon: 'account-multiple-outline',
    permissions: qualifyNames('READ_CONTACTS', 'WRITE_CONTACTS'),
  },
  calendar: {
    label: 'Calendar',
    icon: 'calendar-outline',
    permissions: qualifyNames('READ_CALENDAR', 'WRITE_CALENDAR'),
  },
  files: {
    label: 'Photos and files',
    icon: 'image-multiple-outline',
    permissions: qualifyNames(
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
    ),
  },
  health: {
    label: 'Body and activity',
    icon: 'heart-pulse',
    permissions: qualifyNames(
      'BODY_SENSORS',
      'ACTIVITY_RECOGNITION',
      'health.READ_HEART_RATE',
    ),
  },
};

export const getPermissionGroupIds = grantedPermissions =>
  Object.keys(PERMISSION_GROUPS).filter(groupId =>
    PERMISSION_GROUPS[groupId].permissions.some(permission =>
      grantedPermissions.includes(permission),
    ),
  );

/** Returns `{id, label, icon, apps}` for each group that one of `apps` holds. */
export const groupAppsByPermission = apps =>
  Object.entries(PERMISSION_GROUPS)
    .map(([id, {label, icon}]) => ({
      id,
      label,
      icon,
      apps: apps.filter(app => app.permissionGroupIds.includes(id)),
    }))
    .filter(group => group.apps.length > 0);
