import {screen} from '@testing-library/react-native';

import {pressButton, runInApp} from '../../support/renderApp';
import {renderSweptCafe, startFirstSweep} from '../../support/sweepActions';

it('names the host that left', async () => {
  const {platform} = await renderSweptCafe();
  platform.probes.simulator.removeDevice('192.168.1.62');
  await pressButton('Sweep');

  await pressButton('Past sweeps');
  await pressButton(/1 left/);

  expect(
    screen.getByRole('button', {name: /^Kitchen speaker/}),
  ).toHaveTextContent(/Stopped answering/);
});

it('opens the sweep of another network', async () => {
  const {platform} = await renderSweptCafe();
  await runInApp(() => platform.localNetwork.simulator.joinSite('home'));

  await pressButton('Past sweeps');
  await pressButton(/^CafeNet/);

  expect(screen.getByText('Lobby camera')).toBeOnTheScreen();
});

it('distinguishes two sites with the same SSID and subnet', async () => {
  const bssid = '02:11:22:33:44:55';
  const {platform} = await renderSweptCafe();
  const accessPoint = platform.wifi.simulator
    .getAccessPoints()
    .find(({ssid}) => ssid === 'CafeNet');
  platform.wifi.simulator.addAccessPoint({...accessPoint, bssid});
  await runInApp(() => platform.localNetwork.simulator.disconnect());
  await runInApp(() => platform.localNetwork.simulator.connectTo(bssid));
  await startFirstSweep();

  await pressButton('Past sweeps');

  expect(screen.getByText(`CafeNet (${bssid})`)).toBeOnTheScreen();
  expect(screen.getByText(`CafeNet (${accessPoint.bssid})`)).toBeOnTheScreen();
});

it('deletes a sweep', async () => {
  await renderSweptCafe();
  await pressButton('Past sweeps');
  await pressButton(/^CafeNet/);

  await pressButton('Delete sweep');
  await pressButton('Delete');

  expect(screen.getByText('No sweeps yet')).toBeOnTheScreen();
});

it('keeps the hosts when all sweeps are deleted', async () => {
  await renderSweptCafe();
  await pressButton('Past sweeps');

  await pressButton('Delete all past sweeps');
  await pressButton('Delete');
  await pressButton('Back');

  expect(screen.getByText('9 devices')).toBeOnTheScreen();
});
