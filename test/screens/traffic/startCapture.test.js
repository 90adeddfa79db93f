import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import {
  openTrafficMonitor,
  startMonitoring,
} from '../../support/trafficActions';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

it('gives the reason on the tool card of an iPhone', async () => {
  await renderApp({scenarioId: 'iphone'});

  await openTab('Tools');

  expect(
    screen.getByRole('button', {name: 'Traffic Monitor'}),
  ).toHaveTextContent(/iPhone doesn’t allow this/);
});

it('shows a failed session on the tool card', async () => {
  const {tunnel} = await startMonitoring();
  await pressButton('Back');

  await runInApp(tunnel.failForwarder);

  expect(screen.getByText('Stopped after a problem')).toBeOnTheScreen();
});

it('explains declined consent', async () => {
  await startMonitoring({scenarioId: 'denied'});

  expect(screen.getByText('Picket needs VPN permission')).toBeOnTheScreen();
});

it('starts when consent is given on the second try', async () => {
  const {tunnel} = await startMonitoring({scenarioId: 'denied'});
  tunnel.setConsentAnswer('granted');

  await pressButton('Try again');

  expect(screen.getByText('Waiting for connections')).toBeOnTheScreen();
});

it('offers no Start under the second tap of a double tap on Stop', async () => {
  await startMonitoring();

  fireEvent.press(screen.getByRole('button', {name: 'Stop monitoring'}));
  await advanceTime(300);

  expect(
    screen.queryByRole('button', {name: 'Start a new session'}),
  ).toBeNull();
});

it.each([
  ['Keep my VPN', 0],
  ['Disconnect and start', 1],
])(
  'with another VPN, "%s" asks for consent %i times',
  async (answer, expectedCount) => {
    const app = await openTrafficMonitor();
    const requestConsent = jest.spyOn(
      app.platform.trafficVpn,
      'requestConsent',
    );
    await runInApp(() => triggerPreviewEvent(app, 'Connect another app’s VPN'));

    await pressButton('Agree and start');
    await pressButton(answer);

    expect(requestConsent).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  ['Use everyday apps', 'This session is your baseline'],
  ['Turn Private DNS on', 'Private DNS hides some names'],
  ['Overflow the record queue', '1,280 records skipped'],
  ['Revoke VPN consent', 'VPN permission was withdrawn'],
  ['Crash the forwarder', 'Stopped after a problem'],
])('after "%s", says "%s"', async (eventLabel, expectedText) => {
  const app = await startMonitoring();

  await runInApp(() => triggerPreviewEvent(app, eventLabel));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
