import {
  APP_UIDS,
  UNUSUAL_PORT_REQUEST,
} from '../../../dev/fakes/traffic/sampleTraffic';
import {DAY_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {RECENT_FLOW_COUNT} from '../../../src/storage/traffic/connectionListRepository';
import {startTestCapture} from '../../support/createTrafficHarness';

const NEWS_IP = '203.0.113.24';
const MAIL_IP = '2001:db8::9';
const UNUSUAL_IP = UNUSUAL_PORT_REQUEST.destIp;

const recordSession = async () => {
  const harness = await startTestCapture();
  await harness.tunnel.sendRequests([
    {hostname: 'news.example.com', destIp: NEWS_IP},
    {
      hostname: 'imap.example.net',
      destIp: MAIL_IP,
      destPort: 993,
      uid: APP_UIDS.mail,
    },
    {...UNUSUAL_PORT_REQUEST, uid: null},
  ]);
  return harness;
};

it.each([
  [{}, [UNUSUAL_IP, MAIL_IP, NEWS_IP]],
  [{limit: 1}, [UNUSUAL_IP]],
  [{limit: 1, query: 'example'}, [MAIL_IP]],
  [{maxId: 1}, [NEWS_IP]],
  [{isFlaggedOnly: true}, [UNUSUAL_IP]],
  [{isFlaggedOnly: true, query: 'news'}, []],
  [{appLabel: 'Mail'}, [MAIL_IP]],
  [{appLabel: null}, [UNUSUAL_IP]],
  [{query: ' MAIL, 993 '}, [MAIL_IP]],
  [{query: 'https://News.example.com/today?a=1'}, [NEWS_IP]],
  [{query: '198.51.100.77:4444'}, [UNUSUAL_IP]],
  [{query: '2001:DB8::9'}, [MAIL_IP]],
  [{query: '%'}, []],
  [{query: "' OR 1 --"}, []],
])('lists the connections for %j', async (filter, expectedIps) => {
  const {getConnections} = await recordSession();

  expect((await getConnections(filter)).map(row => row.destIp)).toEqual(
    expectedIps,
  );
});

it('finds a connection that is older than the recent flows', async () => {
  const {tunnel, getConnections} = await recordSession();
  await tunnel.sendRequests(
    Array(RECENT_FLOW_COUNT).fill({kind: 'http', hostname: 'example.org'}),
  );

  expect(await getConnections({query: 'news'})).toMatchObject([
    {destIp: NEWS_IP},
  ]);
});

it('searches only the given session', async () => {
  const {restartCapture, getConnections} = await recordSession();
  await restartCapture();

  expect(await getConnections({query: 'news'})).toEqual([]);
});

it('totals each app, busiest first', async () => {
  const {traffic, tunnel, sessionId} = await recordSession();
  await tunnel.sendRequests([{hostname: 'images.example.com'}]);

  expect(await traffic.getAppTotals({sessionId})).toMatchObject([
    {
      appLabel: 'Browser',
      connectionCount: 2,
      destinationCount: 1,
      flaggedCount: 0,
    },
    {appLabel: null, connectionCount: 1, flaggedCount: 1},
    {appLabel: 'Mail', connectionCount: 1},
  ]);
});

it('totals an app’s destinations by registrable domain', async () => {
  const {traffic, tunnel, sessionId} = await recordSession();
  await tunnel.sendRequests([
    {hostname: 'images.example.com'},
    {hostname: 'example.org'},
  ]);

  expect(
    await traffic.getDestinationTotals({
      sessionId,
      appLabel: 'Browser',
      limit: 5,
    }),
  ).toMatchObject([
    {destinationKey: 'example.com', connectionCount: 2},
    {destinationKey: 'example.org', connectionCount: 1},
  ]);
});

describe('the activity chart', () => {
  it('leaves out what is older than two minutes while the session runs', async () => {
    const {traffic, tunnel, clock, sessionId} = await recordSession();
    clock.advanceBy(2 * MINUTE_MS);
    await tunnel.sendRequests([{}]);

    const buckets = await traffic.getActivity(sessionId);

    expect(buckets.map(bucket => bucket.connectionCount)).toEqual([
      ...new Array(39).fill(0),
      1,
    ]);
  });

  it('spans a finished session from its first to its last moment', async () => {
    const {traffic, tunnel, clock, sessionId} = await recordSession();
    clock.advanceBy(DAY_MS);
    await tunnel.sendRequests([{}]);
    await traffic.stopCapture();

    const buckets = await traffic.getActivity(sessionId);

    expect([buckets[0], buckets.at(-1)]).toEqual([
      {connectionCount: 3, flaggedCount: 1},
      {connectionCount: 1, flaggedCount: 0},
    ]);
  });
});

describe('deletion', () => {
  it('takes a connection out of its session’s counts', async () => {
    const {traffic, getConnections, getSession} = await recordSession();
    const [{id}] = await getConnections({isFlaggedOnly: true});

    await traffic.deleteConnection(id);

    expect(await getSession()).toMatchObject({
      connectionCount: 2,
      flaggedCount: 0,
    });
  });

  it('takes an app off the list with its last connection', async () => {
    const {traffic, getConnections, sessionId} = await recordSession();
    const [{id}] = await getConnections({appLabel: 'Mail'});

    await traffic.deleteConnection(id);

    expect(await traffic.getAppTotals({sessionId, appLabel: 'Mail'})).toEqual(
      [],
    );
  });

  it('deletes a session’s connections with it', async () => {
    const {traffic, sessionId} = await recordSession();

    await traffic.deleteSession(sessionId);

    expect(await traffic.getConnections({sessionId, limit: 10})).toEqual([]);
  });

  it('purges a session that ended before the cutoff', async () => {
    const {traffic, clock} = await recordSession();
    await traffic.stopCapture();

    await traffic.purgeRecordsBefore(clock.now() + 1);

    expect(await traffic.getSessions(10)).toEqual([]);
  });

  it('purges only the old connections of a running session', async () => {
    const {traffic, tunnel, clock, getSession} = await recordSession();
    clock.advanceBy(DAY_MS);
    await tunnel.sendRequests([{}]);

    await traffic.purgeRecordsBefore(clock.now());

    expect(await getSession()).toMatchObject({
      state: 'running',
      connectionCount: 1,
      flaggedCount: 0,
    });
  });
});
