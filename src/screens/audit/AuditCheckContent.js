import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import HeaderChips from '../../components/HeaderChips';
import HeaderExtension from '../../components/HeaderExtension';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {STATUS_LABELS} from '../../domain/audit/auditResults';
import {STATUS_APPEARANCE} from '../../domain/audit/statusAppearance';
import {FINDING_KINDS} from '../../domain/findings/findingKinds';
import {SEVERITY_LABELS} from '../../domain/findings/severity';
import AuditAdvice from './AuditAdvice';
import AuditAppsSection from './AuditAppsSection';
import AuditFindingSection from './AuditFindingSection';

const buildChips = ({checkId, status, raisesFinding}, isPastAudit) => {
  const chips = [
    {icon: STATUS_APPEARANCE[status].icon, label: STATUS_LABELS[status]},
  ];
  if (raisesFinding) {
    const {severity} = FINDING_KINDS[checkId];
    chips.push({icon: 'gauge', label: `${SEVERITY_LABELS[severity]} severity`});
  } else if (status === 'warn') {
    chips.push({icon: 'gauge', label: 'Costs no points'});
  }
  if (isPastAudit) {
    chips.push({icon: 'history', label: 'From a past audit'});
  }
  return chips;
};

const AuditCheckContent = ({result, auditId}) => (
  <ScrollContent>
    <HeaderExtension>
      <AppText
        role="heading"
        aria-live="polite"
        variant="headline"
        color="onHeader">
        {result.title}
      </AppText>
      <AppText color="onHeaderMuted">{result.detail}</AppText>
      <HeaderChips chips={buildChips(result, Boolean(auditId))} />
    </HeaderExtension>
    {result.evidenceRows.length > 0 && (
      <>
        <SectionHeader title="What Picket found" />
        <RowGroup>
          {result.evidenceRows.map((row, index) => (
            <DetailRow key={index} {...row} />
          ))}
        </RowGroup>
      </>
    )}
    {result.apps.length > 0 && (
      <AuditAppsSection result={result} auditId={auditId} />
    )}
    {!auditId && <AuditFindingSection checkId={result.checkId} />}
    <AuditAdvice result={result} />
  </ScrollContent>
);

export default AuditCheckContent;
