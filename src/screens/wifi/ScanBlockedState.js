import {useNavigation} from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ObstacleState from '../../components/ObstacleState';
import ScrollContent from '../../components/ScrollContent';
import {OBSTACLES} from '../../domain/system/obstacles';
import {useObstacleFix} from '../../hooks/useObstacleFix';
import {useCheckPermissionQuery} from '../../store/systemQueries';
import AlarmNotices from '../evilTwin/AlarmNotices';

/** Shows `obstacle`, or an introduction while location has not been asked for. */
const ScanBlockedState = ({obstacle, hasSurveys}) => {
  const navigation = useNavigation();
  const [dialog, applyFix] = useObstacleFix();
  const {data: permissionStatus, isLoading} =
    useCheckPermissionQuery('location');
  if (isLoading) {
    return null;
  }

  const isFirstUse =
    obstacle.code === OBSTACLES.locationPermission.code &&
    permissionStatus === 'requestable';
  const pastSurveysButton = hasSurveys && (
    <Button
      variant="secondary"
      label="Past surveys"
      onPress={() => navigation.navigate('PastSurveys')}
    />
  );

  return (
    <ScrollContent>
      <AlarmNotices />
      {isFirstUse ? (
        <EmptyState
          icon="wifi"
          title="Check your Wi-Fi"
          message={`Find out how well a network protects you, and whether anything is imitating it. ${obstacle.message}`}
          actionLabel={obstacle.fix.label}
          onAction={() => applyFix(obstacle.fix)}>
          {pastSurveysButton}
        </EmptyState>
      ) : (
        <ObstacleState obstacle={obstacle}>{pastSurveysButton}</ObstacleState>
      )}
      {dialog}
    </ScrollContent>
  );
};

export default ScanBlockedState;
