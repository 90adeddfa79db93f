import {screen} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {openMonitors, renderWithMonitor} from './monitorSteps';

const openAuditMonitor = async () => {
  const app = await renderWithMonitor('audit');
  await openMonitors();
  await pressButton(/^Device audit/);
  return app;
};

const submitNewAuditMonitor = async intervalText => {
  await renderApp();
  await openMonitors();
  await pressButton('Add monitor');
  await pressButton(/^Device audit/);
  await typeText('Check every', intervalText);
  await pressButton('Add');
};

const advanceSystemTime = async durationMs => {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(MINUTE_MS / 2);
};

describe('adding a monitor', () => {
  it('lists it with its interval and first run', async () => {
    await submitNewAuditMonitor('2h');

    expect(screen.getByText('Every 2 hours · ran just now')).toBeOnTheScreen();
  });

  it('refuses an interval under 15 minutes with the reason', async () => {
    await submitNewAuditMonitor('10');

    expect(
      screen.getByText(/^Choose 15 minutes or more\. Phones don’t/),
    ).toBeOnTheScreen();
  });
});

describe('a monitor', () => {
  it('takes a new interval', async () => {
    await openAuditMonitor();

    await pressButton(/^How often/);
    await pressByRole('radio', '6 hours');
    await pressButton('Save');

    expect(screen.getByText('Every 6 hours')).toBeOnTheScreen();
  });

  it('has no next run once it is switched off', async () => {
    await openAuditMonitor();

    await pressByRole('switch', /^Run on a schedule/);

    expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
  });

  it('runs on "Run now"', async () => {
    const {services} = await openAuditMonitor();
    const runAudit = jest.spyOn(services.audit, 'runAudit');

    await pressButton('Run now');

    expect(runAudit).toHaveBeenCalledTimes(1);
  });

  it('leaves the list when it is deleted', async () => {
    await openAuditMonitor();

    await pressButton('Delete monitor');
    await pressButton('Delete');

    expect(
      screen.getByText(/^Repeat a survey, sweep or audit/),
    ).toBeOnTheScreen();
  });

  it('runs when it falls due while the app is open', async () => {
    const {services} = await renderWithMonitor('audit');
    const runAudit = jest.spyOn(services.audit, 'runAudit');

    await advanceSystemTime(24 * HOUR_MS);

    expect(runAudit).toHaveBeenCalledTimes(1);
  });

  it('offers the battery settings after a late run', async () => {
    const {platform} = await renderWithMonitor('audit');
    await advanceSystemTime(27 * HOUR_MS);
    await openMonitors();

    await pressButton(/^Device audit ran 3 h late/);

    expect(
      platform.system.simulator.getRequestValues('openSettingsPage'),
    ).toEqual(['battery']);
  });
});

describe('the Monitors screen', () => {
  it('explains location access before Guardian asks for it', async () => {
    await renderApp({scenarioOverrides: {permissionStatus: 'requestable'}});
    await openMonitors();

    await pressByRole('switch', /^Guardian/);

    expect(screen.getByText('Allow location to see Wi-Fi')).toBeOnTheScreen();
  });

  it('says why a check was skipped', async () => {
    await renderApp();
    await openMonitors();

    await pressByRole('switch', /^Guardian/);

    expect(screen.getByText(/^This network isn’t trusted/)).toBeOnTheScreen();
  });

  it('switches the alarm of a trusted network', async () => {
    const {services} = await renderWithMonitor('audit');
    await openMonitors();

    await pressByRole('switch', /Maple House/);

    expect(await services.trustedNetworks.getTrustedNetworks()).toMatchObject([
      {evilTwinAlarm: false},
    ]);
  });

  it.each([
    ['pressPause', /Resume/],
    ['killService', /Restart/],
  ])(
    'starts the service again after %s',
    async (simulatorMethod, buttonName) => {
      const {platform} = await renderWithMonitor('guardian');
      await runInApp(platform.monitorRuntime.simulator[simulatorMethod]);
      await openMonitors();

      await pressButton(buttonName);

      expect((await platform.monitorRuntime.getStatus()).isServiceRunning).toBe(
        true,
      );
    },
  );
});

describe('the card on Home', () => {
  it('is absent while no monitor is on', async () => {
    await renderApp();

    expect(screen.queryByText(/^(Guardian|Monitors) /)).not.toBeOnTheScreen();
  });

  it.each([
    ['Guardian is watching', async () => {}],
    [
      'Guardian is paused',
      ({monitorRuntime}) => monitorRuntime.simulator.pressPause(),
    ],
    [
      'Guardian needs attention',
      ({localNetwork}) => localNetwork.simulator.setLocationEnabled(false),
    ],
  ])('says "%s"', async (expectedTitle, changePlatform) => {
    const {platform} = await renderWithMonitor('guardian');

    await runInApp(() => changePlatform(platform));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('an alarm with blocked notifications', () => {
  it.each(['audit', 'guardian'])(
    'offers the fix once beside the %s monitor',
    async type => {
      const {platform} = await renderWithMonitor(type);
      platform.permissions.simulator.setStatus('notifications', 'blocked');
      await runInApp(() => platform.appState.simulator.setActive(true));

      await openMonitors();

      expect(
        screen.getByRole('button', {name: /^Notifications are blocked/}),
      ).toBeOnTheScreen();
    },
  );
});

describe('the footnote', () => {
  it('promises no background checks during a pause', async () => {
    const {platform} = await renderWithMonitor('audit');
    await runInApp(platform.monitorRuntime.simulator.pressPause);

    await openMonitors();

    expect(screen.queryByText(/^Checks carry on/)).not.toBeOnTheScreen();
  });
});
