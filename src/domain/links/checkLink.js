import {parse as parseHost} from 'tldts';
import {URL} from 'whatwg-url-minimum';

import {decodeHost, hasMixedScripts} from './hostNames';
import {
  isBlockedScheme,
  isOpenableScheme,
  isWebScheme,
  readScheme,
} from './schemes';

export const MAX_LINK_LENGTH = 8192;

const SHORTENER_DOMAINS = [
  'bit.ly',
  'buff.ly',
  'cutt.ly',
  'goo.gl',
  'is.gd',
  'ow.ly',
  'qrco.de',
  'rb.gy',
  'rebrand.ly',
  'shorturl.at',
  't.co',
  't.ly',
  'tiny.cc',
  'tinyurl.com',
];

// An inner label that reads as the end of a name, as in "bank.com.example.net".
// "bank.com-login.example" counts too, but many real names start with "net-" or "edu-".
const INNER_SUFFIX_PATTERN =
  /\.(?:com|gov|co\.[a-z]{2})[.-]|\.(?:net|org|edu)\./;

// Supplementary service (USSD) codes contain "*" or "#".
const SERVICE_CODE_PATTERN = /[*#]|%2a|%23/i;

/**
 * @typedef {object} Link
 * @property {?string} url The WHATWG serialization; null if invalid or blocked.
 * @property {?string} scheme Lowercase, without the colon.
 * @property {?string} host ASCII, without the port.
 * @property {?string} unicodeHost The host as it is meant to be read.
 * @property {?string} domain The registrable part of a web link's host.
 * @property {?number} port Null for the scheme's default port.
 * @property {string[]} warnings Sorted codes of defects in the link.
 * @property {string[]} advisories Codes of traits that valid links also have.
 * @property {boolean} canOpen
 */

const listCodes = conditions =>
  Object.keys(conditions)
    .filter(code => conditions[code])
    .sort();

const buildRejectedLink = (scheme, warning) => ({
  url: null,
  scheme,
  host: null,
  unicodeHost: null,
  domain: null,
  port: null,
  warnings: [warning],
  advisories: [],
  canOpen: false,
});

const buildLink = ({url, scheme, unicodeHost}) => {
  const {domain, publicSuffix, isIp} = parseHost(url.hostname, {
    allowPrivateDomains: true,
  });
  const hostWithoutSuffix = publicSuffix
    ? url.hostname.slice(0, url.hostname.lastIndexOf(publicSuffix))
    : '';
  const isMixedScript = hasMixedScripts(unicodeHost);
  return {
    url: url.href,
    scheme,
    host: url.hostname || null,
    unicodeHost: unicodeHost || null,
    domain: isWebScheme(scheme) ? domain : null,
    port: url.port === '' ? null : Number(url.port),
    warnings: listCodes({
      ip_address_host: isIp,
      mixed_script_host: isMixedScript,
      non_default_port: url.port !== '',
      not_https: scheme !== 'https',
      userinfo: url.username !== '' || url.password !== '',
    }),
    advisories: listCodes({
      international_host: unicodeHost !== url.hostname && !isMixedScript,
      misleading_subdomain:
        isWebScheme(scheme) && INNER_SUFFIX_PATTERN.test(hostWithoutSuffix),
      service_code: scheme === 'tel' && SERVICE_CODE_PATTERN.test(url.href),
      shortened_link: SHORTENER_DOMAINS.includes(domain),
    }),
    canOpen: isOpenableScheme(scheme),
  };
};

/**
 * Parses an absolute URL as a browser would, and lists what is wrong with it.
 * @returns {Link}
 */
export const checkLink = text => {
  const scheme = readScheme(text.slice(0, MAX_LINK_LENGTH));
  if (isBlockedScheme(scheme)) {
    return buildRejectedLink(scheme, 'blocked_scheme');
  }
  const url = text.length <= MAX_LINK_LENGTH ? URL.parse(text.trim()) : null;
  if (url === null) {
    return buildRejectedLink(scheme, 'invalid_url');
  }
  const unicodeHost = isWebScheme(scheme)
    ? decodeHost(url.hostname)
    : url.hostname;
  return unicodeHost === null
    ? buildRejectedLink(scheme, 'invalid_url')
    : buildLink({url, scheme, unicodeHost});
};
