import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatDateTime} from '../../domain/time/timeFormat';
import {MINUTE_MS, SECOND_MS} from '../../domain/time/units';
import {formatElapsedTime} from '../../domain/traffic/trafficLabels';
import {useNow} from '../../hooks/useNow';
import ActivityChart from './ActivityChart';

const SessionSummary = ({session}) => {
  const {connectionCount, flaggedCount, startedAt, stoppedAt} = session;
  const isRunning = session.state === 'running';
  const now = useNow(isRunning ? SECOND_MS : MINUTE_MS);

  return (
    <HeaderExtension>
      <HeaderStats
        stats={[
          {value: formatNumber(connectionCount), label: 'Connections'},
          {value: formatNumber(flaggedCount), label: 'Flagged'},
          {
            value: formatElapsedTime((stoppedAt ?? now) - startedAt),
            label: isRunning ? 'Running' : 'Duration',
          },
        ]}
      />
      <ActivityChart sessionId={session.id} isRunning={isRunning} />
      {!isRunning && (
        <AppText variant="secondary" color="onHeaderMuted">
          Stopped · {formatDateTime(stoppedAt, now)}
        </AppText>
      )}
    </HeaderExtension>
  );
};

export default SessionSummary;
