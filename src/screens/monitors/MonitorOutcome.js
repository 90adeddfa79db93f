import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';

const ERROR_NOTICES = {
  failed: {
    title: 'The last check failed',
    message:
      'Something went wrong along the way. Run it again, or wait for the next check.',
  },
  cancelled: {
    title: 'The last check was interrupted',
    message:
      'It was stopped before it finished. Run it again, or wait for the next check.',
  },
};

/** The result of the latest run. `onRetry` runs after the user grants a missing permission. */
const MonitorOutcome = ({monitor, onRetry}) => {
  const {status, lastOutcome} = monitor;
  if (status === 'running') {
    return (
      <Notice
        tone="primary"
        icon="radar"
        title="Checking now"
        message="You can leave this screen."
      />
    );
  }
  if (status === 'error') {
    return (
      <Notice
        tone="high"
        icon="alert-circle-outline"
        {...ERROR_NOTICES[lastOutcome.status]}
      />
    );
  }
  if (lastOutcome === null) {
    return null;
  }

  const isComplete = lastOutcome.skippedChecks.length === 0;
  return (
    <>
      {lastOutcome.status === 'done' && (
        <Notice
          tone="primary"
          icon={isComplete ? 'check-circle-outline' : 'progress-check'}
          title={
            isComplete
              ? 'The last check finished'
              : 'The last check was partial'
          }
          message={lastOutcome.summary}
        />
      )}
      {lastOutcome.skippedChecks.map(({name, obstacle}) => (
        <ObstacleNotice
          key={`${name}:${obstacle.code}`}
          obstacle={obstacle}
          onGranted={onRetry}
        />
      ))}
    </>
  );
};

export default MonitorOutcome;
