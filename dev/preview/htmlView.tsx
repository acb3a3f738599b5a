import { useState } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '../../src/platform/htmlView';

/** An iframe ignores the viewport tag, so this scales the page as a phone's WebView does. */
export function PreviewHtmlView({ html, label }: HtmlViewProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const pageWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1] ?? size.width);
  const scale = size.width / pageWidth;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <iframe
        title={label}
        srcDoc={html}
        sandbox=""
        style={{
          position: 'absolute',
          left: 0,
          width: pageWidth,
          height: size.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}
