import {screen} from '@testing-library/react-native';

import {pressButton, pressByRole, renderApp} from '../support/renderApp';
import {openReportForm, openReports} from '../support/reportActions';

const generateWeeklyReport = async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 9, 41));
  const {platform} = await renderApp();
  await openReportForm();
  await pressByRole('radio', '7 days');
  await pressButton('Generate and share');
  return platform;
};

it('check 1: a fresh install has no reports', async () => {
  await renderApp();

  await openReports();

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

it('check 12: a report for the last 7 days goes to the share sheet as a PDF', async () => {
  const {system, files} = await generateWeeklyReport();

  const [{path, mimeType}] = system.simulator.getRequestValues('shareFile');

  expect(mimeType).toBe('application/pdf');
  expect(atob(files.simulator.getFiles()[path].content)).toMatch(/^%PDF-/);
});

it('check 12: the report is listed with its period', async () => {
  await generateWeeklyReport();

  expect(screen.getByText('2–8 January 2027')).toBeOnTheScreen();
});

it('check 12: deleting the report removes it and its files', async () => {
  const {files} = await generateWeeklyReport();

  await pressButton('Delete report');
  await pressButton('Delete');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(files.simulator.getFiles()).toEqual({});
});
