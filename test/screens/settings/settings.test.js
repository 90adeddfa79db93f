import {screen} from '@testing-library/react-native';

import {
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';

const openSettings = async options => {
  const app = await renderApp(options);
  await pressButton('Settings');
  return {...app, getSettings: app.services.settings.getSettings};
};

describe('notifications', () => {
  it.each([
    [/^Alerts/, 'notify'],
    [/^Evil-twin alarm/, 'notifyEvilTwin'],
    [/^Guardian/, 'notifyGuardian'],
    [/^Honeypot/, 'notifyHoneypot'],
  ])('the switch %s turns off %s', async (name, settingKey) => {
    const {getSettings} = await openSettings();

    await pressByRole('switch', name);

    expect(await getSettings()).toMatchObject({[settingKey]: false});
  });

  it('says that the system blocks them', async () => {
    await openSettings({scenarioId: 'denied'});

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  });

  it('does not warn about alerts that the user turned off', async () => {
    await openSettings({scenarioId: 'denied'});

    await pressByRole('switch', /^Alerts/);

    expect(screen.queryByText(/blocked/i)).not.toBeOnTheScreen();
  });

  it('marks one category that was blocked in system settings', async () => {
    const {notifications, appState} = (await openSettings()).platform;
    jest
      .spyOn(notifications, 'isCategoryBlocked')
      .mockImplementation(async category => category === 'guardian');

    await runInApp(() => appState.simulator.setActive(true));

    expect(screen.getByRole('switch', {name: 'Blocked'})).toHaveTextContent(
      /Guardian/,
    );
  });
});

it('stores the chosen theme', async () => {
  const {getSettings} = await openSettings();

  await pressButton(/^Theme/);
  await pressByRole('radio', 'Dark');

  expect(await getSettings()).toMatchObject({theme: 'dark'});
});

describe('the retention period', () => {
  const selectPeriod = async label => {
    const app = await openSettings();
    await pressButton(/^Keep history for/);
    await pressByRole('radio', label);
    return app;
  };

  it('is raised without a question', async () => {
    const {getSettings} = await selectPeriod('1 year');

    expect(await getSettings()).toMatchObject({retentionDays: 365});
  });

  it.each([
    ['Delete', 7],
    ['Cancel', 90],
  ])(
    'after lowering it and pressing %s is %d days',
    async (answer, retentionDays) => {
      const {getSettings} = await selectPeriod('7 days');

      await pressButton(answer);

      expect(await getSettings()).toMatchObject({retentionDays});
    },
  );
});

it('says why an http source is refused', async () => {
  await openSettings();
  await pressButton(/^Data sources/);
  await pressButton(/^Leaked passwords/);

  await typeText('Source address', 'http://breaches.example/range');
  await pressButton('Save');

  expect(screen.getByText(/starts with http:/)).toBeOnTheScreen();
});

it('does not store an http source', async () => {
  const {getSettings} = await openSettings();
  await pressButton(/^Data sources/);
  await pressButton(/^Leaked passwords/);

  await typeText('Source address', 'http://breaches.example/range');
  await pressButton('Save');

  expect(await getSettings()).toMatchObject({passwordSourceUrl: ''});
});

it('discloses the portal check’s requests on the privacy page', async () => {
  await openSettings();

  await pressButton(/^Privacy/);

  expect(
    screen.getByText(/192\.0\.2\.1.*example\.com.*router/),
  ).toBeOnTheScreen();
});

describe('About', () => {
  it('shows the version', async () => {
    await openSettings();

    await pressButton(/^About Picket/);

    expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
  });

  it('shows the license text of a dependency', async () => {
    await openSettings();
    await pressButton(/^About Picket/);
    await pressButton(/^Open-source licences/);
    await typeText('Search licences', 'axios');

    await pressButton(/^axios/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
