import {screen} from '@testing-library/react-native';

import {setLiveState} from '../../../src/store/liveSlice';
import {createTestPlatform} from '../../support/createTestServices';
import {
  pressButton,
  renderApp,
  renderAppOnPlatform,
  runInApp,
} from '../../support/renderApp';

const HOME_TEXT = 'No grade yet – tap Run grade';

describe('a database that fails to open', () => {
  const renderWithOpenError = async () => {
    const platform = await createTestPlatform();
    platform.database.simulator.setOpenError(new Error('database is locked'));
    return renderAppOnPlatform(platform);
  };

  it('shows the recovery screen', async () => {
    await renderWithOpenError();

    expect(screen.getByText('Picket can’t open its records')).toBeOnTheScreen();
  });

  it('opens on a retry once the fault is gone', async () => {
    const {platform} = await renderWithOpenError();
    platform.database.simulator.setOpenError(null);

    await pressButton('Try again');

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('can be replaced after confirmation', async () => {
    await renderWithOpenError();

    await pressButton('Start over');
    await pressButton('Delete and start over');

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('a screen that throws while rendering', () => {
  const setGradeProgress = (store, state) =>
    runInApp(() => {
      store.dispatch(setLiveState({topic: 'grade', state}));
    });

  // React cannot render an object as a child.
  const renderCrashedApp = async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp();
    await setGradeProgress(app.store, {audit: {status: 'done', summary: {}}});
    return app;
  };

  it('is replaced by the error screen', async () => {
    await renderCrashedApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders again on a retry once the fault is gone', async () => {
    const {store} = await renderCrashedApp();
    await setGradeProgress(store, null);

    await pressButton('Try again');

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });
});
