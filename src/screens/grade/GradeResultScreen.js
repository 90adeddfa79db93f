import AppHeader from '../../components/AppHeader';
import HeaderExtension from '../../components/HeaderExtension';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {useGetCurrentGradeQuery} from '../../store/gradeQueries';
import {useLiveState} from '../../store/liveSlice';
import GradeChart from './GradeChart';
import GradeCoverage from './GradeCoverage';
import GradeProgress from './GradeProgress';
import GradeSummary from './GradeSummary';
import RunGradeButton from './RunGradeButton';
import ScoreBreakdown from './ScoreBreakdown';
import TopFindings from './TopFindings';

const GradeResultScreen = ({navigation}) => {
  const gradeQuery = useGetCurrentGradeQuery();
  const progress = useLiveState('grade');

  return (
    <Screen>
      <AppHeader title="Your grade" />
      <QueryView query={gradeQuery} missingTitle="This grade was deleted">
        {grade => (
          <ScrollContent>
            <HeaderExtension>
              <GradeSummary grade={grade}>
                <RunGradeButton label="Run again" />
              </GradeSummary>
            </HeaderExtension>
            {progress && <GradeProgress progress={progress} />}
            <TopFindings grade={grade} />
            {!progress && <GradeCoverage grade={grade} />}
            <SectionHeader title="How the score adds up" />
            <ScoreBreakdown grade={grade} />
            <SectionHeader
              title="Earlier grades"
              actionLabel="See all"
              onAction={() => navigation.navigate('GradeHistory')}
            />
            <GradeChart />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default GradeResultScreen;
