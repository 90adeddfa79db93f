import {
  buildPageAnswer,
  buildRedirectAnswer,
  buildRefreshAnswer,
} from './portalAnswers';

export const PROBE_URL = 'http://192.0.2.1/';
export const LOGIN_URL = 'https://wifi.cafenet.example/login';
const HTTP_LOGIN_URL = 'http://wifi.cafenet.example/login';
const CONTROLLER_URL = 'http://192.168.1.1:8880/guest';
const LONG_LOGIN_URL = `https://guest-access.terminal-two.international-airport-wifi.example/portal/login?session=${'7f3a9c'.repeat(30)}`;

const PASSWORD_FIELDS =
  '<input type="email" placeholder="E-mail"><input type="password" placeholder="Password">';
const CARD_FIELDS =
  '<input autocomplete="cc-number" placeholder="Card number"><input placeholder="MM / YY">';

const buildLoginAnswer = (fields = '') =>
  buildPageAnswer(
    `<title>Guest Wi-Fi</title><h1>Guest Wi-Fi</h1><p>Welcome. By connecting you accept the terms of use.</p><form method="post">${fields}<button>Connect</button></form>`,
  );

const buildPortal = (loginUrl, loginAnswer) => ({
  [PROBE_URL]: buildRedirectAnswer(CONTROLLER_URL),
  [CONTROLLER_URL]: buildRefreshAnswer(loginUrl),
  [loginUrl]: loginAnswer,
});

const buildTlsPortal = tls =>
  buildPortal(LOGIN_URL, {...buildLoginAnswer(PASSWORD_FIELDS), tls});

/** Each portal maps a URL to its answer. Any other URL times out. */
export const SAMPLE_PORTALS = {
  valid: buildPortal(LOGIN_URL, buildLoginAnswer()),
  http: buildPortal(HTTP_LOGIN_URL, buildLoginAnswer(PASSWORD_FIELDS)),
  httpCard: buildPortal(HTTP_LOGIN_URL, buildLoginAnswer(CARD_FIELDS)),
  paid: buildPortal(LONG_LOGIN_URL, buildLoginAnswer(CARD_FIELDS)),
  expired: buildTlsPortal({remainingDays: -20}),
  selfSigned: buildTlsPortal({isSelfSigned: true}),
  wrongHost: buildTlsPortal({dnsName: 'controller.vendor.example'}),
  damagedCertificate: buildTlsPortal({isTruncated: true}),
  failedHandshake: buildPortal(LOGIN_URL, {outcome: 'tls_failed'}),
  unresolvedName: buildPortal(LOGIN_URL, {outcome: 'dns_failed'}),
  endlessBody: buildPortal(LOGIN_URL, {
    ...buildLoginAnswer(),
    outcome: 'size_limit',
  }),
  redirectLoop: buildPortal(LOGIN_URL, buildRedirectAnswer(CONTROLLER_URL)),
  scriptRedirect: {
    [PROBE_URL]: buildPageAnswer(`<script>location="${LOGIN_URL}"</script>`),
    [LOGIN_URL]: buildLoginAnswer(),
  },
  silent: {
    'https://wifi.cafenet.example/': buildRedirectAnswer('/login'),
    [LOGIN_URL]: buildLoginAnswer(),
  },
};
