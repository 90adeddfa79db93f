import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {
  describeHostCount,
  describeSweepResult,
  getSweepNetworkName,
  getIncompleteSweepObstacle,
} from '../../domain/hosts/sweepLabels';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentSweepsQuery} from '../../store/hostQueries';

const SweepHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const sweepsQuery = useGetRecentSweepsQuery(limit);

  const [deleteDialog, confirmDeleteAll] = useDeletion(
    {
      title: 'Delete all past sweeps?',
      message: 'Your devices, their names and your findings stay.',
    },
    ({sweepHistory}) => sweepHistory.deleteAllSweeps(),
  );
  const deleteAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all past sweeps',
    onPress: confirmDeleteAll,
  };

  const renderRow = sweep => (
    <ListRow
      icon={getIncompleteSweepObstacle(sweep)?.icon ?? 'lan'}
      tone={getIncompleteSweepObstacle(sweep) ? 'medium' : 'primary'}
      title={getSweepNetworkName(sweep, sweepsQuery.data)}
      subtitle={`${formatDateTime(sweep.startedAt, now)} · ${describeHostCount(sweep)}`}
      hasChevron
      onPress={() => navigation.navigate('PastSweep', {scanId: sweep.scanId})}>
      <AppText
        variant="secondary"
        color={sweep.isComplete ? 'textMuted' : 'severityMedium'}>
        {describeSweepResult(sweep)}
      </AppText>
    </ListRow>
  );

  return (
    <Screen>
      <AppHeader
        title="Past sweeps"
        actions={sweepsQuery.data?.length > 0 ? [deleteAction] : []}
      />
      <QueryView query={sweepsQuery}>
        {sweeps => (
          <CardList
            items={sweeps}
            getKey={sweep => sweep.scanId}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon="history"
                title="No sweeps yet"
                message="Each sweep is kept here, with the devices that appeared, left or changed."
              />
            }
            onEndReached={() => raiseLimit(sweeps.length)}
          />
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default SweepHistoryScreen;
