import {
  TYPICAL_REQUESTS,
  TRACKER_REQUEST,
  UNUSUAL_PORT_REQUEST,
} from '../../../dev/fakes/traffic/sampleTraffic';
import {
  chainSteps,
  pressButton,
  pressRadio,
  triggerEvent,
} from '../commonSteps';

const SESSION_DURATION_MS = 252000;
const REQUEST_COUNT = 170;

// Two sine terms bunch the requests unevenly, as real use does.
const SESSION_REQUESTS = [
  ...Array.from({length: REQUEST_COUNT}, (_, index) => ({
    ...TYPICAL_REQUESTS[(index * 4) % TYPICAL_REQUESTS.length],
    ageMs: Math.round(
      index * 1450 + 2300 * Math.sin(index / 2) + 3000 * Math.sin(index / 7),
    ),
  })),
  {...UNUSUAL_PORT_REQUEST, ageMs: 1000},
  {...TRACKER_REQUEST, ageMs: 5000},
];

const openTraffic = async phone => {
  await phone.openTab('Tools');
  await phone.pressButton(/Traffic Monitor/);
};

const answerConsent = async (phone, answer) => {
  await openTraffic(phone);
  await phone.pressButton('Agree and start');
  await phone.pressButton(answer);
};

const startCapture = async phone => {
  await answerConsent(phone, /^OK$/);
  await phone.waitForText('Waiting for connections');
};

const recordBaseline = async phone => {
  await startCapture(phone);
  await phone.triggerEvent('Use everyday apps');
};

/** Leaves a second session running, backdated so that it has a history to chart. */
const recordSession = async phone => {
  await recordBaseline(phone);
  await phone.runOnPhone(
    async (
      {platform: {clock, trafficVpn}, services: {traffic}},
      {requests, durationMs},
    ) => {
      await traffic.stopCapture();
      const startDate = new Date(Date.now() - durationMs);
      clock.now = startDate.getTime.bind(startDate);
      await traffic.startCapture();
      clock.now = Date.now;
      await trafficVpn.simulator.sendRequests(
        requests.map(request => ({...request, at: Date.now() - request.ageMs})),
      );
    },
    {requests: SESSION_REQUESTS, durationMs: SESSION_DURATION_MS},
  );
};

const searchConnections = text =>
  chainSteps(pressButton('Search connections'), phone =>
    phone.typeText('Site, app, address or port', text),
  );

const buildState = (name, expectedText, ...steps) => ({
  name,
  expectedText,
  prepare: chainSteps(...steps),
});

export default [
  buildState('explainer', 'See where your apps connect', openTraffic),
  buildState(
    'system-dialog',
    'Connection request',
    openTraffic,
    pressButton('Agree and start'),
  ),
  buildState('declined', 'Picket needs VPN permission', phone =>
    answerConsent(phone, 'Cancel'),
  ),
  buildState(
    'start-failed',
    'Couldn’t start monitoring',
    phone =>
      phone.runOnPhone(({platform}) =>
        platform.trafficVpn.simulator.setStartError(
          new Error('establish() returned null'),
        ),
      ),
    phone => answerConsent(phone, /^OK$/),
  ),
  buildState(
    'other-vpn',
    'Disconnect your other VPN?',
    triggerEvent('Connect another app’s VPN'),
    openTraffic,
    pressButton('Agree and start'),
  ),
  {
    ...buildState('iphone', 'Not available on iPhone', openTraffic),
    query: {scenario: 'iphone'},
  },
  buildState('waiting', 'Waiting for connections', startCapture),
  buildState('baseline', 'This session is your baseline', recordBaseline),
  buildState(
    'nothing-flagged',
    'Nothing flagged',
    recordBaseline,
    pressRadio('Flagged'),
  ),
  buildState('live', 'Unusual port', recordSession),
  buildState(
    'paused',
    'Show newest',
    recordBaseline,
    phone => phone.scrollToText('imap.example.net'),
    phone => phone.page.evaluate(() => new Promise(requestAnimationFrame)),
    triggerEvent('Use everyday apps'),
  ),
  buildState(
    'burst',
    'Sudden burst',
    recordSession,
    triggerEvent('Contact 120 ad networks'),
    pressRadio('Flagged'),
  ),
  buildState(
    'search',
    'imap.example.net',
    recordSession,
    searchConnections('mail'),
  ),
  buildState(
    'no-match',
    'No matching connections',
    recordBaseline,
    searchConnections('xylophone'),
  ),
  buildState(
    'by-app',
    /\d\sdestinations/,
    recordSession,
    triggerEvent('Contact a long host name'),
    pressRadio('By app'),
  ),
  buildState(
    'app',
    /^Destinations$/,
    recordSession,
    pressRadio('By app'),
    pressButton(/^Weather/),
  ),
  buildState(
    'long-names',
    /^telemetry/,
    recordSession,
    triggerEvent('Contact a long host name'),
  ),
  buildState(
    'connection',
    'Name from',
    recordBaseline,
    pressButton(/^tiles\.maps/),
  ),
  buildState(
    'connection-flagged',
    'Name from',
    recordSession,
    triggerEvent('Contact a long host name'),
    pressButton(/^telemetry/),
  ),
  buildState(
    'connection-lookup',
    'Looked up',
    recordBaseline,
    pressButton(/^time\.example.*lookup/),
  ),
  buildState(
    'private-dns',
    'Private DNS hides some names',
    recordSession,
    triggerEvent('Turn Private DNS on'),
  ),
  buildState(
    'dropped',
    '1,280 records skipped',
    recordSession,
    triggerEvent('Overflow the record queue'),
  ),
  buildState(
    'stopped',
    /^Stopped ·/,
    recordSession,
    pressButton('Stop monitoring'),
  ),
  buildState(
    'revoked',
    'VPN permission was withdrawn',
    recordSession,
    triggerEvent('Revoke VPN consent'),
  ),
  buildState(
    'failed',
    'Stopped after a problem',
    startCapture,
    triggerEvent('Crash the forwarder'),
  ),
  buildState(
    'interrupted',
    'Picket was closed or the phone restarted',
    recordSession,
    phone => phone.runOnPhone(({persistence}) => persistence.saveDisk()),
    phone => phone.page.reload(),
    openTraffic,
  ),
  buildState(
    'history',
    'Your baseline',
    recordSession,
    triggerEvent('Crash the forwarder'),
    pressButton('Start a new session'),
    pressButton('Past sessions'),
  ),
  buildState(
    'history-empty',
    'No past sessions',
    openTraffic,
    pressButton('Past sessions'),
  ),
  buildState(
    'past-session',
    /^Past session$/,
    recordSession,
    pressButton('Stop monitoring'),
    pressButton('Past sessions'),
    pressButton(/2\sflagged/),
  ),
  buildState(
    'delete-session',
    'Delete this session?',
    recordSession,
    pressButton('Past sessions'),
    pressButton('Delete session'),
  ),
  buildState(
    'tool-card',
    /^On · \d+\sconnections/,
    recordSession,
    pressButton('Back'),
  ),
];
