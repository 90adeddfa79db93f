import {createToolStateBuilder} from '../createToolStateBuilder';

const IPHONE = {scenario: 'iphone'};

const tapTag = async (phone, eventLabel) => {
  await phone.waitForText('Hold tag near phone');
  await phone.triggerEvent(eventLabel);
};

const buildState = createToolStateBuilder(/^NFC Reader/);

const buildEventState = ([name, eventLabel, expectedText]) =>
  buildState(name, expectedText, phone => tapTag(phone, eventLabel));

const openFilledHistory = async phone => {
  for (const eventLabel of [
    'Tap a bank card',
    'Tap a text tag',
    'Tap a Wi-Fi tag',
    'Tap a smart poster',
    'Tap a link tag',
  ]) {
    await tapTag(phone, eventLabel);
    await phone.pressButton('Scan another');
  }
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
      await tapTag(phone, 'Time out the iPhone sheet');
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
    await tapTag(phone, 'Tap a smart poster');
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
