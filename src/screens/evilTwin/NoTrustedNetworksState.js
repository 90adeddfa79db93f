import EmptyState from '../../components/EmptyState';
import ObstacleState from '../../components/ObstacleState';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useCommand} from '../../store/useCommand';
import {useGetScanObstacleQuery} from '../../store/wifiQueries';

const NoTrustedNetworksState = ({trustableLink, onTrust}) => {
  const {data: obstacle} = useGetScanObstacleQuery();
  const [openWifiSettings] = useCommand(({system}) =>
    system.openSettingsPage('wifi'),
  );
  if (obstacle) {
    return <ObstacleState obstacle={obstacle} />;
  }

  const firstStep = trustableLink
    ? `Trust ${formatSsid(trustableLink.ssid)}`
    : 'Join a network you know and trust it';
  return (
    <EmptyState
      icon="shield-check-outline"
      title="No trusted networks yet"
      message={`Anyone can give a hotspot your network’s name. ${firstStep}, and Picket will warn you when a copy appears.`}
      actionLabel={trustableLink ? 'Trust this network' : 'Wi-Fi settings'}
      onAction={trustableLink ? onTrust : openWifiSettings}
    />
  );
};

export default NoTrustedNetworksState;
