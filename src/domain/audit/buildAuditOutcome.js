import {AUDIT_CHECKS} from './auditChecks';
import {selectResults, summarizeResults} from './auditResults';

const UNREADABLE_OBSTACLE = {
  code: 'audit_unreadable',
  icon: 'help-circle-outline',
  title: 'Picket couldn’t read this setting',
  message: 'Device Audit shows how to check it yourself.',
  fix: {label: 'Open Device Audit', route: {name: 'DeviceAudit'}},
};

/** @returns {import('../system/checkOutcome').CheckOutcome} */
export const buildAuditOutcome = results => ({
  status: 'done',
  summary: summarizeResults(results),
  skippedChecks: selectResults(results, ['unreadable']).map(({checkId}) => ({
    name: AUDIT_CHECKS[checkId].name,
    obstacle: UNREADABLE_OBSTACLE,
  })),
});
