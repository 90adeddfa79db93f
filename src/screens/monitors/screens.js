import GuardianTimelineScreen from './GuardianTimelineScreen';
import MonitorDetailScreen from './MonitorDetailScreen';
import MonitorsScreen from './MonitorsScreen';

export const MONITOR_SCREENS = {
  Monitors: MonitorsScreen,
  MonitorDetail: MonitorDetailScreen,
  GuardianTimeline: GuardianTimelineScreen,
};
