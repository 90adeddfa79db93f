import {createHash, randomBytes} from 'node:crypto';
import path from 'node:path';

import {waitForListener} from '../hostServices';
import {DNS_PORT} from './serverAddresses';

const PAYLOAD_BYTES = 100_000_000;

/**
 * Starts serverMain.js on `host`, with a new certificate for *.ipv4.test and *.ipv6.test
 * and a random 100 MB payload.
 */
export const startServers = async host => {
  const payload = randomBytes(PAYLOAD_BYTES);
  const payloadPath = host.writeFile('payload.bin', payload);
  const keyPath = path.join(host.directory, 'key.pem');
  const certificatePath = path.join(host.directory, 'certificate.pem');
  await host.runCommand('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=test'],
    ...['-addext', 'subjectAltName=DNS:*.ipv4.test,DNS:*.ipv6.test'],
    ...['-keyout', keyPath, '-out', certificatePath],
  ]);
  host.startProcess(
    process.execPath,
    [
      ...['--import', 'tsx', 'scripts/lan/tunnel/serverMain.js'],
      ...[payloadPath, keyPath, certificatePath],
    ],
    {stdio: 'inherit'},
  );
  await waitForListener(host, DNS_PORT, 'udp');
  return {
    certificatePath,
    payloadPath,
    payloadHash: createHash('sha256').update(payload).digest('hex'),
  };
};
