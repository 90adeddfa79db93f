import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {describeHistoryEvent} from '../../domain/evilTwin/networkHistory';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';

const NetworkHistory = ({network, now}) => {
  const [dialog, confirmDeletion] = useDeletion(
    {title: 'Delete this entry?'},
    ({trustedNetworks}, eventId) =>
      trustedNetworks.deleteHistoryEvent({id: network.id, eventId}),
  );

  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {network.history.map(event => (
          <ListRow
            key={event.id}
            {...describeHistoryEvent(event, network)}
            subtitle={formatDateTime(event.at, now)}
            accessibilityHint="Long press to delete"
            onLongPress={() => confirmDeletion(event.id)}
          />
        ))}
      </RowGroup>
      {dialog}
    </>
  );
};

export default NetworkHistory;
