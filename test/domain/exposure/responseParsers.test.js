import fc from 'fast-check';

import {parseBreachResponse} from '../../../src/domain/exposure/parseBreachResponse';
import {parsePasswordRange} from '../../../src/domain/exposure/passwordRange';

const BREACH = {
  name: 'ExampleSite',
  date: '2019-03-01',
  dataClasses: ['Emails'],
};

const parseResponse = response => parseBreachResponse(JSON.stringify(response));

it('lists the newest breach first', () => {
  const newerBreach = {...BREACH, date: '2024-01-31'};

  const {breaches} = parseResponse({
    found: true,
    breaches: [BREACH, newerBreach],
  });

  expect(breaches).toEqual([newerBreach, BREACH]);
});

it('makes invisible characters in a name visible', () => {
  const {breaches} = parseResponse({
    found: true,
    breaches: [{...BREACH, name: 'Site\u202E'}],
  });

  expect(breaches[0].name).toBe('Site<U+202E>');
});

it.each([
  ['no verdict', {breaches: []}],
  ['a verdict that is text', {found: 'false', breaches: []}],
  ['breaches that contradict the verdict', {found: false, breaches: [BREACH]}],
  [
    'an impossible date',
    {found: true, breaches: [{...BREACH, date: '2019-02-31'}]},
  ],
])('refuses a response with %s', (_, response) => {
  expect(parseResponse(response)).toBeNull();
});

it('refuses a password range that is cut off', () => {
  expect(parsePasswordRange(`${'A'.repeat(35)}:7\nBBBB`)).toBeNull();
});

it.each([
  ['parseBreachResponse', parseBreachResponse],
  ['parsePasswordRange', parsePasswordRange],
])('%s returns null for arbitrary text', (_, parseBody) => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.json()), body => {
      expect(parseBody(body)).toBeNull();
    }),
    {seed: 1, numRuns: 1000},
  );
});
