import { StyleSheet, View } from 'react-native';

import { findRecord, getOpenWindowEnd } from '../../domain/wallet/history';
import { isVip } from '../../domain/wallet/subscription';
import { useFormatters } from '../../hooks/useFormatters';
import { useWallet } from '../../hooks/useWallet';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Says until when the parcel reopens free. */
export function UnlockWindowNote({ oldParcelId }: { oldParcelId: string }) {
  const { t, formatDate, formatTime } = useFormatters();
  const { wallet, now } = useWallet();

  function describeWindow(): string {
    if (isVip(wallet, now)) return t('wallet.window.vip');
    const windowEnd = getOpenWindowEnd(findRecord(wallet, oldParcelId)?.at, now);
    if (windowEnd === null) return t('wallet.window.ended');
    const end = new Date(windowEnd);
    return t('wallet.window.openUntil', { date: formatDate(end), time: formatTime(end) });
  }

  return (
    <View style={styles.note}>
      <Icon name="clock-outline" size={16} tone="link" />
      <AppText variant="caption" weight="semibold" tone="bodyText" style={styles.text}>
        {describeWindow()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.tiny,
  },
  text: { flexShrink: 1 },
});
