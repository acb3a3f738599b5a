import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isPack, PACK_CREDITS, type PackId } from '../../domain/wallet/products';
import type { Checkout } from '../../hooks/useCheckout';
import { useFormatters } from '../../hooks/useFormatters';
import { formatStorePrice } from '../../i18n/walletText';
import type { Product } from '../../platform/billing';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { StoreSection } from './StoreSection';

type Pack = Product & { id: PackId };

/** Three cards share a row, so their text has little room to grow. */
const FITTED_TEXT = { isCentered: true, maxFontSizeMultiplier: 1.15 };

const getUnitPrice = (pack: Pack) => pack.price / PACK_CREDITS[pack.id];

interface PackCardProps {
  pack: Pack;
  isBestValue: boolean;
  checkout: Checkout;
}

function PackCard({ pack, isBestValue, checkout }: PackCardProps) {
  const formatters = useFormatters();
  const { t, formatInteger } = formatters;
  const count = PACK_CREDITS[pack.id];
  const price = formatStorePrice(formatters, pack);
  const unitPrice = formatStorePrice(formatters, { ...pack, price: getUnitPrice(pack) });
  const isPending = checkout.pendingAction === pack.id;
  return (
    <Touchable
      aria-label={t('store.packs.buy', { pack: t('wallet.balance.credits', { count }), price })}
      aria-busy={isPending}
      disabled={checkout.pendingAction !== null && !isPending}
      onPress={() => checkout.purchase(pack.id)}
      style={styles.pack}
    >
      <Card style={[styles.card, isBestValue && styles.highlightedCard]}>
        <View>
          <AppText variant="headline" tone="link" {...FITTED_TEXT}>
            {formatInteger(count)}
          </AppText>
          <AppText variant="caption" tone="secondaryText" {...FITTED_TEXT}>
            {t('store.packs.unit', { count })}
          </AppText>
        </View>
        <View style={styles.price}>
          {isPending ? (
            <ActivityIndicator size={18} color={colors.onPrimary} />
          ) : (
            <AppText weight="bold" color={colors.onPrimary} {...FITTED_TEXT}>
              {price}
            </AppText>
          )}
        </View>
        <AppText variant="caption" tone="secondaryText" {...FITTED_TEXT}>
          {t('store.packs.unitPrice', { price: unitPrice })}
        </AppText>
      </Card>
      {isBestValue && (
        <View style={styles.badge}>
          <Badge tone="highlight" label={t('store.packs.bestValue')} />
        </View>
      )}
    </Touchable>
  );
}

export function PackSection({ products, checkout }: { products: Product[]; checkout: Checkout }) {
  const { t } = useFormatters();
  const packs = products
    .filter((product): product is Pack => isPack(product.id))
    .sort((first, second) => PACK_CREDITS[first.id] - PACK_CREDITS[second.id]);
  if (packs.length === 0) return null;
  const [cheapestPack] = [...packs].sort(
    (first, second) => getUnitPrice(first) - getUnitPrice(second),
  );
  return (
    <StoreSection
      title={t('store.packs.title')}
      subtitle={t('store.packs.subtitle')}
      isPending={packs.some((pack) => pack.id === checkout.pendingAction)}
    >
      <View style={styles.packs}>
        {packs.map((pack) => (
          <PackCard
            key={pack.id}
            pack={pack}
            isBestValue={packs.length > 1 && pack === cheapestPack}
            checkout={checkout}
          />
        ))}
      </View>
    </StoreSection>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', gap: spacing.small },
  pack: { flex: 1, paddingTop: 10 },
  card: { flexGrow: 1, paddingHorizontal: spacing.small, paddingBottom: spacing.medium },
  highlightedCard: {
    borderColor: colors.highlight,
    outlineColor: colors.highlight,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  price: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: 0, start: -14, end: -14, alignItems: 'center' },
});
