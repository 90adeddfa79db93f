import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetHoneypotSourcesQuery} from '../../store/honeypotQueries';
import EmptyLog from './EmptyLog';
import EventList from './EventList';

const SOURCE_LIMIT = 20;

const HoneypotLogScreen = ({route, navigation}) => {
  const sourcesQuery = useGetHoneypotSourcesQuery(SOURCE_LIMIT);
  const [clearDialog, confirmClear] = useDeletion(
    {
      title: 'Clear the whole log?',
      message: 'The entries of every device are deleted. Findings stay.',
      confirmLabel: 'Clear',
    },
    ({honeypot}) => honeypot.deleteAllEvents(),
  );
  const clearAction = {
    icon: 'delete-sweep-outline',
    label: 'Clear log',
    onPress: confirmClear,
  };

  return (
    <Screen>
      <AppHeader
        title="Honeypot log"
        actions={sourcesQuery.data?.length > 0 ? [clearAction] : []}
      />
      <QueryView query={sourcesQuery}>
        {sources =>
          sources.length === 0 ? (
            <EmptyLog />
          ) : (
            <EventList
              sources={sources}
              sourceKey={route.params?.sourceKey}
              onSelectSource={sourceKey => navigation.setParams({sourceKey})}
            />
          )
        }
      </QueryView>
      {clearDialog}
    </Screen>
  );
};

export default HoneypotLogScreen;
