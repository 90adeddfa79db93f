import {
  parseHostLabel,
  parseHostNotes,
} from '../../../src/domain/hosts/hostAnnotations';

it.each([
  ['  Lobby \n camera ', {value: 'Lobby camera'}],
  ['   ', {value: null}],
  ['x'.repeat(60), {value: 'x'.repeat(60)}],
  ['x'.repeat(61), {error: 'Use at most 60 characters. This has 61.'}],
])('parses the label %j', (text, expectedResult) => {
  expect(parseHostLabel(text)).toEqual(expectedResult);
});

it('keeps line breaks in notes', () => {
  expect(parseHostNotes(' First\nSecond\n')).toEqual({value: 'First\nSecond'});
});

it('refuses notes past the limit', () => {
  expect(parseHostNotes('x'.repeat(20000)).error).toMatch(/at most 2,000/);
});
