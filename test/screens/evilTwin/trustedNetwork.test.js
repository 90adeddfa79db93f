import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  OTHER_VENDOR_ROW,
} from '../../support/evilTwinHarness';
import {
  addAccessPoints,
  getKnownBssids,
  openTrustedTab,
  renderWithTrustedNetwork,
} from '../../support/evilTwinScreens';
import {pressButton, runInApp, typeText} from '../../support/renderApp';

const openNetwork = async scenarioId => {
  const app = await renderWithTrustedNetwork(scenarioId);
  await openTrustedTab();
  await pressButton(/ · checked/);
  return app;
};

describe('a trusted network’s screen', () => {
  it('labels an access point', async () => {
    await openNetwork();

    await pressButton(/^Access point 1/);
    await pressButton('Add a label');
    await typeText('Label', 'Counter');
    await pressButton('Save');

    expect(screen.getByText('Counter')).toBeOnTheScreen();
  });

  it('removes an access point after confirmation', async () => {
    await openNetwork('home');

    await pressButton(/74:83:c2:51:3e:70/);
    await pressButton('Remove from this network');
    await pressButton('Remove');

    expect(screen.getByText('You removed 74:83:c2:51:3e:70')).toBeOnTheScreen();
  });

  it('says that a recent check was just now', async () => {
    await openNetwork();

    expect(screen.getByText('Just now')).toBeOnTheScreen();
  });

  it('sends a test alarm', async () => {
    await openNetwork();

    await pressButton(/Send a test alarm/);

    expect(screen.getByText('This is a test alarm')).toBeOnTheScreen();
  });

  it('leads from a blocked test alarm to the fix', async () => {
    const {platform} = await openNetwork();
    platform.permissions.simulator.setStatus('notifications', 'blocked');

    await pressButton(/Send a test alarm/);
    await pressButton('Fix');

    expect(
      platform.system.simulator.getRequestValues('openSettingsPage'),
    ).toEqual(['app']);
  });

  it('replaces the expected settings with the current ones', async () => {
    const {platform} = await openNetwork();
    await runInApp(() =>
      platform.localNetwork.simulator.updateLink({dnsServers: ['192.0.2.53']}),
    );

    await pressButton('Update');
    await pressButton('Update');

    expect(screen.getByText('192.0.2.53')).toBeOnTheScreen();
  });

  it('stops allowing a similar name', async () => {
    const app = await openNetwork();
    await addAccessPoints(app, [buildMeshRow(1, {ssid: 'cafenet'})]);
    const {evilTwin, trustedNetworks} = app.services;
    const [{trustedNetworkId, suspects}] = await evilTwin.getAlarms();
    await runInApp(() =>
      trustedNetworks.approveSuspects({id: trustedNetworkId, suspects}),
    );

    await pressButton('Stop allowing “cafenet”');
    await pressButton('Remove');

    expect(screen.queryByText('Similar names you allowed')).toBeNull();
  });

  it('deletes a history entry after a long press', async () => {
    await openNetwork();
    const entry = screen.getByText('You trusted this network');

    await runInApp(() => {
      fireEvent(entry, 'longPress');
    });
    await pressButton('Delete');

    expect(screen.queryByText('You trusted this network')).toBeNull();
  });

  it('stops trusting after confirmation', async () => {
    await openNetwork();

    await pressButton('Stop trusting');
    await pressButton('Stop trusting');

    expect(screen.getByText('No trusted networks yet')).toBeOnTheScreen();
  });
});

describe('Add by walking', () => {
  const detectByWalking = async rows => {
    const app = await openNetwork();
    await pressButton('Add by walking');
    await addAccessPoints(app, rows);
    return app;
  };

  it('preselects only access points like the approved ones', async () => {
    const app = await detectByWalking([
      buildMeshRow(1),
      OTHER_VENDOR_ROW,
      OPEN_TWIN_ROW,
    ]);

    await pressButton('Finish and add 1 access point');

    expect(await getKnownBssids(app)).toEqual([
      CAFE_ROW.bssid,
      buildMeshRow(1).bssid,
    ]);
  });

  it('approves nothing without confirmation', async () => {
    const app = await detectByWalking([buildMeshRow(1)]);

    await pressButton('Back');

    expect(await getKnownBssids(app)).toEqual([CAFE_ROW.bssid]);
  });

  it('does not notify for the access points that it finds', async () => {
    const {platform} = await detectByWalking([buildMeshRow(1)]);

    expect(platform.notifications.simulator.getHistory()).toEqual([]);
  });

  it('finds access points by roaming on an iPhone', async () => {
    const {platform} = await openNetwork('iphone');
    await pressButton('Add by walking');

    await runInApp(() =>
      platform.localNetwork.simulator.connectTo('74:83:c2:51:3e:70'),
    );

    expect(screen.getByRole('checkbox', {name: /3e:70/})).toBeChecked();
  });
});
