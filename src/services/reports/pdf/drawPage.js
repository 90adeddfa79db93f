import {
  beginText,
  endText,
  fill,
  LineCapStyle,
  moveText,
  PDFName,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import {fromHex} from '@exodus/bytes/hex.js';

import {memoize} from '../../../domain/collections/memoize';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../../../domain/reports/layout/pageMetrics';

// PDF numbers are text, so every further digit enlarges the file.
const roundNumber = value => Math.round(value * 1000) / 1000;

const createPaint = memoize(hexColor => {
  const color = rgb(
    ...Array.from(fromHex(hexColor.slice(1)), byte => roundNumber(byte / 255)),
  );
  return {color, fillOperator: setFillingColor(color)};
});

const getPaint = ({type, color, tone, isSolid}, {palette, tones}) => {
  const role = type === 'text' || isSolid ? 'foreground' : 'background';
  return createPaint(palette[tone ? tones[tone][role] : color]);
};

// `page.drawText` would shape the text again, and add a font resource on each call.
const drawText = (page, {text, x, y, font, size}, {fillOperator, fonts}) =>
  page.pushOperators(
    beginText(),
    fillOperator,
    setFontAndSize(font, size),
    moveText(roundNumber(x), roundNumber(PAGE_HEIGHT - y)),
    showText(fonts[font].encodeText(text)),
    endText(),
  );

const drawRectangle = (
  page,
  {x, y, width, height, radius},
  {color, fillOperator},
) => {
  const bottom = PAGE_HEIGHT - y - height;
  if (radius) {
    page.drawRectangle({
      x,
      y: bottom,
      width,
      height,
      rx: radius,
      ry: radius,
      color,
    });
  } else {
    page.pushOperators(
      fillOperator,
      rectangle(...[x, bottom, width, height].map(roundNumber)),
      fill(),
    );
  }
};

const drawPath = (page, {path, x, y, strokeWidth}, {color}) =>
  page.drawSvgPath(path, {
    x,
    y: PAGE_HEIGHT - y,
    borderColor: color,
    borderWidth: strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });

const SHAPE_DRAWERS = {
  text: drawText,
  rectangle: drawRectangle,
  path: drawPath,
};

/** Appends a page with `shapes` to `document`. PDF measures y from the bottom edge. */
export const drawPage = (document, shapes, {fonts, theme}) => {
  const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  for (const [name, {ref}] of Object.entries(fonts)) {
    page.node.setFontDictionary(PDFName.of(name), ref);
  }
  for (const shape of shapes) {
    SHAPE_DRAWERS[shape.type](page, shape, {
      ...getPaint(shape, theme),
      fonts,
    });
  }
};
