import {createLan, GATEWAY_IP} from '../../scripts/lan/createLan';
import {dropIncomingPackets} from '../../scripts/lan/hostServices';
import {createLanPlatform, startLanProbes} from '../../scripts/lan/lanPlatform';
import {getSweepRange} from '../../src/domain/network/getSweepRange';
import {discoverHosts} from '../../src/services/sweep/discovery/discoverHosts';

const CLIENT_IP = '10.77.0.10';
const REFUSING_IP = '10.77.0.20';
const ARP_ONLY_IP = '10.77.0.30';

let lan;

const runDiscovery = async ({isArpTableReadable, ...options} = {}) => {
  const probes = await startLanProbes(lan, {isArpTableReadable});
  const platform = await createLanPlatform(lan, {probes});
  const link = platform.localNetwork.simulator.getLink();
  return discoverHosts({
    platform,
    link,
    range: getSweepRange(link),
    ...options,
  });
};

const discoverIps = async options =>
  (await runDiscovery(options)).hosts.map(({ip}) => ip);

beforeEach(async () => {
  lan = await createLan({prefixLength: 26});
  await lan.addHost({name: 'gateway', ip: GATEWAY_IP});
  await lan.addHost({name: 'client', ip: CLIENT_IP});
  const refusingHost = await lan.addHost({name: 'refusing', ip: REFUSING_IP});
  await dropIncomingPackets(refusingHost, ['ip protocol != tcp']);
  const arpOnlyHost = await lan.addHost({name: 'arp-only', ip: ARP_ONLY_IP});
  await dropIncomingPackets(arpOnlyHost, ['iifname eth0']);
});

afterEach(() => lan.destroy());

it('finds silent hosts without the ARP table', async () => {
  expect(await discoverIps()).toEqual([
    GATEWAY_IP,
    CLIENT_IP,
    REFUSING_IP,
    ARP_ONLY_IP,
  ]);
});

it('reads MAC addresses from a readable ARP table', async () => {
  const mac = '00:00:5e:00:53:01';
  await lan.getHost('arp-only').runIpCommands([`link set eth0 address ${mac}`]);

  const {hosts} = await runDiscovery({isArpTableReadable: true});

  expect(hosts.at(-1)).toMatchObject({ip: ARP_ONLY_IP, mac});
});

it('falls back to the TCP probe under proxy ARP', async () => {
  const gateway = lan.getHost('gateway');
  await gateway.runIpCommands(['route add local 10.77.0.32/27 dev lo']);
  await dropIncomingPackets(gateway, [`ip daddr != ${GATEWAY_IP}`]);

  expect(await discoverIps()).toEqual([GATEWAY_IP, CLIENT_IP, REFUSING_IP]);
});

it('omits a host that left but is still in the ARP cache', async () => {
  const previousIps = await discoverIps();
  await lan.getHost('client').runIpCommands(['link set eth0 down']);
  await lan.phone.runIpCommands([
    `neighbour change ${CLIENT_IP} dev eth0 nud stale`,
  ]);

  expect(await discoverIps({previousIps})).toEqual([
    GATEWAY_IP,
    REFUSING_IP,
    ARP_ONLY_IP,
  ]);
});

it('reports client isolation', async () => {
  await lan.setBridgeRules([
    `ip saddr != ${GATEWAY_IP} ip daddr != ${GATEWAY_IP} drop`,
  ]);

  expect((await runDiscovery()).problem).toBe('client_isolation');
});

it('reports a blocking VPN when sending fails with EPERM', async () => {
  await lan.phone.runCommand('nft', [
    'table ip vpn { chain output { type filter hook output priority 0; policy drop; }; }',
  ]);

  expect((await runDiscovery()).problem).toBe('vpn_blocked');
});

it('reports a network change when the phone has lost its address', async () => {
  await lan.phone.runIpCommands(['address flush dev eth0']);

  expect((await runDiscovery()).problem).toBe('network_changed');
});

it('leaves no socket open after an abort', async () => {
  const controller = new AbortController();

  await runDiscovery({
    signal: controller.signal,
    onHost: ({ip}) => ip === ARP_ONLY_IP && controller.abort(),
  });

  expect(await lan.phone.runCommand('ss', ['-Htuanp'])).not.toContain('java');
});
