import {createMonitorRuntime} from './createMonitorRuntime';

/**
 * @typedef {object} RuntimeStatus
 * @property {boolean} isServiceRunning Always false on iOS.
 * @property {boolean} canScanInBackground The service holds the location type.
 * @property {boolean} isBatteryRestricted
 * @property {boolean} isPaused The user pressed Pause on the ongoing notification.
 * @property {?boolean} isBackgroundRefreshAvailable Null on Android.
 * @property {?number} bootTime Null on iOS.
 *
 * @typedef {object} MonitorRuntime
 * @property {(handler: (event: {type: string}) => Promise<void>) => void} registerTask
 *   `handler` must not reject: React Native never finishes a rejected task.
 * @property {(config: object) => Promise<void>} applyConfig Takes a `buildRuntimeConfig`
 *   result. It also resolves if the system refuses to start the service.
 * @property {() => Promise<void>} clearPause Takes effect with the next `applyConfig`.
 * @property {() => Promise<RuntimeStatus>} getStatus
 */
export const createBackgroundAdapters = () => ({
  monitorRuntime: createMonitorRuntime(),
});
