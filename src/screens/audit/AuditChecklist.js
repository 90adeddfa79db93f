import {Fragment} from 'react';

import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  PROBLEM_STATUSES,
  selectResults,
  STATUS_LABELS,
} from '../../domain/audit/auditResults';
import AuditResultRow from './AuditResultRow';

const SECTIONS = [
  {title: 'To review', statuses: PROBLEM_STATUSES},
  {title: STATUS_LABELS.unreadable, statuses: ['unreadable']},
  {title: STATUS_LABELS.manual, statuses: ['manual']},
  {title: 'Passed', statuses: ['pass']},
];

/** Without `auditId`, a row opens the result of the latest audit. */
const AuditChecklist = ({results, auditId}) =>
  SECTIONS.map(({title, statuses}) => {
    const sectionResults = selectResults(results, statuses);
    return (
      sectionResults.length > 0 && (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {sectionResults.map(result => (
              <AuditResultRow
                key={result.checkId}
                result={result}
                auditId={auditId}
              />
            ))}
          </RowGroup>
        </Fragment>
      )
    );
  });

export default AuditChecklist;
