import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetTrafficConnectionQuery} from '../../store/trafficQueries';
import CaptureBar from './CaptureBar';
import ConnectionContent from './ConnectionContent';

const ConnectionScreen = ({navigation, route}) => {
  const {connectionId} = route.params;
  const connectionQuery = useGetTrafficConnectionQuery(connectionId);
  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this connection?'},
    async ({traffic}) => {
      await traffic.deleteConnection(connectionId);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete connection',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title="Connection"
        actions={connectionQuery.data ? [deleteAction] : []}
      />
      <QueryView query={connectionQuery} missingTitle="Connection deleted">
        {connection => <ConnectionContent connection={connection} />}
      </QueryView>
      <CaptureBar />
      {deleteDialog}
    </Screen>
  );
};

export default ConnectionScreen;
