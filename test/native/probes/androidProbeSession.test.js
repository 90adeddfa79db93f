import {createNetworkCoreSession} from '../../../src/native/probes/createNetworkCoreSession';

const HOST_IP = '192.0.2.10';
const BYTES = Uint8Array.of(1, 2, 3);
const BYTES_AS_BASE64 = 'AQID';

let Probes;
let session;
let listeners;

const openSession = async () => {
  await session.open(listeners);
  await jest.runAllTimersAsync();
};

beforeEach(() => {
  Probes = {
    openSession: jest.fn(),
    receiveDatagrams: jest.fn(() => new Promise(() => {})),
    sendDatagrams: jest.fn(),
    connectTcp: jest.fn(),
    closeSession: jest.fn(),
  };
  listeners = {onDatagram: jest.fn(), onError: jest.fn()};
  session = createNetworkCoreSession(Probes, {localIp: '192.0.2.2'});
});

it('encodes outgoing payloads as Base64', async () => {
  const datagrams = [{ip: HOST_IP, port: 137, payload: BYTES}];

  await session.sendDatagrams({protocol: 'udp', datagrams, durationMs: 1});

  expect(Probes.sendDatagrams.mock.lastCall[1].datagrams).toEqual([
    {ip: HOST_IP, port: 137, payload: BYTES_AS_BASE64},
  ]);
});

it('delivers the decoded datagrams of successive batches', async () => {
  Probes.receiveDatagrams
    .mockResolvedValueOnce([{port: 137, payload: BYTES_AS_BASE64}])
    .mockResolvedValueOnce([{port: 5353, payload: BYTES_AS_BASE64}]);

  await openSession();

  expect(listeners.onDatagram.mock.calls).toEqual([
    [{port: 137, payload: BYTES}],
    [{port: 5353, payload: BYTES}],
  ]);
});

it('reports a failure to receive', async () => {
  Probes.receiveDatagrams.mockRejectedValue({code: 'vpn_blocked'});

  await openSession();

  expect(listeners.onError).toHaveBeenCalledWith({code: 'vpn_blocked'});
});

it('ignores the rejection that closing causes', async () => {
  Probes.receiveDatagrams.mockReturnValue(
    new Promise((_, reject) =>
      Probes.closeSession.mockImplementation(() =>
        reject({code: 'session_closed'}),
      ),
    ),
  );
  await openSession();

  await session.close();
  await jest.runAllTimersAsync();

  expect(listeners.onError).not.toHaveBeenCalled();
});

it('decodes TCP responses', async () => {
  Probes.connectTcp.mockResolvedValue([
    {status: 'open', response: BYTES_AS_BASE64},
  ]);

  const results = await session.connectTcp({
    targets: [{ip: HOST_IP, port: 22}],
    timeoutMs: 500,
  });

  expect(results).toEqual([{status: 'open', response: BYTES}]);
});
