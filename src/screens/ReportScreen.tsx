import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageOptions } from '../components/account/LanguageSheet';
import { Chip } from '../components/common/Chip';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Sheet } from '../components/common/Sheet';
import { ReportActions } from '../components/report/ReportActions';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { useReport } from '../hooks/useReport';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import type { RootScreenProps } from '../navigation/routes';
import { useServices } from '../platform/services';
import { useAppStore } from '../stores/storesContext';
import { spacing } from '../theme/metrics';

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { HtmlView } = useServices();
  const appLanguage = useAppStore('settings', (state) => state.language);
  const [language, setLanguage] = useState(appLanguage);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const query = useReport(route.params.oldParcelIds, language);
  const report = query.data;
  return (
    <Screen surface="chrome">
      <ScreenHeader hasBackButton title={t('report.screenTitle')}>
        <View style={styles.options}>
          <Chip
            role="button"
            label={LANGUAGE_NAMES[language]}
            aria-label={`${t('report.language')}: ${LANGUAGE_NAMES[language]}`}
            trailingIcon="translate"
            isSelected={false}
            onPress={() => setIsChoosingLanguage(true)}
            style={styles.option}
          />
          <Chip
            role="button"
            label={t('report.author.title')}
            trailingIcon="pencil-outline"
            isSelected={false}
            onPress={() => navigation.navigate('ReportAuthor')}
            style={styles.option}
          />
        </View>
      </ScreenHeader>
      {report ? (
        <>
          <View style={styles.preview}>
            <HtmlView html={report.document.content} label={t('report.previewLabel')} />
          </View>
          <ReportActions report={report} />
        </>
      ) : (
        <ScreenScroll>
          <ParcelResultState query={query} />
        </ScreenScroll>
      )}
      {isChoosingLanguage && (
        <Sheet title={t('report.language')} onClose={() => setIsChoosingLanguage(false)}>
          <LanguageOptions
            selectedLanguage={language}
            onSelect={(nextLanguage) => {
              setLanguage(nextLanguage);
              setIsChoosingLanguage(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.small },
  option: { flexGrow: 1, flexShrink: 1 },
  preview: { flex: 1 },
});
