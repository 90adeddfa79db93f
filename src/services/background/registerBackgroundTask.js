/** Routes the platform's background events to `services`. An entry point calls it once. */
export const registerBackgroundTask = (platform, services) =>
  platform.monitorRuntime.registerTask(async event => {
    try {
      await services.lifecycle.startApp();
      await services.background.handleBackgroundEvent(event);
    } catch (error) {
      // A rejected task would hold its wake lock until the timeout.
      console.error(error);
    }
  });
