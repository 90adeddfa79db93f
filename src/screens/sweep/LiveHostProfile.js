import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import AppHeader from '../../components/AppHeader';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {getHostName} from '../../domain/hosts/hostLabels';
import {useLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';
import HostDetails from './HostDetails';
import HostPorts from './HostPorts';
import HostRiskReasons from './HostRiskReasons';
import HostStats from './HostStats';

/** A read-only profile that turns into the stored one when the sweep ends. */
const LiveHostProfile = ({networkId, ip}) => {
  const navigation = useNavigation();
  const host = useLiveState('sweep')?.hosts.find(
    liveHost => liveHost.ip === ip,
  );
  const hasSweepEnded = host === undefined;

  const [showStoredHost] = useCommand(async ({hosts}) => {
    const storedHost = await hosts.findHostByIp({networkId, ip});
    if (storedHost === null) {
      navigation.goBack();
    } else {
      navigation.setParams({hostId: storedHost.id});
    }
  });

  useEffect(() => {
    if (hasSweepEnded) {
      showStoredHost();
    }
  }, [hasSweepEnded, showStoredHost]);

  return (
    <Screen>
      <AppHeader title={host ? getHostName(host) : ip} />
      {host ? (
        <ScrollContent>
          <HostStats host={host} />
          <Notice
            tone="primary"
            icon="radar"
            title="The sweep is still running"
            message="You can name this device and add notes once it ends."
          />
          <HostRiskReasons host={host} />
          <HostDetails host={host} />
          <HostPorts host={host} />
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
};

export default LiveHostProfile;
