import {screen} from '@testing-library/react-native';

import {
  pressButton,
  pressByRole,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {renderRunningSweep, renderSweptCafe} from '../../support/sweepActions';

const openCameraProfile = async () => {
  const app = await renderSweptCafe();
  await pressButton(/^Lobby camera/);
  return app;
};

it('lists the points of each risk reason', async () => {
  await openCameraProfile();

  const points = screen
    .getAllByText(/^\+\d+$/)
    .map(badge => badge.props.children);
  expect(points).toEqual(['+30', '+20', '+15']);
});

it('says that the system hides the MAC address', async () => {
  await openCameraProfile();

  expect(screen.getByText('Hidden by Android')).toBeOnTheScreen();
});

it('shows a new name in the list', async () => {
  await openCameraProfile();

  await pressButton('Rename');
  await typeText('Device name', ' Door  camera ');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: /^Door camera/})).toBeOnTheScreen();
});

it('saves notes', async () => {
  await openCameraProfile();

  await pressButton(/^Notes/);
  await typeText('About this device', 'Above the front door');
  await pressButton('Save');

  expect(screen.getByText('Above the front door')).toBeOnTheScreen();
});

it('marks a host as known', async () => {
  await openCameraProfile();

  await pressByRole('switch', /^I know this device/);
  await pressButton('Back');

  expect(screen.getByText('Known 1')).toBeOnTheScreen();
});

it('removes a reason after a rescan', async () => {
  const {platform} = await openCameraProfile();
  platform.probes.simulator.updateDevice('192.168.1.23', {openPorts: [80]});

  await pressButton('Rescan this device');

  expect(screen.queryByText('Telnet is open')).not.toBeOnTheScreen();
});

it('deletes a host', async () => {
  await openCameraProfile();

  await pressButton('Delete device');
  await pressButton('Delete');

  expect(screen.getByText('8 devices')).toBeOnTheScreen();
});

it('becomes editable when the sweep that found the host ends', async () => {
  const {latency} = await renderRunningSweep();
  await pressButton(/^Lobby camera/);

  await runInApp(latency.resume);

  expect(screen.getByRole('button', {name: 'Rename'})).toBeOnTheScreen();
});
