import ObstacleNotice from '../../components/ObstacleNotice';
import {useGetScanObstacleQuery} from '../../store/wifiQueries';

/** For a link whose BSSID is withheld: each join then counts as another network. */
const UnidentifiedNetworkNotice = () => {
  const {data: locationObstacle} = useGetScanObstacleQuery();
  if (!locationObstacle) {
    return null;
  }

  return (
    <ObstacleNotice
      tone="low"
      obstacle={{
        ...locationObstacle,
        title: 'Picket won’t recognise this Wi-Fi later',
        message:
          'Without location, this list and your device names start over each time you reconnect.',
      }}
    />
  );
};

export default UnidentifiedNetworkNotice;
