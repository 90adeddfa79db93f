import AppText from '../../components/AppText';
import Card from '../../components/Card';
import LineChart from '../../components/LineChart';
import {formatTimeWithSeconds} from '../../domain/time/timeFormat';
import {formatRssi} from '../../domain/wifi/wifiLabels';

// A fixed axis, so that the line rises and falls as the user walks.
const RSSI_TICKS = [-30, -65, -100];

const SignalCard = ({readings, isLive}) => {
  const levels = readings.map(({rssi}) => rssi);
  const hasRange = readings.length > 1;
  const summary = hasRange
    ? `Weakest ${formatRssi(Math.min(...levels))}, strongest ${formatRssi(Math.max(...levels))}.`
    : `One reading of ${formatRssi(levels[0])}.`;
  const points = readings.map(({seenAt, rssi}) => ({x: seenAt, y: rssi}));

  return (
    <Card>
      <AppText variant="bodyStrong">Signal, dBm</AppText>
      <LineChart
        summary={`Signal history. ${summary}`}
        series={[{color: 'primary', points}]}
        yTicks={RSSI_TICKS}
        xLabels={[
          hasRange ? formatTimeWithSeconds(readings[0].seenAt) : '',
          isLive ? 'Now' : formatTimeWithSeconds(readings.at(-1).seenAt),
        ]}
      />
      <AppText variant="secondary" color="textMuted">
        {isLive ? 'The line rises as you get closer.' : summary}
      </AppText>
    </Card>
  );
};

export default SignalCard;
