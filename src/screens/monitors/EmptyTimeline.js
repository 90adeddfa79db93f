import {useNavigation} from '@react-navigation/native';

import EmptyState from '../../components/EmptyState';
import {getGuardianProblem} from '../../domain/monitors/describeWatch';
import {isGuardianEnabled} from '../../domain/monitors/monitorTypes';
import {useGetWatchStatusQuery} from '../../store/monitorQueries';
import {useMonitorToggle} from './useMonitorToggle';

const EmptyTimeline = () => {
  const navigation = useNavigation();
  const {data: watchStatus} = useGetWatchStatusQuery();
  const [permissionDialog, setEnabled] = useMonitorToggle('guardian');
  if (!watchStatus) {
    return null;
  }

  if (!isGuardianEnabled(watchStatus.monitors)) {
    return (
      <EmptyState
        icon="shield-outline"
        title="Guardian is off"
        message="Guardian tells you when a new device joins a network you trust, a port opens, or you join open Wi-Fi."
        actionLabel="Turn on Guardian"
        onAction={() => setEnabled(true)}>
        {permissionDialog}
      </EmptyState>
    );
  }

  const problem = getGuardianProblem(watchStatus);
  return problem ? (
    <EmptyState
      icon="shield-alert-outline"
      tone="medium"
      title="Guardian may miss changes"
      message={`${problem}.`}
      actionLabel="Open Monitors"
      onAction={() => navigation.navigate('Monitors', undefined, {pop: true})}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      tone="pass"
      title="No changes so far"
      message="The first sweep learns which devices belong on your network. Anything that changes after that appears here."
    />
  );
};

export default EmptyTimeline;
