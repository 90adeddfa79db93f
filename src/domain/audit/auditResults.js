import {FINDING_KINDS} from '../findings/findingKinds';
import {formatCount} from '../text/numberFormat';

/**
 * @typedef {object} AuditResult One row of the audit, worded for the user.
 * @property {string} checkId A key of `AUDIT_CHECKS`.
 * @property {'pass' | 'warn' | 'fail' | 'unreadable' | 'manual'} status
 *   "unreadable" is a read that failed; "manual" a setting that the OS never exposes.
 * @property {string} summary A few words for the checklist.
 * @property {string} title The answer as a headline.
 * @property {string} detail One or two sentences.
 * @property {{label: string, value: string, isMonospace?: boolean}[]} evidenceRows
 * @property {string[]} evidenceKeys See `Detection`.
 * @property {import('./describeApps').AuditApp[]} apps
 * @property {boolean} raisesFinding
 */

export const STATUS_LABELS = {
  pass: 'Pass',
  warn: 'Warn',
  fail: 'Fail',
  unreadable: 'Couldn’t check',
  manual: 'Check manually',
};

export const PROBLEM_STATUSES = ['fail', 'warn'];
export const UNCHECKED_STATUSES = ['unreadable', 'manual'];

export const buildUnreadableResult = evidenceRows => ({
  status: 'unreadable',
  summary: 'The phone gave no usable answer',
  title: 'Picket couldn’t read this',
  detail:
    'It doesn’t count as a pass, and it makes your grade partial. Run the audit again, or look in Settings yourself.',
  evidenceRows,
});

/** The `results` that have one of `statuses`, in the order of `statuses`. */
export const selectResults = (results, statuses) =>
  statuses.flatMap(status =>
    results.filter(result => result.status === status),
  );

const SUMMARY_GROUPS = [
  {statuses: ['pass'], label: 'passed'},
  {statuses: PROBLEM_STATUSES, label: 'to review'},
  {statuses: ['unreadable'], label: 'didn’t run'},
  {statuses: ['manual'], label: 'to check manually'},
];

/** Counts every row, for example "12 passed · 1 to review · 1 to check manually". */
export const summarizeResults = results =>
  SUMMARY_GROUPS.flatMap(({statuses, label}) => {
    const count = selectResults(results, statuses).length;
    return count > 0 ? [`${count} ${label}`] : [];
  }).join(' · ');

/** The `{status, headline}` of a whole audit. */
export const getAuditVerdict = results => {
  const problems = selectResults(results, PROBLEM_STATUSES);
  if (problems.length > 0) {
    return {
      status: problems[0].status,
      headline: `${formatCount(problems.length, 'thing')} to review`,
    };
  }
  const unreadableCount = selectResults(results, ['unreadable']).length;
  if (unreadableCount > 0) {
    return {
      status: 'unreadable',
      headline: `${formatCount(unreadableCount, 'check')} didn’t run`,
    };
  }
  // "No problems" would overstate an audit in which the OS hid a graded setting.
  const manualResults = selectResults(results, ['manual']);
  if (manualResults.some(result => result.checkId in FINDING_KINDS)) {
    return {
      status: 'manual',
      headline: `${formatCount(manualResults.length, 'setting')} to check yourself`,
    };
  }
  return {status: 'pass', headline: 'No problems found'};
};
