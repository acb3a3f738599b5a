import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Tier } from '../../domain/wallet/products';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAllowance, formatStorePrice } from '../../i18n/walletText';
import type { Product } from '../../platform/billing';
import { colors, surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

export type TierProduct = Product & { id: Tier };

const TIER_ICONS: Record<Tier, IconName> = {
  starter: 'briefcase-outline',
  professional: 'domain',
  vip: 'crown-outline',
};

interface TierRowProps {
  product: TierProduct;
  status?: 'current' | 'pending';
}

/** A subscription's name, allowance and monthly price. VIP is dark with an amber outline. */
export function TierRow({ product, status }: TierRowProps) {
  const formatters = useFormatters();
  const { t } = formatters;
  const isVip = product.id === 'vip';
  const surface = isVip ? 'chrome' : 'document';
  return (
    <SurfaceContext value={surface}>
      <Card style={[styles.card, isVip && styles.vipCard]}>
        <View style={[styles.iconTile, { backgroundColor: surfaces[surface].tint }]}>
          <Icon name={TIER_ICONS[product.id]} size={22} tone={isVip ? 'warning' : 'link'} />
        </View>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{t(`store.tiers.names.${product.id}`)}</AppText>
          <AppText variant="caption" tone="secondaryText">
            {formatAllowance(formatters, product.id)}
          </AppText>
        </View>
        {status === 'pending' && <ActivityIndicator size={22} />}
        {status === 'current' && <Badge tone="success" label={t('store.tiers.current')} />}
        {status === undefined && (
          <View style={styles.price}>
            <AppText variant="cardTitle">{formatStorePrice(formatters, product)}</AppText>
            <AppText variant="caption" tone="secondaryText">
              {t('store.tiers.perMonth')}
            </AppText>
          </View>
        )}
      </Card>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  vipCard: { borderColor: colors.highlight, backgroundColor: surfaces.chrome.background },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
