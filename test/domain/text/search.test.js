import {createSearchMatcher} from '../../../src/domain/text/search';

const FIELD_VALUES = ['Café Wi-Fi', null, '3c:84:6a:1f:20:b4'];

it.each(['', '  CAFE ', 'wifi', 'wi-fi café', '3C-84-6A', '3c846a'])(
  'matches the query %j',
  query => {
    expect(createSearchMatcher(query)(FIELD_VALUES)).toBe(true);
  },
);

it.each(['cafe printer', 'null', '.*'])('rejects the query %j', query => {
  expect(createSearchMatcher(query)(FIELD_VALUES)).toBe(false);
});
