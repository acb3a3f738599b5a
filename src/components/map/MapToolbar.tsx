import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, surfaces } from '../../theme/colors';
import { floatingShadow, radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const CAPSULE_PADDING = 5;
const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * (CAPSULE_PADDING + 1);
const MAX_FONT_SCALE = 1.3;

/** Returns the height of the map's bottom edge that the toolbar covers. */
export function useToolbarClearance(): number {
  return useSafeAreaInsets().bottom + spacing.page + TOOLBAR_HEIGHT;
}

/** A floating capsule. On a narrow screen it runs off the edge, which shows that it scrolls. */
export function MapToolbar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { bottom }]}
      contentContainerStyle={styles.content}
    >
      <View role="toolbar" style={styles.capsule}>
        {children}
      </View>
    </ScrollView>
  );
}

interface MapToolProps {
  icon: IconName;
  label: string;
  /** Makes the tool a switch. */
  isOn?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function MapTool({ icon, label, isOn, isBusy = false, onPress }: MapToolProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.tool, isOn && styles.toolOn]}
    >
      {isBusy ? <ActivityIndicator size={20} /> : <Icon name={icon} />}
      <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroll: { position: 'absolute', start: 0, end: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.page,
  },
  capsule: {
    ...floatingShadow,
    flexDirection: 'row',
    padding: CAPSULE_PADDING,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: surfaces.chrome.surface,
  },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.capsule,
  },
  toolOn: { backgroundColor: colors.primary },
});
