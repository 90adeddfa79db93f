import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline} from 'react-native-svg';

import {formatNumber} from '../domain/text/numberFormat';
import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';

const CHART_HEIGHT = 104;
// Half a label's line height, so that labels line up with their grid lines.
const PLOT_INSET = 8;

const AxisLabels = ({labels, style}) => (
  <View style={[styles.axis, style]}>
    {labels.map((label, index) => (
      <AppText key={index} variant="caption" color="textMuted">
        {label}
      </AppText>
    ))}
  </View>
);

/**
 * @param {object} props
 * @param {string} props.summary The chart in words, for screen readers.
 * @param {{color: string, points: {x: number, y: number}[]}[]} props.series `color` is a palette key.
 * @param {number[]} props.yTicks Evenly spaced values from top to bottom. Points are clamped to them.
 * @param {string[]} props.xLabels Spread evenly from the first point to the last.
 */
const LineChart = ({summary, series, yTicks, xLabels}) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const xValues = series.flatMap(({points}) => points.map(point => point.x));
  const minX = Math.min(...xValues);
  const xSpan = Math.max(...xValues) - minX;
  const toPixelX = x =>
    PLOT_INSET +
    (xSpan > 0 ? (x - minX) / xSpan : 1) * (width - 2 * PLOT_INSET);
  const toPixelY = y => {
    const fraction = (yTicks[0] - y) / (yTicks[0] - yTicks.at(-1));
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    return PLOT_INSET + clampedFraction * (CHART_HEIGHT - 2 * PLOT_INSET);
  };

  const renderSeries = ({color, points}, index) => (
    <G key={index}>
      <Polyline
        points={points
          .map(({x, y}) => `${toPixelX(x)},${toPixelY(y)}`)
          .join(' ')}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={toPixelX(points.at(-1).x)}
        cy={toPixelY(points.at(-1).y)}
        r={4}
        fill={palette[color]}
      />
    </G>
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <AxisLabels labels={yTicks.map(formatNumber)} style={styles.yAxis} />
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          {yTicks.map(tick => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={toPixelY(tick)}
              y2={toPixelY(tick)}
              stroke={palette.border}
            />
          ))}
          {series.filter(({points}) => points.length > 0).map(renderSeries)}
        </Svg>
        <AxisLabels labels={xLabels} style={styles.xAxis} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: SPACING.sm},
  plot: {flex: 1},
  axis: {justifyContent: 'space-between'},
  yAxis: {height: CHART_HEIGHT, alignItems: 'flex-end'},
  xAxis: {flexDirection: 'row'},
});

export default LineChart;
