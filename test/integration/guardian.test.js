import {createLan, GATEWAY_IP} from '../../scripts/lan/createLan';
import {startTcpListener} from '../../scripts/lan/hostServices';
import {createLanPlatform, startLanProbes} from '../../scripts/lan/lanPlatform';
import {
  startClosedApp,
  trustCurrentNetwork,
} from '../support/createWatchingPhone';

const SERVER_IP = '10.77.0.10';
const LAPTOP_IP = '10.77.0.11';
const GUEST_IP = '10.77.0.20';

let lan;
let phone;

const runGuardianCheck = async () => {
  const {id} = await phone.getMonitor('guardian');
  await phone.services.monitors.runMonitor(id);
  expect((await phone.getMonitor('guardian')).lastOutcome.status).toBe('done');
};

beforeEach(async () => {
  lan = await createLan({prefixLength: 27});
  await lan.addHost({name: 'gateway', ip: GATEWAY_IP});
  await lan.addHost({name: 'server', ip: SERVER_IP});
  // A sweep that finds only the gateway is incomplete: it suggests client isolation.
  await lan.addHost({name: 'laptop', ip: LAPTOP_IP});
  const probes = await startLanProbes(lan);
  phone = await startClosedApp(await createLanPlatform(lan, {probes}));
  await trustCurrentNetwork(phone.services);
  await phone.addMonitor('guardian');
  await runGuardianCheck();
});

afterEach(() => lan.destroy());

it('alerts exactly once on a host that joins after the baseline', async () => {
  await lan.addHost({name: 'guest', ip: GUEST_IP});

  await runGuardianCheck();
  await runGuardianCheck();

  expect(phone.getNotifications('guardian')).toMatchObject([
    {
      title: expect.stringMatching(/^New device/),
      body: expect.stringContaining(GUEST_IP),
    },
  ]);
});

it('alerts exactly once on a port that opens after the baseline', async () => {
  await startTcpListener(lan.getHost('server'), {port: 8080});

  await runGuardianCheck();
  await runGuardianCheck();

  expect(phone.getNotifications('guardian')).toMatchObject([
    {
      title: expect.stringMatching(/opened port 8080$/),
      body: expect.stringContaining(SERVER_IP),
    },
  ]);
});

it('sends no alert when a sleeping host returns', async () => {
  const server = lan.getHost('server');
  await server.runIpCommands(['link set eth0 down']);
  await runGuardianCheck();

  await server.runIpCommands(['link set eth0 up']);
  await runGuardianCheck();

  expect(phone.getNotifications('guardian')).toEqual([]);
});
