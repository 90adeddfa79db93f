import {screen} from '@testing-library/react-native';

import {createHoneypotPhone} from '../../support/createHoneypotPhone';
import {restartPlatform} from '../../support/createTestServices';
import {openHoneypot, submitPort} from '../../support/honeypotActions';
import {
  pressButton,
  pressByRole,
  renderAppOnPlatform,
  runInApp,
} from '../../support/renderApp';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const WEB_REQUEST = 'A device requests a page from a decoy';

const triggerEvent = (app, label) =>
  runInApp(() => triggerPreviewEvent(app, label));

const openWithDecoy = async options => {
  const app = await openHoneypot(options);
  await pressButton(/^Add Port 8080/);
  return app;
};

const openLogWithRequest = async () => {
  const app = await openWithDecoy();
  await triggerEvent(app, WEB_REQUEST);
  await pressButton('Full log');
  return app;
};

describe('decoys', () => {
  it('shows the address of a listening decoy', async () => {
    await openWithDecoy();

    expect(
      screen.getByText('Reachable at 192.168.4.105 on Maple House'),
    ).toBeOnTheScreen();
  });

  it('explains notifications before the first decoy', async () => {
    await openWithDecoy({scenarioOverrides: {permissionStatus: 'requestable'}});

    expect(screen.getByText('Allow alerts')).toBeOnTheScreen();
  });

  it('shows a port in use as busy', async () => {
    const app = await openHoneypot();
    await triggerEvent(app, 'Another app takes port 5900');

    await submitPort('5900');

    expect(screen.getByText('Port busy')).toBeOnTheScreen();
  });

  it('closes the port of a decoy that is switched off', async () => {
    const {platform} = await openWithDecoy();

    await pressByRole('switch', 'Decoy on port 8080');

    expect(platform.honeypot.simulator.getListeningPorts()).toEqual([]);
  });

  it('deletes a decoy after confirmation', async () => {
    await openWithDecoy();

    await pressButton(/^Port 8080/);
    await pressButton('Delete decoy');
    await pressButton('Delete');

    expect(screen.getByText('Choose your first decoy')).toBeOnTheScreen();
  });

  it.each(['Leave the network', 'Pause from the notification'])(
    'stops saying "Listening" after "%s"',
    async label => {
      const app = await openWithDecoy();

      await triggerEvent(app, label);

      expect(
        screen.getByRole('heading', {name: 'Not listening'}),
      ).toBeOnTheScreen();
      expect(screen.queryByText('Listening')).toBeNull();
    },
  );

  it.each([
    ['denied', 'Notifications are blocked'],
    ['iphone', 'Only while Picket is open'],
  ])(
    'states its limit in the %s scenario',
    async (scenarioId, expectedText) => {
      await openWithDecoy({scenarioId});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('listens on an iPhone as soon as the app has started', async () => {
    const phone = await createHoneypotPhone({scenarioId: 'iphone'});

    const {platform} = await renderAppOnPlatform(
      await restartPlatform(phone.platform),
    );

    expect(platform.honeypot.simulator.getListeningPorts()).toEqual([8081]);
  });

  it('shows the status on the tool card', async () => {
    await openWithDecoy();

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: /1 decoy listening/}),
    ).toBeOnTheScreen();
  });
});

describe('log', () => {
  it('opens from a notification', async () => {
    const app = await openWithDecoy();
    await triggerEvent(app, WEB_REQUEST);
    const {simulator} = app.platform.notifications;

    await runInApp(() =>
      simulator.tapNotification(simulator.getDisplayed()[0].id),
    );

    expect(screen.getByText('Honeypot log')).toBeOnTheScreen();
  });

  it('shows the bytes as text and hex', async () => {
    await openLogWithRequest();

    await pressButton(/^Unknown device/);

    expect(
      screen.getByText(/^GET \/admin\/login HTTP\/1\.1\.\./),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^47 45 54 20 2f/)).toBeOnTheScreen();
  });

  it('links to the host that a later sweep finds', async () => {
    const {services} = await openLogWithRequest();
    await runInApp(async () => {
      const {networkId} = await services.connection.getConnection();
      await services.sweep.grantConsent(networkId);
      await services.sweep.runSweep();
    });

    await pressButton(/^Living room TV/);
    await pressButton(/A sweep found it/);

    expect(screen.getByText('I know this device')).toBeOnTheScreen();
  });

  it('filters by device', async () => {
    const app = await openLogWithRequest();
    await triggerEvent(app, 'A device connects 10,000 times');

    await pressByRole('radio', '192.168.4.30');

    expect(screen.getAllByText('Unknown device')).toHaveLength(1);
  });

  it('deletes one entry after confirmation', async () => {
    await openLogWithRequest();
    await pressButton(/^Unknown device/);

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('The log is empty')).toBeOnTheScreen();
  });

  it('clears after confirmation', async () => {
    await openLogWithRequest();

    await pressButton('Clear log');
    await pressButton('Clear');

    expect(screen.getByText('The log is empty')).toBeOnTheScreen();
  });
});
