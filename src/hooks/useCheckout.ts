import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductId } from '../domain/wallet/products';
import type { Product } from '../platform/billing';
import { useServices } from '../platform/services';
import { type BillingOutcome, purchaseProduct, restoreFromBilling } from '../stores/purchasing';
import { useStores } from '../stores/storesContext';
import type { Toast } from '../stores/toastStore';
import { useShowToast } from './useShowToast';

export interface Checkout {
  /** What the app store is working on. Other actions are ignored until it answers. */
  pendingAction: ProductId | 'restore' | null;
  purchase(productId: ProductId): void;
  restore(): void;
}

const OUTCOME_HAPTICS: Partial<Record<BillingOutcome, 'success' | 'error'>> = {
  purchased: 'success',
  restored: 'success',
  failed: 'error',
  notStarted: 'error',
  notSaved: 'error',
  restoreFailed: 'error',
};

/** Lists the products, and again whenever the screen regains the focus. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.listProducts(),
    subscribed: useIsFocused(),
  });
}

/** `onCredited` runs after a purchase or a restore is stored, unless the user has left the screen. */
export function useCheckout(onCredited?: () => void): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing, haptics } = useServices();
  const { wallet: walletStore, auth: authStore } = useStores();
  const showToast = useShowToast();
  const [pendingAction, setPendingAction] = useState<Checkout['pendingAction']>(null);
  const isRunningRef = useRef(false);

  function createToast(outcome: BillingOutcome): Toast {
    if (outcome === 'notStarted') return { message: t('common.saveFailed') };
    const message = t(`store.outcomes.${outcome}`);
    if (outcome !== 'purchased' || authStore.getState().session) return { message };
    return {
      message: t('store.signIn.afterPurchase'),
      action: { label: t('store.signIn.action'), onPress: () => navigation.navigate('SignIn') },
    };
  }

  async function runAction(action: ProductId | 'restore'): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingAction(action);
    const outcome = await (action === 'restore'
      ? restoreFromBilling(billing, walletStore)
      : purchaseProduct(billing, walletStore, action));
    isRunningRef.current = false;
    setPendingAction(null);

    showToast(createToast(outcome));
    const feedback = OUTCOME_HAPTICS[outcome];
    if (feedback) haptics.trigger(feedback);
    if (feedback === 'success' && navigation.isFocused()) onCredited?.();
  }

  return {
    pendingAction,
    purchase: (productId) => void runAction(productId),
    restore: () => void runAction('restore'),
  };
}
