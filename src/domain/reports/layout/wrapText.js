import {escapeUntrustedText, formatCodePoint} from '../../text/untrustedText';

const MAX_TEXT_LENGTH = 2000;
const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
const NON_ASCII_CHARACTER = /[^ -~]/gu;
// A printed code point, such as <U+4E2D>, is never split across lines.
const UNBREAKABLE_UNIT = /<U\+[0-9A-F]+>|./gu;

const replaceUnprintableCharacters = (text, font) => {
  if (text.length <= MAX_TEXT_LENGTH && PRINTABLE_ASCII_TEXT.test(text)) {
    return text;
  }
  return escapeUntrustedText(text, MAX_TEXT_LENGTH).replace(
    NON_ASCII_CHARACTER,
    character =>
      font.hasCharacter(character) ? character : formatCodePoint(character),
  );
};

/** Joins consecutive `parts` with `separator` for as long as they fit in `maxWidth`. */
const fillLines = (parts, separator, {font, maxWidth}) => {
  const separatorWidth = font.measureText(separator);
  const lines = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    const partWidth = font.measureText(part);
    lineWidth += separatorWidth + partWidth;
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidth = partWidth;
    }
  }
  return lines;
};

const wrapParagraph = (text, bounds) => {
  const fitsOnLine = part => bounds.font.measureText(part) <= bounds.maxWidth;
  if (fitsOnLine(text)) {
    return [text];
  }
  const words = text
    .split(' ')
    .flatMap(word =>
      fitsOnLine(word)
        ? word
        : fillLines(word.match(UNBREAKABLE_UNIT), '', bounds),
    );
  return fillLines(words, ' ', bounds);
};

/**
 * Splits `text` into lines that `font` can print. A character that the font lacks
 * becomes its code point. `maxWidth` and `font.measureText` are in ems.
 */
export const wrapText = (text, {font, maxWidth}) =>
  text.split('\n').flatMap(paragraph =>
    wrapParagraph(replaceUnprintableCharacters(paragraph, font), {
      font,
      maxWidth,
    }),
  );
