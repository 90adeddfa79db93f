import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import AppText from '../../components/AppText';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatRssi} from '../../domain/wifi/wifiLabels';
import {usePalette} from '../../theme/ThemeProvider';

const WIDTH = 240;
const HEIGHT = 182;
const CENTER = WIDTH / 2;
const INNER_RADIUS = 96;
const OUTER_RADIUS = 115;
const SEGMENT_COUNT = 31;
const SWEEP_RADIANS = (4 * Math.PI) / 3;

const SEGMENTS = Array.from({length: SEGMENT_COUNT}, (_, index) => {
  const angle = (index / (SEGMENT_COUNT - 1) - 0.5) * SWEEP_RADIANS;
  return {
    x1: CENTER + INNER_RADIUS * Math.sin(angle),
    y1: CENTER - INNER_RADIUS * Math.cos(angle),
    x2: CENTER + OUTER_RADIUS * Math.sin(angle),
    y2: CENTER - OUTER_RADIUS * Math.cos(angle),
  };
});

/** `signal` comes from `summarizeSignal`, and is null before the first reading. */
const SignalMeter = ({signal}) => {
  const palette = usePalette();
  const isLive = signal !== null && signal.trend !== 'stale';
  const activeSegmentCount = Math.round(
    (signal?.fraction ?? 0) * SEGMENT_COUNT,
  );
  const activeColor = isLive ? palette.severityHigh : palette.outline;

  return (
    <View
      accessible
      role="img"
      aria-label={signal ? `Signal ${formatRssi(signal.rssi)}` : 'No signal'}
      style={styles.meter}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {SEGMENTS.map((segment, index) => (
          <Line
            key={index}
            {...segment}
            stroke={index < activeSegmentCount ? activeColor : palette.border}
            strokeWidth={7}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <AppText
        color={isLive ? 'text' : 'textMuted'}
        allowFontScaling={false}
        style={styles.level}>
        {signal ? formatNumber(signal.rssi) : '–'}
      </AppText>
      <AppText color="textMuted" allowFontScaling={false}>
        {isLive ? `dBm · ${signal.proximity}` : 'dBm'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {
    width: WIDTH,
    minHeight: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: 72,
  },
  level: {fontSize: 60, lineHeight: 68, fontWeight: '500'},
});

export default SignalMeter;
