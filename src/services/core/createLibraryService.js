import pLimit from 'p-limit';

import {BUNDLED_ARTICLES} from '../../assets/articles/index';
import {overlayArticles} from '../../domain/library/overlayArticles';
import {isDailyTaskDue} from '../../domain/time/isDailyTaskDue';
import * as articleRepository from '../../storage/library/articleRepository';
import {createTaskGroup} from '../concurrency/createTaskGroup';

/** Serves the bundled articles, overlaid with the updates from the current article source. */
export const createLibraryService = context => {
  const {platform, database, clock, settings, onRecordsChanged} = context;
  const tasks = createTaskGroup();
  const enqueue = pLimit(1);

  const getSourceUrl = async () =>
    (await settings.getSettings()).articleSourceUrl;

  const getArticles = async () =>
    overlayArticles(
      BUNDLED_ARTICLES,
      await articleRepository.getArticleUpdates(database, await getSourceUrl()),
    );

  const getArticle = async id => {
    const article = BUNDLED_ARTICLES.find(bundled => bundled.id === id) ?? null;
    const update = await articleRepository.getArticleUpdate(database, {
      sourceUrl: await getSourceUrl(),
      id,
    });
    return update ? {...article, ...update} : article;
  };

  /** Resolves with `{sourceUrl, version, checkedAt}`. `checkedAt` is null before the first update. */
  const getFeed = async () => {
    const sourceUrl = await getSourceUrl();
    const feed = await articleRepository.getArticleFeed(database, sourceUrl);
    return {sourceUrl, ...feed};
  };

  const downloadUpdates = async (isForced, signal) => {
    const {sourceUrl, version, checkedAt} = await getFeed();
    const isDue = isForced || isDailyTaskDue(checkedAt, clock.now());
    if (sourceUrl === '' || !isDue) {
      return 'skipped';
    }
    const response = await platform.articleSource.fetchUpdates(version, {
      sourceUrl,
      signal,
    });
    if (
      signal.aborted ||
      response.status !== 'ok' ||
      response.version < version
    ) {
      return 'failed';
    }
    await database.runTransaction(transaction =>
      articleRepository.saveArticleUpdates(transaction, {
        ...response,
        sourceUrl,
        checkedAt: clock.now(),
      }),
    );
    onRecordsChanged(['Article']);
    return 'updated';
  };

  /**
   * Asks the source for updates, at most once a day unless `isForced`. A storage
   * error is a failure like any other, since the stored articles still work.
   * @returns {Promise<'updated' | 'skipped' | 'failed'>}
   */
  const updateArticles = ({isForced = false} = {}) =>
    tasks
      .runTask(signal => enqueue(downloadUpdates, isForced, signal))
      .catch(() => 'failed');

  const deleteUpdates = async () => {
    await enqueue(articleRepository.deleteArticleFeeds, database);
    onRecordsChanged(['Article']);
  };

  return {
    getArticles,
    getArticle,
    getFeed,
    updateArticles,
    deleteUpdates,
    start: tasks.start,
    stop: tasks.stop,
  };
};
