import ipaddr from 'ipaddr.js';

export const isDottedQuad = text =>
  typeof text === 'string' && ipaddr.IPv4.isValidFourPartDecimal(text);

export const parseAddress = ip =>
  ipaddr.IPv4.parse(ip).octets.reduce((value, octet) => value * 256 + octet);

export const formatAddress = value =>
  [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff).join('.');

export const parseNetmask = netmask =>
  isDottedQuad(netmask)
    ? ipaddr.IPv4.parse(netmask).prefixLengthFromSubnetMask()
    : null;
