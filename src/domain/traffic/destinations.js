import ipaddr from 'ipaddr.js';
import {getDomain} from 'tldts';

const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME_PATTERN = /^[\w-]{1,63}(?:\.[\w-]{1,63})*$/;

const NON_PUBLIC_RANGES = [
  'private',
  'uniqueLocal',
  'deprecatedSiteLocal',
  'linkLocal',
  'carrierGradeNat',
  'loopback',
  'multicast',
  'broadcast',
  'unspecified',
];

/** Lower-cases `text` and drops its root dot. Returns null for an IP literal or an invalid name. */
export const normalizeHostname = text => {
  const hostname = text.replace(/\.$/, '');
  const isValid =
    hostname.length <= MAX_HOSTNAME_LENGTH &&
    HOSTNAME_PATTERN.test(hostname) &&
    !ipaddr.IPv4.isIPv4(hostname);
  return isValid ? hostname.toLowerCase() : null;
};

/** Gives IPv6 its RFC 5952 form, because Java and the DNS decoder print it differently. */
export const normalizeIp = ip =>
  ip.includes(':') ? ipaddr.process(ip).toString() : ip;

export const isPublicIp = ip =>
  !NON_PUBLIC_RANGES.includes(ipaddr.process(ip).range());

/** What makes two connections the same destination: the registrable domain, else the IP. */
export const getDestinationKey = ({destHost, destIp}) =>
  destHost === null
    ? destIp
    : (getDomain(destHost, {allowPrivateDomains: true}) ?? destHost);
