import {ActivityIndicator, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {GRADE_CHECKS} from '../../domain/grade/gradeChecks';
import {formatCount} from '../../domain/text/numberFormat';
import {useLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';
import {SPACING} from '../../theme/metrics';
import {usePalette} from '../../theme/ThemeProvider';

const STATUS_BADGES = {
  waiting: {tone: 'neutral', label: 'Next'},
  done: {tone: 'primary', label: 'Done'},
  skipped: {tone: 'medium', label: 'Skipped'},
  cancelled: {tone: 'neutral', label: 'Stopped'},
};

const SweepProgress = () => {
  const sweep = useLiveState('sweep');

  return (
    <View style={styles.sweepProgress}>
      <ProgressBar label="Sweep progress" fraction={sweep?.fraction ?? 0} />
      <AppText variant="secondary" color="textMuted">
        {formatCount(sweep?.hostCount ?? 0, 'device')} so far
      </AppText>
    </View>
  );
};

const CheckProgressRow = ({checkId, status, summary, skippedChecks}) => {
  const palette = usePalette();
  const {icon, name, description} = GRADE_CHECKS[checkId];
  const isRunning = status === 'running';

  return (
    <ListRow
      icon={icon}
      tone={status === 'waiting' ? 'neutral' : 'primary'}
      title={name}
      subtitle={summary ?? skippedChecks?.[0]?.obstacle.title ?? description}
      trailing={
        isRunning ? (
          <ActivityIndicator aria-label="Checking" color={palette.primary} />
        ) : (
          <Badge {...STATUS_BADGES[status]} />
        )
      }>
      {isRunning && checkId === 'sweep' && <SweepProgress />}
    </ListRow>
  );
};

/** The steps of a running grade. `progress` is the live topic "grade". */
const GradeProgress = ({progress}) => {
  const [cancelGrade] = useCommand(({grades}) => grades.cancelGrade());

  return (
    <>
      <SectionHeader
        title="Checking now"
        actionLabel="Cancel"
        onAction={cancelGrade}
      />
      <RowGroup>
        {Object.keys(GRADE_CHECKS).map(checkId => (
          <CheckProgressRow
            key={checkId}
            {...progress[checkId]}
            checkId={checkId}
          />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  sweepProgress: {gap: SPACING.xs, marginTop: SPACING.sm},
});

export default GradeProgress;
