import {readFileSync} from 'node:fs';

import {AppRegistry, NativeModules} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import {createMonitorRuntime as createAndroidRuntime} from '../../../src/native/background/createMonitorRuntime.android';
import {createMonitorRuntime as createIosRuntime} from '../../../src/native/background/createMonitorRuntime.ios';
import {createEventHandlers} from '../../../src/services/background/createEventHandlers';
import {buildRuntimeConfig} from '../../../src/domain/monitors/runtimeConfig';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(),
}));

/** Returns the first group of each match of `pattern` in a Kotlin source file. */
const findInKotlin = (className, pattern) => {
  const source = readFileSync(
    `android/app/src/main/java/app/picket/background/${className}.kt`,
    'utf8',
  );
  return [...source.matchAll(pattern)].map(match => match[1]);
};

describe('the Android runtime', () => {
  it('registers the handler under the task key that Kotlin starts', () => {
    const registerHeadlessTask = jest.spyOn(
      AppRegistry,
      'registerHeadlessTask',
    );
    const handler = jest.fn();

    createAndroidRuntime().registerTask(handler);

    const [taskKey, provideTask] = registerHeadlessTask.mock.calls[0];
    expect([taskKey]).toEqual(
      findInKotlin('HeadlessTask', /TASK_KEY = "(\w+)"/g),
    );
    expect(provideTask()).toBe(handler);
  });

  it('has a handler for every event that Kotlin sends', () => {
    const eventTypes = findInKotlin('BackgroundEvent', /\("(\w+)",/g);
    const handlers = createEventHandlers(
      {platform: {os: 'android'}},
      {runtime: {}},
    );

    expect(eventTypes).toContain('boot');
    expect(Object.keys(handlers)).toEqual(expect.arrayContaining(eventTypes));
  });

  it('sends exactly the configuration keys that Kotlin reads', () => {
    const config = buildRuntimeConfig({
      alarmCount: 0,
      decoyCount: 0,
      monitors: [],
    });

    expect(
      findInKotlin('MonitorRuntimeModule', /config\.get\w+\("(\w+)"\)/g),
    ).toEqual(Object.keys(config));
  });

  it('reports Background App Refresh as not applicable', async () => {
    NativeModules.MonitorRuntime = {
      getStatus: async () => ({isServiceRunning: true}),
    };

    expect(await createAndroidRuntime().getStatus()).toEqual({
      isServiceRunning: true,
      isBackgroundRefreshAvailable: null,
    });
  });
});

describe('the iOS runtime', () => {
  const startRuntime = async (
    handler,
    status = BackgroundFetch.STATUS_AVAILABLE,
  ) => {
    jest.clearAllMocks();
    BackgroundFetch.status.mockResolvedValue(status);
    const runtime = createIosRuntime();
    runtime.registerTask(handler);
    await runtime.applyConfig({isScheduleNeeded: true});
    return runtime;
  };

  it('listens for a refresh before the services have started', async () => {
    jest.clearAllMocks();
    BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);

    createIosRuntime().registerTask(jest.fn());
    await jest.runAllTimersAsync();

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  it('finishes a refresh after its periodic event', async () => {
    const handler = jest.fn(async () => {});
    await startRuntime(handler);
    const [, handleFetch] = BackgroundFetch.configure.mock.calls[0];

    await handleFetch('task-1');

    expect(handler).toHaveBeenCalledWith({type: 'periodic'});
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes an expired refresh without waiting for the handler', async () => {
    await startRuntime(() => new Promise(() => {}));
    const [, , handleTimeout] = BackgroundFetch.configure.mock.calls[0];

    handleTimeout('task-1');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('schedules nothing while Background App Refresh is off', async () => {
    await startRuntime(jest.fn(), BackgroundFetch.STATUS_DENIED);

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  it('stops refreshing when nothing needs it', async () => {
    const runtime = await startRuntime(jest.fn());

    await runtime.applyConfig({isScheduleNeeded: false});

    expect(BackgroundFetch.stop).toHaveBeenCalledTimes(1);
  });
});
