import {createLan, INTERFACE_NAME} from '../createLan';
import {createNamespace} from '../createNamespace';
import {SERVER_IPV4, SERVER_IPV6} from './serverAddresses';
import {startLanVpn} from './startLanVpn';

const PHONE_IPV6 = 'fd77::2';

const addIpv6Address = (host, address) =>
  host.runIpCommands([`address add ${address}/64 dev ${INTERFACE_NAME} nodad`]);

/**
 * Builds a dual-stack LAN with a `server`, and a namespace `apps` that reaches it only
 * through `trafficVpn`. See docs/forwarder.md.
 */
export const createTunnelLan = async () => {
  const lan = await createLan();
  const server = await lan.addHost({name: 'server', ip: SERVER_IPV4});
  await addIpv6Address(lan.phone, PHONE_IPV6);
  await addIpv6Address(server, SERVER_IPV6);
  const apps = createNamespace('apps');
  const resolverPath = apps.writeFile(
    'resolv.conf',
    `nameserver ${SERVER_IPV4}\n`,
  );

  return {
    phone: lan.phone,
    server,
    apps,
    trafficVpn: await startLanVpn({phone: lan.phone, apps}),
    /** Runs a Bash `script` in `apps`, where each command has its own mount namespace. */
    runAppScript: script =>
      apps.runCommand('bash', [
        ...['-e', '-o', 'pipefail', '-c'],
        `mount --bind ${resolverPath} /etc/resolv.conf; ${script}`,
      ]),
    destroy: () => Promise.all([apps.destroy(), lan.destroy()]),
  };
};
