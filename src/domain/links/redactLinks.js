import {URL} from 'whatwg-url-minimum';

import {MAX_LINK_LENGTH} from './checkLink';

/** Replaces every secret. Its length is fixed, so that it reveals none. */
export const SECRET_MASK = '********';

// The second alternative is a password with an unescaped "/", "?" or "#", but not a port.
const USERINFO_PASSWORD_PATTERN =
  /(:\/\/[^\s/?#:[]*:)(?:[^\s/?#]+|(?!\d*[/?#])[^\s@]{1,256})(?=@)/g;
const SECRET_PARAMETER_PATTERN =
  /([?&#](?:[\w-]{0,32}(?:secret|password|token)|pass(?:wd|phrase|code)?|pwd|pin|psk|(?:api|sym)[_-]?key)=)[^&#\r\n]+/gi;
const AUTHENTICATOR_EXPORT_PATTERN =
  /(otpauth-migration:\/\/[^\s?]{0,64}\?)\S+/gi;
// Proxy profiles, passkey sign-ins and HomeKit and Matter setup codes are credentials throughout.
const CREDENTIAL_LINK_PATTERN =
  /((?:^|\s)(?:(?:ss|ssr|trojan|vless|vmess|x-hm):\/\/|fido:\/|mt:(?=[\w.-]{19})))\S+/gi;

// The parser also finds a password behind backslashes, spaces or line breaks.
const redactParsedPassword = text => {
  const url = text.length <= MAX_LINK_LENGTH ? URL.parse(text.trim()) : null;
  if (!url?.password) {
    return text;
  }
  url.password = SECRET_MASK;
  return url.href;
};

/** Masks passwords, tokens and keys in every link within `text`. */
export const redactLinks = text =>
  redactParsedPassword(text)
    .replace(CREDENTIAL_LINK_PATTERN, `$1${SECRET_MASK}`)
    .replace(USERINFO_PASSWORD_PATTERN, `$1${SECRET_MASK}`)
    .replace(SECRET_PARAMETER_PATTERN, `$1${SECRET_MASK}`)
    .replace(AUTHENTICATOR_EXPORT_PATTERN, `$1data=${SECRET_MASK}`);
