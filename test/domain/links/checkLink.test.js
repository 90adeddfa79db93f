import {checkLink, MAX_LINK_LENGTH} from '../../../src/domain/links/checkLink';
import {describeLink} from '../../../src/domain/links/describeLink';
import {describeLinkWarnings} from '../../../src/domain/links/linkWarnings';

it.each([
  ['https://other.test/@bank.test', 'other.test'],
  ['https://other.test\\@bank.test', 'other.test'],
  ['https://bank.test:443@other.test', 'other.test'],
  ['https://bank.test\n.other.test', 'bank.test.other.test'],
  ['https:other.test', 'other.test'],
  ['  HTTPS://ＥXAMPLE．test ', 'example.test'],
  ['http://0xc0.0.0x2.012/', '192.0.2.10'],
  ['https://[2001:DB8:0::1]/', '[2001:db8::1]'],
])('reads the host of %j as %s', (text, expectedHost) => {
  expect(checkLink(text).host).toBe(expectedHost);
});

it.each([
  ['https://[2001:db8::1]/', ['ip_address_host']],
  ['https://:secret@example.test/', ['userinfo']],
  ['http://example.test:443/', ['non_default_port', 'not_https']],
  ['https://example.test:0/', ['non_default_port']],
  ['https://192.0.2.1.example.test/', []],
  ['https://g\u03bfod.test/', ['mixed_script_host']],
  ['https://bücher.test/', []],
  ['https://пример.test/', []],
  ['https://東京タワーabc.test/', []],
  ['https://xn--zzzzzzzzzzzzzzzzzzz999999999.test/', ['invalid_url']],
  ['https://', ['invalid_url']],
])('gives %s the warnings %j', (text, expectedWarnings) => {
  expect(checkLink(text).warnings).toEqual(expectedWarnings);
});

it.each([
  ['https://пример.test/', 'international_host'],
  ['https://bank.com.example.net/', 'misleading_subdomain'],
  ['https://bank.com-login.example/', 'misleading_subdomain'],
  ['https://bit.ly/example', 'shortened_link'],
  ['tel:**21*2025550100%23', 'service_code'],
])('gives %s the advisory %s', (text, expectedAdvisory) => {
  expect(checkLink(text).advisories).toEqual([expectedAdvisory]);
});

it.each([
  'javascript:void(0)',
  ' \u0001Java\tScript:void(0)',
  'data:text/html,sample',
  'file:///sample.txt',
  'intent://[invalid',
  'itms-services://?action=download-manifest',
])('blocks %j', text => {
  expect(checkLink(text)).toMatchObject({
    warnings: ['blocked_scheme'],
    canOpen: false,
  });
});

it.each(['https://shop.example.com.au/', 'https://www.net-shop.example/'])(
  'finds no misleading subdomain in %s',
  text => {
    expect(checkLink(text).advisories).toEqual([]);
  },
);

it('does not open an unknown scheme', () => {
  expect(checkLink('sampleapp://login?token=1').canOpen).toBe(false);
});

it('identifies the registrable domain behind misleading subdomains', () => {
  expect(checkLink('https://bank.test.login.example.com/').domain).toBe(
    'example.com',
  );
});

it('rejects a link over the length limit', () => {
  const text = `https://example.test/${'a'.repeat(MAX_LINK_LENGTH)}`;

  expect(checkLink(text).warnings).toEqual(['invalid_url']);
});

it('shows the end of an overlong host', () => {
  const link = checkLink(`https://${'bank.'.repeat(100)}other.test/`);

  expect(describeLink(link).target).toMatch(/^….*\.other\.test$/);
});

it('lists the most severe warning first', () => {
  const link = checkLink('http://bank.test@other.test:8080/');

  expect(describeLinkWarnings(link).map(({code}) => code)).toEqual([
    'userinfo',
    'not_https',
    'non_default_port',
  ]);
});
