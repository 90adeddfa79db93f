import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {summarizeSignal} from '../../domain/evilTwin/signalTrend';
import {formatAge} from '../../domain/time/timeFormat';
import {SECOND_MS} from '../../domain/time/units';
import {useNow} from '../../hooks/useNow';
import {SPACING} from '../../theme/metrics';
import SignalMeter from './SignalMeter';

const TREND_WORDING = {
  none: {
    icon: 'radar',
    title: 'Not in range',
    hint: 'It may be switched off. Walk to where the alarm sounded.',
  },
  first: {
    icon: 'walk',
    title: 'Start walking',
    hint: 'Take ten steps, then wait for the next reading.',
  },
  stronger: {
    icon: 'trending-up',
    title: 'Getting stronger',
    hint: 'Keep going this way.',
  },
  weaker: {
    icon: 'trending-down',
    title: 'Getting weaker',
    hint: 'Turn back and try another direction.',
  },
  steady: {
    icon: 'trending-neutral',
    title: 'About the same',
    hint: 'Take ten steps, then wait for the next reading.',
  },
  stale: {
    icon: 'radar',
    title: 'No new reading',
    hint: 'It may be out of range or switched off.',
  },
};

const SignalTrendCard = ({readings, isScanning}) => {
  const now = useNow(SECOND_MS);
  const signal = readings.length > 0 ? summarizeSignal(readings, now) : null;
  const {icon, title, hint} = TREND_WORDING[signal?.trend ?? 'none'];
  const readingAge = signal
    ? `Last reading ${formatAge(signal.seenAt, now)}`
    : 'No reading yet';

  return (
    <Card style={styles.card}>
      <SignalMeter signal={signal} />
      <View accessible aria-live="polite">
        <View style={styles.trend}>
          <Icon name={icon} size={26} color="primary" />
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText color="textMuted" isCentered>
          {hint}
        </AppText>
      </View>
      <AppText variant="secondary" color="textMuted" isCentered>
        {isScanning ? `${readingAge} · scanning` : readingAge}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xl},
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: {flexShrink: 1},
});

export default SignalTrendCard;
