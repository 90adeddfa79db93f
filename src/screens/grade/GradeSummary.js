import {StyleSheet, useWindowDimensions, View} from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {SPACING} from '../../theme/metrics';
import GradeDial from './GradeDial';

const NARROW_SCREEN_WIDTH = 360;

const describeGradeContext = (grade, now) =>
  [
    grade.isPartial && 'Partial',
    grade.ssid && escapeUntrustedText(grade.ssid),
    `graded ${formatAge(grade.checkedAt, now)}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** The dial beside the verdict, on the header. `children` follow the verdict. */
const GradeSummary = ({grade, isRunning, onDialPress, children}) => {
  const now = useNow();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const emptyCaption = isRunning
    ? 'Working out your grade'
    : 'No grade yet – tap Run grade';
  const dial = <GradeDial grade={grade} size={isNarrow ? 116 : 132} />;

  return (
    <View style={[styles.row, {columnGap: isNarrow ? SPACING.lg : SPACING.xl}]}>
      {onDialPress ? <Touchable onPress={onDialPress}>{dial}</Touchable> : dial}
      <View style={styles.column}>
        <View style={styles.text}>
          <AppText variant="title" color="onHeader">
            {grade?.verdict ?? 'How safe are you?'}
          </AppText>
          <AppText variant="secondary" color="onHeaderMuted">
            {grade ? describeGradeContext(grade, now) : emptyCaption}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1, gap: SPACING.md},
  text: {gap: 2},
});

export default GradeSummary;
