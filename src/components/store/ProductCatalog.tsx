import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Checkout, useProducts } from '../../hooks/useCheckout';
import { useIsOffline } from '../../hooks/useIsOffline';
import { NeedsConnectionState } from '../common/ApiFailure';
import { Button } from '../common/Button';
import { LoadingState, StateMessage } from '../common/StateMessage';
import { PackSection } from './PackSection';
import { TierSection } from './TierSection';

/** The packs and subscriptions on sale, or the reason why nothing can be bought. */
export function ProductCatalog({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: products, isError, isFetching, refetch } = useProducts();

  if (products?.length === 0) {
    return (
      <StateMessage
        icon="storefront-outline"
        title={t('store.unavailable.title')}
        message={t('store.unavailable.message')}
      >
        <Button
          variant="outlined"
          label={t('follows.lookUp')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </StateMessage>
    );
  }
  if (isOffline || isError) {
    return <NeedsConnectionState isRetrying={isFetching} onRetry={() => void refetch()} />;
  }
  if (!products) return <LoadingState />;
  return (
    <>
      <PackSection products={products} checkout={checkout} />
      <TierSection products={products} checkout={checkout} />
      <Button
        variant="text"
        icon="restore"
        label={t('store.restore')}
        isBusy={checkout.pendingAction === 'restore'}
        disabled={checkout.pendingAction !== null && checkout.pendingAction !== 'restore'}
        onPress={checkout.restore}
      />
    </>
  );
}
