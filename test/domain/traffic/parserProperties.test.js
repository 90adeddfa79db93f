import {toBase64} from '@exodus/bytes/base64.js';
import fc from 'fast-check';

import {
  buildClientHello,
  buildDnsReply,
  buildDnsStream,
  buildHttpRequest,
  splitBytes,
} from '../../../dev/fakes/traffic/payloads';
import {createFlowTracker} from '../../../src/domain/traffic/createFlowTracker';
import {
  parseDnsReply,
  splitDnsStream,
} from '../../../src/domain/traffic/dnsReplies';
import {parseHttpHost} from '../../../src/domain/traffic/parseHttpHost';
import {parseServerName} from '../../../src/domain/traffic/parseServerName';

const SEED = 20270108;
const SAFE_HOSTNAME_PATTERN = /^[a-z0-9._-]{0,253}$/;
const SAMPLE_HOSTNAME = 'news.example.com';

const randomBytes = fc.uint8Array({maxLength: 600, size: 'max'});

/** Random bytes, or `message` with a few bytes overwritten and its end possibly cut off. */
const buildMalformedInput = message =>
  fc.oneof(
    randomBytes,
    fc
      .tuple(
        fc.array(fc.tuple(fc.nat(message.length - 1), fc.nat(255)), {
          maxLength: 6,
        }),
        fc.oneof(fc.constant(message.length), fc.nat(message.length)),
      )
      .map(([edits, length]) => {
        const bytes = new Uint8Array(message);
        for (const [index, value] of edits) {
          bytes[index] = value;
        }
        return bytes.slice(0, length);
      }),
  );

const buildReply = address =>
  buildDnsReply({
    hostname: SAMPLE_HOSTNAME,
    aliases: ['edge.example'],
    addresses: [address],
  });

it.each([
  ['TLS', parseServerName, buildClientHello(SAMPLE_HOSTNAME)],
  ['fragmented TLS', parseServerName, buildClientHello(SAMPLE_HOSTNAME, 9)],
  ['HTTP', parseHttpHost, buildHttpRequest(SAMPLE_HOSTNAME)],
  ['DNS A', parseDnsReply, buildReply('192.0.2.1')],
  ['DNS AAAA', parseDnsReply, buildReply('2001:db8::1')],
])(
  'returns a safe name or none for malformed %s input',
  (description, parseBytes, message) => {
    const property = fc.property(buildMalformedInput(message), bytes =>
      SAFE_HOSTNAME_PATTERN.test(parseBytes(bytes)?.hostname ?? ''),
    );

    fc.assert(property, {seed: SEED, numRuns: 2000});
  },
);

it('does not throw on arbitrary data in a DNS record of any type', () => {
  const header = [0, 1, 0x80, 0, 0, 0, 0, 1, 0, 0, 0, 0];
  const property = fc.property(
    fc.nat(66),
    fc.nat(255),
    randomBytes,
    (type, dataLength, data) => {
      const record = [0, 0, type, 0, 1, 0, 0, 0, 60, 0, dataLength, ...data];
      return parseDnsReply(new Uint8Array([...header, ...record])) === null;
    },
  );

  fc.assert(property, {seed: SEED, numRuns: 2000});
});

it('splits any DNS stream without losing a byte', () => {
  const property = fc.property(
    fc.uint8Array({max: 3, maxLength: 900, size: 'max'}),
    stream => {
      const {messages, remainder} = splitDnsStream(stream);
      return (
        [...buildDnsStream(messages), ...remainder].join() === stream.join()
      );
    },
  );

  fc.assert(property, {seed: SEED});
});

it.each([
  ['ClientHello', buildClientHello],
  ['HTTP request', buildHttpRequest],
])('names a flow however its %s is split', (description, buildPayload) => {
  const chunkLength = fc.integer({min: 1, max: 1500});
  const property = fc.property(
    fc.domain(),
    chunkLength,
    chunkLength,
    (hostname, recordLength, segmentLength) => {
      const tracker = createFlowTracker();
      tracker.addRecord({
        type: 'flow',
        flowId: 1,
        at: 0,
        protocol: 'tcp',
        destIp: '192.0.2.1',
        destPort: 443,
      });
      for (const segment of splitBytes(
        buildPayload(hostname, recordLength),
        segmentLength,
      )) {
        tracker.addRecord({type: 'data', flowId: 1, base64: toBase64(segment)});
      }
      return tracker.takeChanges(0).added[0].destHost === hostname;
    },
  );

  fc.assert(property, {seed: SEED});
});
