import {checkLink} from '../links/checkLink';
import {
  findLinks,
  hasTextAfterLink,
  recognizeLink,
} from '../links/recognizeLink';
import {
  buildFreeTextPayload,
  buildLinkPayload,
  buildTextPayload,
} from '../payloads/buildPayload';
import {
  isMeCard,
  isVCard,
  parseMeCard,
  parseVCard,
} from '../payloads/contactText';
import {isWifiText, parseWifiText} from '../payloads/wifiText';

// The largest QR code holds 7,089 digits.
export const MAX_PAYLOAD_LENGTH = 8000;

// A valid URL can contain spaces, as in "https://example.com/lunch menu.pdf".
const isMessage = text =>
  hasTextAfterLink(text) &&
  (findLinks(text).length > 1 || checkLink(text).url === null);

/** Classifies the text of a QR code as a `Payload` (see payloads/buildPayload.js). */
export const parseQrPayload = text => {
  if (text.length > MAX_PAYLOAD_LENGTH) {
    return buildTextPayload(text, ['payload_too_long']);
  }
  if (isWifiText(text)) {
    return parseWifiText(text);
  }
  if (isMeCard(text)) {
    return parseMeCard(text);
  }
  if (isVCard(text)) {
    return parseVCard(text);
  }
  const url = recognizeLink(text);
  return url === null || isMessage(text)
    ? buildFreeTextPayload(text)
    : buildLinkPayload(url);
};
