import {createArticleSource} from '../../src/sources/createArticleSource';
import {sendRequest} from '../../src/sources/sendRequest';
import {startLoopbackServer} from '../support/startLoopbackServer';

const ARTICLE = {
  id: 'vpn',
  kind: 'traffic',
  title: 'Café VPNs',
  body: 'Text',
  fix: 'Step',
};

const fetchUpdates = async updates => {
  const server = await startLoopbackServer(response =>
    response.end(JSON.stringify(updates)),
  );
  const result = await createArticleSource(sendRequest).fetchUpdates(3, {
    sourceUrl: `${server.origin}/articles`,
    signal: new AbortController().signal,
  });
  return {result, requests: server.requests};
};

const buildUpdates = changes => ({
  version: 4,
  articles: [{...ARTICLE, ...changes}],
});

it('sends only the stored version', async () => {
  const {requests} = await fetchUpdates(buildUpdates());

  expect(requests).toMatchObject([
    {method: 'GET', url: '/articles?sinceVersion=3', body: ''},
  ]);
});

it('returns the articles without unknown fields', async () => {
  const {result} = await fetchUpdates(buildUpdates({icon: 'skull'}));

  expect(result).toEqual({status: 'ok', version: 4, articles: [ARTICLE]});
});

it.each([
  ['CRLF line breaks', 'One\r\n\r\nTwo', 'One\n\nTwo'],
  ['a bidirectional override', 'a\u202Eb', 'a<U+202E>b'],
])('normalizes %s', async (_, body, expectedBody) => {
  const {result} = await fetchUpdates(buildUpdates({body}));

  expect(result.articles[0].body).toBe(expectedBody);
});

it.each([
  ['no version', {articles: []}],
  ['a fractional version', {version: 1.5, articles: []}],
  ['a blank title', buildUpdates({title: ' '})],
  ['no fix', buildUpdates({fix: undefined})],
  ['an object as its body', buildUpdates({body: {}})],
  ['an oversized body', buildUpdates({body: 'a'.repeat(10001)})],
  ['501 articles', {version: 4, articles: Array(501).fill(ARTICLE)}],
])('refuses an update with %s', async (_, updates) => {
  const {result} = await fetchUpdates(updates);

  expect(result).toEqual({status: 'error', reason: 'invalid_response'});
});
