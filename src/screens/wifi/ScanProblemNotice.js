import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';
import {getScanProblem} from './getScanProblem';

/** Says why the results below it are not from the latest scan. */
const ScanProblemNotice = ({scan}) => {
  const problem = getScanProblem(scan);
  if (!problem) {
    return null;
  }
  if (problem.fix) {
    return <ObstacleNotice obstacle={problem} />;
  }
  // A retry cannot lift the throttle; the next automatic scan will.
  if (scan.isThrottled) {
    return <ObstacleNotice obstacle={problem} tone="primary" />;
  }
  return (
    <Notice
      icon={problem.icon}
      title={problem.title}
      message={problem.message}
      actionLabel="Retry"
      onPress={scan.scanNow}
    />
  );
};

export default ScanProblemNotice;
