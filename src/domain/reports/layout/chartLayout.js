import {CONGESTION_LEVELS} from '../../wifi/congestionLabels';
import {
  createRule,
  createSpacer,
  FULL_WIDTH,
  joinBoxes,
  layOutText,
  moveShapes,
  stackBoxes,
} from './boxes';
import {CONTENT_WIDTH, MARGIN, TEXT_STYLES} from './pageMetrics';

const LABEL_HEIGHT = TEXT_STYLES.label.lineHeight;
const MAX_BAR_HEIGHT = 70;
const MAX_HEIGHT_PER_NETWORK = 12;
const BAR_WIDTH_RATIO = 0.64;
const LEGEND_ENTRY_WIDTH = 98;
const SWATCH_SIZE = 7;

const layOutBar = (
  {channel, totalCount, congestion},
  {x, width, axisY, heightPerNetwork},
  fonts,
) => {
  const {tone} = CONGESTION_LEVELS[congestion];
  const height = totalCount * heightPerNetwork;
  const layOutLabel = (value, style, y) =>
    moveShapes(
      layOutText({text: String(value), style}, {x, width, align: 0.5}, fonts)
        .shapes,
      y,
    );
  const channelLabel = layOutLabel(channel, 'note', axisY + 2);
  if (totalCount === 0) {
    return channelLabel;
  }
  return [
    {
      type: 'rectangle',
      x: x + (width * (1 - BAR_WIDTH_RATIO)) / 2,
      y: axisY - height,
      width: width * BAR_WIDTH_RATIO,
      height,
      tone,
      isSolid: true,
    },
    ...layOutLabel(totalCount, 'label', axisY - height - LABEL_HEIGHT),
    ...channelLabel,
  ];
};

const layOutLegend = fonts => {
  const levels = Object.values(CONGESTION_LEVELS);
  const layOutNote = (text, x) =>
    layOutText({text, style: 'note'}, {...FULL_WIDTH, x}, fonts);
  const entries = levels.map(({label, tone}, index) => {
    const x =
      MARGIN + CONTENT_WIDTH - (levels.length - index) * LEGEND_ENTRY_WIDTH;
    const {height, shapes} = layOutNote(
      `${label} congestion`,
      x + 1.5 * SWATCH_SIZE,
    );
    const swatch = {
      type: 'rectangle',
      x,
      y: (height - SWATCH_SIZE) / 2,
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      tone,
      isSolid: true,
    };
    return {height, shapes: [swatch, ...shapes]};
  });
  return joinBoxes([layOutNote('Networks per channel', MARGIN), ...entries]);
};

export const layOutChannelChart = ({bars}, fonts) => {
  const width = CONTENT_WIDTH / bars.length;
  const maxCount = Math.max(...bars.map(bar => bar.totalCount));
  const heightPerNetwork = Math.min(
    MAX_HEIGHT_PER_NETWORK,
    MAX_BAR_HEIGHT / maxCount,
  );
  const axisY = LABEL_HEIGHT + maxCount * heightPerNetwork;
  const plot = {
    height: axisY + LABEL_HEIGHT,
    shapes: [
      ...bars.flatMap((bar, index) =>
        layOutBar(
          bar,
          {x: MARGIN + index * width, width, axisY, heightPerNetwork},
          fonts,
        ),
      ),
      createRule(FULL_WIDTH, axisY, 'outline'),
    ],
  };
  return [
    {...stackBoxes([plot, createSpacer(8), layOutLegend(fonts)]), marginTop: 6},
  ];
};
