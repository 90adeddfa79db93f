import {AUDIT_SCREENS} from '../screens/audit/screens';
import {BLUETOOTH_SCREENS} from '../screens/bluetooth/screens';
import {EVIL_TWIN_SCREENS} from '../screens/evilTwin/screens';
import {EXPOSURE_SCREENS} from '../screens/exposure/screens';
import {FINDING_SCREENS} from '../screens/findings/screens';
import {GRADE_SCREENS} from '../screens/grade/screens';
import {HONEYPOT_SCREENS} from '../screens/honeypot/screens';
import {LIBRARY_SCREENS} from '../screens/library/screens';
import {MONITOR_SCREENS} from '../screens/monitors/screens';
import {NFC_SCREENS} from '../screens/nfc/screens';
import {PORTAL_SCREENS} from '../screens/portal/screens';
import {QR_SCREENS} from '../screens/qr/screens';
import {REPORT_SCREENS} from '../screens/reports/screens';
import {SETTINGS_SCREENS} from '../screens/settings/screens';
import {SWEEP_SCREENS} from '../screens/sweep/screens';
import {TRAFFIC_SCREENS} from '../screens/traffic/screens';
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
  ...HONEYPOT_SCREENS,
  ...TRAFFIC_SCREENS,
  ...QR_SCREENS,
  ...NFC_SCREENS,
  ...BLUETOOTH_SCREENS,
  ...PORTAL_SCREENS,
  ...EXPOSURE_SCREENS,
  ...REPORT_SCREENS,
  ...SETTINGS_SCREENS,
};
