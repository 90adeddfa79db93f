import {buildPageAnswer} from '../../../dev/fakes/portal/portalAnswers';
import {
  LOGIN_URL,
  SAMPLE_PORTALS,
} from '../../../dev/fakes/portal/samplePortals';
import {createPortalHarness} from '../../support/createPortalHarness';

const CERTIFICATE_KIND = 'portal_invalid_certificate';

it.each([
  ['http', 'portal_http', 'medium'],
  ['expired', CERTIFICATE_KIND, 'high'],
])(
  'reports the %s portal as %s with %s severity',
  async (name, kind, severity) => {
    const {checkPortal, getFinding} = await createPortalHarness();

    await checkPortal(SAMPLE_PORTALS[name]);

    expect(await getFinding(kind)).toMatchObject({status: 'open', severity});
  },
);

it('reports an https page whose form uses http', async () => {
  const {checkPortal, getFinding} = await createPortalHarness();

  await checkPortal({
    ...SAMPLE_PORTALS.valid,
    [LOGIN_URL]: buildPageAnswer('<form action="http://portal.test"><input>'),
  });

  expect(await getFinding('portal_http')).toMatchObject({status: 'open'});
});

it.each(['valid', 'scriptRedirect'])(
  'does not report the http redirects of the %s portal',
  async name => {
    const {checkPortal, getFinding} = await createPortalHarness();

    await checkPortal(SAMPLE_PORTALS[name]);

    expect(await getFinding('portal_http')).toBeNull();
  },
);

it('does not report a page that may be the router’s own', async () => {
  const {checkPortal, getFinding, network} = await createPortalHarness();
  await network.updateLink({hasCaptivePortal: true});

  await checkPortal({
    'http://192.168.1.1/': buildPageAnswer('<input type=password>'),
  });

  expect(await getFinding('portal_http')).toBeNull();
});

it.each([
  ['resolved', 'valid'],
  ['resolved', 'silent'],
  ['open', 'http'],
  ['open', 'endlessBody'],
  ['open', 'redirectLoop'],
  ['open', 'failedHandshake'],
])(
  'leaves a certificate finding %s after a recheck of the %s portal',
  async (status, name) => {
    const {checkPortal, getFinding} = await createPortalHarness();
    await checkPortal(SAMPLE_PORTALS.expired);

    await checkPortal(SAMPLE_PORTALS[name]);

    expect(await getFinding(CERTIFICATE_KIND)).toMatchObject({status});
  },
);

it('resolves nothing when the verdict is unknown', async () => {
  const {checkPortal, getFinding, network} = await createPortalHarness();
  await checkPortal(SAMPLE_PORTALS.http);
  await network.updateLink({isValidated: false});

  await checkPortal({});

  expect(await getFinding('portal_http')).toMatchObject({status: 'open'});
});

it.each([
  ['resolved', LOGIN_URL],
  ['open', 'https://other.test/'],
])(
  'leaves a finding %s after the typed address %s passes',
  async (status, url) => {
    const {checkPortal, getFinding, portal, probe} =
      await createPortalHarness();
    await checkPortal(SAMPLE_PORTALS.expired);
    probe.setAnswers({[url]: buildPageAnswer('Welcome')});

    await portal.checkAddress(url);

    expect(await getFinding(CERTIFICATE_KIND)).toMatchObject({status});
  },
);
