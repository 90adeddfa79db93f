import {
  createRule,
  FULL_WIDTH,
  joinBoxes,
  layOutText,
  moveShapes,
} from './boxes';
import {layOutBlock} from './layOutBlock';
import {CONTENT_BOTTOM, MARGIN} from './pageMetrics';

const FOOTER_Y = CONTENT_BOTTOM + 14;

const measureBoxes = boxes =>
  boxes.reduce((sum, box) => sum + (box.marginTop ?? 0) + box.height, 0);

const belongsToGroup = (box, group) =>
  (box.keepWithPrevious || group.at(-1).keepWithNext) &&
  measureBoxes([...group, box]) <= CONTENT_BOTTOM - MARGIN;

/** Yields the lists of boxes that belong on one page, such as a heading and a first row. */
function* groupBoxes(blocks, fonts) {
  let group = [];
  for (const block of blocks) {
    for (const box of layOutBlock(block, fonts)) {
      if (group.length > 0 && !belongsToGroup(box, group)) {
        yield group;
        group = [];
      }
      group.push(box);
    }
  }
  yield group;
}

const createPage = () => ({
  shapes: [],
  anchors: [],
  boxCount: 0,
  bottom: MARGIN,
});

const appendBox = (page, box) => {
  const top =
    page.bottom === MARGIN ? MARGIN : page.bottom + (box.marginTop ?? 0);
  page.shapes.push(...moveShapes(box.shapes, top));
  page.bottom = top + box.height;
  page.boxCount += 1;
  if (box.anchor) {
    page.anchors.push(box.anchor);
  }
};

/** Yields each page of `blocks` as soon as it is full, so that the caller can pause. */
export function* paginateBlocks(blocks, fonts) {
  let page = createPage();
  for (const boxes of groupBoxes(blocks, fonts)) {
    const [firstBox] = boxes;
    if (
      firstBox.startsPage ||
      page.bottom + measureBoxes(boxes) > CONTENT_BOTTOM
    ) {
      yield page;
      page = createPage();
      if (firstBox.header) {
        appendBox(page, firstBox.header);
      }
    }
    for (const box of boxes) {
      appendBox(page, box);
    }
  }
  yield page;
}

/** Approximates the sum of the pages' `boxCount` without measuring any text. */
export const estimateBoxCount = blocks =>
  blocks.reduce(
    (sum, block) => sum + 1 + ((block.rows ?? block.steps)?.length ?? 0),
    0,
  );

/** The shapes of `pages[pageIndex]`, with its footer and with page numbers filled in. */
export const getPageShapes = (pages, pageIndex, {footer, fonts}) => {
  const findPageNumber = anchor =>
    pages.findIndex(page => page.anchors.includes(anchor)) + 1;
  const layOutNote = (text, align) =>
    layOutText({text, style: 'note'}, {...FULL_WIDTH, align}, fonts);
  const footerBox = joinBoxes(
    [
      layOutNote(footer, 0),
      layOutNote(`Page ${pageIndex + 1} of ${pages.length}`, 1),
    ],
    5,
  );

  return [
    ...pages[pageIndex].shapes.map(shape =>
      shape.anchor
        ? {...shape, text: String(findPageNumber(shape.anchor))}
        : shape,
    ),
    createRule(FULL_WIDTH, FOOTER_Y),
    ...moveShapes(footerBox.shapes, FOOTER_Y),
  ];
};
