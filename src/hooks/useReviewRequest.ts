import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Wallet } from '../domain/wallet/wallet';
import { useServices } from '../platform/services';
import { useStores } from '../stores/storesContext';

const REVIEW_QUERY_COUNT = 3;

function claimReviewRequest(wallet: Wallet): Wallet {
  const isDue = wallet.queryCount >= REVIEW_QUERY_COUNT && !wallet.hasRequestedReview;
  return isDue ? { ...wallet, hasRequestedReview: true } : wallet;
}

/** Asks for a store review once, when the user is back on the calling screen after a few queries. */
export function useReviewRequest(): void {
  const { storeReview } = useServices();
  const { wallet: walletStore } = useStores();
  useFocusEffect(
    useCallback(() => {
      walletStore
        .getState()
        .update(claimReviewRequest)
        .then((isClaimed) => (isClaimed ? storeReview.requestReview() : undefined))
        .catch(() => undefined);
    }, [storeReview, walletStore]),
  );
}
