import AppHeader from '../../components/AppHeader';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useGetCurrentGradeQuery} from '../../store/gradeQueries';
import {useLiveState} from '../../store/liveSlice';
import AlarmStatusCard from '../evilTwin/AlarmStatusCard';
import GradeProgress from '../grade/GradeProgress';
import GradeSummary from '../grade/GradeSummary';
import RunGradeButton from '../grade/RunGradeButton';
import TopFindings from '../grade/TopFindings';
import WatchStatusCard from '../monitors/WatchStatusCard';
import GradeIntroduction from './GradeIntroduction';
import HardwareChips from './HardwareChips';
import ToolShortcuts from './ToolShortcuts';

const listSkippedChecks = grade =>
  [...new Set(grade.skippedChecks.map(check => check.name))].join(' · ');

const HomeScreen = ({navigation}) => {
  const gradeQuery = useGetCurrentGradeQuery();
  const progress = useLiveState('grade');

  const openResult = () => navigation.navigate('GradeResult');
  const openResultIfFocused = () => {
    if (navigation.isFocused()) {
      openResult();
    }
  };

  return (
    <Screen>
      <AppHeader
        title="Picket"
        actions={[
          {
            icon: 'cog-outline',
            label: 'Settings',
            onPress: () => navigation.navigate('Settings'),
          },
        ]}
      />
      <QueryView query={gradeQuery}>
        {grade => (
          <ScrollContent>
            <HeaderExtension>
              <GradeSummary
                grade={grade}
                isRunning={progress !== null}
                onDialPress={grade && openResult}>
                <RunGradeButton
                  label="Run grade"
                  onGraded={openResultIfFocused}
                />
              </GradeSummary>
              <HardwareChips />
            </HeaderExtension>
            {progress && <GradeProgress progress={progress} />}
            {!progress && grade?.isPartial && (
              <Notice
                icon="progress-alert"
                title="This grade is partial"
                message={`Not checked: ${listSkippedChecks(grade)}`}
                onPress={openResult}
              />
            )}
            <TopFindings grade={grade} />
            {!progress && !grade && <GradeIntroduction />}
            <AlarmStatusCard />
            <WatchStatusCard />
            {!grade && (
              <Footnote icon="lock-outline" isCentered>
                No account. Your scans stay on this phone.
              </Footnote>
            )}
            <ToolShortcuts />
            {grade && (
              <RowGroup>
                <ListRow
                  icon="chart-line"
                  title="Your grade, explained"
                  subtitle="What was checked, and earlier grades"
                  hasChevron
                  onPress={openResult}
                />
              </RowGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default HomeScreen;
