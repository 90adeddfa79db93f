import {redactLinks} from '../links/redactLinks';
import {isMeCard, isVCard} from './contactText';
import {parseFields} from './fields';
import {parseVCardFields} from './vCardFields';
import {redactWifiText} from './wifiText';

const redactPlainText = text => redactLinks(redactWifiText(text));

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

/** Masks Wi-Fi passwords, link passwords and authenticator keys. Text without any is returned as it is. */
export const redactSecrets = text =>
  isVCard(text) || isMeCard(text)
    ? redactContactFields(text)
    : redactPlainText(text);
