import {
  ANONYMOUS_DEVICE,
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';
import {trustCurrentNetwork} from '../../support/createWatchingPhone';

const getObstacleCode = outcome => outcome.skippedChecks[0].obstacle.code;

describe('preconditions', () => {
  it.each([
    ['airplane', 'not_connected'],
    ['no-hardware', 'wifi_missing'],
    ['cafe', 'consent_needed'],
  ])('skips the sweep in the scenario %s with %s', async (scenarioId, code) => {
    const {services} = await createTestServices({scenarioId});

    expect(getObstacleCode(await services.sweep.runSweep())).toBe(code);
  });

  it('skips a link without an IPv4 address', async () => {
    const {platform, runSweep} = await createSweepHarness();
    await platform.localNetwork.simulator.updateLink({ip: null});

    expect(getObstacleCode(await runSweep())).toBe('no_address');
  });

  it('persists consent across a restart', async () => {
    const {platform} = await createSweepHarness();
    const {services} = await startServices(await restartPlatform(platform));

    expect(await services.sweep.runSweep()).toMatchObject({status: 'done'});
  });

  it('does not extend consent to another network', async () => {
    const {platform, runSweep} = await createSweepHarness();
    await platform.localNetwork.simulator.joinSite('cafe');

    expect(getObstacleCode(await runSweep())).toBe('consent_needed');
  });

  it('needs consent again after it is revoked', async () => {
    const {services, networkId, runSweep} = await createSweepHarness();
    await services.sweep.revokeConsent(networkId);

    expect(getObstacleCode(await runSweep())).toBe('consent_needed');
  });

  it('skips an allowed but untrusted network with trustedOnly', async () => {
    const {runSweep} = await createSweepHarness();

    expect(getObstacleCode(await runSweep({trustedOnly: true}))).toBe(
      'not_trusted',
    );
  });

  it('sweeps a trusted network without consent', async () => {
    const {services} = await createTestServices();
    await trustCurrentNetwork(services);

    expect(await services.sweep.runSweep({trustedOnly: true})).toMatchObject({
      status: 'done',
    });
  });
});

describe('outcome', () => {
  it('summarizes a completed sweep', async () => {
    const {runSweep} = await createSweepHarness();

    expect(await runSweep()).toMatchObject({
      status: 'done',
      summary: '2 devices on 192.168.4.0/24',
      skippedChecks: [],
    });
  });

  it('lists the addresses beyond the /22 as not checked', async () => {
    const {platform, runSweep} = await createSweepHarness();
    await platform.localNetwork.simulator.updateLink({prefixLength: 16});

    expect(await runSweep()).toMatchObject({
      status: 'done',
      skippedChecks: [{obstacle: {code: 'range_clipped'}}],
    });
  });

  it.each([
    ['vpn_blocked', lan => lan.setVpnBlocking(true)],
    ['local_network_denied', lan => lan.setLocalNetworkDenied(true)],
    ['no_replies', lan => lan.setDevices([])],
  ])('reports %s as skipped', async (code, applyFault) => {
    const {lan, runSweep} = await createSweepHarness();
    applyFault(lan);

    expect(await runSweep()).toMatchObject({
      status: 'skipped',
      skippedChecks: [{obstacle: {code}}],
    });
  });

  it('lists hidden devices as not checked if only the router answers', async () => {
    const {runSweep} = await createSweepHarness([ROUTER]);

    expect(await runSweep()).toMatchObject({
      status: 'done',
      skippedChecks: [{obstacle: {code: 'client_isolation'}}],
    });
  });

  it('does not mark hosts as absent after a blocked sweep', async () => {
    const {lan, runSweep, findHost} = await createSweepHarness();
    await runSweep();
    lan.setVpnBlocking(true);
    await runSweep();

    expect(await findHost(LAPTOP.ip)).toMatchObject({isPresent: true});
  });

  it('stores the hosts of a cancelled sweep', async () => {
    const {runCancelledSweep, getLatestSweep, getHosts} =
      await createSweepHarness();
    await runCancelledSweep();

    expect(await getLatestSweep()).toMatchObject({
      status: 'cancelled',
      isComplete: false,
    });
    expect(await getHosts()).toHaveLength(2);
  });
});

describe('concurrent calls', () => {
  it('joins the running sweep', async () => {
    const {runSweep} = await createSweepHarness();

    const [first, second] = await Promise.all([runSweep(), runSweep()]);

    expect(second).toBe(first);
  });

  it('keeps sweeping when a caller that joined aborts', async () => {
    const {services, runSweep, runInterruptedSweep} =
      await createSweepHarness();
    const controller = new AbortController();
    let joinedOutcome;

    const outcome = await runInterruptedSweep(async () => {
      const joinedSweep = runSweep({signal: controller.signal});
      await services.sweep.getSweepTarget();
      controller.abort();
      joinedOutcome = await joinedSweep;
    });

    expect([outcome.status, joinedOutcome.status]).toEqual([
      'done',
      'cancelled',
    ]);
  });

  it('starts no sweep that was requested just before the app stops', async () => {
    const {services, runSweep, getLatestSweep} = await createSweepHarness();

    await Promise.all([runSweep(), services.sweep.stop()]);

    expect(await getLatestSweep()).toBeNull();
  });
});

describe('failed writes', () => {
  it('clears the live state', async () => {
    const {platform, liveState, runInterruptedSweep} =
      await createSweepHarness();

    await expect(
      runInterruptedSweep(() => platform.database.simulator.limitWrites(0)),
    ).rejects.toThrow('disk is full');

    expect(liveState.sweep).toBeNull();
  });

  it.each(Array.from({length: 18}, (_, index) => index))(
    'reports a new device once if the disk fills after %i writes',
    async writeCount => {
      const {platform, lan, runSweep, getChangeTypes} =
        await createSweepHarness([ROUTER, LAPTOP]);
      await runSweep();
      lan.addDevice(ANONYMOUS_DEVICE);

      platform.database.simulator.limitWrites(writeCount);
      await Promise.allSettled([runSweep()]);
      platform.database.simulator.limitWrites(Infinity);
      await runSweep();

      expect(getChangeTypes()).toEqual(['new_device']);
    },
  );
});
