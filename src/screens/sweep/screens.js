import HostProfileScreen from './HostProfileScreen';
import PastSweepScreen from './PastSweepScreen';
import SweepHistoryScreen from './SweepHistoryScreen';

export const SWEEP_SCREENS = {
  HostProfile: HostProfileScreen,
  SweepHistory: SweepHistoryScreen,
  PastSweep: PastSweepScreen,
};
