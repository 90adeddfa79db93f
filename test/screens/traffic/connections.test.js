import {fireEvent, screen} from '@testing-library/react-native';

import {UNUSUAL_PORT_REQUEST} from '../../../dev/fakes/traffic/sampleTraffic';
import {
  pressButton,
  pressByRole,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {startMonitoring} from '../../support/trafficActions';

const NEWS_HOST = 'news.example.com';
const LATER_HOST = 'later.example.com';

const listConnections = async () => {
  const app = await startMonitoring();
  await app.sendRequests([{hostname: NEWS_HOST}, UNUSUAL_PORT_REQUEST]);
  return app;
};

const scrollList = () =>
  runInApp(() => {
    fireEvent.scroll(screen.getByText(NEWS_HOST), {
      nativeEvent: {
        contentOffset: {x: 0, y: 200},
        contentSize: {width: 390, height: 2000},
        layoutMeasurement: {width: 390, height: 700},
      },
    });
  });

it('shows the time, app, port, protocol, source and address in a row', async () => {
  await listConnections();

  expect(screen.getByRole('button', {name: NEWS_HOST})).toHaveTextContent(
    /\d:\d\d:\d\dBrowser · TCP\s443 · from\sSNI203\.0\.113\.24/,
  );
});

it('filters to flagged connections', async () => {
  await listConnections();

  await pressByRole('radio', 'Flagged 1');

  expect(screen.getByText('Unusual port')).toBeOnTheScreen();
  expect(screen.queryByText(NEWS_HOST)).toBeNull();
});

it('searches by host', async () => {
  await listConnections();

  await pressButton('Search connections');
  await typeText('Site, app, address or port', 'NEWS');

  expect(screen.getByText(NEWS_HOST)).toBeOnTheScreen();
  expect(screen.queryByText('Unusual port')).toBeNull();
});

it('opens one app’s connections from the by-app view', async () => {
  await listConnections();

  await pressByRole('radio', 'By app');
  await pressButton('Flashlight');

  expect(
    screen.getByRole('button', {name: UNUSUAL_PORT_REQUEST.destIp}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(NEWS_HOST)).toBeNull();
});

it('explains a flag in the connection’s detail', async () => {
  await listConnections();

  await pressButton(UNUSUAL_PORT_REQUEST.destIp);

  expect(screen.getByText(/^Port 4444 isn’t one/)).toBeOnTheScreen();
});

it.each([NEWS_HOST, 'Past sessions', 'Search connections'])(
  'can stop after opening "%s"',
  async buttonName => {
    const {tunnel} = await listConnections();
    await pressButton(buttonName);

    await pressButton('Stop monitoring');

    expect(tunnel.isTunnelUp()).toBe(false);
  },
);

it('adds no rows to a scrolled list', async () => {
  const {sendRequests} = await listConnections();
  await scrollList();

  await sendRequests([{hostname: LATER_HOST}]);

  expect(screen.queryByText(LATER_HOST)).toBeNull();
});

it('resumes a scrolled list on "Show newest"', async () => {
  const {sendRequests} = await listConnections();
  await scrollList();
  await sendRequests([{hostname: LATER_HOST}]);

  await pressButton('Show newest');

  expect(screen.getByText(LATER_HOST)).toBeOnTheScreen();
});

it('shows what was recorded in the background on return', async () => {
  const {platform, sendRequests} = await listConnections();
  await runInApp(() => platform.appState.simulator.setActive(false));
  await sendRequests([{hostname: LATER_HOST}]);

  await runInApp(() => platform.appState.simulator.setActive(true));

  expect(screen.getByText(LATER_HOST)).toBeOnTheScreen();
});

it('shows the running counts on the tool card', async () => {
  await listConnections();

  await pressButton('Back');

  expect(screen.getByText(/2\sconnections · 1\sflagged/)).toBeOnTheScreen();
});

it('deletes a connection after confirmation', async () => {
  await listConnections();
  await pressButton(NEWS_HOST);

  await pressButton('Delete connection');
  await pressButton('Delete');

  expect(screen.queryByText(NEWS_HOST)).toBeNull();
});

it('removes a deleted connection from a scrolled list', async () => {
  await listConnections();
  await scrollList();
  await pressButton(NEWS_HOST);

  await pressButton('Delete connection');
  await pressButton('Delete');

  expect(screen.queryByText(NEWS_HOST)).toBeNull();
});

it('deletes a past session after confirmation', async () => {
  await listConnections();
  await pressButton('Stop monitoring');
  await pressButton('Past sessions');

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(screen.getByText('No past sessions')).toBeOnTheScreen();
});

it('resets the baseline after confirmation', async () => {
  const {services} = await listConnections();
  await pressButton('Past sessions');

  await pressButton('Reset');
  await pressButton('Reset baseline');

  expect(await services.traffic.countKnownDestinations()).toBe(0);
});
