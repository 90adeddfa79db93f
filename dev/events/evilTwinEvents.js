import {groupTrustCandidates} from '../../src/domain/evilTwin/trustCandidates';
import {getOui} from '../../src/domain/network/macAddress';
import {CAPABILITIES} from '../fakes/wifi/capabilities';
import {SITES} from '../fakes/wifi/sites';

const OPEN_TWIN_BSSID = '02:1a:7e:9c:44:01';
const CLONE_SCAN_INTERVAL_MS = 1200;

// Every event imitates the access point that the phone joins at the current site.
const getOriginal = ({localNetwork}) =>
  SITES[localNetwork.simulator.getSite()].accessPoints[0];

// iOS sees an access point only by joining it.
const revealAccessPoint = ({wifi, localNetwork}, bssid) =>
  wifi.canListNetworks
    ? wifi.simulator.emitSystemScan()
    : localNetwork.simulator.connectTo(bssid);

const addTwin = (platform, fields) => {
  const {simulator} = platform.wifi;
  simulator.removeAccessPoint(fields.bssid);
  simulator.addAccessPoint({
    ...getOriginal(platform),
    frequencyMhz: 2462,
    rssi: -38,
    ...fields,
  });
  return revealAccessPoint(platform, fields.bssid);
};

const addOpenTwin = platform =>
  addTwin(platform, {bssid: OPEN_TWIN_BSSID, capabilities: CAPABILITIES.open});

const createTwinEvent = (label, buildFields) => ({
  label,
  trigger: ({platform}) =>
    addTwin(platform, buildFields(getOriginal(platform))),
});

const createChangeEvent = (label, buildChanges) => ({
  label,
  trigger: ({platform}) => {
    const original = getOriginal(platform);
    platform.wifi.simulator.updateAccessPoint(
      original.bssid,
      buildChanges(original),
    );
    return revealAccessPoint(platform, original.bssid);
  },
});

const isOn24Ghz = ({frequencyMhz}) => frequencyMhz < 3000;

const trustConnectedNetwork = async ({platform, services}) => {
  await services.system.requestPermission('location');
  await services.system.requestPermission('notifications');
  await platform.wifi.simulator.emitSystemScan();
  const {link} = await services.connection.getConnection();
  if (!link?.ssid) {
    return;
  }
  const nearbyAccessPoints =
    (await services.wifi.getLatestSurvey())?.accessPoints ?? [];
  await services.trustedNetworks.trustNetwork({
    ssid: link.ssid,
    accessPoints: groupTrustCandidates(
      link,
      nearbyAccessPoints,
      platform.clock.now(),
    ).matching,
    nearbyAccessPoints,
    link,
  });
};

const addClone = async ({platform}) => {
  const {simulator} = platform.wifi;
  const original = getOriginal(platform);
  simulator.removeAccessPoint(original.bssid);
  simulator.setAccessPoints([
    original,
    ...simulator.getAccessPoints(),
    {...original, frequencyMhz: isOn24Ghz(original) ? 2462 : 5785, rssi: -40},
  ]);
  await simulator.emitSystemScan();
  await new Promise(resolve => setTimeout(resolve, CLONE_SCAN_INTERVAL_MS));
  await simulator.emitSystemScan();
};

const redirectTraffic = ({platform}) => {
  const {simulator} = platform.localNetwork;
  const address = simulator.getLink()?.gateway.replace(/\d+$/, '66');
  return (
    address && simulator.updateLink({gateway: address, dnsServers: [address]})
  );
};

export const EVIL_TWIN_EVENTS = [
  {label: 'Trust the connected network', trigger: trustConnectedNetwork},
  {label: 'Open twin appears', trigger: ({platform}) => addOpenTwin(platform)},
  {
    label: 'Phone joins the open twin',
    trigger: async ({platform}) => {
      await addOpenTwin(platform);
      await platform.localNetwork.simulator.connectTo(OPEN_TWIN_BSSID);
    },
  },
  createTwinEvent('Twin with the same security', () => ({
    bssid: '00:c0:ca:9c:44:02',
  })),
  createTwinEvent('Twin with another sign-in', ({capabilities}) => ({
    bssid: '00:c0:ca:9c:44:03',
    capabilities: capabilities.includes('EAP')
      ? CAPABILITIES.wpa3
      : '[RSN-EAP_SUITE_B_192-GCMP-256][ESS][MFPR][MFPC]',
  })),
  createTwinEvent('Twin with an invisible character', ({ssid}) => ({
    bssid: '02:1a:7e:9c:44:04',
    ssid: `${ssid}\u200B`,
  })),
  createTwinEvent('Open network with a similar name', ({ssid}) => ({
    bssid: '02:1a:7e:9c:44:05',
    ssid: ssid.toUpperCase(),
    capabilities: CAPABILITIES.open,
  })),
  {label: 'Cloned address on another channel', trigger: addClone},
  createChangeEvent('Trusted address loses its password', () => ({
    capabilities: CAPABILITIES.open,
  })),
  createChangeEvent('Trusted address changes band', original => ({
    frequencyMhz: isOn24Ghz(original) ? 5180 : 2437,
  })),
  {label: 'Gateway and DNS are redirected', trigger: redirectTraffic},
  createTwinEvent('Harmless new mesh node', ({bssid}) => ({
    bssid: `${getOui(bssid)}:51:7b:20`,
    frequencyMhz: 5220,
    rssi: -63,
  })),
  {
    label: 'Remove all twins',
    trigger: async ({platform: {localNetwork, wifi}}) => {
      await localNetwork.simulator.joinSite(localNetwork.simulator.getSite());
      await wifi.simulator.emitSystemScan();
    },
  },
];
