import {createPortalProbe} from '../../src/native/portal/createPortalProbe';
import {GATEWAY_IP} from './createLan';
import {waitForListener} from './hostServices';
import {createAuthority} from './portalCertificates';
import {startJvmChild} from './startJvmChild';

const HTTP_PORT = 80;
const RESERVED_IP = '192.0.2.1';

export const HTTPS_SERVERS = {
  valid: {port: 443, alternativeNames: `DNS:portal.test,IP:${GATEWAY_IP}`},
  expired: {port: 8441, dayCount: 0},
  selfSigned: {port: 8442, isSelfSigned: true},
  wrongHost: {port: 8443, alternativeNames: 'DNS:other.test'},
};

const startWebServers = (gateway, authority) => {
  const certificatePathsByPort = Object.fromEntries(
    Object.entries(HTTPS_SERVERS).map(([name, {port, ...options}]) => [
      port,
      authority.issueCertificate(name, options),
    ]),
  );
  gateway.startProcess(process.execPath, [
    'scripts/lan/portalServer.mjs',
    authority.serverKeyPath,
    JSON.stringify(certificatePathsByPort),
  ]);
  return waitForListener(gateway, HTTP_PORT);
};

/**
 * Adds a gateway that answers for 192.0.2.1, example.com and portal.test. Resolves with
 * a `platform.portalProbe` that runs network-core on the phone and trusts only a test CA.
 */
export const startLanPortal = async lan => {
  const gateway = await lan.addHost({name: 'gateway', ip: GATEWAY_IP});
  await gateway.runIpCommands([`address add ${RESERVED_IP}/32 dev lo`]);
  await lan.phone.runIpCommands([`route add ${RESERVED_IP} via ${GATEWAY_IP}`]);

  const authority = createAuthority(gateway);
  await startWebServers(gateway, authority);

  const child = await startJvmChild(lan.phone, {
    packageName: 'portal',
    mainClass: 'PortalMainKt',
    args: [
      authority.certificatePath,
      lan.phone.writeFile('hosts', `${GATEWAY_IP} portal.test example.com\n`),
    ],
  });
  return createPortalProbe(
    child.createModule(['sendRequest', 'cancelRequest']),
  );
};
