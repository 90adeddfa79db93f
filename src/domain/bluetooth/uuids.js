const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';
const FULL_UUID_PATTERN = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;

/** Expands the big-endian `hex` of a 16-, 32- or 128-bit UUID to the 128-bit form. */
export const expandUuid = hex =>
  FULL_UUID_PATTERN.test(hex)
    ? hex.replace(FULL_UUID_PATTERN, '$1-$2-$3-$4-$5')
    : hex.padStart(8, '0') + BASE_UUID_SUFFIX;

/** Returns the assigned number of `uuid`, or null for a vendor's own UUID. */
export const getServiceId = uuid =>
  uuid.endsWith(BASE_UUID_SUFFIX) ? parseInt(uuid.slice(0, 8), 16) : null;
