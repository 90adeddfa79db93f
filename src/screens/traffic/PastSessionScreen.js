import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useGetCaptureSessionQuery} from '../../store/trafficQueries';
import CaptureBar from './CaptureBar';
import SessionView from './SessionView';
import {useSessionDeletion} from './useSessionDeletion';

const TITLE = 'Past session';

const PastSessionScreen = ({navigation, route}) => {
  const {sessionId} = route.params;
  const sessionQuery = useGetCaptureSessionQuery(sessionId);
  const [deleteDialog, confirmDelete] = useSessionDeletion(navigation.goBack);
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete session',
    onPress: () => confirmDelete(sessionId),
  };

  return (
    <Screen>
      {(sessionQuery.isError || !sessionQuery.data) && (
        <AppHeader title={TITLE} />
      )}
      <QueryView query={sessionQuery} missingTitle="Session deleted">
        {session => (
          <SessionView title={TITLE} session={session} action={deleteAction} />
        )}
      </QueryView>
      <CaptureBar />
      {deleteDialog}
    </Screen>
  );
};

export default PastSessionScreen;
