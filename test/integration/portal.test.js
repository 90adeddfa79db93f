import {createLan, GATEWAY_IP} from '../../scripts/lan/createLan';
import {createLanPlatform} from '../../scripts/lan/lanPlatform';
import {HTTPS_SERVERS, startLanPortal} from '../../scripts/lan/startLanPortal';
import {waitUntil} from '../../scripts/lan/waitUntil';
import {MAX_RESPONSE_BYTES} from '../../src/domain/portal/portalLimits';
import {buildPortalRequest} from '../../src/domain/portal/portalRequest';
import {DAY_MS, MINUTE_MS} from '../../src/domain/time/units';
import {startServices} from '../support/createTestServices';

const DROP_RESERVED_ADDRESS = ['ip daddr 192.0.2.1 drop'];

let lan;
let portalProbe;
let platform;
let services;

const checkAddress = async address =>
  (await services.portal.checkAddress(address)).check;

const sendRequest = (url, {signal} = new AbortController()) =>
  portalProbe.sendRequest(buildPortalRequest(url, MINUTE_MS), signal);

beforeAll(async () => {
  lan = await createLan();
  portalProbe = await startLanPortal(lan);
});

beforeEach(async () => {
  await lan.setBridgeRules([]);
  platform = await createLanPlatform(lan, {portalProbe});
  ({services} = await startServices(platform));
});

afterAll(() => lan.destroy());

describe('finding the portal', () => {
  it('follows an HTTP redirect and a meta refresh from the reserved address', async () => {
    const {check} = await services.portal.runCheck();

    expect(check.trace.hops).toMatchObject([
      {url: 'http://192.0.2.1/', redirectType: 'http'},
      {url: 'http://portal.test/refresh', redirectType: 'refresh'},
      {url: 'https://portal.test/login', statusCode: 200},
    ]);
  });

  it('reports no portal when a validated network drops the request', async () => {
    await lan.setBridgeRules(DROP_RESERVED_ADDRESS);

    const {check} = await services.portal.runCheck();

    expect(check.verdict).toBe('no_portal');
  });

  it('finds a portal that intercepts only names', async () => {
    await lan.setBridgeRules(DROP_RESERVED_ADDRESS);
    await platform.localNetwork.simulator.updateLink({hasCaptivePortal: true});

    const {check} = await services.portal.runCheck();

    expect(check).toMatchObject({
      host: 'portal.test',
      trace: {source: 'example'},
    });
  });

  it('raises a finding for an http-only page', async () => {
    const {networkId} = await checkAddress('http://portal.test/login');

    expect(
      await services.findings.getFindingBySubject({
        kind: 'portal_http',
        subject: networkId,
      }),
    ).toMatchObject({status: 'open'});
  });
});

describe('certificates', () => {
  it.each(['portal.test', GATEWAY_IP])(
    'accepts a valid one for %s',
    async host => {
      const check = await checkAddress(`https://${host}/login`);

      expect(check.verdict).toBe('encrypted');
    },
  );

  it('reads the names and dates that OpenSSL wrote', async () => {
    const {trace} = await checkAddress('https://portal.test/login');

    const [certificate] = trace.hops[0].tls.certificates;
    expect(certificate).toMatchObject({
      subject: 'valid',
      issuer: 'TestCA',
      dnsNames: ['portal.test'],
      notAfter: certificate.notBefore + 30 * DAY_MS,
    });
  });

  it.each([
    ['expired', HTTPS_SERVERS.expired.port, false],
    ['self_signed', HTTPS_SERVERS.selfSigned.port, false],
    ['wrong_host', HTTPS_SERVERS.wrongHost.port, true],
  ])('reports the problem %s', async (problem, port, isChainTrusted) => {
    const check = await checkAddress(`https://portal.test:${port}/login`);

    expect(check).toMatchObject({
      verdict: 'unsafe',
      trace: {hops: [{tls: {problems: [problem], isChainTrusted}}]},
    });
  });

  it('reads the page behind an invalid one', async () => {
    const {port} = HTTPS_SERVERS.selfSigned;

    const {trace} = await checkAddress(`https://portal.test:${port}/login`);

    expect(trace.page.asksForPassword).toBe(true);
  });
});

describe('limits and failures', () => {
  it('stops a redirect loop', async () => {
    const {trace} = await checkAddress('http://portal.test/loop');

    expect(trace.ending).toBe('redirect_loop');
  });

  it.each(['http', 'https'])(
    'truncates an endless body over %s',
    async scheme => {
      const {outcome, response} = await sendRequest(
        `${scheme}://portal.test/endless`,
      );

      expect([outcome, response.length]).toEqual([
        'size_limit',
        MAX_RESPONSE_BYTES,
      ]);
    },
  );

  it('times out on a body that arrives one byte at a time', async () => {
    const {trace} = await checkAddress('https://portal.test/slow');

    expect(trace).toMatchObject({
      hops: [{outcome: 'timeout'}],
      page: {isComplete: false},
    });
  });

  it('cancels a request in progress', async () => {
    const controller = new AbortController();
    const result = sendRequest('https://portal.test/slow', controller);
    await waitUntil(
      () => lan.phone.runCommand('ss', ['-Htn', 'state', 'established']),
      'the connection to the portal',
    );

    controller.abort();

    expect(await result).toMatchObject({outcome: 'cancelled'});
  });

  it.each([
    ['dns_failed', 'http://missing.test/'],
    ['connect_failed', 'http://portal.test:81/'],
    ['tls_failed', 'https://portal.test:80/'],
  ])('reports %s for %s', async (outcome, url) => {
    expect(await sendRequest(url)).toMatchObject({outcome});
  });
});
