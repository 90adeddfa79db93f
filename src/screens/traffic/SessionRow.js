import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import DeleteButton from '../../components/DeleteButton';
import ListRow from '../../components/ListRow';
import {formatDateTime, formatDuration} from '../../domain/time/timeFormat';
import {STOP_NOTICES} from '../../domain/traffic/sessionNotices';
import {describeCounts} from '../../domain/traffic/trafficLabels';

const SessionRow = ({session, now, onDelete}) => {
  const navigation = useNavigation();
  const {id, startedAt, stoppedAt, flaggedCount, isBaseline} = session;
  const title = formatDateTime(startedAt, now);
  const stopNotice = STOP_NOTICES[session.stopReason];

  if (session.state === 'running') {
    return (
      <ListRow
        icon="swap-vertical"
        tone="pass"
        title={title}
        titleBadge={<Badge tone="pass" label="Running" />}
        subtitle={describeCounts(session)}
        hasChevron
        onPress={() => navigation.popTo('Traffic')}
      />
    );
  }
  return (
    <ListRow
      icon={flaggedCount > 0 ? 'flag-outline' : 'swap-vertical'}
      tone={flaggedCount > 0 ? 'medium' : 'primary'}
      title={title}
      titleBadge={
        isBaseline &&
        session.connectionCount > 0 && <Badge tone="primary" label="Baseline" />
      }
      subtitle={`${formatDuration(stoppedAt - startedAt)} · ${describeCounts(session)}`}
      onPress={() => navigation.navigate('TrafficSession', {sessionId: id})}
      control={
        <DeleteButton label="Delete session" onPress={() => onDelete(id)} />
      }>
      {stopNotice && (
        <AppText variant="secondary" color="severityMedium">
          {stopNotice.title}
        </AppText>
      )}
    </ListRow>
  );
};

export default SessionRow;
