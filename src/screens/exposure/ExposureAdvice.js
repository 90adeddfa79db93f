import ArticleRow from '../../components/ArticleRow';
import NumberedSteps from '../../components/NumberedSteps';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {EXPOSURE_TARGETS} from '../../domain/exposure/exposureTargets';
import {splitFixSteps} from '../../domain/library/articleText';
import {useGetArticleQuery} from '../../store/libraryQueries';

const ExposureAdvice = ({targetKind}) => {
  const articleId = EXPOSURE_TARGETS[targetKind].findingKind;
  const {data: article} = useGetArticleQuery(articleId);

  return (
    <>
      <SectionHeader title="What to do" />
      {article && <NumberedSteps steps={splitFixSteps(article)} />}
      <RowGroup>
        <ArticleRow articleId={articleId} title="Why this matters" />
      </RowGroup>
    </>
  );
};

export default ExposureAdvice;
