import {PDFDocument} from '@cantoo/pdf-lib';

import {createReportHarness} from '../../support/createReportHarness';
import {restartPlatform, startServices} from '../../support/createTestServices';

const listPaths = ({files}) => Object.keys(files.simulator.getFiles());

it('stores a PDF with the listed number of pages', async () => {
  const harness = await createReportHarness();
  await harness.recordPersonalResults();
  await harness.gradeNetwork();

  const {fileName, pageCount} = await harness.generateReport();

  const {content} =
    harness.platform.files.simulator.getFiles()[`/data/reports/${fileName}`];
  expect((await PDFDocument.load(content)).getPageCount()).toBe(pageCount);
});

it.each([
  'Кафе',
  '咖啡馆',
  '🍕👩‍💻',
  'مقهى النور',
  'a\u202Eb\0',
  '\uD800',
  ') Tj ET (',
])('generates a report on the SSID %j', async ssid => {
  const harness = await createReportHarness();
  await harness.platform.localNetwork.simulator.updateLink({ssid});
  const networkId = await harness.getNetworkId();

  expect(await harness.generateReport({networkId})).toMatchObject({
    pageCount: 2,
  });
});

it('lists nothing when the file cannot be written', async () => {
  const {platform, services, generateReport} = await createReportHarness();
  platform.files.simulator.setWriteError(new Error('ENOSPC'));

  await expect(generateReport()).rejects.toThrow('ENOSPC');

  expect(await services.reports.getReports(10)).toEqual([]);
});

it('deletes the file when its row cannot be written', async () => {
  const {platform, generateReport, getNetworkId} = await createReportHarness();
  await getNetworkId();
  platform.database.simulator.limitWrites(0);

  await expect(generateReport()).rejects.toThrow(/full/);

  expect(listPaths(platform)).toEqual([]);
});

it('deletes only the files without a row at the next start', async () => {
  const {platform, generateReport} = await createReportHarness();
  const {fileName} = await generateReport();
  await platform.files.writeFile('/data/reports/orphan.pdf', '', 'base64');
  await platform.files.writeFile('/cache/reports/copy.pdf', '', 'base64');

  const restartedApp = await startServices(await restartPlatform(platform));

  expect(listPaths(restartedApp.platform)).toEqual([
    `/data/reports/${fileName}`,
  ]);
});

it('marks a report whose file is missing', async () => {
  const {platform, services, generateReport} = await createReportHarness();
  await generateReport();

  await platform.files.deletePath('/data/reports');

  expect(await services.reports.getReports(10)).toMatchObject([
    {isFileMissing: true},
  ]);
});

it('generates one report for two simultaneous requests', async () => {
  const {services, generateReport} = await createReportHarness();

  await Promise.all([generateReport(), generateReport()]);

  expect(await services.reports.getReports(10)).toHaveLength(1);
});

it('writes nothing after stop', async () => {
  const {platform, services, generateReport} = await createReportHarness();
  const completion = generateReport();

  await services.reports.stop();

  expect(await completion).toBeNull();
  expect(listPaths(platform)).toEqual([]);
});
