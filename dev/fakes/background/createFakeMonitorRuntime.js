import {DAY_MS} from '../../../src/domain/time/units';

const STOPPED_SERVICE = {isServiceRunning: false, canScanInBackground: false};

/** The foreground service and the system's scheduler. Events arrive only through the simulator. */
export const createFakeMonitorRuntime = ({
  os,
  disk,
  clock,
  appState,
  permissions,
}) => {
  const storedState = (disk.monitorRuntime ??= {
    config: null,
    isPaused: false,
    isBatteryRestricted: false,
    bootTime: clock.now() - DAY_MS,
  });
  const isAndroid = os === 'android';
  let service = STOPPED_SERVICE;
  let isStartRefused = false;
  let handleEvent = null;

  const isGranted = name => permissions.simulator.getStatus(name) === 'granted';

  const canHoldLocationType = () =>
    isGranted('location') &&
    (service.canScanInBackground ||
      appState.isActive() ||
      isGranted('backgroundLocation'));

  const syncService = () => {
    const {config, isPaused} = storedState;
    const canRun = isAndroid && (appState.isActive() || !isStartRefused);
    service =
      canRun && config?.isServiceNeeded && !isPaused
        ? {
            isServiceRunning: true,
            canScanInBackground: config.isWifiNeeded && canHoldLocationType(),
          }
        : STOPPED_SERVICE;
    isStartRefused &&= !service.isServiceRunning;
  };

  const deliverEvent = async type => handleEvent?.({type});

  return {
    registerTask: handler => {
      handleEvent = handler;
    },
    applyConfig: async config => {
      storedState.config = config;
      storedState.isPaused &&= config.isScheduleNeeded;
      syncService();
    },
    clearPause: async () => {
      storedState.isPaused = false;
    },
    getStatus: async () => ({
      ...service,
      isPaused: storedState.isPaused,
      isBatteryRestricted: isAndroid && storedState.isBatteryRestricted,
      isBackgroundRefreshAvailable: isAndroid
        ? null
        : !storedState.isBatteryRestricted,
      bootTime: isAndroid ? storedState.bootTime : null,
    }),
    simulator: {
      /** Runs the registered task, and resolves when it has finished. */
      deliverEvent,
      getConfig: () => storedState.config,
      /** Call it on a restarted platform. */
      completeBoot: () => {
        storedState.bootTime = clock.now();
        service = STOPPED_SERVICE;
        isStartRefused = false;
        syncService();
        return deliverEvent('boot');
      },
      /** As on Android 12 and later, only an app on screen can start it again. */
      killService: () => {
        service = STOPPED_SERVICE;
        isStartRefused = true;
        return deliverEvent('status_changed');
      },
      pressPause: () => {
        storedState.isPaused ||= service.isServiceRunning;
        syncService();
        return deliverEvent('status_changed');
      },
      /** On iOS this switches Background App Refresh off. */
      setBatteryRestricted: isRestricted => {
        storedState.isBatteryRestricted = isRestricted;
        return deliverEvent('status_changed');
      },
    },
  };
};
