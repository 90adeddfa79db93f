import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {useNow} from '../../hooks/useNow';
import MonitorRow from './MonitorRow';

/** `onAdd` is null once every type has a monitor. */
const ScheduleSection = ({watchStatus, onAdd}) => {
  const {monitors, isPaused} = watchStatus;
  const now = useNow();

  return (
    <>
      <SectionHeader title="Scheduled" />
      <RowGroup>
        {monitors.map(monitor => (
          <MonitorRow
            key={monitor.id}
            monitor={monitor}
            isPaused={isPaused}
            now={now}
          />
        ))}
        {onAdd && (
          <ListRow
            icon="plus"
            title="Add a monitor"
            subtitle={
              monitors.length === 0 &&
              'Repeat a survey, sweep or audit on a schedule'
            }
            onPress={onAdd}
          />
        )}
      </RowGroup>
    </>
  );
};

export default ScheduleSection;
