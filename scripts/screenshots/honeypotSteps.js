import {
  LONG_HOST_NAME,
  openTools,
  pressButton,
  setAppActive,
  triggerEvent,
} from './commonSteps';

export const addDecoys = ports => phone =>
  phone.runOnPhone(
    ({services}, portTexts) =>
      Promise.all(portTexts.map(services.honeypot.addDecoy)),
    ports,
  );

export const disableFirstDecoy = phone =>
  phone.runOnPhone(async ({services: {honeypot}}) => {
    const [{id}] = (await honeypot.getStatus()).decoys;
    await honeypot.setDecoyEnabled({id, isEnabled: false});
  });

const runSweep = phone =>
  phone.runOnPhone(async ({services: {connection, sweep}}) => {
    await sweep.grantConsent((await connection.getConnection()).networkId);
    await sweep.runSweep();
  });

export const renameSource = phone =>
  phone.runOnPhone(async ({services: {honeypot, hosts}}, label) => {
    const {host} = (await honeypot.getSources(3)).find(source => source.host);
    await hosts.renameHost({id: host.id, label});
  }, LONG_HOST_NAME);

export const refusePort2323 = phone =>
  phone.runOnPhone(({platform}) =>
    platform.honeypot.simulator.setBindFailure(2323, 'failed'),
  );

export const disableAlerts = phone =>
  phone.runOnPhone(({services}) =>
    services.settings.updateSettings({notifyHoneypot: false}),
  );

export const clearLog = phone =>
  phone.runOnPhone(({services}) => services.honeypot.deleteAllEvents());

export const requestPage = triggerEvent(
  'A device requests a page from a decoy',
);

export const OPEN = [openTools, pressButton(/^Honeypot/)];
export const ADD_DECOYS = addDecoys(['8080', '8081']);
export const LISTEN = [ADD_DECOYS, ...OPEN];
// In the background no banner covers the screen.
export const CONNECT = [
  ADD_DECOYS,
  runSweep,
  setAppActive(false),
  triggerEvent('A device connects 10,000 times'),
  triggerEvent('A stranger scans every decoy'),
  requestPage,
  setAppActive(true),
  ...OPEN,
];
export const OPEN_LOG = [...CONNECT, pressButton('Full log')];
export const OPEN_EVENT = [...OPEN_LOG, pressButton(/GET \/admin/)];

export const typePort = portText => [
  ...LISTEN,
  pressButton(/^Add port$/),
  phone => phone.typeText('Port number', portText),
];
export const submitPort = portText => [
  ...typePort(portText),
  pressButton('Add decoy'),
];
