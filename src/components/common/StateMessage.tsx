import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that offer the way forward. */
  children?: ReactNode;
}

/** An empty, offline or error state that fills the available space. */
export function StateMessage({ icon, title, message, children }: StateMessageProps) {
  const { tint } = useSurfaceColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconDisc, { backgroundColor: tint }]}>
        <Icon name={icon} size={34} tone="link" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  iconDisc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.small,
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.small, marginTop: spacing.medium },
});
