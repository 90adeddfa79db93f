import {screen} from '@testing-library/react-native';

import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
} from '../../support/evilTwinHarness';
import {
  addAccessPoints,
  getKnownBssids,
  openTrustedTab,
  renderWithTrustedNetwork,
} from '../../support/evilTwinScreens';
import {
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
} from '../../support/renderApp';

const openTrustSheet = async ({scenarioId = 'cafe', rows = []} = {}) => {
  const app = await renderApp({scenarioId});
  await addAccessPoints(app, rows);
  await pressButton(/Turn on the evil-twin alarm/);
  await pressButton('Trust this network');
  return app;
};

describe('the trust sheet', () => {
  it('preselects only access points with matching security', async () => {
    const app = await openTrustSheet({rows: [OPEN_TWIN_ROW, buildMeshRow(1)]});

    await pressButton('Trust selected');

    expect(await getKnownBssids(app)).toEqual([
      CAFE_ROW.bssid,
      buildMeshRow(1).bssid,
    ]);
  });

  it('flags an unticked access point at once', async () => {
    await openTrustSheet({rows: [buildMeshRow(1)]});

    await pressByRole('checkbox', new RegExp(buildMeshRow(1).bssid));
    await pressButton('Trust selected');

    expect(screen.getByText(/^1 possible copy/)).toBeOnTheScreen();
  });

  it('waits for a running scan if earlier ones missed the network', async () => {
    const app = await renderApp();
    await addAccessPoints(app, []);
    await runInApp(() => app.platform.localNetwork.simulator.joinSite('cafe'));
    jest
      .spyOn(app.platform.wifi, 'requestScan')
      .mockReturnValue(new Promise(() => {}));

    await pressButton(/Turn on the evil-twin alarm/);
    await pressButton('Trust this network');

    expect(screen.getByText('Scanning')).toBeOnTheScreen();
  });

  it('trusts the joined access point on an iPhone', async () => {
    const app = await openTrustSheet({scenarioId: 'iphone'});

    await pressButton('Trust selected');

    expect(await getKnownBssids(app)).toEqual(['74:83:c2:51:10:a1']);
  });

  it('says that an iPhone lists no other access points', async () => {
    await openTrustSheet({scenarioId: 'iphone'});

    expect(screen.getByText(/shows only the access point/)).toBeOnTheScreen();
  });

  it('asks for notifications before a twin in range sounds', async () => {
    const {platform} = await openTrustSheet({rows: [OPEN_TWIN_ROW]});
    platform.permissions.simulator.setStatus('notifications', 'requestable');

    await pressButton('Trust selected');
    await pressButton('Continue');

    expect(platform.notifications.simulator.getDisplayed()).toHaveLength(1);
  });

  it('reports a failed save', async () => {
    const {platform} = await openTrustSheet();
    platform.keyValueStore.simulator.setWriteError(new Error('ENOSPC'));

    await pressButton('Trust selected');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('the Trusted tab', () => {
  it('switches an alarm off', async () => {
    await renderWithTrustedNetwork();
    await openTrustedTab();

    await pressByRole('switch', 'Evil-twin alarm for CafeNet');

    expect(screen.getByText('Alarm off')).toBeOnTheScreen();
  });

  it('resumes a paused service', async () => {
    const {platform} = await renderWithTrustedNetwork();
    await runInApp(platform.monitorRuntime.simulator.pressPause);
    await openTrustedTab();

    await pressButton(/Watching is paused/);

    expect(await platform.monitorRuntime.getStatus()).toMatchObject({
      isServiceRunning: true,
    });
  });
});

describe('the card on Home', () => {
  it('says that a working alarm is on', async () => {
    await renderWithTrustedNetwork();

    expect(screen.getByText('Evil-twin alarm is on')).toBeOnTheScreen();
  });

  it('stops saying so when alerts are switched off', async () => {
    const {services} = await renderWithTrustedNetwork();

    await runInApp(() => services.settings.updateSettings({notify: false}));

    expect(
      screen.getByText('Evil-twin alarm can’t warn you'),
    ).toBeOnTheScreen();
  });
});
