import {
  createSweepHarness,
  LAPTOP,
  ROUTER,
} from '../../support/createSweepHarness';

const OTHER_LAPTOP = {
  ip: LAPTOP.ip,
  mac: 'f8:bc:12:00:00:99',
  netbiosName: 'OTHER',
};

const createHarnessWithLaptop = async () => {
  const harness = await createSweepHarness();
  await harness.runSweep();
  return {...harness, laptop: await harness.findHost(LAPTOP.ip)};
};

describe('labels', () => {
  it('follow a device to its new address', async () => {
    const {services, lan, laptop, runSweep, findHost} =
      await createHarnessWithLaptop();
    await services.hosts.renameHost({id: laptop.id, label: 'Work laptop'});
    lan.setDevices([ROUTER, {...LAPTOP, ip: '192.168.4.21'}]);
    await runSweep();

    expect(await findHost('192.168.4.21')).toMatchObject({
      label: 'Work laptop',
    });
  });

  it('do not pass to another device that takes the address', async () => {
    const {services, lan, laptop, runSweep, findHost} =
      await createHarnessWithLaptop();
    await services.hosts.renameHost({id: laptop.id, label: 'Work laptop'});
    lan.setDevices([ROUTER, OTHER_LAPTOP]);
    await runSweep();

    expect(await findHost(LAPTOP.ip)).toMatchObject({label: null, isNew: true});
  });

  it('survive a sweep that was running during the rename', async () => {
    const {services, laptop, runInterruptedSweep, findHost} =
      await createHarnessWithLaptop();

    await runInterruptedSweep(() =>
      services.hosts.renameHost({id: laptop.id, label: 'Work laptop'}),
    );

    expect(await findHost(LAPTOP.ip)).toMatchObject({label: 'Work laptop'});
  });

  it('are kept when a new one is refused', async () => {
    const {services, laptop, findHost} = await createHarnessWithLaptop();
    await services.hosts.renameHost({id: laptop.id, label: 'Work laptop'});
    await services.hosts.renameHost({id: laptop.id, label: 'x'.repeat(600)});

    expect(await findHost(LAPTOP.ip)).toMatchObject({label: 'Work laptop'});
  });
});

describe('rescanHost', () => {
  it.each([
    ['updated', true, [ROUTER, LAPTOP]],
    ['silent', false, [ROUTER]],
    ['replaced', false, [ROUTER, OTHER_LAPTOP]],
  ])(
    'resolves as %s and sets isPresent to %s',
    async (status, isPresent, devices) => {
      const {services, lan, laptop} = await createHarnessWithLaptop();
      lan.setDevices(devices);

      expect(await services.sweep.rescanHost(laptop)).toEqual({status});
      expect(await services.hosts.getHost(laptop.id)).toMatchObject({
        isPresent,
      });
    },
  );

  it('refuses a host of another network', async () => {
    const {platform, services, laptop} = await createHarnessWithLaptop();
    await platform.localNetwork.simulator.joinSite('cafe');

    expect(await services.sweep.rescanHost(laptop)).toMatchObject({
      obstacle: {code: 'other_network'},
    });
  });

  it('reports a blocking VPN', async () => {
    const {services, lan, laptop} = await createHarnessWithLaptop();
    lan.setVpnBlocking(true);

    expect(await services.sweep.rescanHost(laptop)).toMatchObject({
      obstacle: {code: 'vpn_blocked'},
    });
  });
});
