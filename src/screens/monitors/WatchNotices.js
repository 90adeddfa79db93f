import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';
import {useCommand} from '../../store/useCommand';
import DelayNotice from './DelayNotice';

const WatchNotices = ({watchStatus}) => {
  const {monitors, obstacles, isPaused} = watchStatus;
  const [resumeWatching] = useCommand(({background}) =>
    background.resumeWatching(),
  );
  const [syncRuntime] = useCommand(({background}) => background.syncRuntime());

  // Other screens send the user here to resume or restart the service.
  const renderObstacle = obstacle =>
    obstacle.fix?.route?.name === 'Monitors' ? (
      <Notice
        key={obstacle.code}
        icon={obstacle.icon}
        title={obstacle.title}
        message={obstacle.message}
        actionLabel={obstacle.fix.label}
        onPress={resumeWatching}
      />
    ) : (
      <ObstacleNotice
        key={obstacle.code}
        obstacle={obstacle}
        onGranted={syncRuntime}
      />
    );

  return (
    <>
      {obstacles.map(renderObstacle)}
      {!isPaused && <DelayNotice monitors={monitors} />}
    </>
  );
};

export default WatchNotices;
