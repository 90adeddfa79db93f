import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const HOST_IP = '192.0.2.10';
const TARGET = {ip: HOST_IP, port: 80};
const EXCHANGE = {
  request: Uint8Array.of(1),
  maxResponseBytes: 4,
  readsUntilClose: true,
  timeoutMs: 1500,
};

const mockMethods = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

// The JavaScript of tcp-socket and zeroconf is real; only their native modules are mocked.
const TcpSockets = mockMethods(
  'connect',
  'write',
  'destroy',
  'addListener',
  'removeListeners',
);
const RNZeroconf = mockMethods('scan', 'stop', 'checkLocalNetworkAccess');
const Probes = {
  ...mockMethods('openSession', 'closeSession'),
  receiveDatagrams: () => new Promise(() => {}),
};
Object.assign(NativeModules, {TcpSockets, RNZeroconf, Probes});
jest.replaceProperty(Platform, 'OS', 'ios');
const {
  createProbeSession,
} = require('../../../src/native/probes/createProbeSession.ios');

let session;

const openSession = options =>
  session.open({serviceTypes: ['_ipp._tcp'], ...options});

/** Probes `target`, and emits each `[name, fields]` of `events` for its socket. */
const probeTarget = async (target, events) => {
  const completion = session.connectTcp({targets: [target], timeoutMs: 500});
  await jest.advanceTimersByTimeAsync(0);
  const [id] = TcpSockets.connect.mock.lastCall;
  for (const [name, fields] of events) {
    DeviceEventEmitter.emit(name, {id, connection: {}, ...fields});
  }
  await jest.runAllTimersAsync();
  return (await completion)[0];
};

beforeEach(() => {
  jest.clearAllMocks();
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('granted');
  session = createProbeSession({localIp: '192.0.2.2'});
});

afterEach(() => session.close());

it.each([
  ['a connection', [['connect']], 'open'],
  ['a refusal', [['error', {error: 'Connection refused'}]], 'refused'],
  ['an unreachable host', [['error', {error: 'No route to host'}]], 'silent'],
  ['a timeout', [], 'silent'],
])('maps %s to its status', async (_, events, expectedStatus) => {
  expect((await probeTarget(TARGET, events)).status).toBe(expectedStatus);
});

it('connects from the Wi-Fi address', async () => {
  await probeTarget(TARGET, []);

  expect(TcpSockets.connect.mock.lastCall[3].localAddress).toBe('192.0.2.2');
});

it('joins response chunks up to maxResponseBytes', async () => {
  const chunkEvent = ['data', {data: 'AQID'}];

  const {response} = await probeTarget({...TARGET, exchange: EXCHANGE}, [
    ['connect'],
    chunkEvent,
    chunkEvent,
  ]);

  expect([...response]).toEqual([1, 2, 3, 1]);
});

it('opens 32 connections at most, and none after closing', async () => {
  const outcomes = Promise.allSettled([
    session.connectTcp({targets: Array(50).fill(TARGET), timeoutMs: 500}),
  ]);

  await jest.advanceTimersByTimeAsync(499);
  await session.close();
  await jest.runAllTimersAsync();
  await outcomes;

  expect(TcpSockets.connect).toHaveBeenCalledTimes(32);
});

it('rejects when local network access is denied', async () => {
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');

  await expect(openSession()).rejects.toMatchObject({
    code: 'local_network_denied',
  });
});

it('reports a resolved Bonjour service by its IPv4 address', async () => {
  const onBonjourHost = jest.fn();
  await openSession({onBonjourHost});

  DeviceEventEmitter.emit('RNZeroconfResolved', {
    name: 'Study printer',
    host: 'printer.local.',
    addresses: ['2001:db8::10', HOST_IP],
    txt: {usb_MFG: 'Brother'},
  });

  const service = {
    type: '_ipp._tcp',
    name: 'Study printer',
    txt: {usb_mfg: 'Brother'},
  };
  expect(onBonjourHost.mock.calls).toEqual([
    [{ip: HOST_IP, hostname: 'printer', services: [service]}],
  ]);
});

it('stops browsing when closed', async () => {
  await openSession();

  await session.close();

  expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
});
