import {parsePastedLink} from '../../../src/domain/qr/parsePastedLink';

it.each([
  ['  http://example.test/a ', 'http://example.test/a'],
  ['example.test/login', 'https://example.test/login'],
  ['192.0.2.1:8080', 'https://192.0.2.1:8080'],
  ['https://example.test is the menu', 'https://example.test'],
  ['https://example.test/a is the menu', 'https://example.test/a'],
  ['Pay at example.com/fee, today', 'https://example.com/fee'],
  ['<https://example.test/>', 'https://example.test/'],
  [
    'Your parcel is held: https://example.test/fee.',
    'https://example.test/fee',
  ],
])('finds the link in %j', (input, expectedText) => {
  expect(parsePastedLink(input)).toEqual({text: expectedText});
});

it.each([
  ['no text', ' ', /Enter a link/],
  ['a sentence', 'table four', /Enter a link/],
  ['two links', 'See https://a.test or https://b.test', /2 links/],
  ['two adjacent links', 'https://a.test/ https://b.test/', /2 links/],
  ['an e-mail address', 'desk@example.com', /e-mail address/],
  ['overlong text', 'a'.repeat(80000), /8,000 characters/],
])('refuses %s', (name, input, expectedError) => {
  expect(parsePastedLink(input).error).toMatch(expectedError);
});
