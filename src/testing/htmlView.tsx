import { View } from 'react-native';

/** Tests read the page from the `html` prop of the element with this label. */
export function TestHtmlView({ html, label }) {
  return <View aria-label={label} html={html} />;
}
