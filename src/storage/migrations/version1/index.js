import {ARTICLE_SCHEMA} from './articleSchema';
import {AUDIT_SCHEMA} from './auditSchema';
import {BLUETOOTH_SCHEMA} from './bluetoothSchema';
import {EXPOSURE_SCHEMA} from './exposureSchema';
import {FINDING_SCHEMA} from './findingSchema';
import {GRADE_SCHEMA} from './gradeSchema';
import {GUARDIAN_SCHEMA} from './guardianSchema';
import {HONEYPOT_SCHEMA} from './honeypotSchema';
import {HOST_SCHEMA} from './hostSchema';
import {NFC_SCHEMA} from './nfcSchema';
import {PORTAL_SCHEMA} from './portalSchema';
import {QR_SCHEMA} from './qrSchema';
import {REPORT_SCHEMA} from './reportSchema';
import {SCAN_SCHEMA} from './scanSchema';
import {TRAFFIC_SCHEMA} from './trafficSchema';
import {WIFI_SCHEMA} from './wifiSchema';

export const VERSION_1_STATEMENTS = [
  ...SCAN_SCHEMA,
  ...FINDING_SCHEMA,
  ...GRADE_SCHEMA,
  ...WIFI_SCHEMA,
  ...HOST_SCHEMA,
  ...AUDIT_SCHEMA,
  ...GUARDIAN_SCHEMA,
  ...HONEYPOT_SCHEMA,
  ...TRAFFIC_SCHEMA,
  ...QR_SCHEMA,
  ...NFC_SCHEMA,
  ...BLUETOOTH_SCHEMA,
  ...PORTAL_SCHEMA,
  ...EXPOSURE_SCHEMA,
  ...REPORT_SCHEMA,
  ...ARTICLE_SCHEMA,
];
