import AddByWalkingScreen from './AddByWalkingScreen';
import EvilTwinAlarmScreen from './EvilTwinAlarmScreen';
import FindBySignalScreen from './FindBySignalScreen';
import TrustedNetworkScreen from './TrustedNetworkScreen';

export const EVIL_TWIN_SCREENS = {
  AddByWalking: AddByWalkingScreen,
  EvilTwinAlarm: EvilTwinAlarmScreen,
  FindBySignal: FindBySignalScreen,
  TrustedNetwork: TrustedNetworkScreen,
};
