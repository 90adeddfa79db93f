import {toBase64} from '@exodus/bytes/base64.js';

import {
  buildClientHello,
  buildDnsReply,
  buildHttpRequest,
  splitBytes,
} from './payloads';
import {APP_UIDS} from './sampleTraffic';

const SEGMENT_LENGTH = 1220;

const PAYLOAD_BUILDERS = {
  tls: buildClientHello,
  http: buildHttpRequest,
  tcp: () => Uint8Array.of(0x00, 0x01, 0xfe, 0x7f),
};

/** Builds the records that the forwarder reports, with consecutive flow ids. */
export const createRecordBuilder = ({clock, getResolverIp}) => {
  let flowCount = 0;

  const buildFlow = fields => ({type: 'flow', flowId: ++flowCount, ...fields});

  const buildLookupRecords = ({hostname, destIp, at}) => {
    const flow = buildFlow({
      at,
      protocol: 'udp',
      destIp: getResolverIp(),
      destPort: 53,
      uid: APP_UIDS.system,
    });
    const reply = buildDnsReply({
      hostname,
      aliases: ['edge.cdn.example'],
      addresses: [destIp],
    });
    return [
      flow,
      {
        type: 'dns',
        flowId: flow.flowId,
        protocol: 'udp',
        base64: toBase64(reply),
      },
    ];
  };

  /**
   * A "tls" or "http" request carries `hostname` in its first bytes. A "tcp" or
   * "udp" one (QUIC, for example) is opaque, and follows a lookup of `hostname`.
   */
  const buildRequestRecords = ({
    kind = 'tls',
    hostname = null,
    destIp = '203.0.113.24',
    destPort = 443,
    uid = APP_UIDS.browser,
    at = clock.now(),
  }) => {
    const needsLookup = hostname !== null && ['tcp', 'udp'].includes(kind);
    const lookupRecords = needsLookup
      ? buildLookupRecords({hostname, destIp, at})
      : [];
    const protocol = kind === 'udp' ? 'udp' : 'tcp';
    const flow = buildFlow({at, protocol, destIp, destPort, uid});
    const payload = PAYLOAD_BUILDERS[kind]?.(hostname) ?? [];
    const dataRecords = splitBytes(payload, SEGMENT_LENGTH).map(segment => ({
      type: 'data',
      flowId: flow.flowId,
      base64: toBase64(segment),
    }));
    return [...lookupRecords, flow, ...dataRecords];
  };

  return {buildRequestRecords};
};
