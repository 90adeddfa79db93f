import {screen} from '@testing-library/react-native';

import {SECOND_MS} from '../../../src/domain/time/units';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
} from '../../support/evilTwinHarness';
import {
  addAccessPoints,
  getKnownBssids,
  openTwinFinding,
  renderWithTrustedNetwork,
  triggerEvent,
} from '../../support/evilTwinScreens';
import {advanceTime, openTab, pressButton} from '../../support/renderApp';

const SCAN_INTERVAL_MS = 33 * SECOND_MS;

const openAlarm = async (rows = [OPEN_TWIN_ROW]) => {
  const app = await renderWithTrustedNetwork();
  await addAccessPoints(app, rows);
  await openTwinFinding();
  return app;
};

const getRequests = ({platform}, type) =>
  platform.system.simulator.getRequestValues(type);

describe('the survey', () => {
  it('marks a twin and not the trusted access point', async () => {
    await addAccessPoints(await renderWithTrustedNetwork(), [OPEN_TWIN_ROW]);

    await openTab('Wi-Fi');

    expect(
      screen.getByRole('button', {name: /Possible twin/}),
    ).toHaveTextContent(new RegExp(OPEN_TWIN_ROW.bssid));
  });
});

describe('the alarm screen', () => {
  it('marks the differences, of which a channel is none', async () => {
    await openAlarm();

    expect(
      screen.getByLabelText('Security: trusted WPA2, suspect Open, different'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Channel: trusted 6, suspect 11'),
    ).toBeOnTheScreen();
  });

  it('says so when the phone joins the suspect', async () => {
    const app = await openAlarm();

    await triggerEvent(app, 'Phone joins the open twin');

    expect(screen.getByText('You’re connected to it')).toBeOnTheScreen();
  });

  it('opens the Wi-Fi settings', async () => {
    const app = await openAlarm();

    await pressButton('Wi-Fi settings');

    expect(getRequests(app, 'openSettingsPage')).toEqual(['wifi']);
  });

  it('shares the evidence as text', async () => {
    const app = await openAlarm();

    await pressButton('Share the evidence');

    expect(getRequests(app, 'shareText')).toEqual([
      expect.stringContaining(`\nSuspect: ${OPEN_TWIN_ROW.bssid}\n`),
    ]);
  });

  it.each([
    [/^Mark resolved/, 'Resolved by you'],
    [/^Ignore/, 'Ignored'],
  ])('closes the alarm with %s', async (optionName, statusText) => {
    await openAlarm();

    await pressButton('More actions');
    await pressButton(optionName);

    expect(screen.getByText(statusText)).toBeOnTheScreen();
  });

  it('leads from an approved suspect to the known access points', async () => {
    await openAlarm();
    await pressButton('It’s mine');
    await pressButton('Trust it anyway');

    await pressButton('Review what you trust');

    expect(
      screen.getByRole('button', {name: /^Access point 2/}),
    ).toHaveTextContent(new RegExp(OPEN_TWIN_ROW.bssid));
  });

  it('cancels its notification when it opens', async () => {
    const {platform} = await openAlarm();

    expect(platform.notifications.simulator.getDisplayed()).toEqual([]);
  });

  it('keeps the notification of a finding that reopens behind it', async () => {
    const {platform} = await openAlarm();
    await pressButton('More actions');
    await pressButton(/^Mark resolved/);

    await advanceTime(SCAN_INTERVAL_MS);

    expect(platform.notifications.simulator.getDisplayed()).toHaveLength(1);
  });

  it('renders only a window of 800 suspects', async () => {
    await openAlarm(
      Array.from({length: 800}, (_, index) => buildMeshRow(index)),
    );

    expect(screen.getByText('799 other suspects')).toBeOnTheScreen();
    expect(
      screen.getAllByText('New access point like yours').length,
    ).toBeLessThan(50);
  });

  it('offers no signal meter on an iPhone', async () => {
    await triggerEvent(
      await renderWithTrustedNetwork('iphone'),
      'Open twin appears',
    );

    await openTwinFinding();

    expect(screen.getByText('What to do about an evil twin')).toBeOnTheScreen();
    expect(screen.queryByText('Find it by signal')).toBeNull();
  });
});

describe('“It’s mine”', () => {
  it('approves a conflict after its own confirmation', async () => {
    const app = await openAlarm([OPEN_TWIN_ROW, buildMeshRow(1)]);

    await pressButton('It’s mine');
    await pressButton('Trust it anyway');

    expect(await getKnownBssids(app)).toEqual([
      CAFE_ROW.bssid,
      OPEN_TWIN_ROW.bssid,
    ]);
  });

  it('approves all similar suspects without the conflict', async () => {
    const meshRows = [buildMeshRow(1), buildMeshRow(2)];
    const app = await openAlarm([OPEN_TWIN_ROW, ...meshRows]);
    await pressButton(/New access point like yours/);

    await pressButton('It’s mine');
    await pressButton(/All 2 similar ones/);
    await pressButton('Trust them');

    expect(await getKnownBssids(app)).toEqual(
      [CAFE_ROW, ...meshRows].map(row => row.bssid),
    );
  });
});

describe('Find it by signal', () => {
  const openMeter = async () => {
    const {platform} = await openAlarm([{...OPEN_TWIN_ROW, rssi: -70}]);
    await pressButton(/Find it by signal/);
    return platform.wifi.simulator;
  };

  it('shows the trend after the next scan', async () => {
    const simulator = await openMeter();

    simulator.updateAccessPoint(OPEN_TWIN_ROW.bssid, {rssi: -50});
    await advanceTime(SCAN_INTERVAL_MS);

    expect(screen.getByText('Getting stronger')).toBeOnTheScreen();
  });

  it('says when Android refuses a scan', async () => {
    const simulator = await openMeter();

    simulator.setThrottled(true);
    await advanceTime(SCAN_INTERVAL_MS);

    expect(screen.getByText('Android is limiting scans')).toBeOnTheScreen();
  });
});
