import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  openTool,
  pressButton,
  pressByRole,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {getListedMacAddresses} from '../../support/screenQueries';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const NEAR_ADVERTISER = {address: 'c0:00:00:00:00:01', rssi: -20};

const openScanner = async options => {
  const app = await openTool(/Bluetooth/, options);
  return {...app, radio: app.platform.bluetooth.simulator};
};

const startScan = async options => {
  const app = await openScanner(options);
  await pressButton('Scan for devices');
  await advanceTime(2000);
  return app;
};

describe('the list', () => {
  it('fills after the permission is explained and granted', async () => {
    await startScan({scenarioOverrides: {permissionStatus: 'requestable'}});

    await pressButton('Continue');
    await advanceTime(2000);

    expect(screen.getByText('7 devices')).toBeOnTheScreen();
  });

  it('shows the address, type and signal of an unnamed device', async () => {
    await startScan();

    expect(screen.getByRole('button', {name: /72:d8/})).toHaveTextContent(
      /Unnamed.*72:d8:04:e9:5c:11.*BLE.*−\d\d.*dBm/,
    );
  });

  it('keeps its order as signals change and devices arrive', async () => {
    const {radio} = await startScan({scenarioId: 'cafe'});
    const addresses = getListedMacAddresses();

    radio.addAdvertisers([NEAR_ADVERTISER]);
    await advanceTime(10000);

    expect(getListedMacAddresses()).toEqual([
      ...addresses,
      NEAR_ADVERTISER.address,
    ]);
  });

  it('sorts by signal on request', async () => {
    const {radio} = await startScan();
    radio.addAdvertisers([NEAR_ADVERTISER]);
    await advanceTime(2000);

    await pressButton('Sort by signal');

    expect(getListedMacAddresses()[0]).toBe(NEAR_ADVERTISER.address);
  });

  it('finds one of 300 advertisers by name', async () => {
    await startScan({scenarioId: 'office'});
    await pressButton('Search devices');

    await typeText('Name, address or maker', 'watch 296');

    expect(getListedMacAddresses()).toEqual(['d4:1f:62:b8:01:27']);
  });

  it('filters to trackers', async () => {
    await startScan({scenarioId: 'cafe'});

    await pressByRole('radio', 'Trackers · 1');

    expect(getListedMacAddresses()).toEqual(['fa:93:2c:71:e6:05']);
  });

  it('shows only Classic devices after switching during a BLE scan', async () => {
    await startScan();
    await openTab('Classic');

    await pressButton('Scan for devices');

    expect(getListedMacAddresses()).toHaveLength(4);
  });
});

describe('scanning', () => {
  it.each(['Stop', 'Back', 'Past scans'])('stops after "%s"', async label => {
    const {radio} = await startScan();

    await pressButton(label);

    expect(radio.isScanning()).toBe(false);
  });

  it('continues on the screen of a device', async () => {
    const {radio} = await startScan();

    await pressButton(/Trail Watch/);

    expect(radio.isScanning()).toBe(true);
  });

  it('stops when the permission is revoked', async () => {
    const {platform, radio} = await startScan();

    platform.permissions.simulator.setStatus('bluetooth', 'blocked');
    await advanceTime(3000);

    expect(radio.isScanning()).toBe(false);
  });
});

describe('problems', () => {
  it.each([
    ['denied', 'Low Energy', 'Picket needs access to nearby devices'],
    ['airplane', 'Low Energy', 'Bluetooth is off'],
    ['no-hardware', 'Low Energy', 'This device has no Bluetooth'],
    ['iphone', 'Classic', 'iPhone doesn’t list Classic devices'],
  ])(
    'explains the %s scenario on the %s tab',
    async (scenarioId, tab, expectedText) => {
      await openScanner({scenarioId});

      await openTab(tab);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('says when location is switched off during a scan', async () => {
    const {platform} = await startScan();

    await runInApp(() =>
      platform.localNetwork.simulator.setLocationEnabled(false),
    );
    await advanceTime(3000);

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('says when a discovery timed out', async () => {
    const app = await openScanner();
    triggerPreviewEvent(app, 'Time out the next Classic discovery');
    await openTab('Classic');

    await pressButton('Scan for devices');

    expect(screen.getByText('The scan didn’t finish')).toBeOnTheScreen();
  });
});

it.each([
  [/Studio Headphones/, 'Bose (0x009E)'],
  [/Studio Headphones/, '0a 42 71 c3 e8 5d 10 9f'],
  [/Studio Headphones/, '−8 dBm'],
  [/Trail Watch/, 'Heart Rate'],
  [/Trail Watch/, 'Signal, dBm'],
  [/e2:6b/, '10203040-5060-4070-8090-a0b0c0d0e0f0'],
  [/Entrance beacon/, 'http://example.test/menu'],
])('shows on the screen of %s: %s', async (name, expectedText) => {
  await startScan();

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('history', () => {
  it('removes a deleted device from the list', async () => {
    await startScan();
    await pressButton('Stop');
    await pressButton(/Trail Watch/);

    await pressButton('Delete device');
    await pressButton('Delete');

    expect(screen.getByText('6 devices')).toBeOnTheScreen();
  });

  it.each(['Delete scan', 'Delete all scans'])(
    'is empty after "%s"',
    async label => {
      await startScan();
      await pressButton('Past scans');

      await pressButton(label);
      await pressButton('Delete');

      expect(screen.getByText('No past scans')).toBeOnTheScreen();
    },
  );
});
