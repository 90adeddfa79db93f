import {screen} from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {
  renderRunningSweep,
  renderSweptCafe,
  startFirstSweep,
} from '../../support/sweepActions';

const getHostRows = () =>
  screen.getAllByRole('button', {name: /192\.168\.1\./});

it('asks to join Wi-Fi while offline', async () => {
  await renderApp({scenarioId: 'airplane'});
  await openTab('Network');

  expect(screen.getByText('Join a Wi-Fi network to sweep')).toBeOnTheScreen();
});

it('sends no probe if the user declines', async () => {
  const {platform} = await renderApp({scenarioId: 'cafe'});
  const createSession = jest.spyOn(platform.probes, 'createSession');
  await openTab('Network');

  await pressButton('Start sweep');
  await pressButton('Not now');

  expect(createSession).not.toHaveBeenCalled();
});

it('lists hosts while the sweep runs', async () => {
  await renderRunningSweep();

  expect(screen.getByText(/devices so far/)).toBeOnTheScreen();
  expect(screen.getByText('Lobby camera')).toBeOnTheScreen();
});

it('says that a large subnet is clipped', async () => {
  await renderApp({scenarioId: 'office'});
  await openTab('Network');

  expect(
    screen.getByText('This network is larger than one sweep'),
  ).toBeOnTheScreen();
});

it('warns that the list starts over without location access', async () => {
  await renderApp({scenarioId: 'denied'});
  await openTab('Network');

  expect(
    screen.getByText('Picket won’t recognise this Wi-Fi later'),
  ).toBeOnTheScreen();
});

it('shows a blocked sweep as not checked', async () => {
  const {platform} = await renderApp({scenarioId: 'cafe'});
  platform.probes.simulator.setVpnBlocking(true);

  await startFirstSweep();

  expect(screen.getByText('Not checked')).toBeOnTheScreen();
  expect(screen.getByText('A VPN blocked the sweep')).toBeOnTheScreen();
});

it('does not call a network clean if only the router answered', async () => {
  const {platform} = await renderApp({scenarioId: 'cafe'});
  platform.probes.simulator.setClientIsolation(true);

  await startFirstSweep();

  expect(screen.getByText('Only the router answered')).toBeOnTheScreen();
  expect(screen.queryByText(/^None flagged/)).not.toBeOnTheScreen();
});

it('reports a network change during the sweep', async () => {
  const {platform} = await renderRunningSweep();

  await runInApp(() => platform.localNetwork.simulator.joinSite('home'));

  expect(screen.getByText('The network changed mid-sweep')).toBeOnTheScreen();
});

it('hides the hosts of the previous network', async () => {
  const {platform} = await renderSweptCafe();

  await runInApp(() => platform.localNetwork.simulator.joinSite('home'));

  expect(screen.queryByText('Lobby camera')).not.toBeOnTheScreen();
});

it('filters to risky hosts', async () => {
  await renderSweptCafe();

  await pressByRole('radio', 'Risky 1');

  expect(getHostRows()).toHaveLength(1);
});

it('searches by maker', async () => {
  await renderSweptCafe();

  await pressButton('Search devices');
  await typeText('Name, address, maker or port', 'sonos');

  expect(getHostRows()[0]).toHaveTextContent(/Kitchen speaker/);
});

it('sorts by name', async () => {
  await renderSweptCafe();

  await pressButton('More options');
  await pressButton(/^Sort by/);
  await pressByRole('radio', 'Name');

  expect(getHostRows()[0]).toHaveTextContent(/Counter iPad/);
});

it('shares the hosts as a CSV file', async () => {
  const {platform} = await renderSweptCafe();

  await pressButton('More options');
  await pressButton(/^Share as CSV/);

  const [{path}] = platform.system.simulator.getRequestValues('shareFile');
  expect(platform.files.simulator.getFiles()[path].content).toContain(
    '"Lobby camera","192.168.1.23"',
  );
});
