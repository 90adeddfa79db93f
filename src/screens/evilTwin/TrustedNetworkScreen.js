import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetTrustedNetworkQuery} from '../../store/evilTwinQueries';
import {useRepeatedWifiScan} from '../wifi/useRepeatedWifiScan';
import TrustedNetworkContent from './TrustedNetworkContent';

const TrustedNetworkScreen = ({navigation, route}) => {
  const {trustedNetworkId} = route.params;
  const networkQuery = useGetTrustedNetworkQuery(trustedNetworkId);
  const ssid = networkQuery.data?.ssid;
  useRepeatedWifiScan();

  const [dialog, confirmStopTrusting] = useDeletion(
    {
      title: 'Stop trusting this network?',
      message:
        'Picket forgets its access points, closes its alarm and no longer warns you about copies.',
      confirmLabel: 'Stop trusting',
    },
    async ({trustedNetworks}) => {
      await trustedNetworks.stopTrusting(trustedNetworkId);
      navigation.goBack();
    },
  );
  const stopAction = {
    icon: 'trash-can-outline',
    label: 'Stop trusting',
    onPress: confirmStopTrusting,
  };

  return (
    <Screen>
      <AppHeader
        title={ssid ? formatSsid(ssid) : 'Trusted network'}
        actions={ssid ? [stopAction] : []}
      />
      <QueryView
        query={networkQuery}
        missingTitle="You stopped trusting this network">
        {network => <TrustedNetworkContent network={network} />}
      </QueryView>
      {dialog}
    </Screen>
  );
};

export default TrustedNetworkScreen;
