import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LineChart from '../../components/LineChart';
import {formatDuration, formatTime} from '../../domain/time/timeFormat';
import {HOUR_MS, MINUTE_MS} from '../../domain/time/units';
import {formatRssi} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useGetRecentSignalHistoriesQuery} from '../../store/wifiQueries';
import {SPACING} from '../../theme/metrics';

const TICK_STEP_DB = 10;
// Keeps the usual jitter of a few dB from filling the chart.
const AXIS_MARGIN_DB = 6;

const buildRssiTicks = points => {
  const levels = points.map(point => point.y);
  const top =
    Math.ceil((Math.max(...levels) + AXIS_MARGIN_DB) / TICK_STEP_DB) *
    TICK_STEP_DB;
  const bottom =
    Math.floor((Math.min(...levels) - AXIS_MARGIN_DB) / TICK_STEP_DB) *
    TICK_STEP_DB;
  return [top, (top + bottom) / 2, bottom];
};

const describeLine = ({label, points}) => {
  const levels = points.map(point => point.y);
  return `${label}: latest ${formatRssi(levels.at(-1))}, weakest ${formatRssi(Math.min(...levels))}, strongest ${formatRssi(Math.max(...levels))}`;
};

const buildTimeLabels = (points, now) => {
  const times = points.map(point => point.x);
  const startTime = Math.min(...times);
  const endTime = Math.max(...times);
  return [
    startTime < endTime ? formatTime(startTime) : '',
    endTime - startTime > 4 * MINUTE_MS
      ? formatTime((startTime + endTime) / 2)
      : '',
    now - endTime < MINUTE_MS ? 'Now' : formatTime(endTime),
  ];
};

/**
 * A card that charts the signal over the last `durationMs`.
 * `series` is a list of `{label, color, bssid}`, where `color` is a palette key.
 */
const SignalChart = ({series, durationMs = HOUR_MS}) => {
  const now = useNow();
  const {data: histories, isError} = useGetRecentSignalHistoriesQuery({
    bssids: series.map(({bssid}) => bssid),
    durationMs,
  });
  const lines = series
    .map((line, index) => ({
      ...line,
      points: (histories?.[index] ?? []).map(({seenAt, rssi}) => ({
        x: seenAt,
        y: rssi,
      })),
    }))
    .filter(({points}) => points.length > 0);
  const allPoints = lines.flatMap(({points}) => points);

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          Signal, dBm
        </AppText>
        {series.length > 1 &&
          series.map(({label, color}, index) => (
            <View key={index} style={styles.legendItem}>
              <Icon name="circle" size={8} color={color} />
              <AppText variant="secondary" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
      </View>
      {lines.length > 0 && (
        <LineChart
          summary={lines.map(describeLine).join('. ')}
          series={lines}
          yTicks={buildRssiTicks(allPoints)}
          xLabels={buildTimeLabels(allPoints, now)}
        />
      )}
      {allPoints.length === 1 && (
        <AppText variant="secondary" color="textMuted">
          One reading so far. Each scan adds another.
        </AppText>
      )}
      {histories && lines.length === 0 && (
        <AppText color="textMuted">
          No readings in the last {formatDuration(durationMs)}.
        </AppText>
      )}
      {isError && (
        <AppText color="textMuted">Couldn’t load the readings.</AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  title: {flexGrow: 1},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});

export default SignalChart;
