import AppHeader from '../../components/AppHeader';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {formatAppLabel} from '../../domain/traffic/trafficLabels';
import {useGetCaptureSessionQuery} from '../../store/trafficQueries';
import AppSummary from './AppSummary';
import CaptureBar from './CaptureBar';
import ConnectionList from './ConnectionList';

const AppTrafficScreen = ({route}) => {
  const {sessionId, appLabel} = route.params;
  const sessionQuery = useGetCaptureSessionQuery(sessionId);

  return (
    <Screen>
      <AppHeader title={formatAppLabel(appLabel)} />
      <QueryView query={sessionQuery} missingTitle="Session deleted">
        {session => (
          <ConnectionList
            session={session}
            filter={{appLabel}}
            header={<AppSummary sessionId={sessionId} appLabel={appLabel} />}
            emptyState={
              <EmptyState
                icon="swap-vertical"
                tone="neutral"
                title="No connections"
                message="This session has none left from this app."
              />
            }
          />
        )}
      </QueryView>
      <CaptureBar />
    </Screen>
  );
};

export default AppTrafficScreen;
