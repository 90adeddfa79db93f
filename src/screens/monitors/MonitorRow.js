import {useNavigation} from '@react-navigation/native';

import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {
  describeMonitor,
  getMonitorState,
  MONITOR_STATE_BADGES,
} from '../../domain/monitors/describeMonitor';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';

const MonitorRow = ({monitor, isPaused, now}) => {
  const navigation = useNavigation();
  const {icon, name} = MONITOR_TYPES[monitor.type];
  const state = getMonitorState(monitor, {now, isPaused});

  return (
    <ListRow
      icon={icon}
      tone={monitor.enabled ? 'primary' : 'neutral'}
      title={name}
      subtitle={describeMonitor(monitor, {now, isPaused})}
      trailing={<Badge {...MONITOR_STATE_BADGES[state]} />}
      onPress={() => navigation.navigate('MonitorDetail', {type: monitor.type})}
    />
  );
};

export default MonitorRow;
