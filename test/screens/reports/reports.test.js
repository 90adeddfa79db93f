import {screen} from '@testing-library/react-native';

import {NETWORK_SECTION_IDS} from '../../../src/domain/reports/reportSections';
import {
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import {
  generateDefaultReport,
  openReportForm,
} from '../../support/reportActions';

const getSharedFiles = ({system}) =>
  system.simulator.getRequestValues('shareFile');

const renderForm = async () => {
  const app = await renderApp({scenarioId: 'cafe'});
  await openReportForm();
  return app;
};

const chooseCafeNet = async () => {
  await pressButton(/^All networks/);
  await pressByRole('radio', /^CafeNet/);
};

const submitForm = async ({reports}) => {
  await pressButton('Generate and share');
  const [report] = await reports.getReports(1);
  return report;
};

/** Starts a report that stays in its first stage until the returned function is called. */
const startStalledReport = async ({library}) => {
  let resolveArticles;
  jest.spyOn(library, 'getArticles').mockReturnValue(
    new Promise(resolve => {
      resolveArticles = resolve;
    }),
  );
  await pressButton('Generate and share');
  return () => runInApp(() => resolveArticles([]));
};

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 8, 9, 41));
});

it('reports on a custom range of whole local days', async () => {
  const {services} = await renderForm();

  await pressByRole('radio', 'Custom');
  await pressByRole('radio', '20 December 2026');
  await pressButton(/^Last day/);
  await pressByRole('radio', '3 January 2027');

  expect(await submitForm(services)).toMatchObject({
    rangeFrom: new Date(2026, 11, 20).getTime(),
    rangeTo: new Date(2027, 0, 4).getTime() - 1,
  });
});

it('unticks the personal sections when one network is chosen', async () => {
  const {services} = await renderForm();

  await chooseCafeNet();

  expect(await submitForm(services)).toMatchObject({
    networkName: 'CafeNet',
    sections: NETWORK_SECTION_IDS,
  });
});

it('includes a personal section that is ticked after choosing a network', async () => {
  const {services} = await renderForm();
  await chooseCafeNet();

  await pressByRole('checkbox', 'Device audit');

  expect((await submitForm(services)).sections).toContain('audit');
});

it('shows the access point of each network in the picker', async () => {
  await renderForm();

  await pressButton(/^All networks/);

  expect(screen.getByText('Connected now 3c:84:6a:1f:20:b4')).toBeOnTheScreen();
});

it('shows progress while generating', async () => {
  const {services} = await renderForm();

  await startStalledReport(services);

  expect(
    screen.getByRole('progressbar', {name: 'Report progress'}),
  ).toBeOnTheScreen();
});

it('returns to the form after Cancel', async () => {
  const {services} = await renderForm();
  const resumeReport = await startStalledReport(services);

  await pressButton('Cancel');
  await resumeReport();

  expect(screen.getByText('Generate and share')).toBeOnTheScreen();
});

it('lists a report without sharing it if the user has left the form', async () => {
  const {platform, services} = await renderForm();
  const resumeReport = await startStalledReport(services);

  await pressButton('Back');
  await resumeReport();

  expect(screen.getByText('2–8 January 2027')).toBeOnTheScreen();
  expect(getSharedFiles(platform)).toEqual([]);
});

it('keeps the choices when the storage is full', async () => {
  const {platform} = await renderForm();
  await chooseCafeNet();
  platform.files.simulator.setWriteError(new Error('ENOSPC'));

  await pressButton('Generate and share');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^CafeNet/})).toBeOnTheScreen();
});

it('shares a listed report again', async () => {
  const {platform} = await renderApp();
  await generateDefaultReport();

  await pressButton(/^All networks/);

  expect(getSharedFiles(platform)).toHaveLength(2);
});

it('explains a missing file', async () => {
  const {platform} = await renderApp();
  await generateDefaultReport();
  await platform.files.deletePath(platform.files.dataDirectory);

  await pressButton(/^All networks/);

  expect(screen.getByText('This report’s file is gone')).toBeOnTheScreen();
});
