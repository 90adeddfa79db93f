import AppHeader from '../../components/AppHeader';
import ArticleRow from '../../components/ArticleRow';
import CardList from '../../components/CardList';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import {addDayHeadings} from '../../domain/guardian/addDayHeadings';
import {MINUTE_MS} from '../../domain/time/units';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetGuardianEventsQuery} from '../../store/monitorQueries';
import EmptyTimeline from './EmptyTimeline';
import GuardianEventRow from './GuardianEventRow';

const GuardianTimelineScreen = () => {
  const now = useNow(MINUTE_MS);
  const [limit, raiseLimit] = usePageLimit();
  const eventsQuery = useGetGuardianEventsQuery(limit);
  const hasEvents = eventsQuery.data?.length > 0;

  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this entry?',
      message: 'The device or finding that it is about stays.',
    },
    ({guardian}, id) => guardian.deleteEvent(id),
  );
  const [clearDialog, confirmClear] = useDeletion(
    {
      title: 'Clear the timeline?',
      message: 'Every entry is deleted. Devices and findings stay.',
      confirmLabel: 'Clear',
    },
    ({guardian}) => guardian.deleteAllEvents(),
  );
  const clearAction = {
    icon: 'delete-sweep-outline',
    label: 'Clear timeline',
    onPress: confirmClear,
  };

  return (
    <Screen>
      <AppHeader title="Timeline" actions={hasEvents ? [clearAction] : []} />
      <QueryView query={eventsQuery}>
        {events => (
          <CardList
            items={addDayHeadings(events, now)}
            renderRow={event => (
              <GuardianEventRow
                event={event}
                onDelete={() => confirmDelete(event.id)}
              />
            )}
            footer={
              hasEvents && (
                <RowGroup>
                  <ArticleRow articleId="guardian" />
                </RowGroup>
              )
            }
            emptyState={<EmptyTimeline />}
            onEndReached={() => raiseLimit(events.length)}
          />
        )}
      </QueryView>
      {deleteDialog}
      {clearDialog}
    </Screen>
  );
};

export default GuardianTimelineScreen;
