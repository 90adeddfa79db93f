import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {
  openTool,
  pressButton,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {getHeading} from '../../support/screenQueries';

const openDeviceAudit = async options => {
  const app = await openTool(/^Device Audit/, options);
  return app;
};

const runAudit = async options => {
  const app = await openDeviceAudit(options);
  await pressButton('Run audit');
  return app;
};

const openCameraApps = async options => {
  const app = await runAudit(options);
  await pressButton(/^App permissions/);
  await pressButton(/^Camera/);
  return app;
};

describe('the checklist', () => {
  it('waits for the user before the first audit', async () => {
    await openDeviceAudit();

    expect(getHeading('How safe is this phone?')).toBeOnTheScreen();
  });

  it('lists problems first', async () => {
    await runAudit();

    const [firstRow] = screen.getAllByRole('button', {name: /(Pass|Warn)$/});

    expect(firstRow).toHaveTextContent(/Developer options/);
  });

  it('shows a failed read as "Couldn’t check"', async () => {
    await runAudit({scenarioId: 'office'});

    expect(screen.getByHintText('Couldn’t check')).toHaveTextContent(
      /Wireless debugging/,
    );
  });

  it('reads again on pull to refresh', async () => {
    const {platform} = await runAudit();
    platform.deviceAudit.simulator.updateFacts({developerOptionsSetting: 0});
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);

    await runInApp(() => fireEvent(refreshControl, 'refresh'));

    expect(getHeading('No problems found')).toBeOnTheScreen();
  });

  it('reads again when it is reopened', async () => {
    const {platform} = await runAudit();
    await pressButton('Back');
    platform.deviceAudit.simulator.updateFacts({isDeviceSecure: false});

    await pressButton(/^Device Audit/);

    expect(getHeading('2 things to review')).toBeOnTheScreen();
  });

  it('explains a run that fails on full storage', async () => {
    const {platform} = await openDeviceAudit();
    platform.database.simulator.limitWrites(0);

    await pressButton('Run audit');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it('opens its system setting', async () => {
    const {platform} = await runAudit();
    await pressButton(/^Developer options/);

    await pressButton('Open developer options');

    expect(
      platform.system.simulator.getRequestValues('openSettingsPage'),
    ).toEqual(['developer']);
  });

  it('updates on return from system settings', async () => {
    const {platform} = await runAudit();
    await pressButton(/^Developer options/);
    await runInApp(() => platform.appState.simulator.setActive(false));
    platform.deviceAudit.simulator.updateFacts({developerOptionsSetting: 0});

    await runInApp(() => platform.appState.simulator.setActive(true));

    expect(getHeading('Developer options are off')).toBeOnTheScreen();
  });

  it('leads to its finding, where it can be ignored', async () => {
    await runAudit();
    await pressButton(/^Developer options/);

    await pressButton(/^Developer options are on/);

    expect(screen.getByRole('button', {name: 'Ignore'})).toBeOnTheScreen();
  });

  it('opens its article', async () => {
    await runAudit();
    await pressButton(/^Developer options/);

    await pressButton(/^What developer options change/);

    expect(getHeading('What developer options change')).toBeOnTheScreen();
  });
});

describe('the app list', () => {
  const getPackageNames = () =>
    screen
      .getAllByText(/^com\.example\./)
      .map(element => element.props.children);

  it('searches the apps that hold the permission', async () => {
    await openCameraApps();

    await typeText('Search apps', ' EXAMPLE.C ');

    expect(getPackageNames()).toEqual(['com.example.chat']);
  });

  it('renders only a window of a long list', async () => {
    await openCameraApps({scenarioId: 'office'});

    expect(getPackageNames().length).toBeLessThan(50);
  });

  it('opens the system page of an app', async () => {
    const {platform} = await openCameraApps();

    await pressButton(/^Bank/);

    expect(platform.deviceAudit.simulator.getOpenedPackageNames()).toEqual([
      'com.example.bank',
    ]);
  });
});

describe('past audits', () => {
  it('shows a row as it was then', async () => {
    const {platform} = await runAudit();
    platform.deviceAudit.simulator.updateFacts({developerOptionsSetting: 0});
    await pressButton('Run audit again');
    await pressButton('Past audits');
    await pressButton(/^1 thing to review/);

    await pressButton(/^Developer options/);

    expect(getHeading('Developer options are on')).toBeOnTheScreen();
  });

  it.each(['Delete audit', 'Delete all audits'])(
    'is empty after a confirmed "%s"',
    async buttonName => {
      await runAudit();
      await pressButton('Past audits');
      await pressButton(buttonName);

      await pressButton('Delete');

      expect(getHeading('No past audits')).toBeOnTheScreen();
    },
  );
});
