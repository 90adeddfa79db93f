import {trustCurrentNetwork} from '../../support/createWatchingPhone';
import {
  openTab,
  pressButton,
  renderApp,
  runInApp,
} from '../../support/renderApp';

export const openMonitors = async () => {
  await openTab('Tools');
  await pressButton(/^Monitors/);
};

/** Renders Home on a trusted network, after one run of the monitor of `type`. */
export const renderWithMonitor = async type => {
  const app = await renderApp();
  await runInApp(async () => {
    await trustCurrentNetwork(app.services);
    await app.services.monitors.setMonitorEnabled({type, isEnabled: true});
    await app.services.background.runDueMonitors();
  });
  return app;
};
