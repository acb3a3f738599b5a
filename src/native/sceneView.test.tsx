import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeSceneView } from './sceneView';

const mockPostMessage = jest.fn();
const mockReadText = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///scene.html' }) }),
  },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ text: mockReadText })) }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

async function renderSceneView() {
  const ref = createRef();
  const onEvent = jest.fn();
  mockReadText.mockResolvedValue('<html>scene</html>');
  render(<NativeSceneView ref={ref} onEvent={onEvent} />);
  return { ref, onEvent, webView: await screen.findByTestId('web-view') };
}

test("loads the bundled asset's text", async () => {
  const { webView } = await renderSceneView();

  expect(webView.props.source).toEqual({ html: '<html>scene</html>' });
});

test('sends commands as JSON', async () => {
  const { ref } = await renderSceneView();

  ref.current.sendCommand({ type: 'faceNorth' });

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"faceNorth"}');
});

test('parses events from JSON', async () => {
  const { webView, onEvent } = await renderSceneView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test('refuses to navigate away from its own page', async () => {
  const { props } = (await renderSceneView()).webView;

  expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://pafta.example/' })).toBe(false);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a lost context',
  async (eventName) => {
    const { webView, onEvent } = await renderSceneView();

    fireEvent(webView, eventName);

    expect(onEvent).toHaveBeenCalledWith({ type: 'failed', failure: 'contextLost' });
  },
);

test('reports an unreadable asset', async () => {
  const onEvent = jest.fn();
  mockReadText.mockRejectedValue(new Error('ENOENT'));

  render(<NativeSceneView ref={createRef()} onEvent={onEvent} />);

  await waitFor(() => expect(onEvent).toHaveBeenCalledWith({ type: 'failed', failure: 'error' }));
});
