import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../platform/htmlView';
import { colors } from '../theme/colors';

// The WebView opens any URL outside this list in the browser, so the list must allow every URL.
const ALL_ORIGINS = ['*'];

export function NativeHtmlView({ html, label }: HtmlViewProps) {
  // The system may end the web content process, which leaves the WebView blank until replaced.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount((count) => count + 1);
  return (
    <WebView
      key={restartCount}
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      dataDetectorTypes="none"
      allowsLinkPreview={false}
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: colors.transparent } });
