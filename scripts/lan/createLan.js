import {createNamespace} from './createNamespace';
import {waitUntil} from './waitUntil';

export const GATEWAY_IP = '10.77.0.1';
export const PHONE_IP = '10.77.0.2';
export const INTERFACE_NAME = 'eth0';

// Android lets every app open a ping socket; a new namespace lets nobody.
const ALLOW_PING_SCRIPT = 'echo 0 0 > /proc/sys/net/ipv4/ping_group_range';

/**
 * Builds the LAN 10.77.0.0/`prefixLength`: a bridge with no route out, and `phone`.
 * A host is a `createNamespace` result plus its `ip`. See docs/test-lan.md.
 */
export const createLan = async ({prefixLength = 24} = {}) => {
  const bridge = createNamespace('bridge');
  const hosts = [];
  await bridge.runIpCommands(['link add br0 up type bridge mcast_snooping 0']);

  const addHost = async ({name, ip}) => {
    const host = {...createNamespace(name), ip};
    const portName = `port${hosts.length}`;
    hosts.push(host);
    await bridge.runCommand('ip', [
      ...['link', 'add', portName, 'up', 'master', 'br0', 'type', 'veth'],
      ...['peer', 'name', INTERFACE_NAME, 'netns', host.namespaceName],
    ]);
    await host.runIpCommands([
      `address add ${ip}/${prefixLength} broadcast + dev ${INTERFACE_NAME}`,
      `link set ${INTERFACE_NAME} up`,
      `route add 224.0.0.0/4 dev ${INTERFACE_NAME}`,
    ]);
    await host.runCommand('sh', ['-c', ALLOW_PING_SCRIPT]);
    await waitUntil(
      async () =>
        (
          await bridge.runCommand('bridge', ['link', 'show', 'dev', portName])
        ).includes('state forwarding'),
      `the bridge port of ${name}`,
    );
    return host;
  };

  /** Replaces the nftables `rules` that filter the frames which the bridge forwards. */
  const setBridgeRules = rules =>
    bridge.runCommand('nft', [
      `flush ruleset; table bridge lan { chain forward { type filter hook forward priority 0; ${rules.join('; ')}; }; }`,
    ]);

  return {
    prefixLength,
    phone: await addHost({name: 'phone', ip: PHONE_IP}),
    addHost,
    getHost: name => hosts.find(host => host.name === name),
    setBridgeRules,
    /** Drops `percent` of all frames in each direction, ARP included. */
    setPacketLoss: percent =>
      setBridgeRules(
        percent > 0 ? [`numgen random mod 100 < ${percent} drop`] : [],
      ),
    flushArpCaches: () =>
      Promise.all(
        hosts.map(host => host.runCommand('ip', ['neighbour', 'flush', 'all'])),
      ),
    destroy: () => Promise.all([...hosts, bridge].map(host => host.destroy())),
  };
};
