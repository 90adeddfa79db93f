import {formatNumber} from '../text/numberFormat';

const MAX_LABEL_LENGTH = 60;
const MAX_NOTES_LENGTH = 2000;

const parseText = (text, maxLength) =>
  text.length > maxLength
    ? {
        error: `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(text.length)}.`,
      }
    : {value: text === '' ? null : text};

/** Returns `{value}` (null for blank `text`), or `{error}` for the user. */
export const parseHostLabel = text =>
  parseText(text.trim().replace(/\s+/g, ' '), MAX_LABEL_LENGTH);

/** Returns `{value}` (null for blank `text`), or `{error}` for the user. */
export const parseHostNotes = text => parseText(text.trim(), MAX_NOTES_LENGTH);
