import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSheet } from '../components/account/LanguageSheet';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { INTRO_PAGE_COUNT, IntroPager } from '../components/intro/IntroPager';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import type { RootScreenProps } from '../navigation/routes';
import { useAppStore } from '../stores/storesContext';
import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';

export function IntroScreen({ navigation }: RootScreenProps<'Intro'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const saveSettings = useSaveSettings();
  const language = useAppStore('settings', (state) => state.language);
  const [pageIndex, setPageIndex] = useState(0);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const isLastPage = pageIndex === INTRO_PAGE_COUNT - 1;

  function finishIntro(): void {
    void saveSettings({ introSeen: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen surface="landing">
      <IntroPager pageIndex={pageIndex} onPageChange={setPageIndex} />
      <Button
        variant="accent"
        label={t(isLastPage ? 'intro.done' : 'intro.next')}
        onPress={isLastPage ? finishIntro : () => setPageIndex(pageIndex + 1)}
        style={[styles.mainButton, { marginBottom: insets.bottom + spacing.large }]}
      />
      <View style={[styles.topBar, { top: insets.top + spacing.medium }]}>
        <Button
          variant="outlined"
          icon="translate"
          label={LANGUAGE_NAMES[language]}
          accessibilityHint={t('account.language')}
          onPress={() => setIsLanguageSheetOpen(true)}
          style={styles.capsule}
        />
        <Button
          variant="outlined"
          label={t('intro.skip')}
          onPress={finishIntro}
          style={styles.capsule}
        />
      </View>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { marginHorizontal: spacing.large },
  topBar: {
    position: 'absolute',
    start: spacing.page,
    end: spacing.page,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.page,
    borderRadius: radii.capsule,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
});
