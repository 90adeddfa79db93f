import {createTunnelLan} from '../../scripts/lan/tunnel/createTunnelLan';
import {
  ECHO_PORT,
  SERVER_IPV4,
  SERVER_IPV6,
} from '../../scripts/lan/tunnel/serverAddresses';
import {startServers} from '../../scripts/lan/tunnel/startServers';
import {findChromium} from '../../scripts/screenshots/previewBrowser';
import {createTestPlatform, startServices} from '../support/createTestServices';

let lan;
let servers;
let services;

/** Runs `script` as an app during one capture session. */
const captureScript = async script => {
  const {sessionId} = await services.traffic.startCapture();
  const output = await lan
    .runAppScript(script)
    .finally(() => services.traffic.stopCapture());
  const connections = await services.traffic.getConnections({
    sessionId,
    limit: 1000,
  });
  return {output, connections};
};

const buildCurlCommand = url =>
  `curl -sS --cacert ${servers.certificatePath} ${url}`;

const buildChromiumCommand = url =>
  `${findChromium()} --headless --no-sandbox --ignore-certificate-errors --user-data-dir=${lan.apps.directory}/chromium --dump-dom ${url}`;

beforeAll(async () => {
  lan = await createTunnelLan();
  servers = await startServers(lan.server);
  const platform = await createTestPlatform();
  ({services} = await startServices({...platform, trafficVpn: lan.trafficVpn}));
});

afterAll(() => lan.destroy());

describe.each([
  {family: 'IPv4', destIp: SERVER_IPV4, domain: 'ipv4.test', udp: 'UDP4'},
  {family: 'IPv6', destIp: SERVER_IPV6, domain: 'ipv6.test', udp: 'UDP6'},
])('over $family', ({destIp, domain, udp}) => {
  it.each([
    ['curl', 'http', 'http', 80, buildCurlCommand],
    ['curl', 'https', 'sni', 443, buildCurlCommand],
    ['chromium', 'http', 'http', 80, buildChromiumCommand],
    ['chromium', 'https', 'sni', 443, buildChromiumCommand],
  ])(
    '%s loads a page over %s, named with the source "%s"',
    async (client, scheme, hostSource, destPort, buildCommand) => {
      const destHost = `${client}.${domain}`;

      const {output, connections} = await captureScript(
        buildCommand(`${scheme}://${destHost}/`),
      );

      expect(output).toContain(`Hello from ${destHost}`);
      expect(connections).toContainEqual(
        expect.objectContaining({destHost, destIp, destPort, hostSource}),
      );
    },
  );

  it.each(['+notcp', '+tcp'])(
    'names an address from the reply to dig %s, through its CNAME',
    async transportOption => {
      const destHost = `dig.${domain}`;

      const {output, connections} = await captureScript(
        `dig +short ${transportOption} @${destIp} ${destHost} A ${destHost} AAAA
        echo | socat -t 30 - ${udp}:[${destIp}]:${ECHO_PORT},readbytes=1`,
      );

      expect(output).toContain(destIp);
      expect(connections).toContainEqual(
        expect.objectContaining({
          destHost,
          destIp,
          destPort: ECHO_PORT,
          protocol: 'udp',
          hostSource: 'dns',
        }),
      );
    },
  );

  it('attributes a connection to the owner of its socket', async () => {
    const {connections} = await captureScript(
      `setpriv --reuid 10123 curl -sS --limit-rate 50M --output /dev/null http://app.${domain}/download`,
    );

    expect(connections).toContainEqual(
      expect.objectContaining({destPort: 80, appLabel: 'UID 10123'}),
    );
  });
});
