import {Duplex} from 'node:stream';
import tls from 'node:tls';

import {buildClientHello} from '../../../dev/fakes/traffic/payloads';
import {
  INCOMPLETE,
  NO_HOSTNAME,
} from '../../../src/domain/traffic/parseResults';
import {parseServerName} from '../../../src/domain/traffic/parseServerName';

const hostname = 'news.example.com';

const captureOpenSslHello = maxVersion =>
  new Promise(resolve => {
    const socket = new Duplex({
      read: () => {},
      write: chunk => {
        resolve(new Uint8Array(chunk));
        setImmediate(() => client.destroy());
      },
    });
    const client = tls.connect({socket, servername: hostname, maxVersion});
  });

it.each(['TLSv1.2', 'TLSv1.3'])(
  'reads the name from an OpenSSL %s ClientHello',
  async version => {
    const hello = await captureOpenSslHello(version);

    expect(parseServerName(hello)).toEqual({isComplete: true, hostname});
  },
);

it.each([1, 3, 700])(
  'reads the name across records of %i bytes',
  recordLength => {
    expect(
      parseServerName(buildClientHello(hostname, recordLength)).hostname,
    ).toBe(hostname);
  },
);

it('waits for the last byte of the name', () => {
  expect(parseServerName(buildClientHello(hostname).slice(0, -1))).toEqual(
    INCOMPLETE,
  );
});

it('lower-cases the name and drops its root dot', () => {
  expect(parseServerName(buildClientHello('News.Example.COM.')).hostname).toBe(
    hostname,
  );
});

it.each([
  ['no SNI', null],
  ['an empty name', ''],
  ['an IP literal', '203.0.113.24'],
  ['a bidirectional override', 'news\u202e.example.com'],
  ['a line break', 'example.com\n'],
  ['a name above 253 characters', `${'a.'.repeat(130)}example`],
])('gives no name for a ClientHello with %s', (description, serverName) => {
  expect(parseServerName(buildClientHello(serverName))).toEqual(NO_HOSTNAME);
});

it.each([
  ['application data', [23, 3, 3, 0, 4, 1, 0, 0, 0]],
  ['a ServerHello', [22, 3, 3, 0, 4, 2, 0, 0, 70]],
])('gives no name for %s', (description, bytes) => {
  expect(parseServerName(new Uint8Array(bytes))).toEqual(NO_HOSTNAME);
});
