import ipaddr from 'ipaddr.js';

import {
  formatAddress,
  isDottedQuad,
  parseAddress,
  parseNetmask,
} from './ipv4Address';

const ADDRESS_BIT_COUNT = 32;
const MIN_SWEEP_PREFIX_LENGTH = 22;
// RFC 3021: a /31 has no network or broadcast address.
const POINT_TO_POINT_PREFIX_LENGTH = 31;

const getBlock = (address, prefixLength) => {
  const size = 2 ** (ADDRESS_BIT_COUNT - prefixLength);
  const first = address - (address % size);
  return {
    first,
    last: first + size - 1,
    cidr: `${formatAddress(first)}/${prefixLength}`,
  };
};

/**
 * Returns the addresses to sweep from the interface address `ip` and either
 * `prefixLength` or `netmask`, clipped to the /22 that contains `ip`, or `{error}`.
 */
export const getSweepRange = ({ip, prefixLength, netmask}) => {
  if (!ip || ip === '0.0.0.0' || ipaddr.IPv6.isValid(ip)) {
    return {error: 'no_ipv4_address'};
  }
  if (!isDottedQuad(ip)) {
    return {error: 'invalid_address'};
  }
  const length = prefixLength ?? parseNetmask(netmask);
  if (!Number.isInteger(length) || length < 1 || length > ADDRESS_BIT_COUNT) {
    return {error: 'invalid_prefix'};
  }

  const address = parseAddress(ip);
  const subnet = getBlock(address, length);
  const sweep = getBlock(address, Math.max(length, MIN_SWEEP_PREFIX_LENGTH));
  const reservedCount = length < POINT_TO_POINT_PREFIX_LENGTH ? 1 : 0;
  const firstHost = Math.max(sweep.first, subnet.first + reservedCount);
  const lastHost = Math.min(sweep.last, subnet.last - reservedCount);
  return {
    subnetCidr: subnet.cidr,
    sweepCidr: sweep.cidr,
    isClipped: length < MIN_SWEEP_PREFIX_LENGTH,
    firstHost: formatAddress(firstHost),
    lastHost: formatAddress(lastHost),
    hostCount: lastHost - firstHost + 1,
  };
};

/** Lists every address of a `getSweepRange` result in ascending order. */
export const listRangeAddresses = ({firstHost, hostCount}) => {
  const firstAddress = parseAddress(firstHost);
  return Array.from({length: hostCount}, (_, index) =>
    formatAddress(firstAddress + index),
  );
};
