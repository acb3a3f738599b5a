import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { countUnits } from '../../domain/wallet/balance';
import { isUnlocked } from '../../domain/wallet/unlocking';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenParcel } from '../../hooks/useOpenParcel';
import { useWallet } from '../../hooks/useWallet';
import { formatBalance } from '../../i18n/walletText';
import type { ParcelTarget } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { BottomPanel } from '../common/Screen';

/** Preview's padlock card and its one button: spend a unit, or go on to buy some. */
export function UnlockPanel({ target }: { target: ParcelTarget }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const navigation = useNavigation();
  const openParcel = useOpenParcel();
  const { wallet, now } = useWallet();

  function selectState() {
    // A sync or a restore can make the user a VIP while Preview is open.
    if (isUnlocked(wallet, target, now)) return 'unlocked';
    return countUnits(wallet, now) > 0 ? 'askFirst' : 'noUnits';
  }
  const state = selectState();

  function proceed(): void {
    if (state === 'noUnits') navigation.navigate('Purchase', target);
    else void openParcel({ ...target, asksFirst: state === 'unlocked' });
  }

  return (
    <BottomPanel>
      <Card isEmphasized style={styles.card}>
        <Icon name="lock-outline" size={30} tone="link" />
        <AppText role="heading" variant="heading" isCentered>
          {t('wallet.preview.title')}
        </AppText>
        <AppText tone="bodyText" isCentered>
          {t(`wallet.preview.${state}`)}
        </AppText>
        {state === 'askFirst' && (
          <AppText weight="semibold" tone="link" isCentered>
            {formatBalance(formatters, wallet, now)}
          </AppText>
        )}
      </Card>
      {state === 'askFirst' ? (
        <Button label={t('wallet.preview.useQuery')} icon="lock-open-outline" onPress={proceed} />
      ) : (
        <Button label={t('wallet.preview.continue')} trailingIcon="arrow-right" onPress={proceed} />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.tiny, marginTop: spacing.tiny, borderStyle: 'dashed' },
});
