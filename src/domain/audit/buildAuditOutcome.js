import {AUDIT_CHECKS} from './auditChecks';
import {PROBLEM_STATUSES, selectResults} from './auditResults';

const UNREADABLE_OBSTACLE = {
  code: 'audit_unreadable',
  icon: 'help-circle-outline',
  title: 'Picket couldn’t read this setting',
  message: 'Device Audit shows how to check it yourself.',
  fix: {label: 'Open Device Audit', route: {name: 'DeviceAudit'}},
};

const summarizeResults = results => {
  const countStatuses = statuses => selectResults(results, statuses).length;
  const remainders = [
    {count: countStatuses(PROBLEM_STATUSES), label: 'to review'},
    {count: countStatuses(['unreadable']), label: 'couldn’t be checked'},
    {count: countStatuses(['manual']), label: 'to check manually'},
  ].filter(({count}) => count > 0);

  return [
    `${countStatuses(['pass'])} of ${results.length} checks passed`,
    ...remainders.map(({count, label}) => `${count} ${label}`),
  ].join(' · ');
};

/** @returns {import('../grade/gradeChecks').CheckOutcome} */
export const buildAuditOutcome = results => ({
  status: 'done',
  summary: summarizeResults(results),
  skippedChecks: selectResults(results, ['unreadable']).map(({checkId}) => ({
    name: AUDIT_CHECKS[checkId].name,
    obstacle: UNREADABLE_OBSTACLE,
  })),
});
