import fc from 'fast-check';

import {
  buildPageAnswer,
  buildRedirectAnswer,
} from '../../../dev/fakes/portal/portalAnswers';
import {interpretResult} from '../../../src/domain/portal/interpretResult';

const interpretAnswer = ({text, outcome = 'closed'}) =>
  interpretResult('http://portal.test/guest/start', {
    outcome,
    response: Uint8Array.from(Buffer.from(text, 'latin1')),
  });

const interpretHtml = html => interpretAnswer(buildPageAnswer(html));

const buildRefresh = content =>
  `<META HTTP-EQUIV="Refresh" content="${content}">`;

describe('redirects', () => {
  it.each([
    ['login', 'http://portal.test/guest/login'],
    ['//other.test', 'http://other.test/'],
    ['HTTPS://Other.test/a b', 'https://other.test/a%20b'],
  ])('resolves the location %s', (location, expectedUrl) => {
    expect(interpretAnswer(buildRedirectAnswer(location)).nextUrl).toBe(
      expectedUrl,
    );
  });

  it.each([
    'intent://scan',
    'file:///data',
    'javascript:1',
    'tel:1',
    'http://[',
  ])('does not follow the location %s', location => {
    expect(interpretAnswer(buildRedirectAnswer(location)).ending).toBe(
      'blocked_redirect',
    );
  });

  it.each(['0;url=/a?b&amp;c', "1; URL = '/a?b&c'", ' 0.5, /a?b&c'])(
    'follows the meta refresh "%s"',
    content => {
      expect(interpretHtml(buildRefresh(content)).nextUrl).toBe(
        'http://portal.test/a?b&c',
      );
    },
  );

  it('follows a meta refresh in a 511 response', () => {
    const answer = buildPageAnswer(buildRefresh('0;url=/a'), '511 Required');

    expect(interpretAnswer(answer).nextUrl).toBe('http://portal.test/a');
  });

  it.each([
    ['with a long delay', buildRefresh('300;url=/timeout')],
    ['without a target', buildRefresh('5')],
    ['in a comment', `<!-- ${buildRefresh('0;url=/a')} -->`],
    ['beside a field', `${buildRefresh('9;url=/a')}<input type=password>`],
  ])('ignores a meta refresh %s', (_, html) => {
    expect(interpretHtml(html).ending).toBe('page');
  });

  it.each([
    '<script>window.location.href = "https://other.test"</script>',
    '<body onload="document.forms[0].submit()"><form><input type=hidden>',
  ])('does not take %s for the sign-in page', html => {
    expect(interpretHtml(html).ending).toBe('script_redirect');
  });
});

describe('the page', () => {
  it.each([
    ['<INPUT TYPE=Password>', {asksForPassword: true}],
    ['<input name="user_password">', {asksForPassword: true}],
    ['<input type=hidden name=password>', {asksForPassword: false}],
    ['<p>No password needed</p>', {asksForPassword: false}],
    ['<input autocomplete="cc-number">', {asksForCardNumber: true}],
    ['<input type=tel name="cardNumber">', {asksForCardNumber: true}],
    ['<input name="x_card_num">', {asksForCardNumber: true}],
    ['<input name="acc_number">', {asksForCardNumber: false}],
    ['<input name="room_number">', {asksForCardNumber: false}],
    ['<form action=" HTTP://a.test">', {hasHttpForm: true}],
    ['<button formaction="http://a.test">', {hasHttpForm: true}],
    ['<base href="http://a.test"><form action="b">', {hasHttpForm: true}],
    ['<form action="/login">', {hasHttpForm: false}],
  ])('reads %s as %j', (html, expectedFacts) => {
    expect(interpretHtml(html).page).toMatchObject(expectedFacts);
  });

  it.each([
    [5, 'timeout', true],
    [9, 'closed', false],
  ])(
    'with 5 of %i bytes and the outcome %s has isComplete %s',
    (length, outcome, isComplete) => {
      const text = `HTTP/1.1 200 OK\r\nContent-Length: ${length}\r\n\r\nHello`;

      expect(interpretAnswer({text, outcome}).page.isComplete).toBe(isComplete);
    },
  );

  it('is incomplete when its elements nest too deeply', () => {
    expect(interpretHtml('<b>'.repeat(80000)).page.isComplete).toBe(false);
  });

  it('is decoded with its declared charset', () => {
    expect(interpretHtml('<meta charset="iso-8859-1">Café').html).toContain(
      'Café',
    );
  });

  it.each([
    ['empty', 'HTTP/1.1 200 OK\r\n\r\n'],
    ['compressed', 'HTTP/1.1 200 OK\r\nContent-Encoding: gzip\r\n\r\nabc'],
    ['not HTTP', 'SSH-2.0-server\r\n'],
  ])('is unreadable when the answer is %s', (_, text) => {
    expect(interpretAnswer({text}).ending).toBe('unreadable');
  });
});

it('returns an ending or a web URL for any response', () => {
  const prefix = fc.constantFrom(
    '',
    'HTTP/1.1 302 Found\r\nLocation: ',
    'HTTP/1.1 200 OK\r\nContent-Type: text/html; charset=',
    'HTTP/1.1 200 OK\r\nRefresh: 0;',
    'HTTP/1.1 200 OK\r\n\r\n<',
  );
  const suffix = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

  fc.assert(
    fc.property(prefix, suffix, (...parts) => {
      const {ending, nextUrl} = interpretAnswer({text: parts.join('')});
      return Boolean(ending) || /^https?:\/\/\S+$/.test(nextUrl);
    }),
    {seed: 1, numRuns: 1000},
  );
});
