import { StyleSheet, View } from 'react-native';

import { getCurrentPeriod } from '../../domain/wallet/subscription';
import { useFormatters } from '../../hooks/useFormatters';
import { useWallet } from '../../hooks/useWallet';
import { formatUsage } from '../../i18n/walletText';
import { colors, surfaces } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** The subscription and its usage. Renders nothing without a subscription. */
export function CurrentPlanCard() {
  const formatters = useFormatters();
  const { t, formatDate } = formatters;
  const { wallet, now } = useWallet();
  const period = getCurrentPeriod(wallet, now);
  if (!period) return null;
  const { tier, periodUsed, remainingCount, isProvisional } = period;
  const date = formatDate(new Date(period.periodEnd));
  return (
    <Card isEmphasized>
      <View>
        <AppText role="heading" variant="label" tone="link">
          {t('store.plan.title')}
        </AppText>
        <AppText variant="keyFigure">{t(`store.tiers.names.${tier}`)}</AppText>
      </View>
      {tier !== 'vip' && (
        <View style={styles.track}>
          <View style={[styles.usage, { flexGrow: periodUsed }]} />
          <View style={{ flexGrow: remainingCount }} />
        </View>
      )}
      <View>
        <AppText weight="semibold">{formatUsage(formatters, period)}</AppText>
        <AppText variant="caption" tone={isProvisional ? 'warning' : 'bodyText'}>
          {t(isProvisional ? 'store.plan.provisional' : 'store.plan.periodEnd', { date })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.tag,
    overflow: 'hidden',
    backgroundColor: surfaces.document.fieldBorder,
  },
  usage: { backgroundColor: colors.primary },
});
