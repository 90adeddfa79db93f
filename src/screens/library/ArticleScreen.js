import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeaderExtension from '../../components/HeaderExtension';
import NumberedSteps from '../../components/NumberedSteps';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {splitFixSteps, splitParagraphs} from '../../domain/library/articleText';
import {useGetArticleQuery} from '../../store/libraryQueries';

const ArticleScreen = ({route}) => {
  const articleQuery = useGetArticleQuery(route.params.articleId);

  return (
    <Screen>
      <AppHeader title="Library" />
      <QueryView query={articleQuery} missingTitle="This article was removed">
        {article => (
          <ScrollContent>
            <HeaderExtension>
              <AppText role="heading" variant="headline" color="onHeader">
                {article.title}
              </AppText>
            </HeaderExtension>
            <Card>
              {splitParagraphs(article).map((paragraph, index) => (
                <AppText key={index} selectable>
                  {paragraph}
                </AppText>
              ))}
            </Card>
            <SectionHeader title="What to do" />
            <NumberedSteps steps={splitFixSteps(article)} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default ArticleScreen;
