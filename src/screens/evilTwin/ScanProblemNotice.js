import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';

/** Says why `scan`, a result of `useRepeatedWifiScan`, brings no new readings. */
const ScanProblemNotice = ({scan}) => {
  const obstacle = scan.obstacle ?? scan.resultObstacle;
  if (obstacle) {
    return <ObstacleNotice obstacle={obstacle} />;
  }
  return (
    scan.errorMessage !== null && (
      <Notice
        icon="alert-circle-outline"
        title="The scan didn’t finish"
        message={scan.errorMessage}
        actionLabel="Retry"
        onPress={scan.scanNow}
      />
    )
  );
};

export default ScanProblemNotice;
