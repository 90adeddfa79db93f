import {skipToken} from '@reduxjs/toolkit/query/react';

import {useObstacleFix} from '../hooks/useObstacleFix';
import {useCheckPermissionQuery} from '../store/systemQueries';
import EmptyState from './EmptyState';

/** An obstacle (see domain/system/obstacles.js) in place of a screen's content. */
const ObstacleState = ({
  obstacle,
  tone = obstacle.fix ? 'medium' : 'neutral',
  onGranted,
  children,
}) => {
  const [dialog, applyFix] = useObstacleFix(onGranted);
  const {icon, title, message, fix} = obstacle;
  const {currentData: permissionStatus} = useCheckPermissionQuery(
    fix?.permission ?? skipToken,
  );

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      actionLabel={
        permissionStatus === 'blocked' ? 'Open settings' : fix?.label
      }
      onAction={() => applyFix(fix)}>
      {children}
      {dialog}
    </EmptyState>
  );
};

export default ObstacleState;
