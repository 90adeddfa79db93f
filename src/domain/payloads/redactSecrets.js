import {redactLinks, SECRET_MASK} from '../links/redactLinks';
import {isMeCard, isVCard} from './contactText';
import {parseFields} from './fields';
import {parseVCardFields} from './vCardFields';
import {isWifiText, redactWifiText} from './wifiText';

// The rest of a line after a label, as in "Password: value" or "PrivateKey = value".
const LABELLED_SECRET_PATTERN =
  /((?:^|[\s",;])(?:pass(?:word|phrase|code)|pwd|pin|psk|(?:private|preshared|network) ?key)"? ?[:=]\s*)[^\r\n]+/gi;

const redactLabelledSecrets = text =>
  isWifiText(text)
    ? text
    : text.replace(LABELLED_SECRET_PATTERN, `$1${SECRET_MASK}`);

const redactPlainText = text =>
  redactLabelledSecrets(redactLinks(redactWifiText(text)));

const hasSecret = ({value}) => redactPlainText(value) !== value;

const redactField = field => {
  if (!hasSecret(field)) {
    return field.source;
  }
  const value = redactPlainText(field.value)
    .replace(/[\\;]/g, '\\$&')
    .replaceAll('\n', ' ');
  return field.key === null ? value : `${field.key}:${value}`;
};

// Escapes and folded lines hide a secret from a search of the source text.
const redactContactFields = text => {
  if (isVCard(text)) {
    const fields = parseVCardFields(text);
    return fields.some(hasSecret) ? fields.map(redactField).join('\n') : text;
  }
  const fields = parseFields(text);
  return fields.some(hasSecret)
    ? `MECARD:${fields.map(redactField).join(';')};;`
    : text;
};

/** Masks the secrets in Wi-Fi codes, links and labelled lines. Text without any is returned as it is. */
export const redactSecrets = text =>
  isVCard(text) || isMeCard(text)
    ? redactContactFields(text)
    : redactPlainText(text);
