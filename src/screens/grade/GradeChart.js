import AppText from '../../components/AppText';
import Card from '../../components/Card';
import LineChart from '../../components/LineChart';
import {MAX_SCORE} from '../../domain/grade/calculateGrade';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetRecentGradesQuery} from '../../store/gradeQueries';

const CHARTED_GRADE_COUNT = 30;

const GradeChart = () => {
  const now = useNow();
  const {data: recentGrades = []} =
    useGetRecentGradesQuery(CHARTED_GRADE_COUNT);
  const grades = [...recentGrades].reverse();

  if (grades.length < 2) {
    return (
      <Card>
        <AppText color="textMuted">
          This is your first grade. Later ones will be charted here.
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="bodyStrong">{`Your last ${grades.length} grades`}</AppText>
      <LineChart
        summary={`Scores, oldest first: ${grades.map(grade => grade.score).join(', ')}`}
        series={[
          {
            color: 'primary',
            points: grades.map((grade, index) => ({x: index, y: grade.score})),
          },
        ]}
        yTicks={[MAX_SCORE, MAX_SCORE / 2, 0]}
        xLabels={[formatDateTime(grades[0].at, now), 'Latest']}
      />
    </Card>
  );
};

export default GradeChart;
