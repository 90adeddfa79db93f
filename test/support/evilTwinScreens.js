import {EVIL_TWIN_EVENTS} from '../../dev/events/evilTwinEvents';
import {openTab, pressButton, renderApp, runInApp} from './renderApp';

/** Triggers the preview panel's evil-twin event with `label`. */
export const triggerEvent = (app, label) =>
  runInApp(() =>
    EVIL_TWIN_EVENTS.find(event => event.label === label).trigger(app),
  );

/** Adds `rows` to the simulated surroundings and completes a system scan. */
export const addAccessPoints = ({platform}, rows) =>
  runInApp(() => {
    rows.forEach(platform.wifi.simulator.addAccessPoint);
    return platform.wifi.simulator.emitSystemScan();
  });

export const renderWithTrustedNetwork = async (scenarioId = 'cafe') => {
  const app = await renderApp({scenarioId});
  await triggerEvent(app, 'Trust the connected network');
  return app;
};

export const openTrustedTab = async () => {
  await openTab('Wi-Fi');
  await openTab('Trusted');
};

export const openTwinFinding = async () => {
  await openTab('Findings');
  await pressButton(/Possible evil twin/);
};

export const getKnownBssids = async ({services}) =>
  (await services.trustedNetworks.getTrustedNetworks()).flatMap(
    network => network.knownBssids,
  );
