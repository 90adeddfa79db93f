import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import Card from '../../components/Card';
import NumberedSteps from '../../components/NumberedSteps';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {splitFixSteps, splitParagraphs} from '../../domain/library/articleText';
import {useGetArticleQuery} from '../../store/libraryQueries';

/** The part of a row's article that fits its status, and a link to the rest. */
const AuditAdvice = ({result: {checkId, status}}) => {
  const {data: article} = useGetArticleQuery(checkId);
  if (!article) {
    return null;
  }

  const hasPassed = status === 'pass';
  return (
    <>
      <SectionHeader title={hasPassed ? 'Good to know' : 'What to do'} />
      {hasPassed ? (
        <Card>
          <AppText>{splitParagraphs(article)[0]}</AppText>
        </Card>
      ) : (
        <NumberedSteps steps={splitFixSteps(article)} />
      )}
      <RowGroup>
        <ArticleRow articleId={checkId} />
      </RowGroup>
    </>
  );
};

export default AuditAdvice;
