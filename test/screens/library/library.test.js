import {screen} from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const searchLibrary = async (query, eventLabels = []) => {
  const app = await renderApp();
  for (const label of eventLabels) {
    await runInApp(() => triggerPreviewEvent(app, label));
  }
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

it('lists an article from the source when it opens', async () => {
  await searchLibrary('passkeys', ['Set the article source']);

  expect(screen.getByText('Sign in with passkeys')).toBeOnTheScreen();
});

it('notes a failed update above the bundled articles', async () => {
  await searchLibrary('grade works', [
    'Set the article source',
    'Fail article updates',
  ]);

  expect(screen.getByText('Couldn’t update')).toBeOnTheScreen();
  expect(screen.getByText('How your grade works')).toBeOnTheScreen();
});
