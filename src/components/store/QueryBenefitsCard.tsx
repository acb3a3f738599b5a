import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const BENEFITS = [
  { name: 'result', icon: 'home-city-outline' },
  { name: 'extras', icon: 'cube-outline' },
  { name: 'window', icon: 'clock-outline' },
  { name: 'notFound', icon: 'shield-check-outline' },
] as const;

/** Explains what one unit buys. */
export function QueryBenefitsCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {t('store.benefits.title')}
      </AppText>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} tone="link" />
          <AppText tone="bodyText" style={styles.text}>
            {t(`store.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  benefit: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
