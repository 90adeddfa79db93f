import {SAMPLE_TAGS} from '../fakes/nfc/sampleTags';

const createEvent = (label, operation) => ({
  label,
  trigger: ({platform}) => operation(platform.nfc.simulator),
});

const createTagEvent = (label, tag) =>
  createEvent(label, nfc => nfc.presentTag(tag));

export const NFC_EVENTS = [
  createTagEvent('Tap a link tag', SAMPLE_TAGS.link),
  createTagEvent('Tap a smart poster', SAMPLE_TAGS.poster),
  createTagEvent('Tap a long link tag', SAMPLE_TAGS.longLink),
  createTagEvent('Tap a script tag', SAMPLE_TAGS.script),
  createTagEvent('Tap a Wi-Fi tag', SAMPLE_TAGS.wifi),
  createTagEvent('Tap a text tag', SAMPLE_TAGS.text),
  createTagEvent('Tap a binary tag', SAMPLE_TAGS.binary),
  createTagEvent('Tap an empty tag', SAMPLE_TAGS.empty),
  createTagEvent('Tap a damaged tag', SAMPLE_TAGS.damaged),
  createTagEvent('Tap a bank card', SAMPLE_TAGS.bankCard),
  createEvent('Remove a tag too soon', nfc => nfc.failRead('lost')),
  createEvent('Time out the iPhone sheet', nfc => nfc.failRead('timeout')),
  createEvent('Fail the NFC reader', nfc => nfc.failRead('error')),
  createEvent('Turn NFC off', nfc => nfc.setEnabled(false)),
  createEvent('Turn NFC on', nfc => nfc.setEnabled(true)),
];
