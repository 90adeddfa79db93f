import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';
import {useServices} from '../../store/RuntimeProvider';

const HoneypotNotices = ({obstacles}) => {
  const {system} = useServices();

  return (
    <>
      {obstacles.map(obstacle => (
        <ObstacleNotice key={obstacle.code} obstacle={obstacle} />
      ))}
      {system.os === 'ios' && (
        <Notice
          tone="low"
          icon="information-outline"
          title="Keep Picket open"
          message="iOS closes the decoys when you leave or lock the screen. They start again when you return."
        />
      )}
    </>
  );
};

export default HoneypotNotices;
