import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetHoneypotEventQuery} from '../../store/honeypotQueries';
import EventContent from './EventContent';

const HoneypotEventScreen = ({route, navigation}) => {
  const {eventId} = route.params;
  const eventQuery = useGetHoneypotEventQuery(eventId);
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this entry?',
      message: 'The finding about the device stays.',
    },
    async ({honeypot}) => {
      await honeypot.deleteEvent(eventId);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete entry',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title="Connection"
        actions={eventQuery.data ? [deleteAction] : []}
      />
      <QueryView
        query={eventQuery}
        missingTitle="This entry is no longer in the log">
        {event => <EventContent event={event} />}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default HoneypotEventScreen;
