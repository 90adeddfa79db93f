import {screen} from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {getHeading} from '../../support/screenQueries';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const SILENT_PORTAL = 'Portal only at wifi.cafenet.example';
const ADDRESS_LABEL = 'Sign-in page address';

const openPortal = async options => {
  const app = await renderApp({scenarioId: 'cafe', ...options});
  await openTab('Tools');
  await pressButton(/^Captive Portal/);
  return app;
};

const checkPortal = async eventLabel => {
  const app = await openPortal();
  await runInApp(() => triggerPreviewEvent(app, eventLabel));
  await pressButton('Check this Wi-Fi');
  return app;
};

const checkAddress = async address => {
  await checkPortal(SILENT_PORTAL);
  await typeText(ADDRESS_LABEL, address);
  await pressButton('Check this address');
};

describe('a check', () => {
  it.each([
    ['Sign in to the portal', 'No portal'],
    ['Portal without https', 'It asks for a password'],
    ['Paid portal', 'It asks for a card number'],
    ['Self-signed certificate', 'The certificate is self-signed'],
    [SILENT_PORTAL, 'Couldn’t tell'],
    ['VPN blocks the portal', 'Picket couldn’t use Wi-Fi'],
  ])('after "%s" shows "%s"', async (eventLabel, expectedText) => {
    await checkPortal(eventLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['airplane', 'Wi-Fi is off'],
    ['no-hardware', 'This device has no Wi-Fi'],
  ])(
    'is replaced by an obstacle in the %s scenario',
    async (scenarioId, title) => {
      await openPortal({scenarioId});

      expect(getHeading(title)).toBeOnTheScreen();
    },
  );

  it('returns to the introduction when stopped', async () => {
    const simulateLatency = jest.fn(async () => {});
    await openPortal({simulateLatency});
    simulateLatency.mockReturnValue(new Promise(() => {}));
    await pressButton('Check this Wi-Fi');

    await pressButton('Stop');

    expect(getHeading('Check before you sign in')).toBeOnTheScreen();
  });
});

describe('the address field', () => {
  it('checks an address as it was typed', async () => {
    await checkAddress(' WiFi.CafeNet.example ');

    expect(getHeading('Sign-in is encrypted')).toBeOnTheScreen();
  });

  it('says when no page answers', async () => {
    await checkAddress('missing.example');

    expect(screen.getByText(/^No page answered there/)).toBeOnTheScreen();
  });

  it('keeps its text after a failure', async () => {
    await checkAddress('missing.example');

    expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue(
      'missing.example',
    );
  });
});

describe('a result', () => {
  it('names the site that a mismatched certificate covers', async () => {
    await checkPortal('Certificate for another site');

    await pressButton(/^Certificate/);

    expect(
      screen.getByText('It covers controller.vendor.example'),
    ).toBeOnTheScreen();
  });

  it('previews the page', async () => {
    await checkPortal('Portal with https');

    await pressButton(/^Preview the page/);

    expect(screen.getByText('Guest Wi-Fi')).toBeOnTheScreen();
  });

  it('says when the preview fails', async () => {
    const {platform} = await checkPortal('Portal with https');
    platform.portalProbe.simulator.setWebViewFailing(true);

    await pressButton(/^Preview the page/);

    expect(getHeading('Couldn’t show the page')).toBeOnTheScreen();
  });

  it('asks before it opens the page', async () => {
    await checkPortal('Portal with https');

    await pressButton('Open');

    expect(screen.getByText('Open wifi.cafenet.example?')).toBeOnTheScreen();
  });

  it('does not offer to open an unsafe page', async () => {
    await checkPortal('Expired certificate');

    expect(screen.queryByRole('button', {name: 'Open'})).not.toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('deletes one check', async () => {
    await checkPortal('Portal with https');
    await pressButton('Past checks');
    await pressButton(/^Encrypted sign-in/);

    await pressButton('Delete check');
    await pressButton('Delete');

    expect(getHeading('No checks yet')).toBeOnTheScreen();
  });

  it('deletes all checks', async () => {
    await checkPortal('Portal with https');
    await pressButton('Check again');
    await pressButton('Past checks');

    await pressButton('Delete all past checks');
    await pressButton('Delete');

    expect(getHeading('No checks yet')).toBeOnTheScreen();
  });
});
