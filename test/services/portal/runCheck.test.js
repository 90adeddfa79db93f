import {
  buildPageAnswer,
  buildRedirectAnswer,
} from '../../../dev/fakes/portal/portalAnswers';
import {
  LOGIN_URL,
  PROBE_URL,
  SAMPLE_PORTALS,
} from '../../../dev/fakes/portal/samplePortals';
import {
  MAX_REDIRECT_COUNT,
  REQUEST_TIMEOUT_MS,
} from '../../../src/domain/portal/portalLimits';
import {createPortalHarness} from '../../support/createPortalHarness';

const REPORTED_PORTAL = {hasCaptivePortal: true, isValidated: false};

const ENDLESS_REDIRECTS = Object.fromEntries(
  Array.from({length: 100}, (_, index) => [
    `${PROBE_URL}${'a/'.repeat(index)}`,
    buildRedirectAnswer('a/'),
  ]),
);

/** Calls `listener` while each request of `platform.portalProbe` is pending. */
const interceptRequests = ({portalProbe}, listener) => {
  const {sendRequest} = portalProbe;
  portalProbe.sendRequest = async (...args) => {
    const result = sendRequest(...args);
    await listener();
    return result;
  };
};

describe('requests', () => {
  it('are not sent when the system reports a portal', async () => {
    const {portal, probe, network} = await createPortalHarness();

    await network.updateLink(REPORTED_PORTAL);
    await portal.getStatus();

    expect(probe.getRequestedUrls()).toEqual([]);
  });

  it.each([
    [{isValidated: true}, [PROBE_URL]],
    [{isValidated: false}, [PROBE_URL]],
    [
      REPORTED_PORTAL,
      [PROBE_URL, 'http://example.com/', 'http://192.168.1.1/'],
    ],
  ])('on a link with %j go to %j', async (linkChanges, expectedUrls) => {
    const {portal, probe, network} = await createPortalHarness();
    await network.updateLink(linkChanges);

    await portal.runCheck();

    expect(probe.getRequestedUrls()).toEqual(expectedUrls);
  });

  it('skip the other addresses once one leads to the portal', async () => {
    const {checkPortal, probe, network} = await createPortalHarness();
    await network.updateLink(REPORTED_PORTAL);

    await checkPortal(SAMPLE_PORTALS.valid);

    expect(probe.getRequestedUrls().at(-1)).toBe(LOGIN_URL);
  });

  it('are shared by concurrent calls', async () => {
    const {portal, probe} = await createPortalHarness();

    await Promise.all([portal.runCheck(), portal.runCheck()]);

    expect(probe.getRequestedUrls()).toHaveLength(1);
  });

  it('stop at the redirect limit', async () => {
    const {checkPortal, probe} = await createPortalHarness();

    await checkPortal(ENDLESS_REDIRECTS);

    expect(probe.getRequestedUrls()).toHaveLength(MAX_REDIRECT_COUNT + 1);
  });

  it('stop at the time limit', async () => {
    let now = Date.UTC(2026, 0, 1);
    const {checkPortal, platform} = await createPortalHarness({
      clock: {now: () => now},
    });
    interceptRequests(platform, () => {
      now += REQUEST_TIMEOUT_MS;
    });

    const {trace} = await checkPortal(ENDLESS_REDIRECTS);

    expect(trace.ending).toBe('time_limit');
  });
});

describe('the verdict', () => {
  it.each([
    ['valid', 'encrypted'],
    ['http', 'caution'],
    ['paid', 'caution'],
    ['endlessBody', 'caution'],
    ['httpCard', 'unsafe'],
    ['expired', 'unsafe'],
    ['selfSigned', 'unsafe'],
    ['wrongHost', 'unsafe'],
    ['damagedCertificate', 'unsafe'],
    ['failedHandshake', 'incomplete'],
    ['unresolvedName', 'incomplete'],
    ['redirectLoop', 'incomplete'],
    ['scriptRedirect', 'incomplete'],
  ])('of the %s portal is %s', async (name, verdict) => {
    const {checkPortal} = await createPortalHarness();

    expect(await checkPortal(SAMPLE_PORTALS[name])).toMatchObject({verdict});
  });

  it.each([
    [{isValidated: true}, 'no_portal'],
    [{isValidated: false}, 'unknown'],
    [{isValidated: null, hasCaptivePortal: null}, 'unknown'],
    [REPORTED_PORTAL, 'unknown'],
  ])(
    'without an answer on a link with %j is %s',
    async (linkChanges, verdict) => {
      const {checkPortal, network} = await createPortalHarness();
      await network.updateLink(linkChanges);

      expect(await checkPortal({})).toMatchObject({verdict});
    },
  );

  it('is unknown when a proxy answers with an error', async () => {
    const {checkPortal} = await createPortalHarness();

    const check = await checkPortal({
      [PROBE_URL]: buildPageAnswer('Unreachable', '503 Unavailable'),
    });

    expect(check.verdict).toBe('unknown');
  });

  it('is unknown when the real example.com answers', async () => {
    const {checkPortal, network} = await createPortalHarness();
    await network.updateLink(REPORTED_PORTAL);

    const check = await checkPortal({
      'http://example.com/': buildPageAnswer('<title>Example Domain</title>'),
    });

    expect(check.verdict).toBe('unknown');
  });

  it('is unsafe when an earlier hop has an invalid certificate', async () => {
    const {checkPortal} = await createPortalHarness();

    const check = await checkPortal({
      ...SAMPLE_PORTALS.valid,
      [PROBE_URL]: buildRedirectAnswer('https://gateway.test/'),
      'https://gateway.test/': {
        ...buildRedirectAnswer(LOGIN_URL),
        tls: {isSelfSigned: true},
      },
    });

    expect(check.verdict).toBe('unsafe');
  });

  it('is unsafe when the address hides its host behind a user name', async () => {
    const {checkPortal} = await createPortalHarness();

    const check = await checkPortal({
      ...SAMPLE_PORTALS.valid,
      [PROBE_URL]: buildRedirectAnswer(LOGIN_URL.replace('//', '//bank.test@')),
    });

    expect(check.verdict).toBe('unsafe');
  });
});

describe('an interrupted check', () => {
  it.each([
    ['bind_failed', 'vpn_blocked'],
    ['local_network_denied', 'local_network_denied'],
  ])('reports the outcome %s as the obstacle %s', async (outcome, code) => {
    const {portal, probe} = await createPortalHarness();
    probe.setAnswers({[PROBE_URL]: {outcome}});

    expect(await portal.runCheck()).toMatchObject({obstacle: {code}});
  });

  it.each([
    ['is cancelled', ({portal}) => portal.cancelCheck()],
    ['loses Wi-Fi', ({network}) => network.disconnect()],
    ['moves to another network', ({network}) => network.joinSite('home')],
  ])('stores nothing if it %s', async (_, interruptCheck) => {
    const harness = await createPortalHarness();
    interceptRequests(harness.platform, () => interruptCheck(harness));

    await harness.portal.runCheck();

    expect(await harness.portal.getRecentChecks(10)).toEqual([]);
  });

  it('can be repeated after the native module rejects', async () => {
    const {checkPortal, platform} = await createPortalHarness();
    jest
      .spyOn(platform.portalProbe, 'sendRequest')
      .mockRejectedValueOnce(new Error('request_failed'));
    await expect(checkPortal({})).rejects.toThrow('request_failed');

    expect(await checkPortal({})).toMatchObject({verdict: 'no_portal'});
  });
});

describe('stored checks', () => {
  it('do not describe another network', async () => {
    const {checkPortal, portal, network} = await createPortalHarness();
    await checkPortal(SAMPLE_PORTALS.valid);

    await network.joinSite('home');

    expect((await portal.getStatus()).check).toBeNull();
  });

  it('do not show "no_portal" once the system reports a portal', async () => {
    const {checkPortal, portal, network} = await createPortalHarness();
    await checkPortal({});

    await network.updateLink(REPORTED_PORTAL);

    expect((await portal.getStatus()).check).toBeNull();
  });

  it('keep the page without its scripts', async () => {
    const {checkPortal, portal} = await createPortalHarness();

    const {id} = await checkPortal({
      [PROBE_URL]: buildPageAnswer('<p>Hello</p><script>track()</script>'),
    });

    expect(await portal.getPreviewHtml(id)).toMatch(/<p>Hello<\/p>$/);
  });

  it('are purged with their scans', async () => {
    const {checkPortal, portal, services} = await createPortalHarness();
    const {checkedAt} = await checkPortal(SAMPLE_PORTALS.valid);

    await services.scans.purgeRecordsBefore(checkedAt + 1);

    expect(await portal.getRecentChecks(10)).toEqual([]);
  });
});
