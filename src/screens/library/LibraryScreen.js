import {useState} from 'react';

import {getArticleIcon} from '../../assets/articles/index';
import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {splitParagraphs} from '../../domain/library/articleText';
import {searchArticles} from '../../domain/library/searchArticles';
import {
  useGetArticleFeedQuery,
  useGetArticlesQuery,
} from '../../store/libraryQueries';
import UpdateStatus from './UpdateStatus';
import {useArticleUpdates} from './useArticleUpdates';

const LibraryScreen = ({navigation}) => {
  const [query, setQuery] = useState('');
  const articlesQuery = useGetArticlesQuery();
  const {data: feed} = useGetArticleFeedQuery();
  const {status, isRefreshing, refreshArticles} = useArticleUpdates();
  const hasSource = Boolean(feed?.sourceUrl);

  const renderRow = article => (
    <ListRow
      icon={getArticleIcon(article.id)}
      title={article.title}
      hasChevron
      onPress={() => navigation.navigate('Article', {articleId: article.id})}>
      <AppText variant="secondary" color="textMuted" numberOfLines={2}>
        {splitParagraphs(article)[0]}
      </AppText>
    </ListRow>
  );

  return (
    <Screen>
      <AppHeader title="Library">
        <SearchField
          label="Search the library"
          value={query}
          onChangeText={setQuery}
        />
      </AppHeader>
      <QueryView query={articlesQuery}>
        {articles => (
          <CardList
            items={searchArticles(articles, query)}
            renderRow={renderRow}
            header={
              hasSource && (
                <UpdateStatus status={status} checkedAt={feed.checkedAt} />
              )
            }
            isRefreshing={isRefreshing}
            onRefresh={hasSource ? refreshArticles : undefined}
            emptyState={
              <EmptyState
                icon="book-search-outline"
                tone="neutral"
                title="No matching articles"
                message="Try a shorter word, such as “password” or “router”."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default LibraryScreen;
