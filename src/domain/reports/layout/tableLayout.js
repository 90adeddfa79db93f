import {
  addBackground,
  createRule,
  createSpacer,
  FULL_WIDTH,
  indentBounds,
  joinBoxes,
  layOutCell,
  stackBoxes,
} from './boxes';
import {CONTENT_WIDTH, MARGIN} from './pageMetrics';

const MIN_LEADING_ROW_COUNT = 3;
const CELL_PADDING = 6;
const STEPS_PADDING = 11;
const STEP_NUMBER_WIDTH = 16;

/** The bounds of each column's content. `shares` are percentages of the width. */
const getColumns = shares => {
  let x = MARGIN;
  return shares.map(share => {
    const width = (CONTENT_WIDTH * share) / 100;
    const column = {x: x + CELL_PADDING, width: width - 2 * CELL_PADDING};
    x += width;
    return column;
  });
};

const layOutRow = (cells, {columns, padding}, fonts) =>
  joinBoxes(
    cells.map((cell, index) => layOutCell(cell, columns[index], fonts)),
    padding,
  );

const addRuleBelow = box => ({
  ...box,
  shapes: [...box.shapes, createRule(FULL_WIDTH, box.height)],
});

// A generator, so that a long table is measured one page at a time.
export function* layOutTable(table, fonts) {
  const {titles, shares, rows, name, buildCells = cells => cells} = table;
  const grid = {columns: getColumns(shares), padding: 4};
  const titleCells = titles.map(text => ({text, style: 'label'}));
  const header = addBackground(layOutRow(titleCells, grid, fonts), {
    ...FULL_WIDTH,
    color: 'surfaceMuted',
  });
  const caption = name && {text: `${name}, continued`, style: 'note'};
  const repeatedHeader = stackBoxes([
    layOutCell(caption, FULL_WIDTH, fonts),
    createSpacer(2),
    header,
  ]);

  yield {...header, marginTop: 8};
  for (const [index, row] of rows.entries()) {
    yield {
      ...addRuleBelow(layOutRow(buildCells(row), grid, fonts)),
      header: repeatedHeader,
      keepWithPrevious: index < MIN_LEADING_ROW_COUNT,
    };
  }
}

export const layOutEvidence = ({rows}, fonts) => {
  const grid = {columns: getColumns([32, 68]), padding: 2.5};
  return rows.map((cells, index) => ({
    ...addRuleBelow(layOutRow(cells, grid, fonts)),
    marginTop: index === 0 ? 4 : 0,
    keepWithPrevious: true,
  }));
};

export const layOutSteps = ({title, steps}, fonts) => {
  const bounds = {
    x: MARGIN + STEPS_PADDING,
    width: CONTENT_WIDTH - 2 * STEPS_PADDING,
  };
  const columns = [bounds, indentBounds(bounds, STEP_NUMBER_WIDTH)];
  const formatAccent = text => ({text, style: 'cellStrong', color: 'primary'});
  const boxes = [
    stackBoxes([
      createSpacer(8),
      layOutCell(formatAccent(title), bounds, fonts),
      createSpacer(2),
    ]),
    ...steps.map((step, index) =>
      layOutRow(
        [formatAccent(String(index + 1)), step],
        {columns, padding: 1},
        fonts,
      ),
    ),
    createSpacer(8),
  ];
  return boxes.map((box, index) => ({
    ...addBackground(box, {...FULL_WIDTH, color: 'primaryTint'}),
    marginTop: index === 0 ? 8 : 0,
    keepWithPrevious: true,
  }));
};
