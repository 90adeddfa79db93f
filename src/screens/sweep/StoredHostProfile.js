import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {getHostName} from '../../domain/hosts/hostLabels';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetHostQuery} from '../../store/hostQueries';
import HostAnnotations from './HostAnnotations';
import HostDetails from './HostDetails';
import HostHistory from './HostHistory';
import HostNotices from './HostNotices';
import HostPorts from './HostPorts';
import HostRiskReasons from './HostRiskReasons';
import HostStats from './HostStats';
import RenameHostSheet from './RenameHostSheet';
import {useHostRescan} from './useHostRescan';

const StoredHostProfile = ({hostId}) => {
  const navigation = useNavigation();
  const hostQuery = useGetHostQuery(hostId);
  const host = hostQuery.data;
  const [isRenaming, setIsRenaming] = useState(false);
  const {consentDialog, rescanHost, isRescanning} = useHostRescan(host);

  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this device?',
      message:
        'Its name, notes, history and findings go with it. If a later sweep finds it, it counts as new.',
    },
    async ({hosts}) => {
      await hosts.deleteHost(hostId);
      navigation.goBack();
    },
  );

  const actions = [
    {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => setIsRenaming(true),
    },
    {icon: 'trash-can-outline', label: 'Delete device', onPress: confirmDelete},
  ];

  return (
    <Screen>
      <AppHeader
        title={host ? getHostName(host) : 'Device'}
        actions={host ? actions : []}
      />
      <QueryView query={hostQuery} missingTitle="This device was deleted">
        {() => (
          <ScrollContent>
            <HostStats host={host} />
            <HostNotices host={host} />
            <HostRiskReasons host={host} />
            <HostAnnotations host={host} />
            <HostDetails host={host} />
            <HostPorts host={host} />
            <HostHistory hostId={hostId} />
          </ScrollContent>
        )}
      </QueryView>
      {host && (
        <ActionBar>
          <Button
            variant="secondary"
            icon="refresh"
            label="Rescan this device"
            isLoading={isRescanning}
            onPress={rescanHost}
          />
        </ActionBar>
      )}
      {host && isRenaming && (
        <RenameHostSheet host={host} onClose={() => setIsRenaming(false)} />
      )}
      {consentDialog}
      {deleteDialog}
    </Screen>
  );
};

export default StoredHostProfile;
