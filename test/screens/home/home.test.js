import {screen} from '@testing-library/react-native';

import {createLatencySimulator} from '../../../dev/preview/createLatencySimulator';
import {pressButton, renderApp, runInApp} from '../../support/renderApp';

const runFirstGrade = async options => {
  const app = await renderApp({scenarioId: 'cafe', ...options});
  await pressButton('Run grade');
  await pressButton('Yes, sweep');
  return app;
};

describe('Home', () => {
  it('marks missing hardware', async () => {
    await renderApp({scenarioId: 'cafe'});

    expect(screen.getByText('No NFC')).toBeOnTheScreen();
  });

  it('explains the location permission before the system asks', async () => {
    const {platform} = await renderApp({
      scenarioOverrides: {permissionStatus: 'requestable'},
    });

    await pressButton('Run grade');

    expect(screen.getByText('Allow location to see Wi-Fi')).toBeOnTheScreen();
    expect(platform.permissions.simulator.getStatus('location')).toBe(
      'requestable',
    );
  });

  it('lists a top finding with its penalty', async () => {
    await runFirstGrade();

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: /Lobby camera is risky/}),
    ).toHaveTextContent(/−10/);
  });

  it('lists at most three findings', async () => {
    await runFirstGrade({scenarioId: 'office'});

    await pressButton('Back');

    expect(screen.getAllByText(/^−\d+$/)).toHaveLength(3);
  });
});

describe('a running grade', () => {
  const startStalledGrade = async () => {
    const latency = createLatencySimulator(0);
    latency.pauseAfter(0);
    await runFirstGrade({simulateLatency: latency.simulateLatency});
    return latency;
  };

  it('shows which steps are running', async () => {
    await startStalledGrade();

    expect(screen.getAllByLabelText('Checking')).toHaveLength(2);
  });

  it('can be cancelled', async () => {
    const latency = await startStalledGrade();

    await pressButton('Cancel');
    await runInApp(latency.resume);

    expect(screen.getByRole('button', {name: 'Run grade'})).toBeEnabled();
    expect(screen.getByText(/^No grade yet/)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('says why a check did not run', async () => {
    await renderApp({scenarioId: 'airplane'});

    await pressButton('Run grade');

    expect(screen.getByRole('button', {name: /Your Wi-Fi/})).toHaveTextContent(
      /Wi-Fi is off/,
    );
  });

  it('offers the setting that lets a skipped check run', async () => {
    const {platform} = await renderApp({scenarioId: 'airplane'});
    await pressButton('Run grade');

    await pressButton(/Your Wi-Fi/);

    expect(
      platform.system.simulator.getRequestValues('openSettingsPage'),
    ).toEqual(['wifi']);
  });

  it('charts earlier grades', async () => {
    await runFirstGrade();

    await pressButton('Run again');

    expect(
      screen.getByRole('img', {name: 'Scores, oldest first: 87, 87'}),
    ).toBeOnTheScreen();
  });
});

describe('the grade history', () => {
  const openHistoryOfTwoGrades = async () => {
    await runFirstGrade();
    await pressButton('Run again');
    await pressButton('See all');
  };

  it('deletes an earlier grade', async () => {
    await openHistoryOfTwoGrades();

    await pressButton('Delete grade');
    await pressButton('Delete');

    expect(screen.getAllByText('Grade B · 87')).toHaveLength(1);
  });

  it('deletes all grades', async () => {
    await openHistoryOfTwoGrades();

    await pressButton('Delete all grades');
    await pressButton('Delete');

    expect(screen.getByText(/^No grade yet/)).toBeOnTheScreen();
  });
});

it('leads from an iPhone’s grade to the settings to check manually', async () => {
  await runFirstGrade({scenarioId: 'iphone'});

  await pressButton(/8 to check manually/);

  expect(screen.getByText('8 settings to check yourself')).toBeOnTheScreen();
});
