import {BACKGROUND_OBSTACLES} from '../domain/monitors/backgroundObstacles';
import {useCommand} from '../store/useCommand';
import Notice from './Notice';
import ObstacleNotice from './ObstacleNotice';

const RESUMABLE_CODES = [
  BACKGROUND_OBSTACLES.paused.code,
  BACKGROUND_OBSTACLES.serviceStopped.code,
];

/** Obstacles to background checks, each with its fix. A stopped service resumes in place. */
const WatchObstacles = ({obstacles}) => {
  const [resumeWatching] = useCommand(({background}) =>
    background.resumeWatching(),
  );
  const [syncRuntime] = useCommand(({background}) => background.syncRuntime());

  return obstacles.map(obstacle =>
    RESUMABLE_CODES.includes(obstacle.code) ? (
      <Notice
        key={obstacle.code}
        icon={obstacle.icon}
        title={obstacle.title}
        message={obstacle.message}
        actionLabel={obstacle.fix.label}
        onPress={() => resumeWatching()}
      />
    ) : (
      <ObstacleNotice
        key={obstacle.code}
        obstacle={obstacle}
        onGranted={syncRuntime}
      />
    ),
  );
};

export default WatchObstacles;
