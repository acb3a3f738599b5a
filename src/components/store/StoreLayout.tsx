import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countCredits } from '../../domain/wallet/balance';
import { getCurrentPeriod } from '../../domain/wallet/subscription';
import { useAccountId } from '../../hooks/useAuth';
import { useCheckout } from '../../hooks/useCheckout';
import { useWallet } from '../../hooks/useWallet';
import { spacing } from '../../theme/metrics';
import { ListGroup, ListRow } from '../common/ListRow';
import { Screen, ScreenScroll } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { BalancePill } from './CreditPill';
import { CurrentPlanCard } from './CurrentPlanCard';
import { LegalLinks } from './LegalLinks';
import { ProductCatalog } from './ProductCatalog';
import { QueryBenefitsCard } from './QueryBenefitsCard';

/** Shown while the device holds purchases that no account has received. */
function SignInSuggestion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccountId() !== null;
  const { wallet, now } = useWallet();
  const hasUnsentPurchase = wallet.queue.some((entry) => entry.kind === 'purchase');
  const hasPaidUnits = countCredits(wallet) > 0 || getCurrentPeriod(wallet, now) !== null;
  if (isSignedIn || !hasUnsentPurchase || !hasPaidUnits) return null;
  return (
    <ListGroup>
      <ListRow
        icon="shield-account-outline"
        title={t('store.signIn.action')}
        subtitle={t('store.signIn.message')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </ListGroup>
  );
}

interface StoreLayoutProps {
  hasBackButton?: boolean;
  /** Runs once a purchase or a restore has added to the wallet. */
  onCredited?: () => void;
  /** Shown above the products. */
  children?: ReactNode;
}

/** The screen that the Store tab and the purchase step after Preview share. */
export function StoreLayout({ hasBackButton, onCredited, children }: StoreLayoutProps) {
  const { t } = useTranslation();
  const checkout = useCheckout(onCredited);
  return (
    <Screen surface="document">
      <ScreenHeader
        title={t('common.tabs.store')}
        hasBackButton={hasBackButton}
        pill={<BalancePill />}
      />
      <ScreenScroll contentContainerStyle={styles.content}>
        {children}
        <CurrentPlanCard />
        <SignInSuggestion />
        <ProductCatalog checkout={checkout} />
        <QueryBenefitsCard />
        <LegalLinks />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 32, gap: spacing.page } });
