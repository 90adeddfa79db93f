import {openTab, pressButton} from './renderApp';

export const openReports = async () => {
  await openTab('Tools');
  await pressButton(/^Reports/);
};

export const openReportForm = async () => {
  await openReports();
  await pressButton('New report');
};

export const generateDefaultReport = async () => {
  await openReportForm();
  await pressButton('Generate and share');
};
