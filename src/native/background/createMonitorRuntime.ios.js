import pLimit from 'p-limit';
import BackgroundFetch from 'react-native-background-fetch';

import {MIN_INTERVAL_MIN} from '../../domain/monitors/monitorInterval';

const isRefreshAvailable = async () =>
  (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;

/** iOS has no service to pause: it grants about 30 s of refresh when it chooses. */
export const createMonitorRuntime = () => {
  const runExclusively = pLimit(1);
  let handleEvent = null;
  let isScheduled = false;

  const handleFetch = async taskId => {
    await handleEvent({type: 'periodic'});
    BackgroundFetch.finish(taskId);
  };

  // iOS terminates an app that does not finish an expired task at once.
  const handleTimeout = taskId => {
    handleEvent({type: 'timeout'});
    BackgroundFetch.finish(taskId);
  };

  const updateSchedule = async isScheduleNeeded => {
    // configure() rejects while Background App Refresh is off.
    const shouldSchedule = isScheduleNeeded && (await isRefreshAvailable());
    if (shouldSchedule && !isScheduled) {
      await BackgroundFetch.configure(
        {minimumFetchInterval: MIN_INTERVAL_MIN},
        handleFetch,
        handleTimeout,
      );
    } else if (!shouldSchedule && isScheduled) {
      await BackgroundFetch.stop();
    }
    isScheduled = shouldSchedule;
  };

  return {
    registerTask: handler => {
      handleEvent = handler;
      // A launch for a refresh renders no screen, so only its event starts the
      // services, and the library holds that event until configure() is called.
      runExclusively(updateSchedule, true).catch(console.error);
    },
    applyConfig: ({isScheduleNeeded}) =>
      runExclusively(updateSchedule, isScheduleNeeded),
    clearPause: async () => {},
    getStatus: async () => ({
      isServiceRunning: false,
      canScanInBackground: false,
      isBatteryRestricted: false,
      isPaused: false,
      isBackgroundRefreshAvailable: await isRefreshAvailable(),
      bootTime: null,
    }),
  };
};
