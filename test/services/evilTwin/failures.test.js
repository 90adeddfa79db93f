import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const DISK_FULL_ERROR = new Error('database or disk is full');

const setDiskFull = ({database, keyValueStore}, isFull) => {
  database.simulator.limitWrites(isFull ? 0 : Infinity);
  keyValueStore.simulator.setWriteError(isFull ? DISK_FULL_ERROR : null);
};

const processFailingScan = ({processScan}) =>
  expect(processScan([OPEN_TWIN_ROW])).rejects.toThrow();

const detectTwinOnFullDisk = async () => {
  const harness = await trustCafeNet();
  setDiskFull(harness.platform, true);
  await processFailingScan(harness);
  return harness;
};

describe('on a full disk', () => {
  it('the alarm sounds once', async () => {
    const harness = await detectTwinOnFullDisk();

    await processFailingScan(harness);

    expect(harness.getSounds()).toEqual([true]);
  });

  it('the suspect is still listed', async () => {
    const {services} = await detectTwinOnFullDisk();

    expect(await services.evilTwin.getAlarms()).toMatchObject([
      {findingId: null, suspects: [{bssid: OPEN_TWIN_ROW.bssid}]},
    ]);
  });

  it('the finding is stored once there is space, although the twin has gone', async () => {
    const harness = await detectTwinOnFullDisk();
    setDiskFull(harness.platform, false);

    await harness.processScan([CAFE_ROW]);

    expect(await harness.getEvidenceTypes()).toEqual(['unknown_weaker']);
  });

  it('a failed approval approves nothing', async () => {
    const harness = await trustCafeNet({nearbyRows: [buildMeshRow(1)]});
    setDiskFull(harness.platform, true);

    await expect(
      harness.approveSuspects(await harness.getSuspects()),
    ).rejects.toThrow(DISK_FULL_ERROR);

    expect((await harness.getNetwork()).knownBssids).toEqual([CAFE_ROW.bssid]);
  });
});

describe('a notification that failed before process death', () => {
  it('sounds with the next sighting', async () => {
    const harness = await trustCafeNet();
    jest
      .spyOn(harness.platform.notifications, 'displayNotification')
      .mockRejectedValue(new Error('The notification service is unavailable'));
    await processFailingScan(harness);
    const {processScan, getSounds} = await harness.restartProcess();

    await processScan([OPEN_TWIN_ROW]);

    expect(getSounds()).toEqual([true]);
  });
});
