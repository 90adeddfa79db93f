import {getAuditVerdict} from '../../../src/domain/audit/auditResults';

it.each([
  [['pass', 'pass', 'manual'], 'pass', 'No problems found'],
  [['pass', 'manual', 'manual'], 'manual', '2 settings to check yourself'],
  [['pass', 'unreadable'], 'unreadable', '1 check didn’t run'],
  [['warn', 'unreadable'], 'warn', '1 thing to review'],
  [['warn', 'fail'], 'fail', '2 things to review'],
])('summarizes the statuses %j as %s', (statuses, status, headline) => {
  const results = statuses.map(rowStatus => ({status: rowStatus}));

  expect(getAuditVerdict(results)).toEqual({status, headline});
});
