import {
  ARTICLE_SOURCE_URL,
  SAMPLE_UPDATES,
} from '../../../dev/fakes/library/sampleUpdates';
import {BUNDLED_ARTICLES} from '../../../src/assets/articles/index';
import {DAY_MS} from '../../../src/domain/time/units';
import {createManualClock} from '../../support/createManualClock';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

const [REVISED_ARTICLE, ADDED_ARTICLE] = SAMPLE_UPDATES.articles;

const createLibrary = async () => {
  const {platform, services} = await createTestServices({
    clock: createManualClock(),
  });
  await services.settings.updateSettings({
    articleSourceUrl: ARTICLE_SOURCE_URL,
  });
  return {platform, ...services, source: platform.articleSource.simulator};
};

const createUpdatedLibrary = async () => {
  const app = await createLibrary();
  await app.library.updateArticles();
  return app;
};

it('sends nothing without a source', async () => {
  const {platform, services} = await createTestServices();

  await services.library.updateArticles({isForced: true});

  expect(platform.articleSource.simulator.getRequests()).toEqual([]);
});

it('keeps a revised article in its position and appends a new one', async () => {
  const {library} = await createUpdatedLibrary();

  const ids = (await library.getArticles()).map(({id}) => id);

  expect(ids).toEqual([...BUNDLED_ARTICLES, ADDED_ARTICLE].map(({id}) => id));
});

it('serves a revised article after a restart', async () => {
  const {platform} = await createUpdatedLibrary();

  const {services} = await startServices(await restartPlatform(platform));

  expect(await services.library.getArticle(REVISED_ARTICLE.id)).toMatchObject(
    REVISED_ARTICLE,
  );
});

it('keeps earlier updates when a later one omits them', async () => {
  const {library, source} = await createUpdatedLibrary();
  source.setUpdates({version: 3, articles: [REVISED_ARTICLE]});

  await library.updateArticles({isForced: true});

  expect(await library.getArticle(ADDED_ARTICLE.id)).toEqual(ADDED_ARTICLE);
});

it.each([
  [DAY_MS - 1, 'skipped'],
  [DAY_MS, 'updated'],
])('%d ms after an update, the next one is %s', async (elapsedMs, status) => {
  const {platform, library} = await createUpdatedLibrary();
  platform.clock.advanceBy(elapsedMs);

  expect(await library.updateArticles()).toBe(status);
});

it('refuses a version older than the stored one', async () => {
  const {library, source} = await createUpdatedLibrary();
  source.setUpdates({version: 1, articles: []});

  expect(await library.updateArticles({isForced: true})).toBe('failed');
});

it.each([
  ['a server error', ({source}) => source.setFault('server_error')],
  [
    'one malformed article',
    ({source}) =>
      source.setUpdates({version: 2, articles: [ADDED_ARTICLE, {}]}),
  ],
  [
    'a failed write',
    ({platform}) => platform.database.simulator.limitWrites(2),
  ],
])('fails and keeps the bundled articles after %s', async (_, causeFault) => {
  const app = await createLibrary();
  causeFault(app);

  expect(await app.library.updateArticles()).toBe('failed');
  expect(await app.library.getArticles()).toEqual(BUNDLED_ARTICLES);
});

it('asks a different source from version 0', async () => {
  const {library, settings, source} = await createUpdatedLibrary();
  await settings.updateSettings({
    articleSourceUrl: `${ARTICLE_SOURCE_URL}/other`,
  });

  await library.updateArticles();

  expect(source.getRequests().at(-1).url).toMatch(/other\?sinceVersion=0$/);
});

it.each([
  [
    'the source is cleared',
    ({settings}) => settings.updateSettings({articleSourceUrl: ''}),
  ],
  ['the updates are deleted', ({library}) => library.deleteUpdates()],
])('returns to the bundled articles when %s', async (_, removeUpdates) => {
  const app = await createUpdatedLibrary();

  await removeUpdates(app);

  expect(await app.library.getArticles()).toEqual(BUNDLED_ARTICLES);
});
