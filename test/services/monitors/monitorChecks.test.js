import {
  createWatchingPhone,
  trustCurrentNetwork,
} from '../../support/createWatchingPhone';

const createTrustingPhone = async () => {
  const phone = await createWatchingPhone();
  await trustCurrentNetwork(phone.services);
  return phone;
};

const runMonitor = async (phone, type) => {
  await phone.addMonitor(type);
  await phone.wakeAfterMinutes(1);
  return (await phone.getMonitor(type)).lastOutcome;
};

const buildSkippedOutcome = code => ({
  status: 'skipped',
  skippedChecks: [{obstacle: {code}}],
});

describe('monitor checks', () => {
  it.each(['wifi', 'evil_twin', 'guardian', 'sweep', 'audit'])(
    'completes the %s check on a trusted network',
    async type => {
      const phone = await createTrustingPhone();

      expect(await runMonitor(phone, type)).toMatchObject({
        status: 'done',
        summary: expect.any(String),
      });
    },
  );

  it('reports the listeners in the honeypot check', async () => {
    const phone = await createWatchingPhone();
    await phone.services.honeypot.addDecoy('8081');

    expect(await runMonitor(phone, 'honeypot')).toMatchObject({
      status: 'done',
      summary: '1 decoy listening',
    });
  });

  it.each([
    ['evil_twin', 'no_trusted_network'],
    ['guardian', 'untrusted_network'],
    ['sweep', 'untrusted_network'],
  ])('skips the %s check without a trusted network', async (type, code) => {
    const phone = await createWatchingPhone();

    expect(await runMonitor(phone, type)).toMatchObject(
      buildSkippedOutcome(code),
    );
  });

  it.each([
    ['not_on_wifi', ({localNetwork}) => localNetwork.simulator.disconnect()],
    [
      'location_off',
      ({localNetwork}) => localNetwork.simulator.setLocationEnabled(false),
    ],
    [
      'location_permission',
      ({permissions}) => permissions.simulator.setStatus('location', 'blocked'),
    ],
  ])(
    'gives %s as the reason for a skipped sweep',
    async (code, changePlatform) => {
      const phone = await createTrustingPhone();
      await changePlatform(phone.platform);

      expect(await runMonitor(phone, 'sweep')).toMatchObject(
        buildSkippedOutcome(code),
      );
    },
  );

  it.each(['guardian', 'sweep'])(
    'sends no %s probe to an untrusted network that allows manual sweeps',
    async type => {
      const phone = await createWatchingPhone();
      const {networkId} = await phone.services.connection.getConnection();
      await phone.services.sweep.grantConsent(networkId);
      const createSession = jest.spyOn(phone.platform.probes, 'createSession');

      await runMonitor(phone, type);

      expect(createSession).not.toHaveBeenCalled();
    },
  );

  it('runs a skipped sweep as soon as the phone joins a trusted network', async () => {
    const phone = await createTrustingPhone();
    await phone.platform.localNetwork.simulator.joinSite('cafe');
    await runMonitor(phone, 'sweep');

    await phone.platform.localNetwork.simulator.joinSite('home');
    await phone.runtime.deliverEvent('link_changed');

    expect((await phone.getMonitor('sweep')).lastOutcome.status).toBe('done');
  });

  it('skips an evil-twin check that gets no new rows', async () => {
    const phone = await createTrustingPhone();
    phone.platform.wifi.simulator.setThrottled(true);

    expect((await runMonitor(phone, 'evil_twin')).status).toBe('skipped');
  });

  it('shares one scan between the alarm and all due monitors', async () => {
    const phone = await createTrustingPhone();
    await phone.addMonitor('wifi');
    await phone.addMonitor('evil_twin');
    const requestScan = jest.spyOn(phone.platform.wifi, 'requestScan');

    await runMonitor(phone, 'guardian');

    expect(requestScan).toHaveBeenCalledTimes(1);
  });

  it('shares one sweep between Guardian and the sweep monitor', async () => {
    const phone = await createTrustingPhone();
    await phone.addMonitor('sweep');
    const runSweep = jest.spyOn(phone.services.sweep, 'runSweep');

    await runMonitor(phone, 'guardian');

    expect(runSweep).toHaveBeenCalledTimes(1);
  });
});
