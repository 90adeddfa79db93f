import {createExposureSource} from '../../src/sources/createExposureSource';
import {
  MAX_RESPONSE_BYTES,
  REQUEST_TIMEOUT_MS,
  sendRequest,
} from '../../src/sources/sendRequest';
import {createTestPlatform, startServices} from '../support/createTestServices';
import {countRows} from '../support/readDisk';
import {startLoopbackServer} from '../support/startLoopbackServer';

// The SHA-1 of "password".
const PREFIX = '5BAA6';
const SUFFIX = '1E4C9B93F3F0682250B6CF8331B7EE68FD8';

/** Starts the exposure service with the real HTTP client, against `respond`. */
const startClient = async respond => {
  const server = await startLoopbackServer(respond);
  const {platform, services} = await startServices({
    ...(await createTestPlatform()),
    exposureSource: createExposureSource(sendRequest),
  });
  await services.settings.updateSettings({
    emailSourceUrl: `${server.origin}/email`,
    passwordSourceUrl: `${server.origin}/range`,
  });
  return {server, platform, ...services};
};

const respondWith = (statusCode, body) => response =>
  response.writeHead(statusCode).end(body);

afterEach(() => jest.useRealTimers());

it('sends 5 hex characters of the hash and no more', async () => {
  const {server, exposure} = await startClient(respondWith(200, `${SUFFIX}:3`));

  await exposure.checkPassword('password');

  expect(server.requests).toMatchObject([
    {method: 'GET', url: `/range/${PREFIX}`, body: ''},
  ]);
  expect(JSON.stringify(server.requests)).not.toMatch(/password|1E4C9/i);
});

it('asks for a padded response that is not cached', async () => {
  const {server, exposure} = await startClient(respondWith(200, `${SUFFIX}:3`));

  await exposure.checkPassword('password');

  expect(server.requests[0].headers).toMatchObject({
    'add-padding': 'true',
    'cache-control': 'no-store',
  });
});

it.each([
  ['/range/', `/range/${PREFIX}`],
  ['/range?key=abc', `/range/${PREFIX}?key=abc`],
])('appends the prefix to the address %s', async (path, expectedUrl) => {
  const {server, exposure, settings} = await startClient(respondWith(404));
  await settings.updateSettings({passwordSourceUrl: server.origin + path});

  await exposure.checkPassword('password');

  expect(server.requests[0].url).toBe(expectedUrl);
});

it.each([
  ['a matching line', `${'A'.repeat(35)}:7\r\n${SUFFIX}:42\r\n`, 42],
  ['a lowercase line', `${SUFFIX.toLowerCase()}:42`, 42],
  ['a zero-count padding line', `${SUFFIX}:0`, 0],
  ['padding after a match', `${SUFFIX}:42\n${SUFFIX}:0`, 42],
  ['other suffixes only', `${'A'.repeat(35)}:7`, 0],
])('counts the occurrences in %s', async (_, body, occurrenceCount) => {
  const {exposure} = await startClient(respondWith(200, body));

  expect(await exposure.checkPassword('password')).toMatchObject({
    status: 'done',
    occurrenceCount,
  });
});

it('posts the trimmed, lowercase address in the body', async () => {
  const {server, exposure} = await startClient(
    respondWith(200, '{"found":false,"breaches":[]}'),
  );

  await exposure.checkEmail('  Office@Example.COM ');

  expect(server.requests).toMatchObject([
    {method: 'POST', url: '/email', body: '{"email":"office@example.com"}'},
  ]);
});

describe.each([
  ['checkEmail', 'office@example.com'],
  ['checkPassword', 'password'],
])('%s records nothing after', (method, input) => {
  const expectUnrecordedError = async ({platform, exposure}, reason) => {
    expect(await exposure[method](input)).toEqual({status: 'error', reason});
    expect(await countRows(platform, 'scans')).toBe(0);
  };

  it.each([
    ['status 429', respondWith(429), 'rate_limited'],
    ['status 500', respondWith(500), 'refused'],
    ['status 404', respondWith(404), 'refused'],
    [
      'a portal page',
      respondWith(200, '<html>Sign in</html>'),
      'invalid_response',
    ],
    ['an empty body', respondWith(200, ''), 'invalid_response'],
    [
      'an endless body',
      response => response.write('A'.repeat(2 * MAX_RESPONSE_BYTES)),
      'invalid_response',
    ],
    ['a dropped connection', response => response.destroy(), 'unreachable'],
  ])('%s', async (_, respond, reason) => {
    await expectUnrecordedError(await startClient(respond), reason);
  });

  it('a timeout', async () => {
    const client = await startClient(() =>
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS),
    );
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });

    await expectUnrecordedError(client, 'timeout');
  });
});
