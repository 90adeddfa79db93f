import {openTool, pressButton, runInApp} from './renderApp';

export const openTrafficMonitor = async options => {
  const app = await openTool(/Traffic Monitor/, options);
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
