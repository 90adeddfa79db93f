import {
  createRule,
  createSpacer,
  FULL_WIDTH,
  indentBounds,
  joinBoxes,
  layOutCell,
  layOutText,
  stackBoxes,
} from './boxes';
import {layOutChannelChart} from './chartLayout';
import {layOutCover, layOutTiles} from './coverLayout';
import {layOutEvidence, layOutSteps, layOutTable} from './tableLayout';

const BADGE_GAP = 7;

const layOutHeading = ({text, anchor}, fonts) => {
  const title = layOutText({text, style: 'heading'}, FULL_WIDTH, fonts);
  const rule = {height: 4, shapes: [createRule(FULL_WIDTH, 3, 'header')]};
  return [
    {...stackBoxes([title, rule]), anchor, marginTop: 28, keepWithNext: true},
  ];
};

const layOutSubheading = ({text, note}, fonts) => {
  const spans = [
    {text, style: 'subheading'},
    note && {text: note, style: 'note'},
  ];
  return [
    {
      ...layOutCell(spans, FULL_WIDTH, fonts),
      marginTop: 14,
      keepWithNext: true,
    },
  ];
};

// Body text introduces what follows it, and a note comments on what precedes it.
const layOutParagraph = ({text, style}, fonts) => [
  {
    ...layOutText({text, style}, FULL_WIDTH, fonts),
    marginTop: 8,
    keepWithNext: style === 'body',
    keepWithPrevious: style === 'note',
  },
];

const layOutFinding = ({badge, title, note, detail}, fonts) => {
  const badgeBox = joinBoxes([layOutCell(badge, FULL_WIDTH, fonts)], 1.5);
  const [badgeBackground] = badgeBox.shapes;
  const titleBounds = indentBounds(
    FULL_WIDTH,
    badgeBackground.width + BADGE_GAP,
  );
  const box = stackBoxes([
    joinBoxes([
      badgeBox,
      layOutText({text: title, style: 'subheading'}, titleBounds, fonts),
    ]),
    joinBoxes([layOutText({text: note, style: 'note'}, FULL_WIDTH, fonts)], 3),
    layOutText({text: detail, style: 'body'}, FULL_WIDTH, fonts),
  ]);
  return [{...box, marginTop: 16, keepWithNext: true}];
};

const BLOCK_LAYOUTS = {
  channelChart: layOutChannelChart,
  cover: layOutCover,
  evidence: layOutEvidence,
  finding: layOutFinding,
  heading: layOutHeading,
  pageBreak: () => [{...createSpacer(0), startsPage: true}],
  paragraph: layOutParagraph,
  steps: layOutSteps,
  subheading: layOutSubheading,
  table: layOutTable,
  tiles: layOutTiles,
};

/** @returns {Iterable<import('./boxes').Box>} */
export const layOutBlock = (block, fonts) =>
  BLOCK_LAYOUTS[block.type](block, fonts);
