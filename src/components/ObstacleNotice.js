import {useObstacleFix} from '../hooks/useObstacleFix';
import Notice from './Notice';

/** An obstacle (see domain/system/obstacles.js) above other content, with its fix. */
const ObstacleNotice = ({obstacle, tone, onGranted}) => {
  const [dialog, applyFix] = useObstacleFix(onGranted);
  const {icon, title, message, fix} = obstacle;

  return (
    <>
      <Notice
        tone={tone}
        icon={icon}
        title={title}
        message={message}
        actionLabel="Fix"
        accessibilityHint={fix?.label}
        onPress={fix ? () => applyFix(fix) : undefined}
      />
      {dialog}
    </>
  );
};

export default ObstacleNotice;
