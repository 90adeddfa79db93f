import {SAMPLE_CODES} from '../fakes/qr/sampleCodes';

const createCodeEvent = (label, text) => ({
  label,
  trigger: ({platform}) => platform.camera.simulator.presentCode(text),
});

export const QR_EVENTS = [
  createCodeEvent('Show an https link', SAMPLE_CODES.httpsLink),
  createCodeEvent('Show an http link', SAMPLE_CODES.httpLink),
  createCodeEvent('Show a disguised link', SAMPLE_CODES.disguisedLink),
  createCodeEvent('Show a look-alike link', SAMPLE_CODES.lookalikeLink),
  createCodeEvent('Show a long link', SAMPLE_CODES.longLink),
  createCodeEvent('Show a script link', SAMPLE_CODES.script),
  createCodeEvent('Show a phone number', SAMPLE_CODES.phoneNumber),
  createCodeEvent('Show a Wi-Fi code', SAMPLE_CODES.wifi),
  createCodeEvent('Show an open Wi-Fi code', SAMPLE_CODES.openWifi),
  createCodeEvent('Show an authenticator key', SAMPLE_CODES.authenticatorKey),
  createCodeEvent('Show a contact', SAMPLE_CODES.contact),
  createCodeEvent('Show plain text', SAMPLE_CODES.text),
  createCodeEvent('Show text with a link', SAMPLE_CODES.textWithLink),
  {
    label: 'Fail the camera',
    trigger: ({platform}) => platform.camera.simulator.failCamera(),
  },
];
