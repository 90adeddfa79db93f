import {screen} from '@testing-library/react-native';

import {SET_BREACH_SOURCE_LABEL} from '../../../dev/events/exposureEvents';
import {
  BREACHED_EMAIL,
  BREACHED_PASSWORD,
} from '../../../dev/fakes/exposure/sampleBreaches';
import {
  checkEmail,
  checkPassword,
  openExposure,
  typePassword,
} from '../../support/exposureActions';
import {countRows, readDiskText} from '../../support/readDisk';
import {
  pressButton,
  renderApp,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const openWithSource = async () => {
  const app = await renderApp();
  await runInApp(() => triggerPreviewEvent(app, SET_BREACH_SOURCE_LABEL));
  await openExposure();
  return {...app, source: app.platform.exposureSource.simulator};
};

it('says that no source is set, and never "Not found"', async () => {
  await renderApp();
  await openExposure();

  await checkEmail('office@example.com');

  expect(screen.getByText('No breach source is set')).toBeOnTheScreen();
  expect(screen.queryByText('Not found')).not.toBeOnTheScreen();
});

it('checks the typed address after a source is added', async () => {
  await renderApp();
  await openExposure();
  await checkEmail(BREACHED_EMAIL);

  await pressButton(/^No breach source is set/);
  await pressButton(/^E-mail breaches/);
  await typeText('Source address', 'breaches.example/email');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Check address');

  expect(screen.getByText('Found in 3 breaches')).toBeOnTheScreen();
});

it.each([
  [
    'the breaches of an address',
    () => checkEmail(BREACHED_EMAIL),
    'ExampleSite',
  ],
  ['"Not found"', () => checkEmail('office@example.com'), 'Not found'],
  [
    'how often a password leaked',
    () => checkPassword(BREACHED_PASSWORD),
    'Leaked 1,287 times',
  ],
])('shows %s', async (_, runCheck, expectedText) => {
  await openWithSource();

  await runCheck();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries a refused check with the same input', async () => {
  const {source} = await openWithSource();
  source.setFault('rate_limited');
  await checkEmail(BREACHED_EMAIL);
  source.setFault(null);

  await pressButton('Try again');

  expect(screen.getByText('Found in 3 breaches')).toBeOnTheScreen();
});

it('warns about a common password without a source', async () => {
  await renderApp();
  await openExposure();

  await typePassword('sunshine');

  expect(screen.getByText('This is a common password')).toBeOnTheScreen();
});

it('records no finding for a common password that was only typed', async () => {
  const {platform} = await renderApp();
  await openExposure();

  await typePassword('sunshine');

  expect(await countRows(platform, 'findings')).toBe(0);
});

it('does not pass a common password that the source lacks', async () => {
  await openWithSource();

  await checkPassword('sunshine');

  expect(screen.getByText('It’s still easy to guess')).toBeOnTheScreen();
});

it('clears the password after its check', async () => {
  await openWithSource();
  await checkPassword(BREACHED_PASSWORD);

  await pressButton('Back');

  expect(screen.getByLabelText('Password to check')).toHaveDisplayValue('');
});

it.each([
  ['one result', 'Delete result'],
  ['all results', 'Delete all results'],
])('deletes %s from the history', async (_, buttonName) => {
  await openWithSource();
  await checkEmail(BREACHED_EMAIL);
  await pressButton('Back');
  await pressButton('Past checks');

  await pressButton(buttonName);
  await pressButton('Delete');

  expect(screen.getByText('No past checks')).toBeOnTheScreen();
});

it.each([
  ['succeeds', () => {}],
  ['is refused', ({source}) => source.setFault('server_error')],
  [
    'cannot be saved',
    ({platform}) => platform.database.simulator.limitWrites(0),
  ],
])(
  'keeps the password and its hash out of Redux, storage and logs when the check %s',
  async (_, causeFault) => {
    const app = await openWithSource();
    const {platform, store, source} = app;
    const states = [];
    store.subscribe(() => states.push(store.getState()));
    const logSpies = ['debug', 'info', 'log', 'warn', 'error'].map(method =>
      jest.spyOn(console, method),
    );
    causeFault(app);

    await checkPassword(BREACHED_PASSWORD);

    const logCalls = logSpies.map(spy => spy.mock.calls);
    const output = JSON.stringify([states, logCalls]) + readDiskText(platform);
    const hashSuffix = platform.crypto.computeSha1(BREACHED_PASSWORD).slice(5);
    expect(source.getRequests()).toHaveLength(1);
    expect(output).not.toMatch(
      new RegExp(`${BREACHED_PASSWORD}|${hashSuffix}`, 'i'),
    );
  },
);
