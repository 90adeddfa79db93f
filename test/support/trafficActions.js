import {openTab, pressButton, renderApp, runInApp} from './renderApp';

export const openTrafficMonitor = async options => {
  const app = await renderApp(options);
  await openTab('Tools');
  await pressButton(/Traffic Monitor/);
  const tunnel = app.platform.trafficVpn.simulator;
  const sendRequests = requests =>
    runInApp(() => tunnel.sendRequests(requests));
  return {...app, tunnel, sendRequests};
};

export const startMonitoring = async options => {
  const app = await openTrafficMonitor(options);
  await pressButton('Agree and start');
  return app;
};
