import {FINDING_KINDS} from '../findings/findingKinds';
import {selectResults} from './auditResults';

export const AUDIT_SUBJECT = 'this_device';

/** The argument of `recordFindings`. Only a row that passed resolves its finding. */
export const buildAuditFindings = (results, scanId) => ({
  detected: results
    .filter(result => result.raisesFinding)
    .map(result => ({
      kind: result.checkId,
      subject: AUDIT_SUBJECT,
      title: result.title,
      summary: 'this phone',
      detail: result.detail,
      evidence: {rows: result.evidenceRows},
      evidenceKeys: result.evidenceKeys,
      sourceId: scanId,
    })),
  passed: selectResults(results, ['pass'])
    .filter(result => result.checkId in FINDING_KINDS)
    .map(result => ({kind: result.checkId, subject: AUDIT_SUBJECT})),
});
