import {fromHex} from '@exodus/bytes/hex.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

// RFC 6350, section 3.3: [group "."] name *(";" parameter) ":" value.
const PROPERTY_PATTERN =
  /^(?:[\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^":])*)?:([\s\S]*)$/;
const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
const LATIN_1_PATTERN = /CHARSET=(?:ISO-8859-1|WINDOWS-1252)/i;

// A line continues after a leading space or tab, and in vCard 2.1 after a trailing "=".
const unfoldLines = text => {
  const lines = [];
  for (const line of text.replace(/(?:\r\n?|\n)[ \t]/g, '').split(/\r\n?|\n/)) {
    const previousLine = lines.at(-1) ?? '';
    if (
      previousLine.endsWith('=') &&
      QUOTED_PRINTABLE_PATTERN.test(previousLine)
    ) {
      lines[lines.length - 1] = previousLine.slice(0, -1) + line;
    } else {
      lines.push(line);
    }
  }
  return lines;
};

const decodeQuotedPrintable = (value, parameters) => {
  const decodeBytes = LATIN_1_PATTERN.test(parameters)
    ? latin1toString
    : utf8toStringLoose;
  return value.replace(/(?:=[\da-f]{2})+/gi, escapes =>
    decodeBytes(fromHex(escapes.replaceAll('=', ''))),
  );
};

const unescapeValue = value =>
  value.replace(/\\([\s\S])/g, (escape, character) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );

const parseProperty = source => {
  const [, name, parameters = '', encodedValue = source] =
    PROPERTY_PATTERN.exec(source) ?? [];
  const value = QUOTED_PRINTABLE_PATTERN.test(parameters)
    ? decodeQuotedPrintable(encodedValue, parameters)
    : encodedValue;
  return {
    key: name?.toUpperCase() ?? null,
    value: unescapeValue(value).trim(),
    components: value.split(/(?<!\\);/).map(unescapeValue),
    source,
  };
};

/** Returns one `Field` (see fields.js) per line, with the `components` of a structured value. */
export const parseVCardFields = text =>
  unfoldLines(text.trim()).map(parseProperty);
