import {createScannerSteps} from '../createScannerSteps';

const {buildState, buildEventState, triggerRead, fillHistory} =
  createScannerSteps(/^QR Scanner/, 'Point at a QR code');

const openFilledHistory = async phone => {
  await fillHistory(phone, [
    'Show plain text',
    'Show a long link',
    'Show a contact',
    'Show a disguised link',
    'Show a Wi-Fi code',
    'Show an http link',
  ]);
  await phone.pressButton('Past codes');
};

export default [
  buildState('first-use', 'See where a code leads first', null, {
    permissions: 'ask',
  }),
  buildState('denied', 'Picket can’t use the camera', null, {
    scenario: 'denied',
  }),
  buildState('no-camera', 'This device has no camera', null, {
    scenario: 'no-hardware',
  }),
  buildState('viewfinder', 'Point at a QR code'),
  buildState('torch', 'Point at a QR code', phone =>
    phone.pressButton('Turn torch on'),
  ),
  ...[
    ['camera-error', 'Fail the camera', 'The camera stopped'],
    ['https', 'Show an https link', 'No warning signs in the address'],
    ['http', 'Show an http link', 'This link is not https'],
    ['disguised', 'Show a disguised link', 'This link may be in disguise'],
    ['lookalike', 'Show a look-alike link', 'The name uses look-alike letters'],
    ['long-link', 'Show a long link', 'Raw text'],
    ['blocked', 'Show a script link', 'Picket won’t open this link'],
    ['phone-number', 'Show a phone number', 'Raw text'],
    ['wifi', 'Show a Wi-Fi code', 'Copy password'],
    ['open-wifi', 'Show an open Wi-Fi code', 'This network has no password'],
    ['authenticator', 'Show an authenticator key', 'Raw text'],
    ['contact', 'Show a contact', 'Organization'],
    ['text-link', 'Show text with a link', 'This link is not https'],
    ['text', 'Show plain text', 'Raw text'],
  ].map(buildEventState),
  buildState('confirm-open', 'Open example.test?', async phone => {
    await triggerRead(phone, 'Show an http link');
    await phone.pressButton(/^Open$/);
  }),
  buildState('not-saved', 'Not saved to your history', async phone => {
    await phone.runOnPhone(({platform}) =>
      platform.database.simulator.limitWrites(0),
    );
    await triggerRead(phone, 'Show an https link');
  }),
  buildState('paste', 'Check link', phone => phone.pressButton('Paste a link')),
  buildState('paste-error', 'Enter a link, such as', async phone => {
    await phone.pressButton('Paste a link');
    await phone.typeText('Link', 'table four');
    await phone.pressButton('Check link');
  }),
  buildState('history-empty', 'No past codes', phone =>
    phone.pressButton('Past codes'),
  ),
  buildState('history', 'Front Desk', openFilledHistory),
  buildState(
    'history-redacted',
    'Picket didn’t save the password',
    async phone => {
      await openFilledHistory(phone);
      await phone.pressButton(/^CafeNet/);
    },
  ),
];
