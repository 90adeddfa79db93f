import AppHeader from '../../components/AppHeader';
import EmptyState from '../../components/EmptyState';
import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatAppLabel} from '../../domain/traffic/trafficLabels';
import {
  useGetCaptureSessionQuery,
  useGetTrafficAppTotalsQuery,
} from '../../store/trafficQueries';
import CaptureBar from './CaptureBar';
import ConnectionList from './ConnectionList';

const buildStats = ({
  connectionCount = 0,
  flaggedCount = 0,
  destinationCount = 0,
} = {}) => [
  {value: formatNumber(connectionCount), label: 'Connections'},
  {value: formatNumber(flaggedCount), label: 'Flagged'},
  {value: formatNumber(destinationCount), label: 'Destinations'},
];

const AppTrafficScreen = ({route}) => {
  const {sessionId, appLabel} = route.params;
  const sessionQuery = useGetCaptureSessionQuery(sessionId);
  const {data: totals = []} = useGetTrafficAppTotalsQuery({
    sessionId,
    appLabel,
  });

  return (
    <Screen>
      <AppHeader title={formatAppLabel(appLabel)} />
      <QueryView query={sessionQuery} missingTitle="Session deleted">
        {session => (
          <ConnectionList
            session={session}
            filter={{appLabel}}
            header={
              <HeaderExtension>
                <HeaderStats stats={buildStats(totals[0])} />
              </HeaderExtension>
            }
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
