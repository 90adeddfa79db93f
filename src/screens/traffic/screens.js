import AppTrafficScreen from './AppTrafficScreen';
import ConnectionScreen from './ConnectionScreen';
import PastSessionScreen from './PastSessionScreen';
import SessionHistoryScreen from './SessionHistoryScreen';
import TrafficScreen from './TrafficScreen';

export const TRAFFIC_SCREENS = {
  Traffic: TrafficScreen,
  TrafficApp: AppTrafficScreen,
  TrafficConnection: ConnectionScreen,
  TrafficHistory: SessionHistoryScreen,
  TrafficSession: PastSessionScreen,
};
