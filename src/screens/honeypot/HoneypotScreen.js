import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {HONEYPOT_OBSTACLES} from '../../domain/honeypot/honeypotObstacles';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {useGetHoneypotStatusQuery} from '../../store/honeypotQueries';
import {useGetHardwareQuery} from '../../store/systemQueries';
import {useCommand} from '../../store/useCommand';
import AddDecoySheet from './AddDecoySheet';
import HoneypotContent from './HoneypotContent';

const HoneypotScreen = () => {
  const statusQuery = useGetHoneypotStatusQuery();
  const isWifiMissing = useGetHardwareQuery().data?.hasWifi === false;
  const [isAdding, setIsAdding] = useState(false);
  const [permissionDialog, ensurePermission] = usePermissionPrompt();

  // Only the first decoy prompts. After a refusal a notice offers the permission.
  const requestAlertPermission = async () => {
    if (statusQuery.data?.decoys.length === 0) {
      await ensurePermission('notifications');
    }
  };
  const [openAddSheet] = useCommand(async () => {
    await requestAlertPermission();
    setIsAdding(true);
  });
  const [addSuggestion] = useCommand(async ({honeypot}, port) => {
    await requestAlertPermission();
    await honeypot.addDecoy(String(port));
  });
  const addAction = {icon: 'plus', label: 'Add port', onPress: openAddSheet};

  return (
    <Screen>
      <AppHeader title="Honeypot" actions={isWifiMissing ? [] : [addAction]} />
      {isWifiMissing ? (
        <ScrollContent>
          <ObstacleState obstacle={HONEYPOT_OBSTACLES.wifiMissing} />
        </ScrollContent>
      ) : (
        <QueryView query={statusQuery}>
          {status => (
            <HoneypotContent
              status={status}
              onAddSuggestion={addSuggestion}
              onAddOther={openAddSheet}
            />
          )}
        </QueryView>
      )}
      {isAdding && <AddDecoySheet onClose={() => setIsAdding(false)} />}
      {permissionDialog}
    </Screen>
  );
};

export default HoneypotScreen;
