import {escapeUntrustedText} from '../../../src/domain/text/untrustedText';

it.each([
  ['a line break', 'a\nb', 'a<U+000A>b'],
  ['a right-to-left override', 'a\u202Eb', 'a<U+202E>b'],
  ['a zero-width space', 'Cafe\u200BNet', 'Cafe<U+200B>Net'],
  ['a joiner between letters', 'a\u200Db', 'a<U+200D>b'],
  ['a Hangul filler', 'a\u3164', 'a<U+3164>'],
  ['a lone surrogate', 'a\uD800', 'a<U+D800>'],
])('shows %s as its code point', (_, text, expected) => {
  expect(escapeUntrustedText(text)).toBe(expected);
});

it.each([' Café Net ', 'Домашняя', '咖啡馆', '👨‍👩‍👧 ❤️'])('keeps %j', text => {
  expect(escapeUntrustedText(text)).toBe(text);
});

it('truncates between code points', () => {
  expect(escapeUntrustedText('😀😀😀', 2)).toBe('😀😀…');
});
