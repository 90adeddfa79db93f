import {screen} from '@testing-library/react-native';

import {LIGHT_PALETTE} from '../../../src/theme/palette';
import {buildDetection} from '../../support/buildDetection';
import {countRows} from '../../support/readDisk';
import {pressButton, renderApp, runInApp} from '../../support/renderApp';

const FINDING_TITLE = 'Lobby camera is risky';

const openConfirmation = async () => {
  const app = await renderApp();
  const {findings, grades, settings} = app.services;
  await runInApp(async () => {
    await grades.runGrade();
    await findings.recordFindings({
      detected: [buildDetection({title: FINDING_TITLE})],
    });
    await settings.updateSettings({theme: 'dark'});
  });
  await pressButton('Settings');
  await pressButton(/^Erase all data/);
  return app;
};

it('erases nothing after Cancel', async () => {
  const {platform} = await openConfirmation();

  await pressButton('Cancel');

  expect(await countRows(platform, 'findings')).toBeGreaterThan(0);
});

it('returns to a Home without a grade', async () => {
  await openConfirmation();

  await pressButton('Erase');
  await pressButton('Start over');

  expect(screen.getByText('No grade yet – tap Run grade')).toBeOnTheScreen();
});

it('drops cached records from the store', async () => {
  const {store} = await openConfirmation();
  expect(JSON.stringify(store.getState())).toContain(FINDING_TITLE);

  await pressButton('Erase');

  expect(JSON.stringify(store.getState())).not.toContain(FINDING_TITLE);
});

it('returns to the system theme at once', async () => {
  await openConfirmation();

  await pressButton('Erase');

  expect(screen.getByText('All data erased')).toHaveStyle({
    color: LIGHT_PALETTE.text,
  });
});

describe('a failed deletion', () => {
  const eraseWithFailure = async () => {
    const {platform} = await openConfirmation();
    jest
      .spyOn(platform.files, 'deletePath')
      .mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Erase');
  };

  it('is reported', async () => {
    await eraseWithFailure();

    expect(screen.getByText('Couldn’t erase everything')).toBeOnTheScreen();
  });

  it('completes on a retry', async () => {
    await eraseWithFailure();

    await pressButton('Try again');

    expect(screen.getByText('All data erased')).toBeOnTheScreen();
  });
});
