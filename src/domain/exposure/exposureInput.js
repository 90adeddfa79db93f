import punycode from 'punycode/punycode.js';
import {RFC_EMAIL_REGEX} from 'valibot';

import {formatNumber} from '../text/numberFormat';

// RFC 5321, section 4.5.3.1.3, less the angle brackets.
const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1024;

const MASK = '•••';
const MIN_LENGTH_WITH_INITIAL = 3;

// Mail apps copy an address as "Name <address>" or "mailto:address".
const extractAddress = text =>
  (/<([^<>]*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '').trim();

/**
 * Trims and lowercases a typed address, and converts its domain to ASCII.
 * @returns {{email: string} | {error: string}} `error` is a message for the user.
 */
export const parseEmail = input => {
  const text = input.trim().toLowerCase();
  if (text === '') {
    return {error: 'Enter an e-mail address.'};
  }
  if (text.length > MAX_EMAIL_LENGTH) {
    return {error: `An address has at most ${MAX_EMAIL_LENGTH} characters.`};
  }
  const address = extractAddress(text);
  const parts = address.split('@');
  if (parts.length === 1) {
    return {error: 'The @ is missing, as in name@example.com.'};
  }
  if (parts.length > 2 || /[\s,;]/.test(address)) {
    return {error: 'Enter one address, without spaces or commas.'};
  }
  if (parts[0] === '' || !/[^.]\.[^.]+$/.test(parts[1])) {
    return {error: 'Enter the whole address, as in name@example.com.'};
  }
  const email = punycode.toASCII(address);
  return RFC_EMAIL_REGEX.test(email)
    ? {email}
    : {error: 'This address has a character that Picket can’t check.'};
};

/** Returns the message for a `password` that cannot be checked, or null. */
export const getPasswordError = password => {
  if (password === '') {
    return 'Enter a password.';
  }
  return password.length > MAX_PASSWORD_LENGTH
    ? `Picket checks passwords of up to ${formatNumber(MAX_PASSWORD_LENGTH)} characters.`
    : null;
};

/** Keeps the domain and the initial, unless the initial is most of the local part. */
export const maskEmail = email => {
  const [localPart, domain] = email.split('@');
  const initial =
    localPart.length < MIN_LENGTH_WITH_INITIAL ? '' : localPart[0];
  return `${initial}${MASK}@${domain}`;
};
