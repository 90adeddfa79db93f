/** Gives screens the phone's hardware, permissions, clipboard and settings pages. */
export const createSystemService = ({platform, onRecordsChanged}) => {
  let unsubscribeFromAppState = null;

  const requestPermission = async name => {
    const status = await platform.permissions.requestPermission(name);
    onRecordsChanged(['DeviceStatus']);
    return status;
  };

  const start = () => {
    // The user may have changed a permission or a radio in system settings.
    unsubscribeFromAppState = platform.appState.subscribe(isActive => {
      if (isActive) {
        onRecordsChanged(['DeviceStatus']);
      }
    });
  };

  return {
    os: platform.os,
    appState: platform.appState,
    getHardware: platform.system.getHardware,
    getAppVersion: platform.system.getAppVersion,
    copyText: platform.system.copyText,
    shareText: platform.system.shareText,
    openSettingsPage: platform.system.openSettingsPage,
    checkPermission: platform.permissions.checkPermission,
    requestPermission,
    start,
    stop: () => unsubscribeFromAppState?.(),
  };
};
