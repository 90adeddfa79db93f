import {MAX_SCORE} from '../../grade/calculateGrade';
import {
  addBackground,
  createSpacer,
  FULL_WIDTH,
  indentBounds,
  joinBoxes,
  layOutCell,
  layOutText,
  moveShapes,
  stackBoxes,
} from './boxes';
import {CONTENT_WIDTH, MARGIN, PAGE_WIDTH} from './pageMetrics';

const DIAL_SIZE = 100;
const DIAL_HEIGHT = 92;
const DIAL_RADIUS = 45;
const DIAL_GAP = 22;
const LETTER_Y = 27;
const SCORE_Y = 76;
// The dial is a 270° arc, open at the bottom.
const DIAL_START_RADIANS = 0.75 * Math.PI;
const DIAL_SWEEP_RADIANS = 1.5 * Math.PI;
const TILE_GAP = 10;
const TILE_PADDING = 12;

const getDialPoint = radians =>
  [Math.cos(radians), Math.sin(radians)]
    .map(ratio => (DIAL_SIZE / 2 + DIAL_RADIUS * ratio).toFixed(2))
    .join(' ');

const createArc = (fraction, color) => {
  const sweepRadians = fraction * DIAL_SWEEP_RADIANS;
  const start = getDialPoint(DIAL_START_RADIANS);
  const end = getDialPoint(DIAL_START_RADIANS + sweepRadians);
  const largeArcFlag = Number(sweepRadians > Math.PI);
  return {
    type: 'path',
    path: `M ${start} A ${DIAL_RADIUS} ${DIAL_RADIUS} 0 ${largeArcFlag} 1 ${end}`,
    x: MARGIN,
    y: 0,
    strokeWidth: 9,
    color,
  };
};

const layOutDial = (grade, fonts) => {
  const bounds = {x: MARGIN, width: DIAL_SIZE, align: 0.5};
  const letter = {text: grade?.letter ?? '–', style: 'letter'};
  const score = grade && {
    text: `${grade.score} / ${MAX_SCORE}`,
    color: 'onHeaderMuted',
  };
  return {
    height: DIAL_HEIGHT,
    shapes: [
      createArc(1, 'primary'),
      ...(grade?.score > 0
        ? [createArc(grade.score / MAX_SCORE, 'headerAccent')]
        : []),
      ...moveShapes(layOutCell(letter, bounds, fonts).shapes, LETTER_Y),
      ...moveShapes(layOutCell(score, bounds, fonts).shapes, SCORE_Y),
    ],
  };
};

const layOutVerdict = ({grade, basis}, fonts) => {
  const bounds = indentBounds(FULL_WIDTH, DIAL_SIZE + DIAL_GAP);
  const spans = [
    {text: grade?.verdict ?? 'No grade', style: 'heading', color: 'onHeader'},
    {text: basis, style: 'body', color: 'onHeaderMuted'},
    grade?.isPartial && {
      badge: 'Partial: see “What was not checked”',
      tone: 'medium',
    },
  ];
  const verdict = stackBoxes(
    spans
      .filter(Boolean)
      .map(span => joinBoxes([layOutCell(span, bounds, fonts)], 2.5)),
  );
  return joinBoxes([verdict], Math.max(0, (DIAL_HEIGHT - verdict.height) / 2));
};

export const layOutCover = (cover, fonts) => {
  const layOutLine = (text, style, color) =>
    layOutText({text, style, color}, FULL_WIDTH, fonts);
  const box = stackBoxes([
    layOutLine('PICKET SECURITY REPORT', 'cellStrong', 'headerAccent'),
    createSpacer(4),
    layOutLine(cover.title, 'title', 'onHeader'),
    layOutLine(cover.period, 'lead', 'onHeaderMuted'),
    createSpacer(16),
    joinBoxes([layOutDial(cover.grade, fonts), layOutVerdict(cover, fonts)]),
    createSpacer(18),
  ]);
  // The background extends over the margins to the edges of the page.
  const fill = {
    x: 0,
    y: -MARGIN,
    width: PAGE_WIDTH,
    height: box.height + MARGIN,
  };
  return [addBackground(box, {...fill, color: 'header'})];
};

export const layOutTiles = ({tiles}, fonts) => {
  const width = (CONTENT_WIDTH + TILE_GAP) / tiles.length - TILE_GAP;
  const boxes = tiles.map(({value, label, tone}, index) => {
    const x = MARGIN + index * (width + TILE_GAP);
    const content = layOutCell(
      [{text: value, style: 'title', tone}, label],
      {x: x + TILE_PADDING, width: width - 2 * TILE_PADDING},
      fonts,
    );
    return addBackground(joinBoxes([content], 7), {x, width, tone, radius: 8});
  });
  return [{...joinBoxes(boxes), marginTop: 16}];
};
