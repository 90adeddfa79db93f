import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useGetFindingQuery} from '../../store/findingQueries';
import FindingContent from './FindingContent';
import {useFindingActions} from './useFindingActions';

const FindingDetailScreen = ({route}) => {
  const {findingId} = route.params;
  const findingQuery = useGetFindingQuery(findingId);
  const {setStatus, confirmDelete, deleteDialog} = useFindingActions(findingId);
  const status = findingQuery.data?.status;
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete finding',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader title="Finding" actions={status ? [deleteAction] : []} />
      <QueryView query={findingQuery} missingTitle="This finding was deleted">
        {finding => <FindingContent finding={finding} />}
      </QueryView>
      {status === 'open' && (
        <ActionBar>
          <Button
            variant="secondary"
            label="Ignore"
            onPress={() => setStatus('ignored')}
          />
          <Button label="Mark resolved" onPress={() => setStatus('resolved')} />
        </ActionBar>
      )}
      {status && status !== 'open' && (
        <ActionBar>
          <Button
            variant="secondary"
            icon="restore"
            label="Reopen"
            onPress={() => setStatus('open')}
          />
        </ActionBar>
      )}
      {deleteDialog}
    </Screen>
  );
};

export default FindingDetailScreen;
