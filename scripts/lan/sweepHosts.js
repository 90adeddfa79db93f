import {
  getSweepRange,
  listRangeAddresses,
} from '../../src/domain/network/getSweepRange';
import {
  dropIncomingPackets,
  startAvahi,
  startMinidlna,
  startNmbd,
  startTcpListener,
} from './hostServices';

const TCP = 'ip protocol tcp';
const UDP = 'ip protocol udp';
const ICMP = 'ip protocol icmp';

const HTTP_BANNER = 'HTTP/1.0 200 OK\r\nServer: lighttpd\r\n\r\n';
const BANNERS = {
  21: '220 AXIS M1065-L Network Camera ready.\r\n',
  22: 'SSH-2.0-OpenSSH_9.2\r\n',
  80: HTTP_BANNER,
  8080: HTTP_BANNER,
};

// Every fourth host drops TCP: two answer ping, and one each only mDNS, NetBIOS or ARP.
const HOST_DEFINITIONS = [
  {name: 'gateway', ports: [53, 80, 443]},
  {
    name: 'printer',
    ports: [80, 631, 9100],
    avahi: {
      name: 'Lab printer',
      type: '_ipp._tcp',
      port: 631,
      txt: ['usb_MFG=Brother', 'usb_MDL=HL-L2350DW'],
    },
  },
  {name: 'files', ports: [139, 445], nmbd: {netbiosName: 'LAB-FILES'}},
  {name: 'ping-only-1', drops: [TCP, UDP]},
  {name: 'media', ports: [22], minidlna: {friendlyName: 'Lab media'}},
  {name: 'legacy', ports: [23, 445]},
  {name: 'camera', ports: [21, 80, 554]},
  {
    name: 'mdns-only',
    drops: [TCP, ICMP],
    avahi: {
      name: 'Lab speaker',
      type: '_airplay._tcp',
      port: 7000,
      txt: ['manufacturer=Sonos', 'model=One'],
    },
  },
  {name: 'mail', ports: [25, 110, 143]},
  {name: 'database', ports: [22, 3306]},
  {name: 'desktop', ports: [135, 3389]},
  {name: 'netbios-only', drops: [TCP, ICMP], nmbd: {netbiosName: 'LAB-DESK'}},
  {name: 'broker', ports: [1883, 8080]},
  {name: 'television', ports: [8009, 8443]},
  {name: 'backup', ports: [548, 5000]},
  {name: 'ping-only-2', drops: [TCP, UDP]},
  {name: 'kiosk', ports: [5900]},
  {name: 'tablet', ports: [62078]},
  {name: 'no-open-ports'},
  {name: 'arp-only', drops: [TCP, UDP, ICMP]},
];

const startHostServices = (host, {ports, drops, avahi, nmbd, minidlna}) =>
  Promise.all([
    ...ports.map(port => startTcpListener(host, {port, banner: BANNERS[port]})),
    drops && dropIncomingPackets(host, drops),
    avahi && startAvahi(host, avahi),
    nmbd && startNmbd(host, nmbd),
    minidlna && startMinidlna(host, minidlna),
  ]);

/** Spreads 20 hosts evenly over `lan`, and resolves with their `{name, ip, ports}`. */
export const addSweepHosts = async lan => {
  const addresses = listRangeAddresses(
    getSweepRange({ip: lan.phone.ip, prefixLength: lan.prefixLength}),
  );
  const addressStep = Math.floor(addresses.length / HOST_DEFINITIONS.length);
  const definitions = HOST_DEFINITIONS.map((definition, index) => ({
    ports: [],
    ...definition,
    ip: addresses[index * addressStep],
  }));
  await Promise.all(
    definitions.map(async definition =>
      startHostServices(await lan.addHost(definition), definition),
    ),
  );
  return definitions;
};
