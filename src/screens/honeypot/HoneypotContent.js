import ArticleRow from '../../components/ArticleRow';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import {countListeningDecoys} from '../../domain/honeypot/decoyStatus';
import DecoySection from './DecoySection';
import HoneypotNotices from './HoneypotNotices';
import HoneypotSummary from './HoneypotSummary';
import SourceSection from './SourceSection';
import SuggestionSection from './SuggestionSection';

const HoneypotContent = ({status, onAddSuggestion, onAddOther}) => {
  const {decoys, ip} = status;
  const hasDecoys = decoys.length > 0;

  return (
    <ScrollContent>
      <HoneypotSummary status={status} />
      <HoneypotNotices obstacles={status.obstacles} />
      <SourceSection
        hasDecoys={hasDecoys}
        isListening={countListeningDecoys(decoys) > 0}
      />
      <DecoySection decoys={decoys} ip={ip} />
      <SuggestionSection
        decoys={decoys}
        onAdd={onAddSuggestion}
        onAddOther={onAddOther}
      />
      <RowGroup>
        <ArticleRow articleId="honeypot" />
      </RowGroup>
      <Footnote icon="lock-outline">
        A decoy never answers or lets anyone in.
      </Footnote>
    </ScrollContent>
  );
};

export default HoneypotContent;
