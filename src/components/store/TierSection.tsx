import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TIERS } from '../../domain/wallet/products';
import { getCurrentPeriod } from '../../domain/wallet/subscription';
import type { Checkout } from '../../hooks/useCheckout';
import { useWallet } from '../../hooks/useWallet';
import type { Product } from '../../platform/billing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { LegalLinks } from './LegalLinks';
import { StoreSection } from './StoreSection';
import { type TierProduct, TierRow } from './TierRow';

/** The subscriptions. Choosing one shows its terms before the purchase starts. */
export function TierSection({ products, checkout }: { products: Product[]; checkout: Checkout }) {
  const { t } = useTranslation();
  const { wallet, now } = useWallet();
  const [selectedProduct, setSelectedProduct] = useState<TierProduct | null>(null);
  const { pendingAction } = checkout;
  const period = getCurrentPeriod(wallet, now);
  // An unconfirmed subscription may have been cancelled, so it can be bought again.
  const paidTier = period?.isProvisional ? null : period?.tier;
  const tierProducts = TIERS.flatMap((tier) =>
    products.filter((product): product is TierProduct => product.id === tier),
  );
  if (tierProducts.length === 0) return null;

  function subscribe(product: TierProduct): void {
    setSelectedProduct(null);
    checkout.purchase(product.id);
  }

  function renderRow(product: TierProduct) {
    const { id } = product;
    if (id === pendingAction) return <TierRow key={id} product={product} status="pending" />;
    if (id === paidTier) return <TierRow key={id} product={product} status="current" />;
    return (
      <Touchable
        key={id}
        disabled={pendingAction !== null}
        onPress={() => setSelectedProduct(product)}
      >
        <TierRow product={product} />
      </Touchable>
    );
  }

  return (
    <StoreSection
      title={t('store.tiers.title')}
      subtitle={t('store.tiers.subtitle')}
      isPending={tierProducts.some((product) => product.id === pendingAction)}
    >
      {tierProducts.map(renderRow)}
      {selectedProduct && (
        <Sheet title={t('wallet.summary.subscription')} onClose={() => setSelectedProduct(null)}>
          <TierRow product={selectedProduct} />
          <AppText tone="bodyText">{t('store.tiers.terms')}</AppText>
          <Button label={t('store.tiers.subscribe')} onPress={() => subscribe(selectedProduct)} />
          <LegalLinks />
        </Sheet>
      )}
    </StoreSection>
  );
}
