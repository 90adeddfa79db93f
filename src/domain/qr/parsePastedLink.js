import {checkLink} from '../links/checkLink';
import {completeLink, hasLinkScheme} from '../links/recognizeLink';
import {formatNumber} from '../text/numberFormat';
import {MAX_PAYLOAD_LENGTH, parseQrPayload} from './parseQrPayload';

const ENCLOSED_TEXT_PATTERN = /^[<"'“‘(](.*)[>"'”’)]$/;
const EMBEDDED_LINK_PATTERN = /https?:\/\/[^\s<>"”]*[^\s<>"”.,;:!?)]/gi;

const isAbsoluteLink = text =>
  hasLinkScheme(text) && !checkLink(text).warnings.includes('invalid_url');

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
  if (isAbsoluteLink(text) || parseQrPayload(text).parsedType !== 'text') {
    return {text};
  }
  if (isTypedAddress(text)) {
    return {text: completeLink(text)};
  }
  const links = [...new Set(text.match(EMBEDDED_LINK_PATTERN))];
  if (links.length > 1) {
    return {error: `That has ${links.length} links. Paste one at a time.`};
  }
  return links.length === 1
    ? {text: links[0]}
    : {error: 'Enter a link, such as example.com/menu.'};
};
