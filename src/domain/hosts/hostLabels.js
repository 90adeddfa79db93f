import {formatPorts} from '../network/ports';
import {getDeviceType} from '../sweep/deviceTypes';
import {escapeUntrustedText} from '../text/untrustedText';

const METHOD_LABELS = {
  mdns: 'mDNS',
  ssdp: 'SSDP',
  netbios: 'NetBIOS',
  icmp: 'Ping',
  arp: 'ARP',
  tcp: 'TCP',
};

/** The best name that the network gives for `host`, without the user's label. */
export const getDiscoveredName = host => {
  const name = host.friendlyName ?? host.hostname ?? host.model;
  if (name) {
    return escapeUntrustedText(name);
  }
  if (host.deviceType) {
    return getDeviceType(host.deviceType).label;
  }
  return `${host.vendor ? escapeUntrustedText(host.vendor) : 'Unnamed'} device`;
};

export const getHostName = host => host.label ?? getDiscoveredName(host);

export const describeVendor = ({vendor, bannerVendor}) => {
  if (vendor) {
    return escapeUntrustedText(vendor);
  }
  return bannerVendor ? `Probably ${bannerVendor}` : 'Unknown maker';
};

export const describeMethods = host =>
  host.methods.map(method => METHOD_LABELS[method]).join(', ');

export const describeServices = host =>
  host.services.map(service => escapeUntrustedText(service)).join(', ');

export const describeOpenPorts = ({openPorts, isPortScanComplete}) => {
  if (openPorts.length === 0) {
    return isPortScanComplete ? 'no open ports' : 'ports not checked';
  }
  return formatPorts(openPorts) + (isPortScanComplete ? '' : ', maybe more');
};

/** "Gateway", "DNS", "Gateway, DNS" or "", for a host on the network of `link`. */
export const describeNetworkRoles = (host, {gateway, dnsServers}) =>
  [host.ip === gateway && 'Gateway', dnsServers.includes(host.ip) && 'DNS']
    .filter(Boolean)
    .join(', ');
