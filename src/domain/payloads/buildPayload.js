import {checkLink} from '../links/checkLink';
import {completeLink, findLinks} from '../links/recognizeLink';

/**
 * @typedef {object} Payload The content of a QR code or an NDEF record. Each type adds its own fields.
 * @property {'url' | 'wifi' | 'contact' | 'text'} parsedType
 * @property {?string} host
 * @property {boolean} canOpen
 * @property {object[]} links The `checkLink` result of each link in the payload.
 * @property {string[]} warnings Sorted codes, including those of `links`.
 */

const MAX_EMBEDDED_LINK_COUNT = 20;

const DEFAULT_FIELDS = {host: null, canOpen: false, links: [], warnings: []};

const AUTHENTICATION_WARNINGS = new Map([
  ['nopass', ['open_network']],
  ['WEP', ['weak_encryption']],
]);

/** Returns the distinct `warnings` of all `items`, sorted. */
export const mergeWarningCodes = items =>
  [...new Set(items.flatMap(item => item.warnings))].sort();

export const buildTextPayload = (text, warnings = []) => ({
  ...DEFAULT_FIELDS,
  parsedType: 'text',
  text,
  warnings,
});

/** A text payload with the warnings of each link within `text`. */
export const buildFreeTextPayload = text => {
  const urls = findLinks(text);
  if (urls.length > MAX_EMBEDDED_LINK_COUNT) {
    return buildTextPayload(text, ['payload_too_long']);
  }
  const links = urls.map(checkLink);
  return {...buildTextPayload(text, mergeWarningCodes(links)), links};
};

/** An invalid or blocked link is a text payload, which cannot be opened. */
export const buildLinkPayload = text => {
  const link = checkLink(text);
  const {url, host, canOpen, warnings} = link;
  return url === null
    ? {...buildTextPayload(text, warnings), links: [link]}
    : {parsedType: 'url', url, host, canOpen, links: [link], warnings};
};

export const buildWifiPayload = ({ssid, authentication, password, hidden}) => ({
  ...DEFAULT_FIELDS,
  parsedType: 'wifi',
  ssid,
  authentication,
  password,
  hidden,
  warnings: AUTHENTICATION_WARNINGS.get(authentication) ?? [],
});

export const buildContactPayload = ({
  fullName,
  organization,
  phones,
  emails,
  urls,
}) => {
  const links = urls.map(url => checkLink(completeLink(url)));
  return {
    ...DEFAULT_FIELDS,
    parsedType: 'contact',
    fullName,
    organization,
    phones,
    emails,
    urls: links.map((link, index) => link.url ?? urls[index]),
    links,
    warnings: mergeWarningCodes(links),
  };
};
