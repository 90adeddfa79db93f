import {BUNDLED_ARTICLES} from '../../src/assets/articles/index';
import {FINDING_KINDS} from '../../src/domain/findings/findingKinds';
import {splitFixSteps} from '../../src/domain/library/articleText';

const ARTICLE_IDS = BUNDLED_ARTICLES.map(article => article.id);

it.each(Object.keys(FINDING_KINDS))(
  'has an article for the finding kind %s',
  kind => {
    expect(ARTICLE_IDS).toContain(kind);
  },
);

it.each(BUNDLED_ARTICLES)('gives fix steps in the article $id', article => {
  expect(splitFixSteps(article).length).toBeGreaterThan(0);
});

it('uses each article id once', () => {
  expect([...new Set(ARTICLE_IDS)]).toEqual(ARTICLE_IDS);
});
