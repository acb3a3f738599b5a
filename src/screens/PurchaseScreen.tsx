import { useTranslation } from 'react-i18next';

import { Notice } from '../components/common/Notice';
import { StoreLayout } from '../components/store/StoreLayout';
import { useProducts } from '../hooks/useCheckout';
import { useOpenParcel } from '../hooks/useOpenParcel';
import { useParcelName } from '../hooks/useParcelName';
import type { RootScreenProps } from '../navigation/routes';

/** Store, opened from Preview. After a purchase it charges the same query and opens it. */
export function PurchaseScreen({ route }: RootScreenProps<'Purchase'>) {
  const { t } = useTranslation();
  const openParcel = useOpenParcel();
  const { fullName } = useParcelName(route.params.oldParcelId);
  const hasProducts = Boolean(useProducts().data?.length);
  return (
    <StoreLayout
      hasBackButton
      onCredited={() => void openParcel({ ...route.params, asksFirst: false })}
    >
      {hasProducts && (
        <Notice
          tone="link"
          icon="lock-open-outline"
          message={t('store.opensAfterPurchase', { name: fullName })}
        />
      )}
    </StoreLayout>
  );
}
