import fc from 'fast-check';

import {
  getPasswordError,
  maskEmail,
  parseEmail,
} from '../../../src/domain/exposure/exposureInput';
import {isCommonPassword} from '../../../src/domain/exposure/isCommonPassword';

it.each([
  [' Office@Example.COM\n', 'office@example.com'],
  ['mailto:office@example.com', 'office@example.com'],
  ['Front Desk <desk@example.com>', 'desk@example.com'],
  ["o'clock+news@example.com", "o'clock+news@example.com"],
  ['shop@bücher.example', 'shop@xn--bcher-kva.example'],
])('reads %j as %s', (input, email) => {
  expect(parseEmail(input)).toEqual({email});
});

it.each([
  ['blank input', '  ', 'Enter an e-mail address'],
  ['no @', 'example.com', 'The @ is missing'],
  ['two addresses', 'a@example.com, b@example.com', 'one address'],
  ['no top-level domain', 'office@example', 'whole address'],
  ['no local part', '@example.com', 'whole address'],
  ['a parenthesis', 'a(b@example.com', 'a character'],
  ['oversized input', `${'a'.repeat(3000)}@example.com`, 'at most 254'],
])('names the cause for %s', (_, input, expectedText) => {
  expect(parseEmail(input).error).toContain(expectedText);
});

it('returns an address or a message for any input', () => {
  const text = fc.string({unit: 'binary'});

  fc.assert(
    fc.property(text, text, (localPart, domain) => {
      const {email, error} = parseEmail(`${localPart}@${domain}.com`);
      expect(email ?? error).toEqual(expect.any(String));
    }),
    {seed: 1, numRuns: 500},
  );
});

it.each([
  ['office@example.com', 'o•••@example.com'],
  ['it@example.com', '•••@example.com'],
  ['a@example.com', '•••@example.com'],
])('masks %s as %s', (email, expectedLabel) => {
  expect(maskEmail(email)).toBe(expectedLabel);
});

it.each([
  ['an empty', '', 'Enter a password'],
  ['an oversized', 'a'.repeat(1025), 'up to 1,024 characters'],
])('refuses %s password', (_, password, expectedText) => {
  expect(getPasswordError(password)).toContain(expectedText);
});

it.each([
  ['qwerty', true],
  ['Sunshine', true],
  ['Lantern-Harbour-42', false],
  ['', false],
])('rates %j as common: %s', (password, isCommon) => {
  expect(isCommonPassword(password)).toBe(isCommon);
});
