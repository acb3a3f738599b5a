import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useAppStore } from '../../stores/storesContext';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 5000;

export function ToastHost() {
  const toast = useAppStore('toast', (state) => state.toast);
  const dismissToast = useAppStore('toast', (state) => state.dismissToast);
  const bottom = Math.max(sizes.tabBar + spacing.page, useKeyboardHeight());
  useAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.snackbar}
    >
      <AppText>{toast.message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingHorizontal: spacing.small },
  snackbar: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.rule },
});
