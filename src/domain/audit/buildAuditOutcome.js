import {AUDIT_CHECKS} from './auditChecks';
import {countResults, selectResults} from './auditResults';

const UNREADABLE_OBSTACLE = {
  code: 'audit_unreadable',
  icon: 'help-circle-outline',
  title: 'Picket couldn’t read this setting',
  message: 'Device Audit shows how to check it yourself.',
  fix: {label: 'Open Device Audit', route: {name: 'DeviceAudit'}},
};

/** @returns {import('../grade/gradeChecks').CheckOutcome} */
export const buildAuditOutcome = results => {
  const {passCount} = countResults(results);
  const manualCount = selectResults(results, ['manual']).length;
  return {
    status: 'done',
    summary: `${passCount} of ${results.length} checks passed · ${manualCount} to check manually`,
    skippedChecks: selectResults(results, ['unreadable']).map(({checkId}) => ({
      name: AUDIT_CHECKS[checkId].name,
      obstacle: UNREADABLE_OBSTACLE,
    })),
  };
};
