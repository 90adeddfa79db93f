import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import fc from 'fast-check';

import {
  answerConnection,
  answerDatagram,
} from '../../../dev/fakes/probes/deviceReplies';
import {buildTelevision} from '../../../dev/fakes/probes/deviceTemplates';
import {getSweepRange} from '../../../src/domain/network/getSweepRange';
import {parseArpTable} from '../../../src/domain/sweep/arp';
import {parseBanner} from '../../../src/domain/sweep/banners';
import {describeMdnsServices} from '../../../src/domain/sweep/describeMdnsServices';
import {
  buildPointerQuery,
  parseMdnsResponse,
} from '../../../src/domain/sweep/mdns';
import {
  buildNodeStatusRequest,
  parseNodeStatus,
} from '../../../src/domain/sweep/netbios';
import {parseSsdpMessage} from '../../../src/domain/sweep/ssdp';
import {
  buildDescriptionTarget,
  parseUpnpDescription,
} from '../../../src/domain/sweep/upnpDescription';

const RUN_OPTIONS = {seed: 20270108, numRuns: 2000};
const SOURCE_IP = '192.0.2.10';
const DEVICE = {...buildTelevision(SOURCE_IP, 'TV'), netbiosName: 'TV'};

const buildReply = (port, payload) =>
  answerDatagram(DEVICE, 'udp', {port, payload});

/** Random bytes, and `validBytes` truncated or with a few bytes replaced. */
const generateCorruptions = validBytes => {
  const byteIndex = fc.nat(validBytes.length - 1);
  const applyEdits = edits => {
    const bytes = Uint8Array.from(validBytes);
    edits.forEach(([index, value]) => bytes.set([value], index));
    return bytes;
  };
  return fc.oneof(
    fc.uint8Array({maxLength: 600, size: 'max'}),
    byteIndex.map(length => validBytes.subarray(0, length)),
    fc.array(fc.tuple(byteIndex, fc.nat(255)), {maxLength: 4}).map(applyEdits),
  );
};

const interpretMdns = bytes => {
  const response = parseMdnsResponse({sourceIp: SOURCE_IP, bytes});
  return response?.services.map(service =>
    describeMdnsServices({[service.type]: service}),
  );
};

const interpretSsdp = bytes => {
  const message = parseSsdpMessage({
    sourceIp: SOURCE_IP,
    datagram: utf8toStringLoose(bytes),
  });
  return message && buildDescriptionTarget(SOURCE_IP, message);
};

it.each([
  [
    'an mDNS response',
    interpretMdns,
    buildReply(5353, buildPointerQuery('_googlecast._tcp.local')),
  ],
  ['an SSDP response', interpretSsdp, buildReply(1900)],
  ['a node status', parseNodeStatus, buildReply(137, buildNodeStatusRequest())],
  [
    'a UPnP description',
    parseUpnpDescription,
    answerConnection(DEVICE, {port: 49152, exchange: {maxResponseBytes: 4096}})
      .response,
  ],
  [
    'a banner',
    parseBanner,
    utf8fromString('HTTP/1.0 401 No\r\nWWW-Authenticate: Basic realm="a"\r\n'),
  ],
  [
    'an ARP table',
    bytes => parseArpTable(utf8toStringLoose(bytes)),
    utf8fromString('192.0.2.1 0x1 0x2 00:00:5e:00:53:01 * wlan0'),
  ],
])('parsing %s never throws on corrupt input', (_, parse, validBytes) => {
  fc.assert(
    fc.property(generateCorruptions(validBytes), bytes => {
      expect(() => parse(bytes)).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

it('a sweep range never exceeds 1,024 addresses', () => {
  fc.assert(
    fc.property(
      fc.ipV4(),
      fc.integer({min: 1, max: 32}),
      (ip, prefixLength) => {
        fc.pre(ip !== '0.0.0.0');
        expect(getSweepRange({ip, prefixLength}).hostCount).toBeLessThanOrEqual(
          1024,
        );
      },
    ),
    RUN_OPTIONS,
  );
});
