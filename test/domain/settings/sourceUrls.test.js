import dataSources from '../../../dataSources.json';
import {parseSourceUrl} from '../../../src/domain/settings/sourceUrls';

it.each([
  [' HTTPS://Breaches.Example/Range ', 'https://breaches.example/Range'],
  ['breaches.example/range', 'https://breaches.example/range'],
  ['intranet:8443/range', 'https://intranet:8443/range'],
  ['https://breaches.example/?key=1#top', 'https://breaches.example/?key=1'],
  ['  ', ''],
])('reads %j as %j', (input, url) => {
  expect(parseSourceUrl(input)).toEqual({url});
});

it.each([
  ['http', 'http://breaches.example', 'starts with http://'],
  ['another scheme', 'file:///range', 'must start with https://'],
  ['credentials', 'https://bank.example@other.example', 'user name'],
  ['a space', 'breaches .example', 'spaces'],
  ['no host', 'https://', 'isn’t a web address'],
  ['no colon', 'https//breaches.example', 'isn’t a web address'],
  ['a comma in the host', 'breaches,example', 'isn’t a web address'],
  ['oversized input', 'a'.repeat(5000), 'at most 500'],
])('names the cause for %s', (_, input, expectedText) => {
  expect(parseSourceUrl(input).error).toContain(expectedText);
});

it.each(Object.entries(dataSources))(
  'is built with an empty or https %s',
  (_, url) => {
    expect(parseSourceUrl(url)).toEqual({url});
  },
);
