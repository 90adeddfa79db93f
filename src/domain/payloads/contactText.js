import {buildContactPayload} from './buildPayload';
import {getFieldValues, parseFields} from './fields';
import {parseVCardFields} from './vCardFields';

const joinNameParts = parts =>
  parts
    .map(part => part?.trim())
    .filter(Boolean)
    .join(' ') || null;

const buildContact = (fields, fullName) => {
  const getValues = key =>
    getFieldValues(fields, key).map(value => value.trim());
  const [organization = ''] = getValues('ORG');
  return buildContactPayload({
    fullName,
    organization: joinNameParts(organization.split(';')),
    phones: getValues('TEL').map(phone => phone.replace(/^tel:/i, '')),
    emails: getValues('EMAIL').map(email => email.replace(/^mailto:/i, '')),
    urls: getValues('URL'),
  });
};

export const isMeCard = text => /^\s*MECARD:/i.test(text);

export const parseMeCard = text => {
  const fields = parseFields(text);
  const [name = ''] = getFieldValues(fields, 'N');
  const [familyName, ...givenNames] = name.split(',');
  return buildContact(fields, joinNameParts([...givenNames, familyName]));
};

export const isVCard = text => /^\s*BEGIN:VCARD/i.test(text);

export const parseVCard = text => {
  const fields = parseVCardFields(text);
  const [formattedName] = getFieldValues(fields, 'FN');
  const [familyName, givenName, middleName, prefix, suffix] =
    fields.find(field => field.key === 'N')?.components ?? [];
  return buildContact(
    fields,
    formattedName ??
      joinNameParts([prefix, givenName, middleName, familyName, suffix]),
  );
};
