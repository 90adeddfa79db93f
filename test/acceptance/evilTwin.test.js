import {screen} from '@testing-library/react-native';

import {MINUTE_MS} from '../../src/domain/time/units';
import {registerBackgroundTask} from '../../src/services/background/registerBackgroundTask';
import {createRuntime} from '../../src/store/createRuntime';
import {restartPlatform} from '../support/createTestServices';
import {OPEN_TWIN_ROW} from '../support/evilTwinHarness';
import {addAccessPoints} from '../support/evilTwinScreens';
import {
  openTab,
  pressButton,
  renderApp,
  renderAppOnPlatform,
} from '../support/renderApp';

const EXPECTED_NOTIFICATION = {
  category: 'evilTwin',
  title: 'A network is imitating CafeNet',
  isAudible: true,
};

const trustThroughScreens = async () => {
  const app = await renderApp({scenarioId: 'cafe'});
  await openTab('Wi-Fi');
  await pressButton('Trust this network');
  await pressButton('Trust selected');
  return app;
};

// The new process has the headless task and no UI. The twin appears after the boot.
const detectTwinAfterReboot = async () => {
  const app = await trustThroughScreens();
  screen.unmount();
  const platform = await restartPlatform(app.platform);
  await platform.appState.simulator.setActive(false);
  platform.wifi.simulator.resetUptime();
  const {services} = createRuntime(platform);
  registerBackgroundTask(platform, services);
  await platform.monitorRuntime.simulator.completeBoot();

  platform.wifi.simulator.addAccessPoint(OPEN_TWIN_ROW);
  jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await platform.monitorRuntime.simulator.deliverEvent('periodic');
  return {platform, services};
};

describe('an open access point named like the trusted CafeNet', () => {
  it('check 2: raises a high finding through the screens', async () => {
    const app = await trustThroughScreens();

    await addAccessPoints(app, [OPEN_TWIN_ROW]);
    await openTab('Findings');

    expect(screen.getByText('Possible evil twin of CafeNet')).toBeOnTheScreen();
    expect(
      screen.getByText('High · open copy, very close by'),
    ).toBeOnTheScreen();
  });

  it('check 2: raises a notification through the screens', async () => {
    const app = await trustThroughScreens();

    await addAccessPoints(app, [OPEN_TWIN_ROW]);
    await openTab('Findings');

    expect(app.platform.notifications.simulator.getHistory()).toMatchObject([
      EXPECTED_NOTIFICATION,
    ]);
  });

  it('check 2: raises the alarm through the headless task after a reboot', async () => {
    const {platform, services} = await detectTwinAfterReboot();

    expect(
      await services.findings.getFindingSummaries({status: 'open', limit: 10}),
    ).toMatchObject([{kind: 'evil_twin', severity: 'high'}]);
    expect(platform.notifications.simulator.getHistory()).toMatchObject([
      EXPECTED_NOTIFICATION,
    ]);
  });

  it('check 2: opens the alarm when its notification starts the app', async () => {
    const {platform, services} = await detectTwinAfterReboot();
    await services.lifecycle.stopApp();
    const {simulator} = platform.notifications;

    await simulator.tapNotification(simulator.getDisplayed()[0].id);
    await renderAppOnPlatform(platform);

    expect(
      screen.getByRole('heading', {name: EXPECTED_NOTIFICATION.title}),
    ).toBeOnTheScreen();
  });
});
