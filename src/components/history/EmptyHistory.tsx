import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function EmptyHistory() {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="history" size={24} tone="secondaryText" />
      <AppText tone="secondaryText" style={styles.text}>
        {t('wallet.history.empty')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: surfaces.chrome.fieldBorder,
  },
  text: { flex: 1 },
});
