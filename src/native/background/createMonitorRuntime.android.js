import {AppRegistry, NativeModules} from 'react-native';

// Must equal TASK_KEY in HeadlessTask.kt.
const TASK_KEY = 'PicketBackgroundEvent';

export const createMonitorRuntime = () => {
  const {MonitorRuntime} = NativeModules;

  return {
    registerTask: handler =>
      AppRegistry.registerHeadlessTask(TASK_KEY, () => handler),
    applyConfig: config => MonitorRuntime.applyConfig(config),
    clearPause: () => MonitorRuntime.clearPause(),
    getStatus: async () => ({
      ...(await MonitorRuntime.getStatus()),
      isBackgroundRefreshAvailable: null,
    }),
  };
};
