import {MAX_SCAN_DURATION_MS} from '../../../src/domain/bluetooth/scanLimits';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

const WATCH_ADDRESS = 'd4:1f:62:b8:07:c3';

let platform;
let services;
let liveState;
let bluetooth;

const startApp = async options => {
  ({platform, services, liveState} = await createTestServices(options));
  ({bluetooth} = services);
};

const startScan = async (durationMs = 1000) => {
  const completion = bluetooth.runScan('ble');
  await jest.advanceTimersByTimeAsync(durationMs);
  return {completion};
};

const storeScan = async durationMs => {
  await startScan(durationMs);
  await bluetooth.stopScan();
  return {scanId: liveState.bluetooth?.id, address: WATCH_ADDRESS};
};

beforeEach(() => {
  jest.useFakeTimers();
  return startApp();
});
afterEach(() => jest.clearAllTimers());

describe('a scan', () => {
  it('stores its devices in list order', async () => {
    await storeScan();

    const {devices} = await bluetooth.getLatestScan('ble');

    expect(liveState.bluetooth.devices).toMatchObject(devices);
  });

  it('stores what a device sent after the periodic save', async () => {
    const key = await storeScan(15000);

    expect(liveState.bluetooth.devices).toContainEqual(
      await bluetooth.getDevice(key),
    );
  });

  it('stores a name with quotes as text', async () => {
    const name = `'); DROP TABLE scans; -- "\\`;
    platform.bluetooth.simulator.addAdvertisers([
      {address: 'C0:00:00:00:00:01', rssi: -20, name},
    ]);

    await storeScan();

    expect((await bluetooth.getLatestScan('ble')).devices[0].name).toBe(name);
  });

  it('is joined by a second call', () => {
    expect(bluetooth.runScan('ble')).toBe(bluetooth.runScan('ble'));
  });

  it('stops at the maximum duration', async () => {
    platform.bluetooth.simulator.removeAllDevices();
    const {completion} = await startScan();

    jest.advanceTimersByTime(MAX_SCAN_DURATION_MS);
    await completion;

    expect(platform.bluetooth.simulator.isScanning()).toBe(false);
  });

  it('stops when the app leaves the foreground', async () => {
    const {completion} = await startScan();

    await platform.appState.simulator.setActive(false);
    await completion;

    expect(platform.bluetooth.simulator.isScanning()).toBe(false);
  });

  it('keeps its devices when the adapter is switched off', async () => {
    const {completion} = await startScan();

    platform.bluetooth.simulator.setEnabled(false);
    await completion;

    expect(await bluetooth.getScanSummaries(10)).toMatchObject([
      {status: 'failed', deviceCount: 7},
    ]);
  });

  it('keeps its saved devices after process death', async () => {
    await startScan(11000);

    const restarted = await startServices(await restartPlatform(platform));

    expect(
      await restarted.services.bluetooth.getScanSummaries(10),
    ).toMatchObject([{status: 'failed', deviceCount: 7}]);
  });

  it('rejects when its devices cannot be written', async () => {
    const {completion} = await startScan();
    platform.database.simulator.limitWrites(0);

    await bluetooth.stopScan();

    await expect(completion).rejects.toThrow(/full/);
  });

  it('does not use the radio without the permission', async () => {
    platform.permissions.simulator.setStatus('bluetooth', 'blocked');

    await startScan();

    expect(platform.bluetooth.simulator.isScanning()).toBe(false);
  });

  it('leaves no live state after the app stops', async () => {
    await startScan();

    await services.lifecycle.stopApp();
    await jest.advanceTimersByTimeAsync(20000);

    expect(liveState.bluetooth).toBeNull();
  });
});

describe('a sixth scan within 30 seconds', () => {
  const exhaustQuota = async () => {
    for (let startCount = 0; startCount < 5; startCount++) {
      await storeScan();
    }
  };

  it('finds devices after waiting for Android’s quota', async () => {
    await exhaustQuota();

    await startScan(30000);

    expect(liveState.bluetooth.devices).toHaveLength(7);
  });

  it('is not shown as an empty result when stopped while waiting', async () => {
    await exhaustQuota();

    await storeScan();

    expect(liveState.bluetooth).toBeNull();
  });

  it('starts at once on iOS', async () => {
    await startApp({scenarioId: 'iphone'});
    await exhaustQuota();

    await startScan();

    expect(liveState.bluetooth.devices).toHaveLength(7);
  });
});

describe('history', () => {
  it('counts the other scans that saw a device', async () => {
    await storeScan();

    expect(await bluetooth.countOtherScans(await storeScan())).toBe(1);
  });

  it('recounts a scan after a device is deleted', async () => {
    await bluetooth.deleteDevice(await storeScan());

    expect(await bluetooth.getScanSummaries(10)).toMatchObject([
      {deviceCount: 6},
    ]);
  });

  it('deletes a scan with its last device', async () => {
    const {scanId} = await storeScan();

    for (const {address} of liveState.bluetooth.devices) {
      await bluetooth.deleteDevice({scanId, address});
    }

    expect(await bluetooth.getScan(scanId)).toBeNull();
  });

  it('deletes the devices of a deleted scan', async () => {
    const key = await storeScan();

    await bluetooth.deleteScan(key.scanId);

    expect(await bluetooth.getDevice(key)).toBeNull();
  });

  it('purges only the scans before the retention cutoff', async () => {
    await storeScan();
    const cutoffTime = Date.now();
    const {scanId} = await storeScan();

    await services.scans.purgeRecordsBefore(cutoffTime);

    expect(await bluetooth.getScanSummaries(10)).toMatchObject([{id: scanId}]);
  });

  it('clears a live scan that is past the retention cutoff', async () => {
    await storeScan();

    await bluetooth.purgeRecordsBefore(Date.now());

    expect(liveState.bluetooth).toBeNull();
  });
});
