import ipaddr from 'ipaddr.js';

/**
 * @typedef {{gateways: string[], dhcpServers: string[], dnsServers: string[]}} IpSettings
 *   An empty list means that the phone did not report the value.
 */

export const IP_SETTING_LABELS = {
  gateways: 'Gateway',
  dhcpServers: 'DHCP server',
  dnsServers: 'DNS',
};

const IP_SETTING_NAMES = Object.keys(IP_SETTING_LABELS);

// IPv6 resolvers arrive seconds after a join and change with the provider's prefix.
const filterIpv4 = addresses =>
  addresses.filter(address => address && ipaddr.IPv4.isValid(address)).sort();

/** @returns {IpSettings} */
export const readIpSettings = link => ({
  gateways: filterIpv4([link?.gateway]),
  dhcpServers: filterIpv4([link?.dhcpServer]),
  dnsServers: filterIpv4(link?.dnsServers ?? []),
});

/** Names the settings that hold an address which `baseline` does not. */
export const findChangedIpSettings = (ipSettings, baseline) =>
  IP_SETTING_NAMES.filter(
    name =>
      baseline[name].length > 0 &&
      ipSettings[name].some(address => !baseline[name].includes(address)),
  );

export const mergeIpSettings = (first, second) =>
  Object.fromEntries(
    IP_SETTING_NAMES.map(name => [
      name,
      [...new Set([...first[name], ...second[name]])],
    ]),
  );
