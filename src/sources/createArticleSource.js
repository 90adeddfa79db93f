import {URL} from 'whatwg-url-minimum';

import {parseArticleUpdates} from '../domain/library/parseArticleUpdates';
import {readResponse} from './readResponse';

/** The client of the article protocol in docs/data-sources.md. */
export const createArticleSource = sendRequest => ({
  /** Resolves as `readResponse` describes. An "ok" result has `version` and `articles`. */
  fetchUpdates: async (sinceVersion, {sourceUrl, signal}) => {
    const url = new URL(sourceUrl);
    url.searchParams.set('sinceVersion', String(sinceVersion));
    const request = {method: 'GET', url: url.href, signal};
    return readResponse(await sendRequest(request), parseArticleUpdates);
  },
});
