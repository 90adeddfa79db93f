import ArticleRow from '../../components/ArticleRow';
import EmptyState from '../../components/EmptyState';
import ObstacleState from '../../components/ObstacleState';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import Viewfinder from './Viewfinder';

/** The viewfinder, or why there is none. Other props go to `Viewfinder`. */
const CameraArea = ({obstacle, hasFailed, onRetry, ...cameraProps}) => {
  if (obstacle) {
    return (
      <ScrollContent>
        <ObstacleState
          obstacle={obstacle}
          tone={
            obstacle.code === 'camera_not_requested' ? 'primary' : undefined
          }
        />
        <RowGroup>
          <ArticleRow articleId="qr_codes" />
        </RowGroup>
      </ScrollContent>
    );
  }
  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon="camera-off-outline"
          tone="medium"
          title="The camera stopped"
          message="Another app may be using it. Close that app and try again."
          actionLabel="Try again"
          onAction={onRetry}
        />
      </ScrollContent>
    );
  }
  return <Viewfinder {...cameraProps} />;
};

export default CameraArea;
