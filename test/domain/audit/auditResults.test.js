import {getAuditVerdict} from '../../../src/domain/audit/auditResults';

it.each([
  [{audit_proxy: 'pass', audit_backup: 'manual'}, 'pass', 'No problems found'],
  [
    {audit_proxy: 'manual', audit_backup: 'manual'},
    'manual',
    '2 settings to check yourself',
  ],
  [{audit_proxy: 'unreadable'}, 'unreadable', '1 check didn’t run'],
  [
    {audit_proxy: 'warn', audit_encryption: 'unreadable'},
    'warn',
    '1 thing to review',
  ],
  [
    {audit_proxy: 'warn', audit_encryption: 'fail'},
    'fail',
    '2 things to review',
  ],
])('summarizes %j as %s', (statusesByCheckId, status, headline) => {
  const results = Object.entries(statusesByCheckId).map(
    ([checkId, rowStatus]) => ({checkId, status: rowStatus}),
  );

  expect(getAuditVerdict(results)).toEqual({status, headline});
});
