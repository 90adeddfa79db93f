import {startJvmChild} from '../startJvmChild';

/**
 * Resolves with a `platform.trafficVpn` that runs network-core's forwarder in `phone`.
 * Its TUN interface moves to the namespace `apps`, which has no other way out.
 */
export const startLanVpn = async ({phone, apps}) => {
  // The socket tables of a namespace are visible only through one of its processes.
  const {pid} = apps.startProcess('sleep', ['infinity']);
  const child = await startJvmChild(phone, {
    packageName: 'forwarder',
    mainClass: 'ForwarderMainKt',
    args: [`/proc/${pid}/net`],
  });

  const startTunnel = async () => {
    const {name, mtu, addresses, routes} =
      await child.callMethod('startTunnel');
    await phone.runIpCommands([`link set ${name} netns ${apps.namespaceName}`]);
    await apps.runIpCommands([
      `link set ${name} mtu ${mtu} up`,
      ...addresses.map(address => `address add ${address} dev ${name}`),
      ...routes.map(route => `route add ${route} dev ${name}`),
    ]);
  };

  return {
    ...child.createModule(['stopTunnel', 'getStatus', 'takeRecords']),
    isSupported: true,
    requestConsent: async () => 'granted',
    startTunnel,
    getAppLabel: async uid => `UID ${uid}`,
    subscribeToRecords: listener => child.subscribe('records', listener),
    subscribeToTunnelClosed: listener => child.subscribe('closed', listener),
  };
};
