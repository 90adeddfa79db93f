import ArticleRow from '../../components/ArticleRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import WarningList from '../../components/WarningList';
import {assessTrace} from '../../domain/portal/assessTrace';
import {buildPortalFindings} from '../../domain/portal/portalFindings';
import HopRow from './HopRow';
import PageSection from './PageSection';
import VerdictHeader from './VerdictHeader';

/** A stored check. `notice` precedes its reasons, and `children` follow them. */
const PortalResult = ({check, notice, children}) => {
  const {trace} = check;
  const hasPortal = trace.source !== null;

  return (
    <ScrollContent>
      <VerdictHeader check={check} />
      {notice}
      <WarningList warnings={assessTrace(trace).reasons} />
      {children}
      {hasPortal && <PageSection check={check} />}
      <SectionHeader
        title={hasPortal ? 'Where it sends you' : 'What Picket tried'}
      />
      <RowGroup>
        {trace.hops.map((hop, index) => (
          <HopRow key={index} hop={hop} />
        ))}
      </RowGroup>
      <SectionHeader title="Learn more" />
      <RowGroup>
        {buildPortalFindings(check).detected.map(({kind}) => (
          <ArticleRow key={kind} articleId={kind} />
        ))}
        <ArticleRow articleId="captive_portal" />
      </RowGroup>
    </ScrollContent>
  );
};

export default PortalResult;
