import {AUDIT_SCREENS} from '../screens/audit/screens';
import {EVIL_TWIN_SCREENS} from '../screens/evilTwin/screens';
import {FINDING_SCREENS} from '../screens/findings/screens';
import {GRADE_SCREENS} from '../screens/grade/screens';
import {LIBRARY_SCREENS} from '../screens/library/screens';
import {MONITOR_SCREENS} from '../screens/monitors/screens';
import {SWEEP_SCREENS} from '../screens/sweep/screens';
import {WIFI_SCREENS} from '../screens/wifi/screens';

/** Every stacked screen, by route name. */
export const STACK_SCREENS = {
  ...AUDIT_SCREENS,
  ...EVIL_TWIN_SCREENS,
  ...FINDING_SCREENS,
  ...GRADE_SCREENS,
  ...LIBRARY_SCREENS,
  ...SWEEP_SCREENS,
  ...WIFI_SCREENS,
  ...MONITOR_SCREENS,
};
