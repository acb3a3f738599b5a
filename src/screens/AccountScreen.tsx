import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IdentityCard } from '../components/account/IdentityCard';
import { LanguageSheet } from '../components/account/LanguageSheet';
import { PlanUpdateCard } from '../components/account/PlanUpdateCard';
import { SessionActions } from '../components/account/SessionActions';
import { ListGroup, ListRow } from '../components/common/ListRow';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { FollowSettings } from '../components/follows/FollowSettings';
import { WalletSummary } from '../components/store/WalletSummary';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useShowToast } from '../hooks/useShowToast';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { useServices } from '../platform/services';
import { useAppStore } from '../stores/storesContext';
import { spacing } from '../theme/metrics';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeReview } = useServices();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const language = useAppStore('settings', (state) => state.language);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function openStorePage(): void {
    const storeUrl = storeReview.getStoreUrl();
    if (storeUrl) openUrl(storeUrl);
    else showToast({ message: t('account.rateUnavailable') });
  }

  return (
    <Screen surface="document">
      <ScreenHeader title={t('common.tabs.account')} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <IdentityCard />
        <WalletSummary />
        <FollowSettings />
        <ListGroup title={t('account.preferences')}>
          <ListRow
            icon="translate"
            title={t('account.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
          <ListRow
            icon="card-account-details-outline"
            title={t('report.author.title')}
            subtitle={t('account.authorHint')}
            onPress={() => navigation.navigate('ReportAuthor')}
          />
        </ListGroup>
        <PlanUpdateCard />
        <ListGroup title={t('common.appName')}>
          <ListRow icon="star-outline" title={t('account.rate')} onPress={openStorePage} />
          <ListRow
            icon="information-outline"
            title={t('account.about.title')}
            subtitle={t('account.about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <SessionActions />
      </ScreenScroll>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.page } });
