import {AUDIT_CHECKS} from '../../audit/auditChecks';
import {
  getAuditVerdict,
  selectResults,
  STATUS_LABELS,
  UNCHECKED_STATUSES,
} from '../../audit/auditResults';
import {STATUS_APPEARANCE} from '../../audit/statusAppearance';
import {buildSkippedCheck} from '../reportGrade';
import {formatReportTime} from '../reportLabels';
import {
  buildBadge,
  buildParagraph,
  buildTable,
  buildUncheckedSection,
  formatStrong,
} from './blocks';

export const buildAuditSection = ({audit}) => {
  if (audit === null) {
    return buildUncheckedSection('The phone wasn’t audited in this period');
  }
  return {
    summary: getAuditVerdict(audit.results).headline,
    blocks: [
      buildParagraph(
        `${audit.device}, audited on ${formatReportTime(audit.checkedAt)}.`,
      ),
      buildTable(
        {Check: 28, Result: 52, Status: 20},
        audit.results.map(({checkId, summary, status}) => [
          formatStrong(AUDIT_CHECKS[checkId].name),
          summary,
          buildBadge(STATUS_LABELS[status], STATUS_APPEARANCE[status].tone),
        ]),
      ),
    ],
    skippedChecks: selectResults(audit.results, UNCHECKED_STATUSES).map(
      ({checkId, status, summary}) =>
        buildSkippedCheck(
          AUDIT_CHECKS[checkId].name,
          STATUS_LABELS[status],
          summary,
        ),
    ),
  };
};
