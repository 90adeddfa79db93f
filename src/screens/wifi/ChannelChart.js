import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Rect, Text} from 'react-native-svg';

import {
  CONGESTION_LEVELS,
  describeChannelLoad,
} from '../../domain/wifi/congestionLabels';
import {usePalette} from '../../theme/ThemeProvider';
import {TONES} from '../../theme/tones';
import {buildCountTicks, selectLabelledChannels} from './channelChartLayout';

const PLOT_HEIGHT = 150;
const PLOT_INSET = 6;
const X_AXIS_HEIGHT = 22;
const Y_AXIS_WIDTH = 25;
const MARKER_HEIGHT = 18;
const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.72;
const MIN_BAR_HEIGHT = 3;
const OVERLAP_OPACITY = 0.28;

const ChartText = props => (
  <Text fontSize={11} textAnchor="middle" {...props} />
);

const summarizeLoads = loads =>
  loads
    .filter(load => load.directCount > 0)
    .map(
      load =>
        `Channel ${load.channel}: ${describeChannelLoad(load)}, ${load.congestion} congestion`,
    )
    .join('. ');

const countMarkers = load =>
  Number(load.isOwn) + Number(load.rogueNames.length > 0);

/** `loads` is a list of `ChannelLoad` with `isOwn` and `rogueNames`. */
const ChannelChart = ({loads}) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const ticks = buildCountTicks(
    Math.max(...loads.map(load => load.totalCount)),
  );
  const getHeight = count => (count / ticks.at(-1)) * PLOT_HEIGHT;
  // The tallest bar may need room above the plot for its markers.
  const baselineY = Math.max(
    PLOT_HEIGHT + MARKER_HEIGHT / 2,
    ...loads.map(
      load => getHeight(load.totalCount) + countMarkers(load) * MARKER_HEIGHT,
    ),
  );
  const slotWidth =
    Math.max(0, width - Y_AXIS_WIDTH - 2 * PLOT_INSET) / loads.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const labelledChannels = selectLabelledChannels(loads, slotWidth);

  const renderTick = tick => {
    const y = baselineY - getHeight(tick);
    return (
      <G key={tick}>
        <Line
          x1={Y_AXIS_WIDTH}
          x2={width}
          y1={y}
          y2={y}
          stroke={palette.border}
        />
        <ChartText
          x={Y_AXIS_WIDTH - 6}
          y={y + 4}
          textAnchor="end"
          fill={palette.textMuted}>
          {String(tick)}
        </ChartText>
      </G>
    );
  };

  const renderChannel = (load, index) => {
    const x = Y_AXIS_WIDTH + PLOT_INSET + (index + 0.5) * slotWidth;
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
        {load.rogueNames.length > 0 && (
          <G>
            <Circle cx={x} cy={topY - 10} r={7} fill={palette.severityHigh} />
            <ChartText
              x={x}
              y={topY - 6}
              fontWeight="700"
              fill={palette.surface}>
              !
            </ChartText>
          </G>
        )}
        {load.isOwn && (
          <ChartText
            x={x}
            y={topY + 12 - countMarkers(load) * MARKER_HEIGHT}
            fontWeight="700"
            fill={palette.text}>
            You
          </ChartText>
        )}
        {labelledChannels.includes(load.channel) && (
          <ChartText
            x={x}
            y={baselineY + X_AXIS_HEIGHT - 4}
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
      <Svg width={width} height={baselineY + X_AXIS_HEIGHT}>
        {ticks.map(renderTick)}
        {loads.map(renderChannel)}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({chart: {overflow: 'hidden'}});

export default ChannelChart;
