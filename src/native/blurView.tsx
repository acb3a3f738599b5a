import { BlurView } from '@react-native-community/blur';
import { StyleSheet } from 'react-native';

import { surfaces } from '../theme/colors';

export function NativeBlurView() {
  return (
    <BlurView
      blurType="dark"
      blurAmount={8}
      reducedTransparencyFallbackColor={surfaces.chrome.background}
      style={StyleSheet.absoluteFill}
    />
  );
}
