import {checkLink} from '../links/checkLink';
import {
  completeLink,
  findLinks,
  hasLinkScheme,
  hasTextAfterLink,
} from '../links/recognizeLink';
import {formatNumber} from '../text/numberFormat';
import {MAX_PAYLOAD_LENGTH, parseQrPayload} from './parseQrPayload';

const ENCLOSED_TEXT_PATTERN = /^[<"'“‘(](.*)[>"'”’)]$/;
const EMAIL_ADDRESS_PATTERN = /^[^\s/:@]+@[^\s/:@]+$/;

const isAbsoluteLink = text =>
  hasLinkScheme(text) && !checkLink(text).warnings.includes('invalid_url');

const isWholePayload = text =>
  !hasTextAfterLink(text) &&
  (isAbsoluteLink(text) || parseQrPayload(text).parsedType !== 'text');

const isTypedAddress = text =>
  !/\s/.test(text) &&
  text.includes('.') &&
  checkLink(completeLink(text)).url !== null;

/**
 * Finds the link in what the user typed or pasted: an address with or without
 * its scheme, or a message that contains one. The text of a Wi-Fi or contact
 * code is accepted too.
 * @returns {{text: string} | {error: string}} `error` is worded for the user.
 */
export const parsePastedLink = input => {
  if (input.length > MAX_PAYLOAD_LENGTH) {
    return {
      error: `That is too long. The limit is ${formatNumber(MAX_PAYLOAD_LENGTH)} characters.`,
    };
  }
  const text = input.trim().replace(ENCLOSED_TEXT_PATTERN, '$1');
  if (isWholePayload(text)) {
    return {text};
  }
  if (EMAIL_ADDRESS_PATTERN.test(text)) {
    return {error: 'That looks like an e-mail address, not a link.'};
  }
  if (isTypedAddress(text)) {
    return {text: completeLink(text)};
  }
  const links = findLinks(text);
  if (links.length > 1) {
    return {error: `That has ${links.length} links. Paste one at a time.`};
  }
  return links.length === 1
    ? {text: links[0]}
    : {error: 'Enter a link, such as example.com/menu.'};
};
