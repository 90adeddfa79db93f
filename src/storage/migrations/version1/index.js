import {AUDIT_SCHEMA} from './auditSchema';
import {FINDING_SCHEMA} from './findingSchema';
import {GRADE_SCHEMA} from './gradeSchema';
import {GUARDIAN_SCHEMA} from './guardianSchema';
import {HOST_SCHEMA} from './hostSchema';
import {SCAN_SCHEMA} from './scanSchema';
import {WIFI_SCHEMA} from './wifiSchema';

export const VERSION_1_STATEMENTS = [
  ...SCAN_SCHEMA,
  ...FINDING_SCHEMA,
  ...GRADE_SCHEMA,
  ...WIFI_SCHEMA,
  ...HOST_SCHEMA,
  ...AUDIT_SCHEMA,
  ...GUARDIAN_SCHEMA,
];
