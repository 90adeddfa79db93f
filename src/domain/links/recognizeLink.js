import {parse as parseHost} from 'tldts';

import {isBlockedScheme, isOpenableScheme, readScheme} from './schemes';

// Schemes without "//" that codes commonly carry. Any other "word:" is text.
const OPAQUE_APP_SCHEMES = [
  'bitcoin',
  'ethereum',
  'facetime',
  'facetime-audio',
  'fido',
  'lightning',
  'magnet',
  'mms',
  'mmsto',
  'sip',
  'sips',
  'skype',
  'urn',
  'xmpp',
];
const SCRIPT_SCHEMES = ['javascript', 'vbscript'];

// "File: report.pdf" is a labelled value, although "file" is a scheme.
const LABELLED_VALUE_PATTERN = /^[^:]*:(?:\s|$)/;
const AUTHORITY_PATTERN = /^[^:]*:\/\//;
const SCHEMELESS_ADDRESS_PATTERN = /^([^\s/?#:@]+)(?::\d+)?(?:[/?#]\S*)?$/;

/** Whether `text` is meant as an absolute URL, valid or not. */
export const hasLinkScheme = text => {
  const scheme = readScheme(text);
  if (scheme === null) {
    return false;
  }
  if (LABELLED_VALUE_PATTERN.test(text)) {
    return SCRIPT_SCHEMES.includes(scheme);
  }
  return (
    AUTHORITY_PATTERN.test(text) ||
    isOpenableScheme(scheme) ||
    isBlockedScheme(scheme) ||
    OPAQUE_APP_SCHEMES.includes(scheme)
  );
};

const isSchemelessAddress = text => {
  const host = SCHEMELESS_ADDRESS_PATTERN.exec(text)?.[1];
  if (host === undefined) {
    return false;
  }
  const {domain, isIcann} = parseHost(host);
  return domain !== null && (isIcann || /^www\./i.test(host));
};

/** Returns `text` as an absolute URL if it has a scheme or a public domain name, else null. */
export const recognizeLink = text => {
  if (hasLinkScheme(text)) {
    return text;
  }
  return isSchemelessAddress(text.trim()) ? completeLink(text) : null;
};

/** Prefixes https to `text`, which is known to be an address, if it has no scheme. */
export const completeLink = text =>
  hasLinkScheme(text) ? text : `https://${text.trim()}`;
