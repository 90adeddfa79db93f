import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';

import {LIVE_BUCKET_MS} from '../../domain/traffic/activityBuckets';
import {describeCounts} from '../../domain/traffic/trafficLabels';
import {useGetTrafficActivityQuery} from '../../store/trafficQueries';
import {createThemedStyles} from '../../theme/createThemedStyles';

const CHART_HEIGHT = 32;
const MIN_BAR_HEIGHT = 4;

const sumCounts = buckets => ({
  connectionCount: buckets.reduce(
    (sum, bucket) => sum + bucket.connectionCount,
    0,
  ),
  flaggedCount: buckets.reduce((sum, bucket) => sum + bucket.flaggedCount, 0),
});

/** New connections over time. A bar that holds a flagged one is amber. */
const ActivityChart = ({sessionId, isRunning}) => {
  const styles = useStyles();
  const {data: buckets = []} = useGetTrafficActivityQuery(sessionId, {
    skip: !useIsFocused(),
    // The chart moves on while no connection arrives.
    pollingInterval: isRunning ? LIVE_BUCKET_MS : 0,
  });
  const maxCount = Math.max(
    1,
    ...buckets.map(bucket => bucket.connectionCount),
  );
  const heightPerConnection = (CHART_HEIGHT - MIN_BAR_HEIGHT) / maxCount;
  const period = isRunning ? 'the last two minutes' : 'this session';

  return (
    <View
      accessible
      role="img"
      aria-label={`Activity in ${period}: ${describeCounts(sumCounts(buckets))}`}
      style={styles.chart}>
      {buckets.map(({connectionCount, flaggedCount}, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            connectionCount > 0 && styles.activeBar,
            flaggedCount > 0 && styles.flaggedBar,
            {height: MIN_BAR_HEIGHT + connectionCount * heightPerConnection},
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: {flex: 1, borderRadius: 3, backgroundColor: palette.headerHighlight},
  activeBar: {backgroundColor: palette.headerAccent},
  flaggedBar: {backgroundColor: palette.headerWarning},
}));

export default ActivityChart;
