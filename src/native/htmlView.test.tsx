import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeHtmlView } from './htmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('Preview');

beforeEach(() => render(<NativeHtmlView html="<p>Report</p>" label="Preview" />));

test('shows the page without scripts', () => {
  expect(getWebView().props).toMatchObject({
    source: { html: '<p>Report</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://pafta.example/p/baklali-142-7', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the WebView after %s',
  (eventName) => {
    const firstWebView = getWebView();

    fireEvent(firstWebView, eventName);

    expect(getWebView() === firstWebView).toBe(false);
  },
);
