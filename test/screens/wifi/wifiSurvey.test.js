import {screen} from '@testing-library/react-native';

import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {MINUTE_MS} from '../../../src/domain/time/units';
import {
  advanceTime,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {getListedMacAddresses} from '../../support/screenQueries';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const openSurvey = async (options = {scenarioId: 'cafe'}) => {
  const app = await renderApp(options);
  await openTab('Wi-Fi');
  return app;
};

describe('the Networks tab', () => {
  it('shows every field of a network', async () => {
    await openSurvey();

    expect(screen.getByRole('button', {name: /Flat 2B/})).toHaveTextContent(
      /Flat 2B.*−82 dBm.*a0:63:91:77:03:c8.*WEP.*2\.4 GHz · channel 1 · Netgear/,
    );
  });

  it('filters by band below the connected network', async () => {
    await openSurvey();

    await pressByRole('radio', '6 GHz · 1');

    expect(getListedMacAddresses()).toEqual([
      '3c:84:6a:1f:20:b4',
      '74:83:c2:0a:91:5f',
    ]);
  });

  it('sorts by name', async () => {
    await openSurvey();

    await pressButton('Sort networks');
    await pressByRole('radio', /A to Z/);

    expect(
      screen.getAllByText(/^(Harbour Books|Bike Repair)$/)[0],
    ).toHaveTextContent('Bike Repair');
  });

  it('searches by maker', async () => {
    await openSurvey();

    await pressButton('Search networks');
    await typeText('Name, address or maker', 'netgear');

    expect(getListedMacAddresses()).toEqual(['a0:63:91:77:03:c8']);
  });

  it('renders only a window of 300 rows', async () => {
    await openSurvey({scenarioId: 'office'});

    expect(getListedMacAddresses().length).toBeLessThan(30);
  });

  it('explains an access point’s security', async () => {
    await openSurvey();

    await pressButton(/Flat 2B/);

    expect(screen.getByText('Broken encryption')).toBeOnTheScreen();
  });
});

describe('repeated scans', () => {
  it.each([
    ['continue while the tab is open', 1, () => {}],
    ['stop on another tab', 0, () => openTab('Tools')],
    [
      'stop in the background',
      0,
      platform => runInApp(() => platform.appState.simulator.setActive(false)),
    ],
  ])('%s', async (_, expectedScanCount, changeFocus) => {
    const {platform} = await openSurvey();
    await changeFocus(platform);
    const requestScan = jest.spyOn(platform.wifi, 'requestScan');

    await advanceTime(MINUTE_MS);

    expect(requestScan).toHaveBeenCalledTimes(expectedScanCount);
  });
});

describe('the Channels tab', () => {
  it('names the quietest channel', async () => {
    await openSurvey();

    await openTab('Channels');

    expect(screen.getByText('Channel 11 is the quietest')).toBeOnTheScreen();
  });

  it('rates the connected channel', async () => {
    await openSurvey();

    await openTab('Channels');

    expect(
      screen.getByRole('button', {name: /Channel 6 · yours/}),
    ).toHaveTextContent(/6 networks.*High/);
  });

  it('opens a channel’s overlapping networks', async () => {
    await openSurvey();
    await openTab('Channels');

    await pressButton(/3 networks, 1 overlapping/);

    expect(screen.getByText('Bike Repair')).toBeOnTheScreen();
  });
});

describe('past surveys', () => {
  it('shows the networks of an earlier site', async () => {
    const {platform} = await openSurvey();
    await runInApp(() => platform.localNetwork.simulator.joinSite('home'));
    await pressButton('Scan again');

    await pressButton('History');
    await pressButton(/while on CafeNet/);

    expect(screen.getByText('Till 1')).toBeOnTheScreen();
  });

  it.each(['Delete survey', 'Delete all surveys'])(
    'deletes through "%s"',
    async label => {
      await openSurvey();
      await pressButton('History');

      await pressButton(label);
      await pressButton('Delete');

      expect(screen.getByText('No past surveys')).toBeOnTheScreen();
    },
  );
});

describe('obstacles', () => {
  it('scans once location is explained and granted', async () => {
    await openSurvey({scenarioOverrides: {permissionStatus: 'requestable'}});

    await pressButton('Allow location');
    await pressButton('Continue');

    expect(screen.getByText('Garden Studio')).toBeOnTheScreen();
  });

  it.each([
    ['requestable', 'blocked', []],
    ['requestable', 'approximate', []],
    ['approximate', 'approximate', ['app']],
  ])(
    'after a prompt turns %s into %s, opens the settings pages %j',
    async (permissionStatus, permissionAnswer, expectedPages) => {
      const {platform} = await openSurvey({
        scenarioOverrides: {permissionStatus, permissionAnswer},
      });

      await pressButton(/^Allow (precise )?location$/);
      await pressButton('Continue');

      expect(
        platform.system.simulator.getRequestValues('openSettingsPage'),
      ).toEqual(expectedPages);
    },
  );

  it('opens the app’s settings for a permission that is already blocked', async () => {
    const {platform} = await openSurvey({scenarioId: 'denied'});

    await pressButton('Open settings');

    expect(
      platform.system.simulator.getRequestValues('openSettingsPage'),
    ).toEqual(['app']);
  });

  it.each([
    ['airplane', 'Wi-Fi is off'],
    ['no-hardware', 'This device has no Wi-Fi'],
    ['iphone', 'iPhone doesn’t list nearby Wi-Fi'],
  ])('explains the %s scenario', async (scenarioId, expectedText) => {
    await openSurvey({scenarioId});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the last survey below a banner when Wi-Fi goes off', async () => {
    const {platform} = await openSurvey();

    await runInApp(() => platform.localNetwork.simulator.setWifiEnabled(false));

    expect(screen.getByText('Wi-Fi is off')).toBeOnTheScreen();
    expect(screen.getByText('Till 1')).toBeOnTheScreen();
  });

  it('says when Android throttles a scan', async () => {
    const {platform} = await openSurvey();
    platform.wifi.simulator.setThrottled(true);

    await pressButton('Scan again');

    expect(screen.getByText('Android is limiting scans')).toBeOnTheScreen();
  });

  it('drops the throttle notice when the system scans', async () => {
    const {platform} = await openSurvey();
    platform.wifi.simulator.setThrottled(true);
    await pressButton('Scan again');

    await runInApp(platform.wifi.simulator.emitSystemScan);

    expect(
      screen.queryByText('Android is limiting scans'),
    ).not.toBeOnTheScreen();
  });

  it('offers a retry after a failed scan', async () => {
    const {platform} = await openSurvey();
    platform.wifi.simulator.setScanError(new Error('exception'));

    await pressButton('Scan again');

    expect(
      screen.getByRole('button', {name: /The scan didn’t finish/}),
    ).toHaveTextContent(/Retry/);
  });
});

describe('a twin of a trusted network', () => {
  const openSurveyWithTwin = async capabilities => {
    const {platform, services} = await openSurvey();
    await runInApp(() =>
      triggerPreviewEvent({platform, services}, 'Trust the connected network'),
    );
    platform.wifi.simulator.addAccessPoint({
      ssid: 'CafeNet',
      bssid: '02:1a:7e:9c:44:01',
      capabilities,
      frequencyMhz: 2462,
      rssi: -38,
    });
    await runInApp(platform.wifi.simulator.emitSystemScan);
  };

  it('is marked in the list', async () => {
    await openSurveyWithTwin(CAPABILITIES.open);

    expect(screen.getByRole('button', {name: /9c:44:01/})).toHaveTextContent(
      /Possible twin/,
    );
  });

  it('is named on its channel', async () => {
    await openSurveyWithTwin(CAPABILITIES.open);

    await openTab('Channels');

    expect(screen.getByRole('button', {name: /Channel 11/})).toHaveTextContent(
      /1 rogue name: CafeNet/,
    );
  });

  it('shows no passing security verdict', async () => {
    await openSurveyWithTwin(CAPABILITIES.wpa2);

    await pressButton(/9c:44:01/);

    expect(screen.getByText('Address (BSSID)')).toBeOnTheScreen();
    expect(screen.queryByText('Good encryption')).not.toBeOnTheScreen();
  });
});
