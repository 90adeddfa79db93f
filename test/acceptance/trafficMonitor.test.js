import {screen} from '@testing-library/react-native';

import {pressButton, runInApp} from '../support/renderApp';
import {openTrafficMonitor} from '../support/trafficActions';

const requestFirstCapture = async () => {
  const app = await openTrafficMonitor();
  app.tunnel.setConsentAnswer(null);
  await pressButton('Agree and start');
  return app;
};

const acceptFirstCapture = async () => {
  const app = await requestFirstCapture();
  await runInApp(() => app.tunnel.answerConsentDialog('granted'));
  return app;
};

it('check 7: the first start waits for the system consent dialog', async () => {
  const {tunnel} = await requestFirstCapture();

  expect(tunnel.isConsentDialogOpen()).toBe(true);
  expect(tunnel.isTunnelUp()).toBe(false);
});

it('check 7: opening a site lists its host with the source SNI', async () => {
  const {sendRequests} = await acceptFirstCapture();

  await sendRequests([{kind: 'tls', hostname: 'news.example.com'}]);

  expect(
    screen.getByRole('button', {name: 'news.example.com'}),
  ).toHaveTextContent(/from\sSNI/);
});

it('check 7: Stop removes the VPN and stops the session', async () => {
  const {tunnel} = await acceptFirstCapture();

  await pressButton('Stop monitoring');

  expect(tunnel.isTunnelUp()).toBe(false);
  expect(screen.getByText(/^Stopped ·/)).toBeOnTheScreen();
});
