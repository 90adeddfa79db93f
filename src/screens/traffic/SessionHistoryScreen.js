import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetCaptureSessionsQuery} from '../../store/trafficQueries';
import BaselineSection from './BaselineSection';
import CaptureBar from './CaptureBar';
import SessionRow from './SessionRow';
import {useSessionDeletion} from './useSessionDeletion';

const SessionHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const sessionsQuery = useGetCaptureSessionsQuery(limit);
  const [deleteDialog, confirmDelete] = useSessionDeletion();

  return (
    <Screen>
      <AppHeader title="Past sessions" />
      <QueryView query={sessionsQuery}>
        {sessions => (
          <CardList
            items={sessions}
            renderRow={session => (
              <SessionRow
                session={session}
                now={now}
                onDelete={confirmDelete}
              />
            )}
            onEndReached={() => raiseLimit(sessions.length)}
            footer={<BaselineSection />}
            emptyState={
              <EmptyState
                icon="history"
                title="No past sessions"
                message="Start monitoring, and each session will be kept here."
                actionLabel="Back to Traffic Monitor"
                onAction={() => navigation.goBack()}
              />
            }
          />
        )}
      </QueryView>
      <CaptureBar />
      {deleteDialog}
    </Screen>
  );
};

export default SessionHistoryScreen;
