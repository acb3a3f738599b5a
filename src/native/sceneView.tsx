import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import sceneAssetId from '../../assets/scene/scene.html';
import type { SceneEvent, SceneFailure } from '../domain/scene/messages';
import type { SceneViewProps } from '../platform/sceneView';
import { surfaces } from '../theme/colors';

/** A WebView cannot load an asset by its id in a release build, so it is given the text. */
async function readSceneHtml(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(sceneAssetId).downloadAsync();
  return new File(localUri ?? uri).text();
}

export function NativeSceneView({ ref, onEvent }: SceneViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string } | null>(null);
  const reportFailure = (failure: SceneFailure) => onEvent({ type: 'failed', failure });
  const handleReadError = useEffectEvent(() => reportFailure('error'));

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
  }));

  useEffect(() => {
    readSceneHtml().then(
      (html) => setSource({ html }),
      () => handleReadError(),
    );
  }, []);

  if (!source) return null;
  return (
    <WebView
      ref={webViewRef}
      source={source}
      // The library opens an origin outside this list in the browser, so the callback refuses it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as SceneEvent)}
      onError={() => reportFailure('error')}
      onContentProcessDidTerminate={() => reportFailure('contextLost')}
      onRenderProcessGone={() => reportFailure('contextLost')}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: surfaces.chrome.background } });
