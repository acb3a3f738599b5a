import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function DisclaimerBanner() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.banner}>
      {!isNarrow && <Icon name="information-outline" size={18} color={colors.noticeText} />}
      <AppText
        variant="caption"
        color={colors.noticeText}
        maxFontSizeMultiplier={1.15}
        style={styles.text}
      >
        {t('common.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    backgroundColor: colors.noticeBackground,
  },
  text: { flex: 1 },
});
