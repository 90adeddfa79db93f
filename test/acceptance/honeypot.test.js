import {screen} from '@testing-library/react-native';

import {openHoneypot, submitPort} from '../support/honeypotActions';
import {pressButton, runInApp} from '../support/renderApp';

const connectToNewDecoy = async () => {
  const {platform} = await openHoneypot();
  await submitPort('8081');
  await runInApp(() =>
    platform.honeypot.simulator.connectClient({
      remoteIp: '192.168.4.251',
      port: 8081,
    }),
  );
  return platform;
};

it('check 5: a connection to port 8081 is logged', async () => {
  await connectToNewDecoy();

  await pressButton('Full log');

  expect(screen.getByText('192.168.4.251 · port 8081')).toBeOnTheScreen();
});

it('check 5: a connection to port 8081 raises a notification', async () => {
  const platform = await connectToNewDecoy();

  expect(platform.notifications.simulator.getDisplayed()).toMatchObject([
    {body: '192.168.4.251 connected to decoy port 8081.'},
  ]);
});

it('check 6: port 80 is rejected with the range', async () => {
  const {services} = await openHoneypot();

  await submitPort('80');

  expect(
    screen.getByText(/^Choose a port from 1024 to 65535/),
  ).toBeOnTheScreen();
  expect(await services.honeypot.countEnabledPorts()).toBe(0);
});
