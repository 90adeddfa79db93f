const MONITORS_ROUTE = {name: 'Monitors'};

/** What keeps checks from running while the app is closed. */
export const BACKGROUND_OBSTACLES = {
  paused: {
    code: 'paused',
    icon: 'pause-circle-outline',
    title: 'Watching is paused',
    message: 'Alarms, monitors and decoys wait until you resume.',
    fix: {label: 'Resume', route: MONITORS_ROUTE},
  },
  serviceStopped: {
    code: 'service_stopped',
    icon: 'shield-off-outline',
    title: 'Your phone stopped Picket',
    message: 'Changes aren’t noticed as they happen while Picket is closed.',
    fix: {label: 'Restart', route: MONITORS_ROUTE},
  },
  backgroundLocation: {
    code: 'background_location',
    icon: 'map-marker-check-outline',
    title: 'Wi-Fi checks stop after a restart',
    message: 'Allow location all the time to keep them going.',
    fix: {label: 'Allow all the time', permission: 'backgroundLocation'},
  },
  backgroundRefreshOff: {
    code: 'background_refresh_off',
    icon: 'sync-off',
    title: 'Background App Refresh is off',
    message: 'Checks run only while Picket is open.',
    fix: {label: 'Open Settings', settingsPage: 'app'},
  },
};

/** Lists the obstacles that the runtime's `status` puts in the way of `config`. */
export const getBackgroundObstacles = ({os, config, status}) => {
  if (status.isPaused) {
    return [BACKGROUND_OBSTACLES.paused];
  }
  if (os === 'ios') {
    return status.isBackgroundRefreshAvailable
      ? []
      : [BACKGROUND_OBSTACLES.backgroundRefreshOff];
  }
  return config.isServiceNeeded && !status.isServiceRunning
    ? [BACKGROUND_OBSTACLES.serviceStopped]
    : [];
};
