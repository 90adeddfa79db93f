import * as fontkit from '@cantoo/fontkit';
import {PDFHexString} from '@cantoo/pdf-lib';
import {fromBase64} from '@exodus/bytes/base64.js';

import fontFiles from '../../../assets/generated/reportFonts.json';
import {memoize} from '../../../domain/collections/memoize';

// Hebrew and Arabic letters are ordered and joined as a run. Shaping all text is
// too slow for long tables, so any other character is a segment of its own.
const RIGHT_TO_LEFT_WORD = '[\\u05B0-\\u05F4\\u0620-\\u065F\\u066E-\\u06D3]+';
const SEGMENT = new RegExp(
  `${RIGHT_TO_LEFT_WORD}(?: ${RIGHT_TO_LEFT_WORD})*|.`,
  'gu',
);

const createCachedFont = pdfFont => {
  const codePoints = new Set(pdfFont.getCharacterSet());
  const shapeSegment = memoize(segment => ({
    width: pdfFont.widthOfTextAtSize(segment, 1),
    glyphHex: pdfFont.encodeText(segment).asString(),
  }));
  const shapeText = text => (text.match(SEGMENT) ?? []).map(shapeSegment);

  return {
    ref: pdfFont.ref,
    hasCharacter: character => codePoints.has(character.codePointAt(0)),
    measureText: memoize(text =>
      shapeText(text).reduce((sum, {width}) => sum + width, 0),
    ),
    encodeText: memoize(text =>
      PDFHexString.of(
        shapeText(text)
          .map(({glyphHex}) => glyphHex)
          .join(''),
      ),
    ),
  };
};

/** Embeds the used glyphs of each font in `document`, and awaits `onFontEmbedded` after each. */
export const embedFonts = async (document, onFontEmbedded) => {
  document.registerFontkit(fontkit);
  const fonts = {};
  for (const [name, base64] of Object.entries(fontFiles)) {
    fonts[name] = createCachedFont(
      await document.embedFont(fromBase64(base64), {subset: true}),
    );
    // The first measurement decodes the font's layout tables, which is slow.
    fonts[name].measureText('a');
    await onFontEmbedded();
  }
  return fonts;
};
