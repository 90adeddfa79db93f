import {LAPTOP, ROUTER} from '../../support/createSweepHarness';
import {
  createWatchingPhone,
  trustCurrentNetwork,
} from '../../support/createWatchingPhone';

it.each([
  ['a first device', lan => lan.addDevice(LAPTOP), /^New device: LAPTOP/],
  [
    'a port that the router opens',
    lan => lan.updateDevice(ROUTER.ip, {openPorts: [23]}),
    /opened port 23/,
  ],
])(
  'Guardian alerts on %s where only the router had answered',
  async (_, changeLan, expectedTitle) => {
    const phone = await createWatchingPhone();
    const lan = phone.platform.probes.simulator;
    lan.setDevices([ROUTER]);
    await trustCurrentNetwork(phone.services);
    await phone.addMonitor('guardian');
    await phone.wakeAfterMinutes(1);

    changeLan(lan);
    await phone.wakeAfterMinutes(15);

    expect(phone.getNotifications('guardian')).toMatchObject([
      {title: expect.stringMatching(expectedTitle)},
    ]);
  },
);
