import {CONTENT_WIDTH, MARGIN, TEXT_STYLES} from './pageMetrics';
import {wrapText} from './wrapText';

/**
 * @typedef {object} Box A strip of a page that is never split.
 * @property {number} height
 * @property {object[]} shapes Text, rectangles and paths, with `y` from the box's top.
 *   A shape has a palette key as `color`, or a `tone`: text takes its foreground, and a
 *   rectangle its background unless it `isSolid`.
 * @property {number} [marginTop] Dropped at the top of a page.
 * @property {boolean} [keepWithNext]
 * @property {boolean} [keepWithPrevious]
 * @property {boolean} [startsPage]
 * @property {Box} [header] Repeated above this box if it is the first on a page.
 * @property {string} [anchor] Names this box's page for the summary.
 */

// Keeps the tallest table row shorter than a page.
const MAX_SPAN_LINE_COUNT = 24;
const BADGE_PADDING = 5;
const RULE_WIDTH = 0.6;

export const FULL_WIDTH = {x: MARGIN, width: CONTENT_WIDTH};

export const indentBounds = ({x, width}, indent) => ({
  x: x + indent,
  width: width - indent,
});

export const moveShapes = (shapes, offsetY) =>
  shapes.map(shape => ({...shape, y: shape.y + offsetY}));

export const createSpacer = height => ({height, shapes: []});

export const createRule = ({x, width}, y, color = 'border') => ({
  type: 'rectangle',
  x,
  y,
  width,
  height: RULE_WIDTH,
  color,
});

export const stackBoxes = boxes => {
  const stack = createSpacer(0);
  for (const box of boxes) {
    stack.shapes.push(...moveShapes(box.shapes, stack.height));
    stack.height += box.height;
  }
  return stack;
};

/** Draws a rectangle with `fill` (`x`, `width`, a colour and a `radius`) behind `box`. */
export const addBackground = (box, fill) => ({
  ...box,
  shapes: [
    {type: 'rectangle', y: 0, height: box.height, ...fill},
    ...box.shapes,
  ],
});

/** `align` is the share of the free width left of each line: 0.5 centres it. */
export const layOutText = (span, {x, width, align = 0}, fonts) => {
  const {text, style = 'cell', ...overrides} = span;
  const {font, size, lineHeight, color} = TEXT_STYLES[style];
  const lines = wrapText(text, {font: fonts[font], maxWidth: width / size});
  if (lines.length > MAX_SPAN_LINE_COUNT) {
    lines.splice(MAX_SPAN_LINE_COUNT - 1, Infinity, '…');
  }
  const getIndent = line =>
    align && align * (width - fonts[font].measureText(line) * size);

  return {
    height: lines.length * lineHeight,
    shapes: lines.map((line, index) => ({
      type: 'text',
      text: line,
      x: x + getIndent(line),
      // The baseline that centres capital letters in the line.
      y: (index + 0.5) * lineHeight + 0.36 * size,
      font,
      size,
      color,
      ...overrides,
    })),
  };
};

const layOutBadge = ({badge, tone}, {x}, fonts) => {
  const {font, size, lineHeight} = TEXT_STYLES.label;
  const width = fonts[font].measureText(badge) * size + 2 * BADGE_PADDING;
  return addBackground(
    layOutText(
      {text: badge, style: 'label', tone},
      {x, width, align: 0.5},
      fonts,
    ),
    {x, width, tone, radius: lineHeight / 2},
  );
};

const layOutSpan = (span, bounds, fonts) => {
  if (typeof span === 'string') {
    return layOutText({text: span}, bounds, fonts);
  }
  return span.badge
    ? layOutBadge(span, bounds, fonts)
    : layOutText(span, bounds, fonts);
};

/** @param {import('../content/blocks').Cell} cell */
export const layOutCell = (cell, bounds, fonts) =>
  stackBoxes(
    [cell]
      .flat()
      .filter(Boolean)
      .map(span => layOutSpan(span, bounds, fonts)),
  );

/** Overlays `boxes`, which lie side by side, with `padding` above and below. */
export const joinBoxes = (boxes, padding = 0) => ({
  height: Math.max(...boxes.map(box => box.height)) + 2 * padding,
  shapes: boxes.flatMap(box => moveShapes(box.shapes, padding)),
});
