import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {getGuardianProblem} from '../../domain/monitors/describeWatch';
import {isGuardianEnabled} from '../../domain/monitors/monitorTypes';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetGuardianEventsQuery} from '../../store/monitorQueries';
import {useMonitorToggle} from './useMonitorToggle';

const GuardianSection = ({watchStatus}) => {
  const navigation = useNavigation();
  const now = useNow();
  const {data: [latestEvent] = []} = useGetGuardianEventsQuery(1);
  const [permissionDialog, setEnabled] = useMonitorToggle('guardian');
  const isEnabled = isGuardianEnabled(watchStatus.monitors);
  const problem = isEnabled ? getGuardianProblem(watchStatus) : null;
  const enabledTone = problem ? 'medium' : 'pass';

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={problem ? 'shield-alert-outline' : 'shield-check-outline'}
          tone={isEnabled ? enabledTone : 'neutral'}
          title="Guardian"
          subtitle={problem ?? 'Alerts you to network changes'}
          value={isEnabled}
          onChange={setEnabled}
        />
        <ListRow
          icon="timeline-clock-outline"
          title="Timeline"
          subtitle={
            latestEvent
              ? `Last change ${formatAge(latestEvent.at, now)}`
              : 'No changes recorded'
          }
          hasChevron
          onPress={() => navigation.navigate('GuardianTimeline')}
        />
      </RowGroup>
      {permissionDialog}
    </>
  );
};

export default GuardianSection;
