import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetPortalCheckQuery} from '../../store/portalQueries';
import {getHeaderColor} from './getHeaderColor';
import PortalResult from './PortalResult';

const PastPortalCheckScreen = ({navigation, route}) => {
  const {checkId} = route.params;
  const checkQuery = useGetPortalCheckQuery(checkId);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this check?', message: 'Your findings stay.'},
    async ({portal}) => {
      await portal.deleteCheck(checkId);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete check',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title="Past check"
        color={getHeaderColor(checkQuery.data)}
        actions={checkQuery.data ? [deleteAction] : []}
      />
      <QueryView query={checkQuery} missingTitle="This check was deleted">
        {check => <PortalResult check={check} />}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default PastPortalCheckScreen;
