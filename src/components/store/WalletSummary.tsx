import { useNavigation } from '@react-navigation/native';

import { countCredits } from '../../domain/wallet/balance';
import { getCurrentPeriod } from '../../domain/wallet/subscription';
import { useAccountId } from '../../hooks/useAuth';
import { useFormatters } from '../../hooks/useFormatters';
import { useWallet } from '../../hooks/useWallet';
import { formatUsage } from '../../i18n/walletText';
import { ListGroup, ListRow } from '../common/ListRow';

/** The credits group on Account. */
export function WalletSummary() {
  const formatters = useFormatters();
  const { t, formatInteger } = formatters;
  const navigation = useNavigation();
  const isSignedIn = useAccountId() !== null;
  const { wallet, now } = useWallet();
  const period = getCurrentPeriod(wallet, now);
  const openStore = () => navigation.navigate('Tabs', { screen: 'Store' });

  function describeCredits(): string | undefined {
    const deviceOnlyCount = countCredits(wallet) - wallet.credits;
    if (deviceOnlyCount > 0) {
      return t('wallet.summary.deviceOnly', { value: formatInteger(deviceOnlyCount) });
    }
    return isSignedIn && wallet.queue.length > 0 ? t('wallet.summary.waitingToSync') : undefined;
  }

  return (
    <ListGroup title={t('wallet.summary.title')}>
      {wallet.freeLeft > 0 && (
        <ListRow
          icon="gift-outline"
          title={t('wallet.summary.free')}
          value={formatInteger(wallet.freeLeft)}
          onPress={openStore}
        />
      )}
      <ListRow
        icon="lightning-bolt-outline"
        title={t('wallet.summary.credits')}
        subtitle={describeCredits()}
        value={formatInteger(countCredits(wallet))}
        onPress={openStore}
      />
      <ListRow
        icon="calendar-sync-outline"
        title={period ? t(`store.tiers.names.${period.tier}`) : t('wallet.summary.subscription')}
        subtitle={period ? formatUsage(formatters, period) : undefined}
        value={period ? undefined : t('wallet.summary.noSubscription')}
        onPress={openStore}
      />
    </ListGroup>
  );
}
