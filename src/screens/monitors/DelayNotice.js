import ObstacleNotice from '../../components/ObstacleNotice';
import {getDelayObstacle} from '../../domain/monitors/delayObstacle';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../store/RuntimeProvider';

const DelayNotice = ({monitors}) => {
  const {system} = useServices();
  const now = useNow();
  const obstacle = getDelayObstacle(monitors, {now, os: system.os});

  return obstacle && <ObstacleNotice obstacle={obstacle} />;
};

export default DelayNotice;
