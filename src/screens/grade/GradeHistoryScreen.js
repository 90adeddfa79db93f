import AppHeader from '../../components/AppHeader';
import Badge from '../../components/Badge';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentGradesQuery} from '../../store/gradeQueries';

const describeOrigin = ({cause, ssid}) => {
  if (cause === 'findings_changed') {
    return 'findings changed';
  }
  return ssid ? `run on ${escapeUntrustedText(ssid)}` : 'run by you';
};

const GradeHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const gradesQuery = useGetRecentGradesQuery(limit);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this grade?'},
    ({grades}, id) => grades.deleteGrade(id),
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {
      title: 'Delete all grades?',
      message: 'This includes your current grade. Your findings stay.',
    },
    async ({grades}) => {
      await grades.deleteAllGrades();
      navigation.popToTop();
    },
  );

  // Deleting only the current grade would leave one that disagrees with the findings.
  const renderRow = (grade, isCurrent) => (
    <ListRow
      icon={`alpha-${grade.letter.toLowerCase()}-circle-outline`}
      title={`Grade ${grade.letter} · ${grade.score}`}
      titleBadge={
        grade.skippedChecks.length > 0 && (
          <Badge tone="medium" label="Partial" />
        )
      }
      subtitle={`${formatDateTime(grade.at, now)} · ${describeOrigin(grade)}`}
      trailing={isCurrent && <Badge tone="primary" label="Current" />}
      control={
        !isCurrent && (
          <DeleteButton
            label="Delete grade"
            onPress={() => confirmDelete(grade.id)}
          />
        )
      }
    />
  );

  return (
    <Screen>
      <AppHeader
        title="Grade history"
        actions={[
          {
            icon: 'delete-sweep-outline',
            label: 'Delete all grades',
            onPress: confirmDeleteAll,
          },
        ]}
      />
      <QueryView query={gradesQuery}>
        {grades => (
          <CardList
            items={grades}
            renderRow={grade => renderRow(grade, grade === grades[0])}
            onEndReached={() => raiseLimit(grades.length)}
          />
        )}
      </QueryView>
      {deleteDialog}
      {deleteAllDialog}
    </Screen>
  );
};

export default GradeHistoryScreen;
