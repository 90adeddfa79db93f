import {toBase64} from '@exodus/bytes/base64.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {NAMING_DELAY_MS} from '../../../src/domain/traffic/createFlowTracker';
import {startTestCapture} from '../../support/createTrafficHarness';

const hostname = 'news.example.com';

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);
afterEach(() => jest.useRealTimers());

it.each([
  ['tls', 'tcp', 'sni'],
  ['http', 'tcp', 'http'],
  ['tcp', 'tcp', 'dns'],
  ['udp', 'udp', 'dns'],
])(
  'stores a %s request over %s with the source %s',
  async (kind, protocol, hostSource) => {
    const {tunnel, clock, getConnections} = await startTestCapture();

    await tunnel.sendRequests([{kind, hostname, destIp: '203.0.113.24'}]);

    expect((await getConnections())[0]).toMatchObject({
      at: clock.now(),
      appLabel: 'Browser',
      destHost: hostname,
      destIp: '203.0.113.24',
      destPort: 443,
      protocol,
      hostSource,
      flagged: false,
    });
  },
);

it('stores a connection whose app and name are unknown', async () => {
  const {tunnel, getConnections} = await startTestCapture();

  await tunnel.sendRequests([{kind: 'udp', uid: null}]);

  expect(await getConnections()).toMatchObject([
    {appLabel: null, destHost: null, hostSource: 'none'},
  ]);
});

it('lists a silent TCP flow after the naming delay', async () => {
  const {tunnel, clock, getConnections} = await startTestCapture();
  const [flow] = tunnel.buildRequestRecords({hostname});
  await tunnel.emitRecords([flow]);

  clock.advanceBy(NAMING_DELAY_MS);
  await jest.advanceTimersByTimeAsync(NAMING_DELAY_MS);

  expect(await getConnections()).toMatchObject([{hostSource: 'none'}]);
});

describe('a name that arrives after its connection is listed', () => {
  const listUnnamedFlow = async () => {
    const harness = await startTestCapture();
    const [flow, ...dataRecords] = harness.tunnel.buildRequestRecords({
      hostname,
    });
    harness.clock.advanceBy(NAMING_DELAY_MS);
    await harness.tunnel.emitRecords([flow]);
    const [{id}] = await harness.getConnections();
    return {...harness, id, dataRecords};
  };

  it('renames the connection under the same id', async () => {
    const {tunnel, getConnections, id, dataRecords} = await listUnnamedFlow();

    await tunnel.emitRecords(dataRecords);

    expect(await getConnections()).toMatchObject([
      {id, destHost: hostname, hostSource: 'sni'},
    ]);
  });

  it('counts the connection once', async () => {
    const {tunnel, getSession, dataRecords} = await listUnnamedFlow();

    await tunnel.emitRecords(dataRecords);

    expect((await getSession()).connectionCount).toBe(1);
  });

  it('does not restore a deleted connection', async () => {
    const {traffic, tunnel, getConnections, id, dataRecords} =
      await listUnnamedFlow();
    await traffic.deleteConnection(id);

    await tunnel.emitRecords(dataRecords);

    expect(await getConnections()).toEqual([]);
  });
});

it('records in the background without any timer', async () => {
  const {platform, tunnel, clock, getConnections} = await startTestCapture();
  await platform.appState.simulator.setActive(false);
  const [silentFlow] = tunnel.buildRequestRecords({});

  await tunnel.emitRecords([silentFlow]);
  clock.advanceBy(NAMING_DELAY_MS);
  await tunnel.sendRequests([{hostname}]);

  expect(await getConnections()).toHaveLength(2);
});

it('stores queued and delayed flows when the capture stops', async () => {
  const {traffic, tunnel, getConnections} = await startTestCapture();
  const [silentFlow] = tunnel.buildRequestRecords({});
  tunnel.queueRecords([silentFlow, ...tunnel.buildRequestRecords({hostname})]);

  await traffic.stopCapture();

  expect(await getConnections()).toHaveLength(2);
});

it('adds up the dropped records of a session', async () => {
  const {tunnel, getSession} = await startTestCapture();

  await tunnel.dropRecords(30);
  await tunnel.dropRecords(12);

  expect((await getSession()).droppedCount).toBe(42);
});

it('writes the host of a request to the database, and nothing else of it', async () => {
  const {platform, tunnel} = await startTestCapture();
  const [flow] = tunnel.buildRequestRecords({});
  const base64 = toBase64(
    utf8fromString(
      `GET /secret-path HTTP/1.1\r\nCookie: secret-token\r\nHost: ${hostname}\r\n\r\n`,
    ),
  );

  await tunnel.emitRecords([flow, {type: 'data', flowId: flow.flowId, base64}]);

  const fileText = latin1toString(platform.database.simulator.exportFile());
  const storedTexts = [hostname, 'secret-path', 'secret-token', base64].filter(
    text => fileText.includes(text),
  );
  expect(storedTexts).toEqual([hostname]);
});

it('notes Private DNS that is on at the start', async () => {
  const {tunnel, restartCapture, getSession} = await startTestCapture();
  tunnel.setPrivateDnsMode('strict');

  await restartCapture();

  expect((await getSession()).hasPrivateDns).toBe(true);
});

it('notes Private DNS that begins mid-session', async () => {
  const {tunnel, getSession} = await startTestCapture();
  tunnel.setPrivateDnsMode('automatic');

  await tunnel.sendRequests([{destPort: 853}]);

  expect((await getSession()).hasPrivateDns).toBe(true);
});
