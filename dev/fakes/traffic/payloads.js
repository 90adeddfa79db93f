import {encode} from '@dnsquery/dns-packet';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {encodeUint16} from '../../../src/domain/binary/bytes';

const MAX_RECORD_LENGTH = 16384;
// An X25519MLKEM768 key share, which makes a browser's ClientHello span two segments.
const KEY_SHARE_LENGTH = 1216;

const prefixWithUint16Length = bytes => [
  ...encodeUint16(bytes.length),
  ...bytes,
];
const buildExtension = (type, data) => [
  ...encodeUint16(type),
  ...prefixWithUint16Length(data),
];
const buildFiller = length => new Array(length).fill(0x5a);

export const splitBytes = (bytes, chunkLength) =>
  Array.from({length: Math.ceil(bytes.length / chunkLength)}, (_, index) =>
    bytes.slice(index * chunkLength, (index + 1) * chunkLength),
  );

// RFC 8446, section 4.2: supported_groups, signature_algorithms, supported_versions, key_share.
const LEADING_EXTENSIONS = [
  ...buildExtension(10, prefixWithUint16Length([0x11, 0xec, 0x00, 0x1d])),
  ...buildExtension(13, prefixWithUint16Length([0x04, 0x03, 0x08, 0x04])),
  ...buildExtension(43, [2, 0x03, 0x04]),
  ...buildExtension(
    51,
    prefixWithUint16Length([
      0x11,
      0xec,
      ...prefixWithUint16Length(buildFiller(KEY_SHARE_LENGTH)),
    ]),
  ),
];

const buildServerNameExtension = hostname =>
  buildExtension(
    0,
    prefixWithUint16Length([
      0,
      ...prefixWithUint16Length(utf8fromString(hostname)),
    ]),
  );

/** A TLS 1.3 ClientHello in records of `recordLength`. A null `hostname` omits the SNI. */
export const buildClientHello = (
  hostname,
  recordLength = MAX_RECORD_LENGTH,
) => {
  const version = [0x03, 0x03];
  const random = buildFiller(32);
  const sessionId = [32, ...buildFiller(32)];
  const cipherSuites = prefixWithUint16Length([
    0x13, 0x01, 0x13, 0x02, 0x13, 0x03,
  ]);
  const compressionMethods = [1, 0];
  const extensions = prefixWithUint16Length(
    LEADING_EXTENSIONS.concat(
      hostname === null ? [] : buildServerNameExtension(hostname),
    ),
  );
  const body = version.concat(
    random,
    sessionId,
    cipherSuites,
    compressionMethods,
    extensions,
  );
  const handshake = [1, 0, ...prefixWithUint16Length(body)];
  const records = splitBytes(handshake, recordLength).map(fragment => [
    22,
    0x03,
    0x01,
    ...prefixWithUint16Length(fragment),
  ]);
  return new Uint8Array([].concat(...records));
};

export const buildHttpRequest = hostname =>
  utf8fromString(
    `GET /index.html HTTP/1.1\r\nUser-Agent: okhttp/4.12.0\r\nHost: ${hostname}\r\nAccept: */*\r\n\r\n`,
  );

/** A reply that resolves `hostname` to `addresses`, through the CNAME chain `aliases`. */
export const buildDnsReply = ({hostname, aliases = [], addresses}) => {
  const chain = [hostname, ...aliases];
  const getType = address => (address?.includes(':') ? 'AAAA' : 'A');
  return encode({
    type: 'response',
    id: 1,
    questions: [{type: getType(addresses[0]), name: hostname}],
    answers: [
      ...aliases.map((data, index) => ({
        type: 'CNAME',
        name: chain[index],
        ttl: 300,
        data,
      })),
      ...addresses.map(data => ({
        type: getType(data),
        name: chain.at(-1),
        ttl: 60,
        data,
      })),
    ],
  });
};

export const buildDnsStream = messages =>
  new Uint8Array(messages.flatMap(prefixWithUint16Length));
