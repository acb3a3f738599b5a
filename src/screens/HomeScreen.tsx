import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Logo } from '../components/common/Logo';
import { Screen, useBottomClearance } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RecentQueries } from '../components/history/RecentQueries';
import { HomeDrawing } from '../components/query/HomeDrawing';
import { QueryForm } from '../components/query/QueryForm';
import { CreditPill } from '../components/store/CreditPill';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { surfaces } from '../theme/colors';
import { sheetEdge, spacing } from '../theme/metrics';

export function HomeScreen() {
  const { t } = useTranslation();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const paddingBottom = useBottomClearance();
  return (
    <Screen surface="chrome">
      <ScreenHeader
        title={t('common.appName')}
        leading={<Logo />}
        trailing={
          <View style={styles.offlineNote}>
            <Icon name="cloud-off-outline" size={16} tone="secondaryText" />
            <AppText variant="caption" tone="secondaryText" maxFontSizeMultiplier={1.2}>
              {t('query.worksOffline')}
            </AppText>
          </View>
        }
        pill={<CreditPill />}
      />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {/* The drawing gives its space to the form while the keyboard is open. */}
        <View style={isKeyboardOpen && styles.collapsedDrawing}>
          <HomeDrawing />
        </View>
        <View style={[styles.panel, { paddingBottom }]}>
          <QueryForm />
          <RecentQueries />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  content: { flexGrow: 1 },
  collapsedDrawing: { height: spacing.large, overflow: 'hidden' },
  panel: {
    ...sheetEdge,
    flexGrow: 1,
    gap: spacing.medium,
    paddingTop: spacing.tiny,
    paddingHorizontal: spacing.page,
    backgroundColor: surfaces.chrome.surface,
  },
});
