import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {
  formatTarget,
  getExposureVerdict,
} from '../../domain/exposure/exposureLabels';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentExposureResultsQuery} from '../../store/exposureQueries';
import {RESULT_DELETION} from './resultDeletion';

const ExposureHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const resultsQuery = useGetRecentExposureResultsQuery(limit);

  const [deleteDialog, confirmDelete] = useDeletion(
    RESULT_DELETION,
    ({exposure}, id) => exposure.deleteResult(id),
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {...RESULT_DELETION, title: 'Delete all results?'},
    ({exposure}) => exposure.deleteAllResults(),
  );
  const deleteAllAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all results',
    onPress: confirmDeleteAll,
  };

  const renderRow = result => {
    const {icon, tone, headline} = getExposureVerdict(result);
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={headline}
        subtitle={`${formatTarget(result)}\n${formatDateTime(result.checkedAt, now)}`}
        onPress={() =>
          navigation.navigate('ExposureResult', {resultId: result.id})
        }
        control={
          <DeleteButton
            label="Delete result"
            onPress={() => confirmDelete(result.id)}
          />
        }
      />
    );
  };

  return (
    <Screen>
      <AppHeader
        title="Past checks"
        actions={resultsQuery.data?.length > 0 ? [deleteAllAction] : []}
      />
      <QueryView query={resultsQuery}>
        {results => (
          <CardList
            items={results}
            renderRow={renderRow}
            onEndReached={() => raiseLimit(results.length)}
            footer={
              results.length > 0 && (
                <Footnote>
                  Addresses are masked, and passwords are never saved.
                </Footnote>
              )
            }
            emptyState={
              <EmptyState
                icon="history"
                title="No past checks"
                message="Check an e-mail address or a password, and the result will be kept here."
                actionLabel="Back to Exposure Check"
                onAction={() => navigation.goBack()}
              />
            }
          />
        )}
      </QueryView>
      {deleteDialog}
      {deleteAllDialog}
    </Screen>
  );
};

export default ExposureHistoryScreen;
