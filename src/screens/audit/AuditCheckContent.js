import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import DetailRow from '../../components/DetailRow';
import HeaderChips from '../../components/HeaderChips';
import HeaderExtension from '../../components/HeaderExtension';
import NumberedSteps from '../../components/NumberedSteps';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {STATUS_LABELS} from '../../domain/audit/auditResults';
import {FINDING_KINDS} from '../../domain/findings/findingKinds';
import {SEVERITY_LABELS} from '../../domain/findings/severity';
import {splitFixSteps} from '../../domain/library/articleText';
import {useGetArticleQuery} from '../../store/libraryQueries';
import AuditAppsSection from './AuditAppsSection';
import {STATUS_APPEARANCE} from './statusAppearance';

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

const AuditCheckContent = ({result, auditId}) => {
  const {data: article} = useGetArticleQuery(result.checkId);

  return (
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
      {article && result.status !== 'pass' && (
        <>
          <SectionHeader title="What to do" />
          <NumberedSteps steps={splitFixSteps(article)} />
        </>
      )}
      <SectionHeader title="Learn more" />
      <RowGroup>
        <ArticleRow articleId={result.checkId} />
      </RowGroup>
    </ScrollContent>
  );
};

export default AuditCheckContent;
