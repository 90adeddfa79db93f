import {
  createHoneypotPhone,
  DECOY_PORT,
} from '../../support/createHoneypotPhone';
import {restartPlatform, startServices} from '../../support/createTestServices';

const createPhoneWithBusyPort = async () => {
  const phone = await createHoneypotPhone({ports: []});
  phone.listener.setBindFailure(DECOY_PORT, 'busy');
  await phone.honeypot.addDecoy(String(DECOY_PORT));
  return phone;
};

it('adds a port once after a double tap', async () => {
  const {honeypot} = await createHoneypotPhone({ports: []});

  await Promise.all([honeypot.addDecoy('8081'), honeypot.addDecoy('8081')]);

  expect(await honeypot.countEnabledPorts()).toBe(1);
});

it('starts the background service for a decoy', async () => {
  const {platform} = await createHoneypotPhone();

  expect(platform.monitorRuntime.simulator.getConfig()).toMatchObject({
    isServiceNeeded: true,
    summary: '1 decoy',
  });
});

it('stops the background service with the last decoy', async () => {
  const phone = await createHoneypotPhone();

  await phone.honeypot.deleteDecoy((await phone.getFirstDecoy()).id);

  const {isServiceRunning} = await phone.platform.monitorRuntime.getStatus();
  expect(isServiceRunning).toBe(false);
});

it('listens again after a reboot', async () => {
  const phone = await createHoneypotPhone();
  const platform = await restartPlatform(phone.platform);
  await platform.appState.simulator.setActive(false);
  await startServices(platform);

  await platform.monitorRuntime.simulator.completeBoot();

  expect(platform.honeypot.simulator.getListeningPorts()).toEqual([DECOY_PORT]);
});

it('rebinds to the address of a new network', async () => {
  const {platform} = await createHoneypotPhone();
  const setAddresses = jest.spyOn(platform.honeypot, 'setAddresses');

  await platform.localNetwork.simulator.joinSite('cafe');

  expect(setAddresses).toHaveBeenLastCalledWith([
    {ip: '192.168.1.105', port: DECOY_PORT},
  ]);
});

it('listens without the location permission', async () => {
  const {listener} = await createHoneypotPhone({scenarioId: 'denied'});

  expect(listener.getListeningPorts()).toEqual([DECOY_PORT]);
});

it.each([
  ['off Wi-Fi', ({platform}) => platform.localNetwork.simulator.disconnect()],
  ['on pause', ({platform}) => platform.monitorRuntime.simulator.pressPause()],
  ['on stop', ({services}) => services.lifecycle.stopApp()],
])('releases its ports %s', async (_, applyChange) => {
  const phone = await createHoneypotPhone();

  await applyChange(phone);

  expect(phone.listener.getListeningPorts()).toEqual([]);
});

it.each([
  ['home', [DECOY_PORT]],
  ['iphone', []],
])(
  'in the background of the %s scenario listens on %j',
  async (scenarioId, expectedPorts) => {
    const {platform, listener} = await createHoneypotPhone({scenarioId});

    await platform.appState.simulator.setActive(false);

    expect(listener.getListeningPorts()).toEqual(expectedPorts);
  },
);

it('rebinds when an iPhone returns to the foreground', async () => {
  const {platform, listener} = await createHoneypotPhone({
    scenarioId: 'iphone',
  });
  await platform.appState.simulator.setActive(false);

  await platform.appState.simulator.setActive(true);

  expect(listener.getListeningPorts()).toEqual([DECOY_PORT]);
});

it.each([
  [
    'service_stopped',
    ({platform}) => platform.monitorRuntime.simulator.killService(),
  ],
  [
    'notifications_blocked',
    ({platform}) =>
      platform.permissions.simulator.setStatus('notifications', 'blocked'),
  ],
  [
    'honeypot_alerts_off',
    ({services}) => services.settings.updateSettings({notifyHoneypot: false}),
  ],
])('reports the obstacle %s', async (code, applyChange) => {
  const phone = await createHoneypotPhone();

  await applyChange(phone);

  expect((await phone.honeypot.getStatus()).obstacles).toMatchObject([{code}]);
});

it('retries a busy port on the periodic wake-up', async () => {
  const {platform, listener} = await createPhoneWithBusyPort();
  listener.setBindFailure(DECOY_PORT, null);

  await platform.monitorRuntime.simulator.deliverEvent('periodic');

  expect(listener.getListeningPorts()).toEqual([DECOY_PORT]);
});

describe('the monitor check', () => {
  it('does not pass while the only port is busy', async () => {
    const {honeypot} = await createPhoneWithBusyPort();

    expect(await honeypot.syncListeners()).toMatchObject({
      status: 'skipped',
      skippedChecks: [{name: 'Port 8081'}],
    });
  });

  it('counts only the decoys that listen', async () => {
    const {honeypot} = await createPhoneWithBusyPort();
    await honeypot.addDecoy('2222');

    expect((await honeypot.syncListeners()).summary).toBe(
      '1 of 2 decoys listening',
    );
  });

  it('binds a port that has become free', async () => {
    const {honeypot, listener} = await createPhoneWithBusyPort();
    listener.setBindFailure(DECOY_PORT, null);

    await honeypot.syncListeners();

    expect(listener.getListeningPorts()).toEqual([DECOY_PORT]);
  });
});
