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

const RSSI_TICKS = [-20, -45, -70, -95];

const describeLine = ({label, points}) => {
  const levels = points.map(point => point.y);
  return `${label}: latest ${formatRssi(levels.at(-1))}, weakest ${formatRssi(Math.min(...levels))}, strongest ${formatRssi(Math.max(...levels))}`;
};

const buildTimeLabels = (lines, now) => {
  const times = lines.flatMap(({points}) => points.map(point => point.x));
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
  const {currentData: histories, isError} = useGetRecentSignalHistoriesQuery({
    bssids: series.map(({bssid}) => bssid),
    durationMs,
  });
  const lines = (histories ?? [])
    .map((history, index) => ({
      ...series[index],
      points: history.map(({seenAt, rssi}) => ({x: seenAt, y: rssi})),
    }))
    .filter(({points}) => points.length > 0);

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
          yTicks={RSSI_TICKS}
          xLabels={buildTimeLabels(lines, now)}
        />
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
