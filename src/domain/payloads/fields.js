/**
 * @typedef {object} Field
 * @property {?string} key Uppercase; null if `source` has none.
 * @property {string} value With escapes removed.
 * @property {string} source The field as written.
 */

const FIELD_PATTERN = /(?:\\[\s\S]?|[^;\\])+/g;
const KEY_PATTERN = /^\s*([a-z\d-]+):/i;
// Unescaped quotes mark a value that would otherwise be read as hexadecimal.
const QUOTED_HEX_PATTERN = /^"([\da-f]+)"$/i;

const parseField = source => ({
  key: KEY_PATTERN.exec(source)?.[1].toUpperCase() ?? null,
  value: source
    .replace(KEY_PATTERN, '')
    .replace(QUOTED_HEX_PATTERN, '$1')
    .replace(/\\([\s\S])/g, '$1'),
  source,
});

/**
 * Splits "PREFIX:KEY:value;KEY:value;;", the syntax of Wi-Fi and MECARD codes.
 * @returns {Field[]}
 */
export const parseFields = text => {
  const body = text.slice(text.indexOf(':') + 1).replace(/\r?\n$/, '');
  return (body.match(FIELD_PATTERN) ?? []).map(parseField);
};

/** Lists the values of `key` that are not empty. */
export const getFieldValues = (fields, key) =>
  fields
    .filter(field => field.key === key && field.value !== '')
    .map(field => field.value);
