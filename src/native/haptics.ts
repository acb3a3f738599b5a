import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../platform/haptics';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const nativeHaptics: Haptics = {
  trigger: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
