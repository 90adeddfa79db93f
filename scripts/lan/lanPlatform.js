import {createNetworkCoreSession} from '../../src/native/probes/createNetworkCoreSession.android';
import {createTestPlatform} from '../../test/support/createTestServices';
import {GATEWAY_IP} from './createLan';
import {startJvmChild} from './startJvmChild';

const PROBE_METHOD_NAMES = [
  'openSession',
  'sendDatagrams',
  'receiveDatagrams',
  'connectTcp',
  'checkArp',
  'waitFor',
  'readArpTable',
  'closeSession',
];

/**
 * Resolves with a `platform.probes` that runs the Android adapter and network-core on
 * the phone of `lan`. By default the ARP table is unreadable, as from Android 10 on.
 */
export const startLanProbes = async (
  lan,
  {isArpTableReadable = false} = {},
) => {
  const child = await startJvmChild(lan.phone, {
    packageName: 'probe',
    mainClass: 'ProbeMainKt',
    args: [isArpTableReadable ? '/proc/net/arp' : '/nonexistent'],
  });
  const Probes = child.createModule(PROBE_METHOD_NAMES);
  return {createSession: options => createNetworkCoreSession(Probes, options)};
};

/** Builds a fake platform whose Wi-Fi link is `lan`. `members` replace their fakes. */
export const createLanPlatform = async (lan, members) => {
  const platform = await createTestPlatform();
  await platform.localNetwork.simulator.updateLink({
    ip: lan.phone.ip,
    prefixLength: lan.prefixLength,
    gateway: GATEWAY_IP,
    dhcpServer: GATEWAY_IP,
    dnsServers: [GATEWAY_IP],
  });
  return {...platform, ...members};
};
