import {once} from 'node:events';

import {INTERFACE_NAME} from '../../scripts/lan/createLan';
import {createTunnelLan} from '../../scripts/lan/tunnel/createTunnelLan';
import {
  ECHO_PORT,
  SERVER_IPV4,
  SERVER_IPV6,
} from '../../scripts/lan/tunnel/serverAddresses';
import {startServers} from '../../scripts/lan/tunnel/startServers';
import {waitUntil} from '../../scripts/lan/waitUntil';

const CLOSED_PORT = 9;
const CURL_RECEIVE_ERROR = 56;
const ROUTED_IPV4 = '192.0.2.1';

let lan;
let servers;

const listAppInterfaces = async () =>
  (await lan.runAppScript('ls /sys/class/net')).trim().split('\n');

const hashDownload = async curlArguments =>
  (await lan.runAppScript(`curl -sS ${curlArguments} | sha256sum`)).split(
    ' ',
  )[0];

/** The server answers with the SHA-256 of what it received. */
const uploadPayload = url =>
  lan.runAppScript(`curl -sS --upload-file ${servers.payloadPath} ${url}`);

const startDownload = async () => {
  const curl = lan.apps.startProcess(
    'curl',
    ['--limit-rate', '5M', `http://${SERVER_IPV4}/download`],
    {stdio: ['ignore', 'pipe', 'ignore']},
  );
  const exit = once(curl, 'exit');
  await once(curl.stdout.resume(), 'data');
  return {exit};
};

beforeAll(async () => {
  lan = await createTunnelLan();
  servers = await startServers(lan.server);
});

beforeEach(() => lan.trafficVpn.startTunnel());

afterEach(() => lan.trafficVpn.stopTunnel());

afterAll(() => lan.destroy());

describe.each([
  {family: 'IPv4', address: SERVER_IPV4, host: SERVER_IPV4},
  {family: 'IPv6', address: SERVER_IPV6, host: `[${SERVER_IPV6}]`},
])('over $family', ({address, host}) => {
  it.each([
    ['fast', ''],
    ['slow', '--limit-rate 20M'],
  ])('downloads 100 MB unchanged to a %s reader', async (_, options) => {
    expect(await hashDownload(`${options} http://${host}/download`)).toBe(
      servers.payloadHash,
    );
  });

  it.each([
    ['fast', 'upload'],
    ['slow', 'slow-upload'],
  ])('uploads 100 MB unchanged to a %s reader', async (_, path) => {
    expect(await uploadPayload(`http://${host}/${path}`)).toBe(
      servers.payloadHash,
    );
  });

  it('carries 100 MB both ways at once, past a half-close', async () => {
    const output = await lan.runAppScript(
      `socat -t 60 - TCP:${host}:${ECHO_PORT} < ${servers.payloadPath} | sha256sum`,
    );

    expect(output).toContain(servers.payloadHash);
  });

  it('keeps 500 connections open together', async () => {
    const echoCount = await lan.apps.runCommand(process.execPath, [
      ...['--import', 'tsx', 'scripts/lan/tunnel/echoClientMain.js'],
      ...[address, '500'],
    ]);

    expect(echoCount).toBe('500');
  });

  it('carries a 9,000-byte datagram both ways', async () => {
    const message = 'datagram '.repeat(1000);

    const reply = await lan.runAppScript(
      `socat -t 30 -b 9000 - UDP:${host}:${ECHO_PORT},readbytes=9000 < ${lan.apps.writeFile('datagram', message)}`,
    );

    expect(reply).toBe(message);
  });

  it.each(['TCP', 'UDP'])(
    'reports a closed %s port as refused',
    async protocol => {
      await expect(
        lan.runAppScript(
          `echo | socat -t 30 - ${protocol}:${host}:${CLOSED_PORT}`,
        ),
      ).rejects.toThrow('Connection refused');
    },
  );
});

describe('when the TUN interface loses 1% of the packets each way', () => {
  const buildLossChain = (name, hook) =>
    `chain ${name} { type filter hook ${hook} priority 0; numgen inc mod 100 == 99 drop; };`;

  beforeEach(() =>
    lan.apps.runCommand('nft', [
      `table inet loss { ${buildLossChain('received', 'input')} ${buildLossChain('sent', 'output')} }`,
    ]),
  );

  afterEach(() => lan.apps.runCommand('nft', ['flush ruleset']));

  it('downloads 100 MB unchanged', async () => {
    expect(await hashDownload(`http://${SERVER_IPV4}/download`)).toBe(
      servers.payloadHash,
    );
  });

  it('uploads 100 MB unchanged', async () => {
    expect(await uploadPayload(`http://${SERVER_IPV4}/upload`)).toBe(
      servers.payloadHash,
    );
  });
});

it('completes a download while 64 others are stalled', async () => {
  const url = `http://${SERVER_IPV4}/download`;
  // Nothing reads the pipes, so these connections occupy every pooled buffer.
  lan.apps.startProcess('sh', [
    '-c',
    `for index in $(seq 64); do curl ${url} | sleep infinity & done; wait`,
  ]);
  await waitUntil(async () => {
    const sockets = await lan.server.runCommand('ss', ['-Htno']);
    return sockets.match(/persist/g)?.length === 64;
  }, '64 zero windows');

  expect(await hashDownload(url)).toBe(servers.payloadHash);
});

it('refuses a connection to an address that the phone has no route to', async () => {
  await expect(
    lan.runAppScript('socat /dev/null TCP:[fd78::1]:80'),
  ).rejects.toThrow('Connection refused');
});

it('keeps a UDP flow open when a router reports a smaller path MTU', async () => {
  await lan.server.runCommand('sh', [
    '-c',
    'echo 1 > /proc/sys/net/ipv4/ip_forward',
  ]);
  await lan.server.runIpCommands([
    `route add ${ROUTED_IPV4} dev ${INTERFACE_NAME} mtu lock 1280`,
  ]);
  await lan.phone.runIpCommands([
    `route add ${ROUTED_IPV4} via ${SERVER_IPV4}`,
  ]);

  await expect(
    lan.runAppScript(
      `head -c 1400 /dev/zero | socat -t 1 - UDP:${ROUTED_IPV4}:${ECHO_PORT}`,
    ),
  ).resolves.toBe('');
});

it('has no route for multicast', async () => {
  await expect(lan.runAppScript('ip route get 224.0.0.251')).rejects.toThrow(
    'Network is unreachable',
  );
});

it('removes the interface when stopped during a transfer', async () => {
  await startDownload();

  await lan.trafficVpn.stopTunnel();

  expect(await listAppInterfaces()).toEqual(['lo']);
});

it('resets a transfer when stopped', async () => {
  const {exit} = await startDownload();

  await lan.trafficVpn.stopTunnel();

  const [exitCode] = await exit;
  expect(exitCode).toBe(CURL_RECEIVE_ERROR);
});

it('closes the tunnel with an error when its interface disappears', async () => {
  const closeEvent = new Promise(lan.trafficVpn.subscribeToTunnelClosed);

  await lan.apps.runIpCommands(['link delete tun0']);

  expect(await closeEvent).toMatchObject({reason: 'error'});
});
