import {render} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';

import PortalView from '../../../src/native/portal/PortalView';

jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

const renderWebViewProps = () => {
  render(<PortalView html="<p>Hello</p>" />);
  return WebView.mock.lastCall[0];
};

it('disables JavaScript', () => {
  expect(renderWebViewProps().javaScriptEnabled).toBe(false);
});

it('hands no URL to another app', () => {
  expect(renderWebViewProps().originWhitelist).toEqual(['*']);
});

it.each([
  ['about:blank', true],
  ['https://portal.test/app.apk', false],
  ['intent://scan', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({url})).toBe(
    isAllowed,
  );
});
