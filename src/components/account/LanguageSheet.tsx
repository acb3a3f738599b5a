import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, LANGUAGES } from '../../domain/language';
import { useShowToast } from '../../hooks/useShowToast';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useAppStore } from '../../stores/storesContext';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface LanguageOptionsProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
}

export function LanguageOptions({ selectedLanguage, onSelect }: LanguageOptionsProps) {
  return (
    <View role="radiogroup">
      {LANGUAGES.map((language) => (
        <OptionRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          fontLanguage={language}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </View>
  );
}

/** Changes the language of the app. */
export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const language = useAppStore('settings', (state) => state.language);
  const changeLanguage = useAppStore('settings', (state) => state.changeLanguage);

  function selectLanguage(nextLanguage: Language): void {
    onClose();
    changeLanguage(nextLanguage).catch(() => showToast({ message: t('common.saveFailed') }));
  }

  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <LanguageOptions selectedLanguage={language} onSelect={selectLanguage} />
      <AppText variant="caption" tone="secondaryText">
        {t('account.restartNote')}
      </AppText>
    </Sheet>
  );
}
