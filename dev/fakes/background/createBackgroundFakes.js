import {createFakeMonitorRuntime} from './createFakeMonitorRuntime';

export const createBackgroundFakes = context => ({
  monitorRuntime: createFakeMonitorRuntime(context),
});
