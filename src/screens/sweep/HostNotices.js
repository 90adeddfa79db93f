import Notice from '../../components/Notice';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';

/** Says why the profile may not describe the device as it is now. */
const HostNotices = ({host}) => {
  const now = useNow();

  return (
    <>
      {!host.isPresent && (
        <Notice
          tone="neutral"
          icon="sleep"
          title="Away or asleep"
          message={`These details are from when it last answered, ${formatAge(host.lastSeen, now)}.`}
        />
      )}
      {!host.isPortScanComplete && (
        <Notice
          icon="progress-question"
          title="Not every port was checked"
          message="Its risk could be higher. Ports seen open earlier still count."
        />
      )}
      {host.matchedBy === 'ip' && (
        <Notice
          tone="low"
          icon="information-outline"
          title="Matched by IP address alone"
          message="Nothing else shows that this is the same device as before."
        />
      )}
    </>
  );
};

export default HostNotices;
