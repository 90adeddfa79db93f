import {once} from 'node:events';

import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

const getStoredScans = async platform =>
  (
    await platform.database.execute(
      `SELECT status, error FROM scans WHERE kind = 'qr' ORDER BY rowid`,
      [],
    )
  ).rows;

/** Resolves once a scan that runs until it is aborted has started. */
const startEndlessScan = (scans, signal) =>
  new Promise(resolve => {
    const completion = scans.runScan({kind: 'qr', signal}, scan => {
      resolve({completion});
      return once(scan.signal, 'abort');
    });
  });

it('stores a scan that resolves as done', async () => {
  const {platform, services} = await createTestServices();

  await services.scans.runScan({kind: 'qr'}, async () => {});

  expect(await getStoredScans(platform)).toEqual([
    {status: 'done', error: null},
  ]);
});

it('stores a scan that rejects as failed', async () => {
  const {platform, services} = await createTestServices();

  await expect(
    services.scans.runScan({kind: 'qr'}, () =>
      Promise.reject(new Error('Camera lost')),
    ),
  ).rejects.toThrow('Camera lost');

  expect(await getStoredScans(platform)).toEqual([
    {status: 'failed', error: 'Camera lost'},
  ]);
});

it('stores an aborted scan as cancelled', async () => {
  const {platform, services} = await createTestServices();
  const controller = new AbortController();
  const {completion} = await startEndlessScan(
    services.scans,
    controller.signal,
  );

  controller.abort();
  await completion;

  expect(await getStoredScans(platform)).toMatchObject([{status: 'cancelled'}]);
});

it('cancels running scans when the app stops', async () => {
  const {platform, services} = await createTestServices();
  await startEndlessScan(services.scans);

  await services.lifecycle.stopApp();

  expect(await getStoredScans(platform)).toMatchObject([{status: 'cancelled'}]);
});

it('marks a scan cut off by process death as failed', async () => {
  const {platform, services} = await createTestServices();
  await startEndlessScan(services.scans);

  const restarted = await startServices(await restartPlatform(platform));

  expect(await getStoredScans(restarted.platform)).toEqual([
    {status: 'failed', error: 'interrupted'},
  ]);
});

it('closes a scan whose outcome could not be written when the next one starts', async () => {
  const {platform, services} = await createTestServices();
  const fillDisk = async () => platform.database.simulator.limitWrites(0);
  await Promise.allSettled([services.scans.runScan({kind: 'qr'}, fillDisk)]);
  platform.database.simulator.limitWrites(Infinity);

  await services.scans.runScan({kind: 'qr'}, async () => {});

  expect(await getStoredScans(platform)).toMatchObject([
    {status: 'failed'},
    {status: 'done'},
  ]);
});
