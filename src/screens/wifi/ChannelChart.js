import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Line, Rect, Text} from 'react-native-svg';

import {
  CONGESTION_LEVELS,
  summarizeLoads,
} from '../../domain/wifi/congestionLabels';
import {usePalette} from '../../theme/ThemeProvider';
import {TONES} from '../../theme/tones';
import {buildCountTicks, selectLabelledChannels} from './channelChartLayout';

const PLOT_HEIGHT = 150;
const PLOT_INSET = 8;
const X_AXIS_HEIGHT = 22;
const Y_AXIS_WIDTH = 25;
const MARKER_HEIGHT = 18;
const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.72;
const MIN_BAR_HEIGHT = 3;
const OVERLAP_OPACITY = 0.28;
const FONT_SIZE = 11;
const MAX_TEXT_SCALE = 1.75;

const ChartText = props => (
  <Text fontSize={FONT_SIZE} textAnchor="middle" {...props} />
);

const countMarkers = load =>
  Number(load.isOwn) + Number(load.suspectNames.length > 0);

/** `loads` is a list of `ChannelLoad` with `isOwn` and `suspectNames`. */
const ChannelChart = ({loads}) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system's font scale.
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const fontSize = FONT_SIZE * textScale;
  const xAxisHeight = X_AXIS_HEIGHT * textScale;
  const yAxisWidth = Y_AXIS_WIDTH * textScale;
  const plotInset = PLOT_INSET * textScale;
  const markerHeight = MARKER_HEIGHT * textScale;

  const ticks = buildCountTicks(
    Math.max(...loads.map(load => load.totalCount)),
  );
  const getHeight = count => (count / ticks.at(-1)) * PLOT_HEIGHT;
  // The tallest bar may need room above the plot for its markers.
  const baselineY = Math.max(
    PLOT_HEIGHT + markerHeight / 2,
    ...loads.map(
      load => getHeight(load.totalCount) + countMarkers(load) * markerHeight,
    ),
  );
  const slotWidth =
    Math.max(0, width - yAxisWidth - 2 * plotInset) / loads.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const labelledChannels = selectLabelledChannels(loads, slotWidth / textScale);

  const renderTick = tick => {
    const y = baselineY - getHeight(tick);
    return (
      <G key={tick}>
        <Line
          x1={yAxisWidth}
          x2={width}
          y1={y}
          y2={y}
          stroke={palette.border}
        />
        <ChartText
          x={yAxisWidth - 6}
          y={y + fontSize / 3}
          fontSize={fontSize}
          textAnchor="end"
          fill={palette.textMuted}>
          {String(tick)}
        </ChartText>
      </G>
    );
  };

  const renderMarkers = (load, x, y) => (
    <G transform={`translate(${x} ${y}) scale(${textScale})`}>
      {load.suspectNames.length > 0 && (
        <G>
          <Circle cy={-10} r={7} fill={palette.severityHigh} />
          <ChartText y={-6} fontWeight="700" fill={palette.surface}>
            !
          </ChartText>
        </G>
      )}
      {load.isOwn && (
        <ChartText
          y={12 - countMarkers(load) * MARKER_HEIGHT}
          fontWeight="700"
          fill={palette.text}>
          You
        </ChartText>
      )}
    </G>
  );

  const renderChannel = (load, index) => {
    const x = yAxisWidth + plotInset + (index + 0.5) * slotWidth;
    const topY = baselineY - getHeight(load.totalCount);
    const {foreground} = TONES[CONGESTION_LEVELS[load.congestion].tone];
    const buildBarProps = count => {
      const height = Math.max(MIN_BAR_HEIGHT, getHeight(count));
      return {
        x: x - barWidth / 2,
        y: baselineY - height,
        width: barWidth,
        height,
        rx: barWidth / 3,
        fill: palette[foreground],
      };
    };

    return (
      <G key={load.channel}>
        {load.totalCount > load.directCount && (
          <Rect {...buildBarProps(load.totalCount)} opacity={OVERLAP_OPACITY} />
        )}
        {load.directCount > 0 && <Rect {...buildBarProps(load.directCount)} />}
        {renderMarkers(load, x, topY)}
        {labelledChannels.includes(load.channel) && (
          <ChartText
            x={x}
            y={baselineY + xAxisHeight - 4}
            fontSize={fontSize}
            fontWeight={load.isOwn ? '700' : '400'}
            fill={load.isOwn ? palette.text : palette.textMuted}>
            {String(load.channel)}
          </ChartText>
        )}
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summarizeLoads(loads)}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={baselineY + xAxisHeight}>
        {ticks.map(renderTick)}
        {loads.map(renderChannel)}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({chart: {overflow: 'hidden'}});

export default ChannelChart;
