const PREFIX_LENGTH = 5;
const RANGE_LINE_PATTERN = /^([0-9A-F]{35}):(\d{1,15})$/;

/** Splits a hexadecimal SHA-1 `digest` into the part that is sent and the part that is not. */
export const splitDigest = digest => ({
  prefix: digest.slice(0, PREFIX_LENGTH).toUpperCase(),
  suffix: digest.slice(PREFIX_LENGTH).toUpperCase(),
});

/**
 * Reads "SUFFIX:COUNT" lines. Returns `{countsBySuffix}`, a Map, or null if
 * `body` is empty or has any other line, as a portal page or a cut-off list does.
 */
export const parsePasswordRange = body => {
  const countsBySuffix = new Map();
  for (const line of body.trim().toUpperCase().split(/\s+/)) {
    const match = RANGE_LINE_PATTERN.exec(line);
    if (match === null) {
      return null;
    }
    const [, suffix, count] = match;
    // A zero count marks a padding line.
    if (Number(count) > 0) {
      countsBySuffix.set(suffix, Number(count));
    }
  }
  return {countsBySuffix};
};
