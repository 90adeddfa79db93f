import {checkLink, MAX_LINK_LENGTH} from '../links/checkLink';

// Also matches the mistyped "http//", "https:/" and "http;//".
const WEB_SCHEME_PATTERN = /^(https?)(?: ?[:;] ?\/*|\/+) ?/i;
// A colon before a digit introduces a port.
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d)/i;
const INCOMPLETE_IP_PATTERN = /^\d+(\.\d+){0,2}(:\d+)?$/;
const HTTPS_PORTS = [443, 8443];

const INVALID_ADDRESS = {
  error: 'That isn’t a web address. Try one like wifi.example.net.',
};

// Keyboards add a space after a full stop, and some keypads offer only a comma.
const normalizeAuthority = authority =>
  authority
    .split(/[.,]/)
    .map(label => label.trim())
    .join('.')
    .replace(/\.$/, '');

// As in browsers, https comes first only for a public name on the default port.
const listSchemes = ({domain, port}) =>
  HTTPS_PORTS.includes(port) || (domain !== null && port === null)
    ? ['https', 'http']
    : ['http', 'https'];

/**
 * Reads the address of a sign-in page as a person types it.
 * @returns {{urls: string[]} | {error: string}} The URLs to try in order, or a message for the user.
 */
export const parseTypedAddress = typedText => {
  if (typedText.length > MAX_LINK_LENGTH) {
    return {error: 'That address is too long.'};
  }
  const text = typedText.trim().replace(/^["“<]|["”>]$/g, '');
  if (text === '') {
    return {error: 'Enter the address of the sign-in page.'};
  }
  const [prefix = '', scheme] = WEB_SCHEME_PATTERN.exec(text) ?? [];
  if (!scheme && OTHER_SCHEME_PATTERN.test(text)) {
    return {error: 'Picket checks only http and https addresses.'};
  }

  const [typedAuthority] = text.slice(prefix.length).split(/[/?#]/);
  const path = text.slice(prefix.length + typedAuthority.length);
  const authority = normalizeAuthority(typedAuthority);
  if (!scheme && authority.includes('@')) {
    return {error: 'That looks like an e-mail address, not a web address.'};
  }
  // The address is stored, so it must not carry a password.
  if (authority.includes('@')) {
    return {error: 'Leave out the @ and the login before it.'};
  }
  // The URL parser would read "192.168.1" as 192.168.0.1.
  if (INCOMPLETE_IP_PATTERN.test(authority)) {
    return {error: 'An IP address has four numbers, like 192.168.1.1.'};
  }

  const buildLink = name => checkLink(`${name}://${authority}${path}`);
  const schemes = scheme ? [scheme] : listSchemes(buildLink('http'));
  const urls = schemes.map(name => buildLink(name).url);
  return authority === '' || urls.includes(null) ? INVALID_ADDRESS : {urls};
};
