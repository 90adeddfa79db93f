import {URL} from 'whatwg-url-minimum';

import {escapeUntrustedText} from '../text/untrustedText';
import {isWebScheme} from './schemes';

// RFC 1035, section 2.3.4.
const MAX_HOST_LENGTH = 253;

const WEB_LINK = {
  icon: 'web',
  label: 'Web link',
  caption: 'Web link · goes to',
  effect: 'It opens in your browser.',
};

const MESSAGE_LINK = {
  icon: 'message-text-outline',
  label: 'Text message',
  caption: 'Text message · to',
  effect: 'It drafts a text message. Some numbers charge for each one.',
};

const APP_LINK = {
  icon: 'application-outline',
  label: 'App link',
  caption: 'App link · starts with',
  effect:
    'It tells another app what to do. Picket can’t check that, so it won’t open it.',
};

const AUTHENTICATOR_LINK = {
  icon: 'two-factor-authentication',
  label: 'Two-step sign-in key',
  caption: 'Two-step sign-in key · for',
  effect:
    'It holds a secret for sign-in codes. Scan it only with your authenticator app, and never share it.',
};

const LINK_TYPES = new Map([
  ['http', WEB_LINK],
  ['https', WEB_LINK],
  ['sms', MESSAGE_LINK],
  ['smsto', MESSAGE_LINK],
  ['otpauth', AUTHENTICATOR_LINK],
  ['otpauth-migration', AUTHENTICATOR_LINK],
  [
    'tel',
    {
      icon: 'phone-outline',
      label: 'Phone number',
      caption: 'Phone number · calls',
      effect: 'It opens your phone app. Some numbers charge high rates.',
    },
  ],
  [
    'mailto',
    {
      icon: 'email-outline',
      label: 'E-mail',
      caption: 'E-mail · to',
      effect: 'It drafts an e-mail. Read it before you send it.',
    },
  ],
  [
    'geo',
    {
      icon: 'map-marker-outline',
      label: 'Place',
      caption: 'Place · at',
      effect: 'It opens your map app.',
    },
  ],
]);

// The end of a host identifies the site, so an overlong one loses its start.
export const formatHost = host =>
  host.length > MAX_HOST_LENGTH ? `…${host.slice(-MAX_HOST_LENGTH)}` : host;

const formatTarget = ({url, scheme, host, canOpen}) => {
  if (isWebScheme(scheme)) {
    return formatHost(host);
  }
  if (LINK_TYPES.get(scheme) === AUTHENTICATOR_LINK) {
    return escapeUntrustedText(
      new URL(url).searchParams.get('issuer') || 'An authenticator app',
    );
  }
  const [, recipient] = url.split(/[:?]/);
  return escapeUntrustedText(canOpen && recipient ? recipient : `${scheme}:`);
};

/**
 * Words a `checkLink` result that has a `url`. `caption` introduces `target`: the
 * host, recipient, issuer or scheme. `effect` says what opening the link does.
 * @returns {{icon: string, label: string, caption: string, target: string, effect: string}}
 */
export const describeLink = link => ({
  ...(LINK_TYPES.get(link.scheme) ?? APP_LINK),
  target: formatTarget(link),
});
