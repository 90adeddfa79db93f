import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {
  buildClientHello,
  buildDnsReply,
  buildDnsStream,
  splitBytes,
} from '../../../dev/fakes/traffic/payloads';
import {
  createFlowTracker,
  MAX_PENDING_FLOW_COUNT,
  MAX_STREAM_BYTES,
  NAMING_DELAY_MS,
  NAMING_TIMEOUT_MS,
} from '../../../src/domain/traffic/createFlowTracker';

const hostname = 'news.example.com';
const destIp = '203.0.113.24';

const buildFlow = fields => ({
  type: 'flow',
  flowId: 1,
  at: 0,
  protocol: 'tcp',
  destIp,
  destPort: 443,
  uid: null,
  ...fields,
});
const buildData = bytes => ({type: 'data', flowId: 1, base64: toBase64(bytes)});
const buildDns = (bytes, protocol = 'udp') => ({
  type: 'dns',
  flowId: 53,
  protocol,
  base64: toBase64(bytes),
});

const REPLY = buildDnsReply({hostname, addresses: [destIp]});

const trackRecords = records => {
  const tracker = createFlowTracker();
  records.forEach(tracker.addRecord);
  return tracker;
};

const getLastConnection = records =>
  trackRecords(records).takeChanges(0).added.at(-1);

it('prefers the SNI to a DNS name for the same address', () => {
  const connection = getLastConnection([
    buildDns(REPLY),
    buildFlow(),
    buildData(buildClientHello('shop.example')),
  ]);

  expect(connection).toMatchObject({
    destHost: 'shop.example',
    hostSource: 'sni',
  });
});

it('matches an uncompressed IPv6 address to its DNS name', () => {
  const connection = getLastConnection([
    buildDns(buildDnsReply({hostname, addresses: ['2001:db8::80']})),
    buildFlow({protocol: 'udp', destIp: '2001:db8:0:0:0:0:0:80'}),
  ]);

  expect(connection).toMatchObject({
    destHost: hostname,
    destIp: '2001:db8::80',
  });
});

it('reads every reply of a DNS stream that arrives in small chunks', () => {
  const stream = buildDnsStream([
    buildDnsReply({hostname: 'other.example', addresses: []}),
    REPLY,
  ]);

  const connection = getLastConnection([
    buildFlow({flowId: 53, destIp: '192.168.1.1', destPort: 53}),
    {...buildData(Uint8Array.of(0, 30, 1)), flowId: 53},
    ...splitBytes(stream, 7).map(chunk => buildDns(chunk, 'tcp')),
    buildFlow({protocol: 'udp'}),
  ]);

  expect(connection).toMatchObject({destHost: hostname, hostSource: 'dns'});
});

it('keeps the name in a lookup apart from the resolver’s host', () => {
  const connection = getLastConnection([
    buildFlow({
      flowId: 53,
      protocol: 'udp',
      destIp: '192.168.1.1',
      destPort: 53,
    }),
    buildDns(REPLY),
  ]);

  expect(connection).toMatchObject({dnsQuery: hostname, destHost: null});
});

it('ignores data for a flow that it never saw', () => {
  expect(
    getLastConnection([buildData(buildClientHello(hostname))]),
  ).toBeUndefined();
});

it('withholds an unnamed flow during the naming delay', () => {
  expect(
    trackRecords([buildFlow()]).takeChanges(NAMING_DELAY_MS - 1),
  ).toMatchObject({added: [], hasDelayedFlows: true});
});

it('reports an unnamed flow only once', () => {
  const tracker = trackRecords([buildFlow()]);
  tracker.takeChanges(NAMING_DELAY_MS);

  expect(tracker.takeChanges(2 * NAMING_DELAY_MS)).toMatchObject({
    added: [],
    renamed: [],
  });
});

it('stops waiting for a name at the byte limit', () => {
  const request = utf8fromString(`GET /${'a'.repeat(MAX_STREAM_BYTES)}`);

  expect(getLastConnection([buildFlow(), buildData(request)]).hostSource).toBe(
    'none',
  );
});

it('evicts a flow after the naming timeout', () => {
  const tracker = trackRecords([buildFlow()]);
  tracker.takeChanges(NAMING_TIMEOUT_MS);

  tracker.addRecord(buildData(buildClientHello(hostname)));

  expect(tracker.takeChanges(NAMING_TIMEOUT_MS).renamed).toEqual([]);
});

it('releases the oldest flows above the pending limit', () => {
  const flows = Array.from({length: MAX_PENDING_FLOW_COUNT + 2}, (_, flowId) =>
    buildFlow({flowId}),
  );

  expect(trackRecords(flows).takeChanges(0).added).toMatchObject([
    {flowId: 0},
    {flowId: 1},
  ]);
});
