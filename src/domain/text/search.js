export const MAX_QUERY_LENGTH = 100;

const normalizeForSearch = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[-_:'’]/g, '');

/**
 * Returns a predicate over a list of field values (null entries are allowed).
 * It is true when every word of `query` occurs in them, ignoring case, accents
 * and separators: "wifi" matches "Wi-Fi", and "3C-84" matches "3c:84:6a".
 */
export const createSearchMatcher = query => {
  const words = normalizeForSearch(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return fieldValues => {
    const searchedText = normalizeForSearch(fieldValues.join(' '));
    return words.every(word => searchedText.includes(word));
  };
};
