import CardList from '../../components/CardList';
import Footnote from '../../components/Footnote';
import QueryView from '../../components/QueryView';
import {MAX_EVENTS_PER_SOURCE} from '../../domain/honeypot/honeypotLimits';
import {getSourceKey} from '../../domain/honeypot/honeypotSources';
import {MINUTE_MS} from '../../domain/time/units';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetHoneypotEventsQuery} from '../../store/honeypotQueries';
import EventRow from './EventRow';
import SourceFilter from './SourceFilter';

/** The events of the source with `sourceKey`, or all events if `sources` has no such source. */
const EventList = ({sources, sourceKey, onSelectSource}) => {
  const now = useNow(MINUTE_MS);
  const [limit, raiseLimit] = usePageLimit();
  const source = sources.find(item => getSourceKey(item) === sourceKey);
  const eventsQuery = useGetHoneypotEventsQuery({
    source: source && {networkId: source.networkId, remoteIp: source.remoteIp},
    limit,
  });

  return (
    <QueryView query={eventsQuery}>
      {events => (
        <CardList
          items={events}
          renderRow={event => <EventRow event={event} now={now} />}
          header={
            sources.length > 1 && (
              <SourceFilter
                sources={sources}
                sourceKey={source ? sourceKey : null}
                onChange={onSelectSource}
              />
            )
          }
          footer={
            <Footnote icon="information-outline">
              {`Picket keeps the latest ${MAX_EVENTS_PER_SOURCE} entries of each device.`}
            </Footnote>
          }
          onEndReached={() => raiseLimit(events.length)}
        />
      )}
    </QueryView>
  );
};

export default EventList;
