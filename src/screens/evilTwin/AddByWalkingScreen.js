import {useEffect} from 'react';

import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useGetTrustedNetworkQuery} from '../../store/evilTwinQueries';
import {useServices} from '../../store/RuntimeProvider';
import AddByWalkingContent from './AddByWalkingContent';

const AddByWalkingScreen = ({route}) => {
  const {trustedNetworkId} = route.params;
  const {evilTwin} = useServices();
  const isActive = useIsScreenActive();
  const networkQuery = useGetTrustedNetworkQuery(trustedNetworkId);

  useEffect(
    () =>
      isActive ? evilTwin.postponeNotifications(trustedNetworkId) : undefined,
    [isActive, evilTwin, trustedNetworkId],
  );

  return (
    <Screen>
      <AppHeader title="Add by walking" />
      <QueryView
        query={networkQuery}
        missingTitle="You stopped trusting this network">
        {network => <AddByWalkingContent network={network} />}
      </QueryView>
    </Screen>
  );
};

export default AddByWalkingScreen;
