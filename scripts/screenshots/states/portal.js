import {CAFE} from '../commonSteps';

const SILENT_PORTAL = 'Portal only at wifi.cafenet.example';

const openPortal = async phone => {
  await phone.openTab('Tools');
  await phone.pressButton(/^Captive Portal/);
};

/** Returns a `prepare` function that checks the portal of `eventLabel` and presses `buttonNames`. */
const checkPortal =
  (eventLabel, ...buttonNames) =>
  async phone => {
    await openPortal(phone);
    await phone.triggerEvent(eventLabel);
    for (const buttonName of ['Check this Wi-Fi', ...buttonNames]) {
      await phone.pressButton(buttonName);
    }
  };

const openHistory = async phone => {
  await openPortal(phone);
  for (const eventLabel of [
    SILENT_PORTAL,
    'Self-signed certificate',
    'Portal without https',
    'Portal with https',
    'Sign in to the portal',
  ]) {
    await phone.triggerEvent(eventLabel);
    await phone.runOnPhone(({services}) => services.portal.runCheck());
  }
  await phone.pressButton('Past checks');
};

// Each row is a name, the expected text and the arguments of `checkPortal`.
const CHECK_STATES = [
  ['none', 'No sign-in needed', 'Sign in to the portal'],
  ['encrypted', 'Sign-in is encrypted', 'Portal with https'],
  ['http', 'The page is not https', 'Portal without https'],
  ['http-card', 'Don’t sign in here', 'Card form without https'],
  ['expired', 'The certificate has expired', 'Expired certificate'],
  ['loop', 'The redirects go in a circle', 'Redirect loop'],
  ['script', 'A script leads to', 'Redirect by script'],
  ['endless', 'only part of the page', 'Endless portal page'],
  ['unknown', 'Sign-in page address', SILENT_PORTAL],
  ['address-error', 'Enter the address', SILENT_PORTAL, 'Check this address'],
  ['vpn', 'Picket couldn’t use Wi-Fi', 'VPN blocks the portal'],
  ['access-denied', 'Local network access is off', 'iOS blocks the portal'],
  ['open', 'Open wifi.cafenet.example?', 'Portal without https', /^Open$/],
  ['preview', 'Guest Wi-Fi', 'Portal without https', /^Preview the page/],
  ['certificate', 'Certificate chain', 'Portal with https', /^Certificate/],
  ['certificate-damaged', 'Sent by', 'Damaged certificate', /^Certificate/],
  ['certificate-expired', 'Issuer not', 'Expired certificate', /^Certificate/],
  [
    'certificate-host',
    'It covers',
    'Certificate for another site',
    /^Certificate/,
  ],
].map(([name, expectedText, ...steps]) => ({
  name,
  query: CAFE,
  prepare: checkPortal(...steps),
  expectedText,
}));

export default [
  {
    name: 'first-use',
    prepare: openPortal,
    expectedText: 'Check before you sign in',
  },
  {
    name: 'running',
    query: CAFE,
    prepare: async phone => {
      await openPortal(phone);
      await phone.triggerEvent('Portal with https');
      await phone.runOnPhone(({latency}) => latency.pauseAfter(1000));
      await phone.pressButton('Check this Wi-Fi');
    },
    expectedText: 'Portal found…',
  },
  ...CHECK_STATES,
  {
    name: 'long-names',
    query: {scenario: 'office'},
    prepare: checkPortal('Paid portal'),
    expectedText: 'It asks for a card number',
  },
  {
    name: 'redirects',
    query: CAFE,
    prepare: async phone => {
      await checkPortal('Paid portal')(phone);
      await phone.scrollToText('Where it sends you');
    },
    expectedText: 'Where it sends you',
  },
  {
    name: 'preview-error',
    prepare: async phone => {
      await phone.runOnPhone(({platform}) =>
        platform.portalProbe.simulator.setWebViewFailing(true),
      );
      await checkPortal('Portal with https', /^Preview the page/)(phone);
    },
    expectedText: 'Couldn’t show the page',
  },
  {
    name: 'no-hardware',
    query: {scenario: 'no-hardware'},
    prepare: openPortal,
    expectedText: 'without a Wi-Fi radio',
  },
  {
    name: 'iphone',
    query: {scenario: 'iphone'},
    prepare: checkPortal('Sign in to the portal'),
    expectedText: 'No sign-in page answered',
  },
  {
    name: 'wifi-off',
    query: {scenario: 'airplane'},
    prepare: openPortal,
    expectedText: 'Turn on Wi-Fi',
  },
  {
    name: 'not-connected',
    prepare: async phone => {
      await openPortal(phone);
      await phone.runOnPhone(({platform}) =>
        platform.localNetwork.simulator.disconnect(),
      );
    },
    expectedText: 'Join a Wi-Fi network first',
  },
  {
    name: 'history',
    query: CAFE,
    prepare: openHistory,
    expectedText: 'Unsafe sign-in',
  },
  {
    name: 'history-empty',
    prepare: async phone => {
      await openPortal(phone);
      await phone.pressButton('Past checks');
    },
    expectedText: 'No checks yet',
  },
  {
    name: 'delete',
    query: CAFE,
    prepare: async phone => {
      await openHistory(phone);
      await phone.pressButton(/^Unsafe sign-in/);
      await phone.pressButton('Delete check');
    },
    expectedText: 'Delete this check?',
  },
];
