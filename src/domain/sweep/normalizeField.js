const MAX_FIELD_LENGTH = 128;

/** Trims and truncates `text` that a host supplied. Returns null if it is empty. */
export const normalizeField = text => {
  // A code point has at most two UTF-16 code units.
  const prefix = (text ?? '').trim().slice(0, 2 * MAX_FIELD_LENGTH);
  return Array.from(prefix).slice(0, MAX_FIELD_LENGTH).join('') || null;
};
