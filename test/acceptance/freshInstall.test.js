import {screen} from '@testing-library/react-native';

import {openTab, renderApp} from '../support/renderApp';

it('check 1: a fresh install shows "No grade yet" on Home', async () => {
  await renderApp();

  expect(screen.getByText('No grade yet – tap Run grade')).toBeOnTheScreen();
});

it('check 1: a fresh install has no findings', async () => {
  await renderApp();

  await openTab('Findings');

  expect(screen.getByText('No findings yet')).toBeOnTheScreen();
});
