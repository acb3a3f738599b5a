import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SurfaceName, surfaces } from '../../theme/colors';
import { sheetEdge, sizes, spacing } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';

/** The root of every screen: sets the surface colours and keeps content above the keyboard. */
export function Screen({ surface, children }: { surface: SurfaceName; children: ReactNode }) {
  return (
    <SurfaceContext value={surface}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { backgroundColor: surfaces[surface].background }]}
      >
        {children}
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

/** Returns the bottom padding that clears the home bar and, on a tab, the floating tab bar. */
export function useBottomClearance(): number {
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + spacing.page + (isOnTab ? sizes.tabBar + spacing.medium : 0);
}

interface ScreenScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with the page padding. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScreenScrollProps) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** A dark panel with the blue top edge, pinned to the bottom of a screen. */
export function BottomPanel({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.medium);
  return (
    <SurfaceContext value="chrome">
      <View style={[styles.panel, { paddingBottom }]}>{children}</View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.page, gap: spacing.medium },
  panel: {
    ...sheetEdge,
    gap: spacing.medium,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.page,
    backgroundColor: surfaces.chrome.surface,
  },
});
