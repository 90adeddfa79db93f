import {screen} from '@testing-library/react-native';

import {ROUTER} from '../support/createSweepHarness';
import {pressButton, renderApp, runInApp} from '../support/renderApp';
import {
  renderRunningSweep,
  renderSweptCafe,
  startFirstSweep,
} from '../support/sweepActions';

const TELNET_DEVICE = {ip: '192.168.4.30', openPorts: [23]};

const sweepTelnetDevice = async () => {
  const {platform} = await renderApp();
  platform.probes.simulator.setDevices([ROUTER, TELNET_DEVICE]);
  await startFirstSweep();
  return platform.probes.simulator;
};

it('check 3: a sweep of a /24 lists hosts with their IP and methods', async () => {
  await renderSweptCafe();

  expect(screen.getByRole('button', {name: /^Lobby camera/})).toHaveTextContent(
    /192\.168\.1\.23.*SSDP, TCP/,
  );
});

it('check 3: stopping mid-way keeps partial results', async () => {
  await renderRunningSweep();

  await pressButton('Stop');

  expect(screen.getByText('Sweep cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Lobby camera')).toBeOnTheScreen();
});

it('check 3: stopping mid-way stores the status cancelled', async () => {
  const {services} = await renderRunningSweep();

  await pressButton('Stop');

  expect(
    await runInApp(() => services.sweepHistory.getRecentSweeps(1)),
  ).toMatchObject([{status: 'cancelled'}]);
});

it('check 4: port 23 and an unknown vendor score 45, not flagged', async () => {
  await sweepTelnetDevice();

  expect(screen.getByText('Risk 45')).toBeOnTheScreen();
  expect(screen.getByText(/^None flagged as risky/)).toBeOnTheScreen();
});

it('check 4: adding port 445 scores 65, flagged', async () => {
  const lan = await sweepTelnetDevice();
  lan.updateDevice(TELNET_DEVICE.ip, {openPorts: [23, 445]});

  await pressButton('Sweep');

  expect(screen.getByText('Risky · 65')).toBeOnTheScreen();
});
