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
const WORD_PATTERN = /[^\s<>"“”]+/g;
const WEB_LINK_PATTERN = /https?:\/\/.*[^.,;:!?)]/i;
// Without a path or "www.", a missing space after a full stop would read as a domain.
const SCHEMELESS_LINK_PATTERN = /^\(?((?:www\.|[^/]+\/).*[^.,;:!?)])/i;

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

export const hasTextAfterLink = text => /^\s*https?:\S+\s+\S/i.test(text);

const findLinkInWord = word => {
  const address = SCHEMELESS_LINK_PATTERN.exec(word)?.[1] ?? '';
  return isSchemelessAddress(address)
    ? completeLink(address)
    : WEB_LINK_PATTERN.exec(word)?.[0];
};

/** Lists the distinct web links within free `text`, as absolute URLs. */
export const findLinks = text => {
  // Bookmark (MEBKM) codes escape the colon of their link.
  const words = text.replaceAll('\\:', ':').match(WORD_PATTERN) ?? [];
  return [...new Set(words.map(findLinkInWord).filter(Boolean))];
};
