import {screen} from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../support/renderApp';

const searchLibrary = async query => {
  await renderApp();
  await openTab('Tools');
  await pressButton(/^Library/);
  await typeText('Search the library', query);
};

it('finds an article whatever the case and spacing', async () => {
  await searchLibrary('  GRADE   works ');

  expect(screen.getByText('How your grade works')).toBeOnTheScreen();
});

it('says when no article matches', async () => {
  await searchLibrary('xylophone');

  expect(screen.getByText('No matching articles')).toBeOnTheScreen();
});

it('shows the fix steps of an article', async () => {
  await searchLibrary('grade works');

  await pressButton(/^How your grade works/);

  expect(
    screen.getByText('Follow the steps in each finding.'),
  ).toBeOnTheScreen();
});
