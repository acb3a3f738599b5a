import { StyleSheet } from 'react-native';

import { colors, surfaces } from '../../theme/colors';
import { floatingShadow, radii } from '../../theme/metrics';

export const floatingStyles = StyleSheet.create({
  capsule: {
    ...floatingShadow,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: surfaces.chrome.surface,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  nextButton: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderStartWidth: 1,
    borderColor: colors.headerControlBorder,
  },
});
