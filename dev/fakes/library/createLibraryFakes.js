import {createArticleSource} from '../../../src/sources/createArticleSource';
import {createFakeServer} from '../createFakeServer';
import {ARTICLE_ORIGIN, SAMPLE_UPDATES} from './sampleUpdates';

/** The real `ArticleSource` over a simulated server. */
export const createLibraryFakes = context => {
  let updates = SAMPLE_UPDATES;

  const buildBody = ({searchParams}) => {
    const isCurrent =
      Number(searchParams.get('sinceVersion')) === updates.version;
    return JSON.stringify(isCurrent ? {...updates, articles: []} : updates);
  };
  const server = createFakeServer(context, {origin: ARTICLE_ORIGIN, buildBody});

  return {
    articleSource: {
      ...createArticleSource(server.sendRequest),
      simulator: {
        ...server.simulator,
        setUpdates: nextUpdates => {
          updates = nextUpdates;
        },
      },
    },
  };
};
