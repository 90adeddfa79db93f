import {SAMPLE_TAGS} from '../../../dev/fakes/nfc/sampleTags';
import {SAMPLE_CODES} from '../../../dev/fakes/qr/sampleCodes';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

describe.each([
  ['qr', SAMPLE_CODES],
  ['nfc', SAMPLE_TAGS],
])('the %s history', (serviceName, samples) => {
  const createHistory = async () => {
    const clock = {now: jest.fn(() => 1000)};
    const {platform, services} = await createTestServices({clock});
    const service = services[serviceName];
    await service.saveRead(samples.text);
    clock.now.mockReturnValue(3000);
    await service.saveRead(samples.wifi);
    return {platform, services, service};
  };

  const listTitles = async service =>
    (await service.getRecentReads(10)).map(read => read.summary.title);

  it('lists the newest read first after a restart', async () => {
    const {platform} = await createHistory();

    const {services} = await startServices(await restartPlatform(platform));

    expect(await listTitles(services[serviceName])).toEqual([
      'CafeNet',
      'Locker 17',
    ]);
  });

  it('writes no Wi-Fi password to the database file', async () => {
    const {platform} = await createHistory();

    const fileText = Buffer.from(
      platform.simulator.exportDisk().databaseFile,
    ).toString('latin1');

    expect(fileText).not.toMatch(
      new RegExp(`flat-white|${Buffer.from('flat-white').toString('hex')}`),
    );
  });

  it('deletes one read', async () => {
    const {service} = await createHistory();
    const [newestRead] = await service.getRecentReads(1);

    await service.deleteRead(newestRead.id);

    expect(await listTitles(service)).toEqual(['Locker 17']);
  });

  it('deletes all reads', async () => {
    const {service} = await createHistory();

    await service.deleteAllReads();

    expect(await listTitles(service)).toEqual([]);
  });

  it('purges reads before the retention cutoff', async () => {
    const {services, service} = await createHistory();

    await services.scans.purgeRecordsBefore(2000);

    expect(await listTitles(service)).toEqual(['CafeNet']);
  });
});

it('stores the text of a code with a NUL character in full', async () => {
  const {qr} = (await createTestServices()).services;

  await qr.saveRead('before\0after');

  expect(await qr.getRecentReads(1)).toMatchObject([{raw: 'before\0after'}]);
});
