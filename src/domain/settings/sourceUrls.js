import {URL} from 'whatwg-url-minimum';

const MAX_URL_LENGTH = 500;
// The colon of "host:8443" precedes a port, and does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const MISSING_COLON_PATTERN = /^https?\//i;
// The URL standard also accepts punctuation, such as a comma, that DNS does not.
const HOST_PATTERN = /^[\w.:[\]-]*$/;

const ERROR_MESSAGES = {
  tooLong: `An address can have at most ${MAX_URL_LENGTH} characters.`,
  hasSpace: 'An address can’t contain spaces.',
  malformed: 'That isn’t a web address. Try one like https://example.com/path.',
  isHttp:
    'This address starts with http://, so others on the network could read or change the check. Use https://.',
  otherScheme: 'The address must start with https://.',
  hasAtSign:
    'Leave out the part up to the @. An address can’t hold a user name or password.',
};

/**
 * Reads a data source's address as typed. "https://" may be left out, and empty
 * input switches the source off.
 * @returns {{url: string} | {error: string}} `error` is a message for the user.
 */
export const parseSourceUrl = input => {
  const text = input.trim();
  if (text === '') {
    return {url: ''};
  }
  if (text.length > MAX_URL_LENGTH) {
    return {error: ERROR_MESSAGES.tooLong};
  }
  if (/\s/.test(text)) {
    return {error: ERROR_MESSAGES.hasSpace};
  }
  const url = URL.parse(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  if (
    url === null ||
    !HOST_PATTERN.test(url.host) ||
    MISSING_COLON_PATTERN.test(text)
  ) {
    return {error: ERROR_MESSAGES.malformed};
  }
  if (url.protocol === 'http:') {
    return {error: ERROR_MESSAGES.isHttp};
  }
  if (url.protocol !== 'https:') {
    return {error: ERROR_MESSAGES.otherScheme};
  }
  if (url.username !== '' || url.password !== '') {
    return {error: ERROR_MESSAGES.hasAtSign};
  }
  url.hash = '';
  return {url: url.href};
};

export const getSourceHost = sourceUrl => new URL(sourceUrl).host;
