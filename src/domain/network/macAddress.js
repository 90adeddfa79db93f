const OCTET_COUNT = 6;
const OCTET_PATTERN = /^[0-9a-f]{1,2}$/;

// IEEE 802: bit 1 of the first octet marks a locally administered address.
const LOCALLY_ADMINISTERED_BIT = 0x02;

// Android and iOS substitute these values for an address that they withhold.
const PLACEHOLDER_ADDRESSES = new Set([
  '00:00:00:00:00:00',
  '02:00:00:00:00:00',
  'ff:ff:ff:ff:ff:ff',
]);

/**
 * Converts a MAC address or BSSID to lower case, colon-separated, zero-padded
 * form. Returns null for a missing, malformed or placeholder `address`.
 */
export const normalizeMacAddress = address => {
  const text = (address ?? '').trim().toLowerCase();
  const octets = /^[0-9a-f]{12}$/.test(text)
    ? text.match(/../g)
    : text.split(/[:-]/);
  if (
    octets.length !== OCTET_COUNT ||
    !octets.every(octet => OCTET_PATTERN.test(octet))
  ) {
    return null;
  }
  const normalized = octets.map(octet => octet.padStart(2, '0')).join(':');
  return PLACEHOLDER_ADDRESSES.has(normalized) ? null : normalized;
};

/** The first three octets of a normalized `address`. */
export const getOui = address => address.slice(0, 8);

export const isLocallyAdministered = address =>
  (parseInt(address.slice(0, 2), 16) & LOCALLY_ADMINISTERED_BIT) !== 0;
