import {useNavigation} from '@react-navigation/native';

import {splitFixSteps} from '../domain/library/articleText';
import {formatCount} from '../domain/text/numberFormat';
import {useGetArticleQuery} from '../store/libraryQueries';
import ListRow from './ListRow';

/** A row that opens a library article. `title` defaults to the article's. */
const ArticleRow = ({articleId, title}) => {
  const navigation = useNavigation();
  const {data: article} = useGetArticleQuery(articleId);

  return (
    article && (
      <ListRow
        icon="book-open-page-variant-outline"
        title={title ?? article.title}
        subtitle={`Library · ${formatCount(splitFixSteps(article).length, 'step')}`}
        hasChevron
        onPress={() => navigation.navigate('Article', {articleId})}
      />
    )
  );
};

export default ArticleRow;
