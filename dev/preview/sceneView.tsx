import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import sceneAssetId from '../../assets/scene/scene.html';
import type { SceneEvent } from '../../src/domain/scene/messages';
import type { SceneViewProps } from '../../src/platform/sceneView';

/** Defines the object that react-native-webview gives its page. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** Runs the real scene in an iframe. */
export function PreviewSceneView({ ref, onEvent }: SceneViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  useImperativeHandle(ref, () => ({
    sendCommand: (command) =>
      frameRef.current?.contentWindow?.postMessage(JSON.stringify(command), '*'),
  }));

  useEffect(() => {
    void fetch(Asset.fromModule(sceneAssetId).uri)
      .then((response) => response.text())
      .then((text) => setHtml(text.replace('<body>', `<body>${BRIDGE_SCRIPT}`)));
  }, []);

  useEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent<string>) => {
      if (source === frameRef.current?.contentWindow) onEvent(JSON.parse(data) as SceneEvent);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  if (!html) return null;
  return <iframe ref={frameRef} title="scene" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
