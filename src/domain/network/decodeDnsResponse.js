import {decode} from '@dnsquery/dns-packet';

import {readUint16} from '../binary/bytes';

// RFC 1035, section 4.1.
const SECTION_COUNT_OFFSETS = [4, 6, 8, 10];
const MIN_ENTRY_LENGTH = 5;

/** Returns the decoded message, or null unless `bytes` is a well-formed DNS response. */
export const decodeDnsResponse = bytes => {
  // The decoder allocates each section at its declared size.
  const entryCount = SECTION_COUNT_OFFSETS.reduce(
    (sum, offset) => sum + readUint16(bytes, offset),
    0,
  );
  if (entryCount * MIN_ENTRY_LENGTH > bytes.length) {
    return null;
  }
  try {
    const message = decode(bytes);
    return message.type === 'response' ? message : null;
  } catch {
    // The decoder throws a plain Error for every kind of malformed message.
    return null;
  }
};
