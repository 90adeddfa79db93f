import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {BREACHED_EMAIL} from '../../../dev/fakes/exposure/sampleBreaches';
import {HOUR_MS} from '../../../src/domain/time/units';
import {createExposureHarness} from '../../support/createExposureHarness';
import {restartPlatform, startServices} from '../../support/createTestServices';
import {trustCurrentNetwork} from '../../support/createWatchingPhone';
import {countRows, readDiskText} from '../../support/readDisk';

/** A phone with a trusted network, a grade, a monitor, a decoy, a capture and files. */
const createPopulatedPhone = async options => {
  const phone = await createExposureHarness(options);
  const {services, platform} = phone;
  const {files} = platform;
  await trustCurrentNetwork(services);
  await services.grades.runGrade();
  await services.monitors.saveMonitor({type: 'sweep', intervalText: '15'});
  await services.honeypot.addDecoy('8081');
  await services.traffic.startCapture();
  await services.exposure.checkEmail(BREACHED_EMAIL);
  await files.writeFile(
    `${files.dataDirectory}/reports/1.pdf`,
    'stored report',
    'utf8',
  );
  await files.writeFile(`${files.cacheDirectory}/1.pdf`, 'shared copy', 'utf8');
  await platform.notifications.displayNotification({id: 'alert'});
  return phone;
};

it('leaves no erased text on the disk', async () => {
  const texts = [
    'maple house',
    '192.168.4.',
    '@example.com',
    'breaches.example',
    'stored report',
    'shared copy',
  ];
  const {platform, services} = await createPopulatedPhone();
  const findStoredTexts = () =>
    texts.filter(text => readDiskText(platform).includes(text));
  // The restarted app would record the network that it is on.
  await platform.localNetwork.simulator.disconnect();
  expect(findStoredTexts()).toEqual(texts);

  await services.erasure.eraseAllData();

  expect(findStoredTexts()).toEqual([]);
});

it.each([
  ['the VPN tunnel', ({trafficVpn}) => trafficVpn.simulator.isTunnelUp()],
  [
    'the decoy listeners',
    ({honeypot}) => honeypot.simulator.getListeningPorts().length > 0,
  ],
  [
    'the foreground service',
    async ({monitorRuntime}) =>
      (await monitorRuntime.getStatus()).isServiceRunning,
  ],
  [
    'the background schedule',
    ({monitorRuntime}) => monitorRuntime.simulator.getConfig().isScheduleNeeded,
  ],
  [
    'the notifications',
    ({notifications}) => notifications.simulator.getDisplayed().length > 0,
  ],
])('removes %s', async (_, isPresent) => {
  const {platform, services} = await createPopulatedPhone();
  expect(await isPresent(platform)).toBe(true);

  await services.erasure.eraseAllData();

  expect(await isPresent(platform)).toBe(false);
});

it.each([
  [
    'trusted networks',
    ({trustedNetworks}) => trustedNetworks.getTrustedNetworks(),
  ],
  ['monitors', ({monitors}) => monitors.getMonitors()],
])('keeps no %s in memory', async (_, getRecords) => {
  const {services} = await createPopulatedPhone();

  await services.erasure.eraseAllData();

  expect(await getRecords(services)).toEqual([]);
});

it.each([
  ['Wi-Fi scan', ({wifi}) => wifi.runWifiCheck()],
  ['sweep', ({sweep}) => sweep.runSweep()],
  ['audit', ({audit}) => audit.runAudit()],
  ['grade', ({grades}) => grades.runGrade()],
  ['exposure check', ({exposure}) => exposure.checkEmail(BREACHED_EMAIL)],
  [
    'scheduled monitor',
    ({background}) => background.handleBackgroundEvent({type: 'periodic'}),
  ],
])('lets a running %s write nothing afterwards', async (_, startWork) => {
  const simulateLatency = jest.fn(async () => {});
  const {platform, services} = await createPopulatedPhone({simulateLatency});
  platform.clock.advanceBy(HOUR_MS);
  let erasure = null;
  // The hardware answers only once the erasure has got as far as it can.
  simulateLatency.mockImplementation(() => {
    erasure ??= services.erasure.eraseAllData();
    return yieldToEventLoop();
  });

  await startWork(services);
  await expect(erasure).resolves.toBeUndefined();

  for (const table of ['scans', 'hosts', 'audits', 'findings', 'grades']) {
    expect({table, rowCount: await countRows(platform, table)}).toEqual({
      table,
      rowCount: 0,
    });
  }
});

it('delays a background event until the data is gone', async () => {
  const {platform, services} = await createPopulatedPhone();
  platform.clock.advanceBy(HOUR_MS);

  await Promise.all([
    services.erasure.eraseAllData(),
    platform.monitorRuntime.simulator.deliverEvent('periodic'),
  ]);

  expect(await countRows(platform, 'scans')).toBe(0);
});

it('can grade again afterwards', async () => {
  const {platform, services} = await createPopulatedPhone();
  await services.erasure.eraseAllData();

  await services.grades.runGrade();

  expect(await countRows(platform, 'grades')).toBe(1);
});

it('erases although a service fails to stop', async () => {
  const {platform, services} = await createPopulatedPhone();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.grades, 'stop').mockRejectedValueOnce(new Error('EIO'));

  await services.erasure.eraseAllData();

  expect(await countRows(platform, 'findings')).toBe(0);
});

it('deletes the rest and rejects when one deletion fails', async () => {
  const {platform, services} = await createPopulatedPhone();
  jest
    .spyOn(platform.files, 'deletePath')
    .mockRejectedValueOnce(new Error('EIO'));

  await expect(services.erasure.eraseAllData()).rejects.toThrow('EIO');

  expect(await countRows(platform, 'findings')).toBe(0);
});

it('erases although the disk is full', async () => {
  const {platform, services} = await createPopulatedPhone();
  platform.keyValueStore.simulator.setWriteError(new Error('ENOSPC'));
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await services.erasure.eraseAllData();

  expect(await countRows(platform, 'findings')).toBe(0);
});

it.each([
  ['a service stops', ({services}) => [services.grades, 'stop']],
  [
    'the database is deleted',
    ({platform}) => [platform.database, 'deleteFile'],
  ],
  ['the files are deleted', ({platform}) => [platform.files, 'deletePath']],
  [
    'AsyncStorage is cleared',
    ({platform}) => [platform.keyValueStore, 'clear'],
  ],
])(
  'finishes at the next start if the process dies while %s',
  async (_, getMethod) => {
    const phone = await createPopulatedPhone();
    await phone.platform.localNetwork.simulator.disconnect();
    await new Promise(resolve => {
      jest.spyOn(...getMethod(phone)).mockImplementation(() => {
        resolve();
        return new Promise(() => {});
      });
      phone.services.erasure.eraseAllData();
    });

    const {platform} = await startServices(
      await restartPlatform(phone.platform),
    );

    expect(readDiskText(platform)).not.toMatch(/maple house|stored report/);
  },
);

it('keeps the records made after a finished erasure at the next start', async () => {
  const phone = await createPopulatedPhone();
  await phone.services.erasure.eraseAllData();
  await phone.services.audit.runAudit();

  const {platform} = await startServices(await restartPlatform(phone.platform));

  expect(await countRows(platform, 'audits')).toBe(1);
});
