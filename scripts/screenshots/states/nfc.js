import {IPHONE} from '../commonSteps';
import {createScannerSteps} from '../createScannerSteps';

const {buildState, buildEventState, triggerRead, fillHistory} =
  createScannerSteps(/^NFC Reader/, 'Hold tag near phone');

const openFilledHistory = async phone => {
  await fillHistory(phone, [
    'Tap a bank card',
    'Tap a text tag',
    'Tap a Wi-Fi tag',
    'Tap a smart poster',
    'Tap a link tag',
  ]);
  await phone.pressButton('Past tags');
};

export default [
  buildState('prompt', 'Hold tag near phone'),
  buildState('missing', 'Open QR Scanner', null, {scenario: 'no-hardware'}),
  buildState('iphone', 'Scan a tag', null, IPHONE),
  buildState(
    'iphone-timeout',
    'No tag found',
    async phone => {
      await phone.pressButton('Scan a tag');
      await triggerRead(phone, 'Time out the iPhone sheet');
    },
    IPHONE,
  ),
  ...[
    ['off', 'Turn NFC off', 'Turn on NFC'],
    ['lost', 'Remove a tag too soon', 'The tag moved away too soon'],
    ['error', 'Fail the NFC reader', 'The NFC reader didn’t respond'],
    ['link', 'Tap a link tag', 'No warning signs'],
    ['poster', 'Tap a smart poster', '2 warnings on this tag'],
    ['long-link', 'Tap a long link tag', 'Full link'],
    ['blocked', 'Tap a script tag', 'Picket won’t open this link'],
    ['wifi', 'Tap a Wi-Fi tag', 'Copy password'],
    ['text', 'Tap a text tag', 'Full text'],
    ['binary', 'Tap a binary tag', '1 record not checked'],
    ['empty', 'Tap an empty tag', 'This tag is empty'],
    ['damaged', 'Tap a damaged tag', 'This tag’s data is cut short'],
    ['not-ndef', 'Tap a bank card', 'No readable records'],
  ].map(buildEventState),
  buildState('raw-hex', 'Raw hex', async phone => {
    await triggerRead(phone, 'Tap a smart poster');
    await phone.scrollToText('Raw hex');
  }),
  buildState('history-empty', 'No past tags', phone =>
    phone.pressButton('Past tags'),
  ),
  buildState('history', 'Locker 17', openFilledHistory),
  buildState(
    'history-redacted',
    'Picket didn’t save the password',
    async phone => {
      await openFilledHistory(phone);
      await phone.pressButton(/^CafeNet/);
    },
  ),
];
