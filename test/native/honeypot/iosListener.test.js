import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const ADDRESS = {ip: '192.0.2.2', port: 8081};
const LOCAL_ENDPOINT = {localAddress: ADDRESS.ip, localPort: ADDRESS.port};
const CLIENT_IP = '192.0.2.10';

// The JavaScript of tcp-socket is real; only its native module is mocked.
const TcpSockets = {
  listen: jest.fn(),
  close: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
Object.assign(NativeModules, {TcpSockets});
jest.replaceProperty(Platform, 'OS', 'ios');
const {
  createListener,
} = require('../../../src/native/honeypot/createListener.ios');

let listener;
let lastClientId = 5000;

const getServerId = () => TcpSockets.listen.mock.lastCall[0];

const emitServerEvent = (name, fields) =>
  DeviceEventEmitter.emit(name, {id: getServerId(), ...fields});

const startListening = () => {
  const completion = listener.setAddresses([ADDRESS]);
  emitServerEvent('listening', {connection: LOCAL_ENDPOINT});
  return completion;
};

const connectClient = (remoteAddress = CLIENT_IP) => {
  lastClientId += 1;
  const connection = {...LOCAL_ENDPOINT, remoteAddress, remotePort: 40000};
  emitServerEvent('connection', {info: {id: lastClientId, connection}});
  return lastClientId;
};

const sendText = (id, text) =>
  DeviceEventEmitter.emit('data', {id, data: btoa(text)});

beforeEach(() => {
  jest.clearAllMocks();
  listener = createListener();
});

afterEach(() => listener.setAddresses([]));

it('binds an address once', async () => {
  await startListening();

  expect(await listener.setAddresses([ADDRESS])).toEqual([
    {port: 8081, status: 'listening'},
  ]);
  expect(TcpSockets.listen).toHaveBeenCalledTimes(1);
});

it.each([
  ['Address already in use', 'busy'],
  ['Operation not permitted', 'failed'],
])('maps the error "%s" to %s', async (error, status) => {
  const completion = listener.setAddresses([ADDRESS]);

  emitServerEvent('error', {error});

  expect(await completion).toEqual([{port: 8081, status}]);
});

it('rebinds a server that failed while listening', async () => {
  await startListening();
  emitServerEvent('error', {error: 'Software caused connection abort'});

  await startListening();

  expect(TcpSockets.listen).toHaveBeenCalledTimes(2);
});

describe('while listening', () => {
  beforeEach(startListening);

  it('closes the server of a removed address', async () => {
    await listener.setAddresses([]);

    expect(TcpSockets.close).toHaveBeenCalledWith(getServerId());
  });

  it('queues a connection that sends nothing', async () => {
    connectClient();

    expect((await listener.takeBatch()).connections).toMatchObject([
      {remoteIp: CLIENT_IP, remotePort: 40000, localIp: ADDRESS.ip, port: 8081},
    ]);
  });

  it('signals at once only for a new source', () => {
    const onBatch = jest.fn();
    listener.subscribeToBatches(onBatch);

    connectClient();
    connectClient();
    connectClient('192.0.2.11');

    expect(onBatch).toHaveBeenCalledTimes(2);
  });

  it('keeps the first 64 bytes across chunks', async () => {
    const clientId = connectClient();

    sendText(clientId, 'a'.repeat(60));
    sendText(clientId, 'b'.repeat(1000));

    expect(Object.values((await listener.takeBatch()).previews)).toEqual([
      '61'.repeat(60) + '62'.repeat(4),
    ]);
  });

  it('destroys a silent client after 5 s', () => {
    const clientId = connectClient();

    jest.advanceTimersByTime(5000);

    expect(TcpSockets.destroy).toHaveBeenCalledWith(clientId);
  });

  it('evicts a client of the busiest source at the client limit', () => {
    connectClient('192.0.2.11');
    const [oldestId] = Array.from({length: 10}, () => connectClient());

    for (let index = 0; index < 54; index++) {
      connectClient(`198.51.100.${index}`);
    }

    expect(TcpSockets.destroy.mock.calls).toEqual([[oldestId]]);
  });
});
