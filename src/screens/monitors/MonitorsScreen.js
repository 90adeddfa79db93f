import AppHeader from '../../components/AppHeader';
import Footnote from '../../components/Footnote';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import WatchObstacles from '../../components/WatchObstacles';
import {getUnusedTypes} from '../../domain/monitors/monitorTypes';
import {useGetWatchStatusQuery} from '../../store/monitorQueries';
import {useServices} from '../../store/RuntimeProvider';
import AlarmSection from './AlarmSection';
import DelayNotice from './DelayNotice';
import GuardianSection from './GuardianSection';
import ScheduleSection from './ScheduleSection';
import {useAddMonitor} from './useAddMonitor';

const FOOTNOTES = {
  android:
    'Checks carry on while Picket is closed and after a restart. Your phone picks the exact moment.',
  ios: 'Checks run while Picket is open and each time you come back to it. While it is closed, iOS decides if and when they run.',
};

const MonitorsScreen = () => {
  const {system} = useServices();
  const statusQuery = useGetWatchStatusQuery();
  const unusedTypes = statusQuery.data
    ? getUnusedTypes(statusQuery.data.monitors)
    : [];
  const [addSheets, addMonitor] = useAddMonitor(unusedTypes);
  const canAdd = unusedTypes.length > 0;
  const addAction = {icon: 'plus', label: 'Add monitor', onPress: addMonitor};

  return (
    <Screen>
      <AppHeader title="Monitors" actions={canAdd ? [addAction] : []} />
      <QueryView query={statusQuery}>
        {watchStatus => (
          <ScrollContent>
            <WatchObstacles obstacles={watchStatus.obstacles} />
            {!watchStatus.isPaused && (
              <DelayNotice monitors={watchStatus.monitors} />
            )}
            <GuardianSection watchStatus={watchStatus} />
            <AlarmSection listedObstacles={watchStatus.obstacles} />
            <ScheduleSection
              watchStatus={watchStatus}
              onAdd={canAdd ? addMonitor : null}
            />
            {watchStatus.obstacles.length === 0 && (
              <Footnote icon="information-outline">
                {FOOTNOTES[system.os]}
              </Footnote>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {addSheets}
    </Screen>
  );
};

export default MonitorsScreen;
