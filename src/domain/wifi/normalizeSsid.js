const PLACEHOLDER_SSIDS = ['<unknown ssid>', '(hidden SSID)'];

/**
 * Returns null for a hidden or withheld `ssid`. Some hidden networks broadcast
 * NUL bytes in place of the name. Whitespace is part of a name and is kept.
 */
export const normalizeSsid = ssid =>
  !ssid || PLACEHOLDER_SSIDS.includes(ssid) || /^\0+$/.test(ssid) ? null : ssid;
