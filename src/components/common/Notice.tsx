import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_ICONS = {
  link: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  /** A text button that offers the way forward. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that screen readers announce when it appears. */
export function Notice({ tone, title, message, icon, action, style }: NoticeProps) {
  const surfaceColors = useSurfaceColors();
  const noticeColors = { borderColor: surfaceColors[tone], backgroundColor: surfaceColors.field };
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);
  return (
    <View role="alert" style={[styles.notice, noticeColors, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        {title !== undefined && <AppText weight="bold">{title}</AppText>}
        <AppText tone="bodyText">{message}</AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, alignItems: 'flex-start' },
  // The button's touch target already pads its label.
  action: { marginTop: -spacing.tiny, marginBottom: -spacing.medium },
});
