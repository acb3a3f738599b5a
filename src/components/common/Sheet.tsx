import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { surfaces } from '../../theme/colors';
import { durations, sheetEdge, spacing } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TALL_SNAP_POINTS = ['75%'];
const MAX_HEIGHT_RATIO = 0.85;
const ANIMATION = { duration: durations.sheet };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fixes the height at 75%, for content whose length changes. Otherwise it fits the content. */
  isTall?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** A dark, scrolling bottom sheet. It is open while mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, isTall = false, children }: SheetProps) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // An edge-to-edge Android window does not shrink for the keyboard.
  const paddingBottom = insets.bottom + spacing.page + useKeyboardHeight();
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // The sheet lies above the navigator, so it would cover a screen that a link or an alert opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  // An unmounted modal slides out and only then reports, when another sheet may be open.
  const handleDismiss = () => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      topInset={insets.top}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <SurfaceContext value="chrome">
        <BottomSheetScrollView
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        >
          <View>
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
      </SurfaceContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { ...sheetEdge, borderRadius: 0, backgroundColor: surfaces.chrome.surface },
  handleIndicator: { marginTop: spacing.tiny, backgroundColor: surfaces.chrome.fieldBorder },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.medium,
    backgroundColor: surfaces.chrome.surface,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.page, gap: spacing.medium },
});
