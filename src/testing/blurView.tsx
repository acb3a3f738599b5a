import { View } from 'react-native';

export function TestBlurView() {
  return <View testID="blur-view" />;
}
