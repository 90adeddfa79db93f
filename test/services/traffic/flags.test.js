import {BURST_REQUESTS} from '../../../dev/fakes/traffic/sampleTraffic';
import {DAY_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {startTestCapture} from '../../support/createTrafficHarness';

const KNOWN_REQUEST = {hostname: 'news.example.com', destIp: '203.0.113.24'};
const NEW_REQUEST = {hostname: 'metrics.example.org'};

const sendAndGetFlags = async ({tunnel, getConnections}, request) => {
  await tunnel.sendRequests([request]);
  return (await getConnections())[0].flagReasons;
};

const startSecondSession = async () => {
  const harness = await startTestCapture();
  await harness.tunnel.sendRequests([KNOWN_REQUEST, {destIp: '192.0.2.1'}]);
  await harness.restartCapture();
  return harness;
};

describe('never seen', () => {
  it('is not raised in the baseline session', async () => {
    expect(
      await sendAndGetFlags(await startTestCapture(), NEW_REQUEST),
    ).toEqual([]);
  });

  it.each([
    ['a new domain', NEW_REQUEST, ['never_seen']],
    ['a new unnamed address', {destIp: '192.0.2.2'}, ['never_seen']],
    [
      'a new public resolver',
      {destIp: '192.0.2.53', destPort: 853},
      ['never_seen'],
    ],
    [
      'a new host of a known domain',
      {hostname: 'mail.example.com', destIp: '192.0.2.9'},
      [],
    ],
    ['the bare address of a known domain', {destIp: KNOWN_REQUEST.destIp}, []],
    ['a known unnamed address', {destIp: '192.0.2.1'}, []],
    [
      'the local resolver of a new network',
      {destIp: '10.0.0.1', destPort: 853},
      [],
    ],
  ])('judges %s', async (description, request, expected) => {
    expect(await sendAndGetFlags(await startSecondSession(), request)).toEqual(
      expected,
    );
  });

  it('is raised for the whole session', async () => {
    const harness = await startSecondSession();
    await harness.tunnel.sendRequests([NEW_REQUEST]);

    expect(await sendAndGetFlags(harness, NEW_REQUEST)).toEqual(['never_seen']);
  });

  it('is not raised again in the next session', async () => {
    const harness = await startSecondSession();
    await harness.tunnel.sendRequests([NEW_REQUEST]);
    await harness.restartCapture();

    expect(await sendAndGetFlags(harness, NEW_REQUEST)).toEqual([]);
  });
});

describe('the baseline', () => {
  it('is not completed by an empty session', async () => {
    const {restartCapture, getSession} = await startTestCapture();

    await restartCapture();

    expect((await getSession()).isBaseline).toBe(true);
  });

  it('survives the purge of every session', async () => {
    const {traffic, tunnel, clock, getConnections} = await startSecondSession();
    await traffic.stopCapture();
    clock.advanceBy(DAY_MS);
    await traffic.purgeRecordsBefore(clock.now());
    await traffic.startCapture();

    await tunnel.sendRequests([KNOWN_REQUEST, NEW_REQUEST]);

    expect(await getConnections({isFlaggedOnly: true})).toMatchObject([
      {destHost: NEW_REQUEST.hostname},
    ]);
  });

  it('starts again after the user resets it', async () => {
    const {traffic, getSession} = await startSecondSession();

    await traffic.forgetDestinations();
    await traffic.startCapture();

    expect((await getSession()).isBaseline).toBe(true);
  });
});

describe('unusual port', () => {
  it.each([
    ['198.51.100.77', 4444, ['unusual_port']],
    ['192.168.1.20', 4444, []],
    ...[80, 123, 443, 853, 993, 5228].map(port => ['198.51.100.77', port, []]),
  ])('judges %s port %i', async (destIp, destPort, expected) => {
    expect(
      await sendAndGetFlags(await startTestCapture(), {destIp, destPort}),
    ).toEqual(expected);
  });
});

describe('burst', () => {
  const contactHundredDestinations = async () => {
    const harness = await startTestCapture();
    await harness.tunnel.sendRequests(BURST_REQUESTS.slice(0, 100));
    return harness;
  };

  it('is not raised by 100 new destinations', async () => {
    const {getSession} = await contactHundredDestinations();

    expect((await getSession()).flaggedCount).toBe(0);
  });

  it.each([
    [MINUTE_MS - 1, ['burst']],
    [MINUTE_MS, []],
  ])('judges the 101st destination after %i ms', async (delayMs, expected) => {
    const harness = await contactHundredDestinations();
    harness.clock.advanceBy(delayMs);

    expect(await sendAndGetFlags(harness, NEW_REQUEST)).toEqual(expected);
  });

  it('does not count a repeated destination', async () => {
    expect(
      await sendAndGetFlags(
        await contactHundredDestinations(),
        BURST_REQUESTS[0],
      ),
    ).toEqual([]);
  });
});
