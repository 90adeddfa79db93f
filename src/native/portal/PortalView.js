import {WebView} from 'react-native-webview';

const NO_DATA_DETECTORS = ['none'];

// iOS asks for permission to load `source.html` under this URL.
const isInitialLoad = ({url}) => url === 'about:blank';

/**
 * Draws a `buildPreviewHtml` result, which has no link, form or external resource.
 * `onError` is called if it cannot be drawn.
 */
const PortalView = ({html, onError}) => (
  <WebView
    source={{html}}
    // The library opens a URL outside this list in another app.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={isInitialLoad}
    javaScriptEnabled={false}
    domStorageEnabled={false}
    incognito
    allowFileAccess={false}
    allowsLinkPreview={false}
    dataDetectorTypes={NO_DATA_DETECTORS}
    onError={onError}
    onRenderProcessGone={onError}
    onContentProcessDidTerminate={onError}
  />
);

export default PortalView;
