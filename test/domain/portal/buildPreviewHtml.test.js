import fc from 'fast-check';

import {buildPreviewHtml} from '../../../src/domain/portal/buildPreviewHtml';

const DOCUMENT_START = buildPreviewHtml('');

const buildContent = html =>
  buildPreviewHtml(html).slice(DOCUMENT_START.length);

it('declares a policy that blocks every request before the content', () => {
  expect(buildPreviewHtml('<p>Hello')).toMatch(
    /Content-Security-Policy" content="default-src 'none';.*<p>Hello/,
  );
});

it.each([
  '<meta http-equiv="refresh" content="0;url=http://other.test">',
  '<link rel="dns-prefetch" href="//other.test">',
  '<base href="http://other.test">',
  '<script>fetch("http://other.test")</script>',
  '<iframe src="http://other.test"></iframe>',
  '<object data="http://other.test"></object>',
  '<a href="http://other.test/app.apk" download>Get</a>',
  '<img src="http://other.test" srcset="http://other.test 2x">',
  '<form action="http://other.test"><button formaction="//other.test">',
  '<svg><a xlink:href="http://other.test">Go</a></svg>',
  '<p onclick="open(`//other.test`)">',
])('removes the address from %s', html => {
  expect(buildContent(html)).not.toContain('other.test');
});

it.each([
  '<style>p > b {color: red}</style>',
  '<p class="note">Tea &amp; cake &lt;3</p>',
  '<img src="data:image/png;base64,AAAA">',
])('keeps %s', html => {
  expect(buildContent(html)).toBe(html);
});

it.each(['hidden', 'Password'])('drops the value of a %s field', type => {
  expect(buildContent(`<input type=${type} value=s3cr3t>`)).not.toContain(
    's3cr3t',
  );
});

it('disables fields', () => {
  expect(buildContent('<input type=password>')).toBe(
    '<input type="password" disabled>',
  );
});

it('emits no active tag for any combination of markup', () => {
  const fragment = fc.constantFrom(
    ...['<style>', '</style>', '<svg>', '<textarea>', '<select>', '<title>'],
    ...['<meta ', '<link>', '<script>', '&lt;meta&gt;', '<p class="', '"'],
    ...['<', '>', '<!--', '-->', '<![CDATA[', '&quot;', 'meta'],
  );

  fc.assert(
    fc.property(fc.array(fragment, {size: 'medium'}), fragments => {
      expect(buildContent(fragments.join(''))).not.toMatch(
        /<(meta|link|script|svg)/,
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});
