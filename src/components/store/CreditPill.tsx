import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isVip } from '../../domain/wallet/subscription';
import { useFormatters } from '../../hooks/useFormatters';
import { useWallet } from '../../hooks/useWallet';
import { formatBalance } from '../../i18n/walletText';
import { colors, surfaces } from '../../theme/colors';
import { floatingShadow, radii, sizes } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The remaining units, as Store itself shows them. */
export function BalancePill() {
  const formatters = useFormatters();
  const { wallet, now } = useWallet();
  return (
    <View style={styles.target}>
      <View style={styles.pill}>
        {isVip(wallet, now) ? (
          <Icon name="crown" size={16} color={colors.highlight} />
        ) : (
          <Icon name="lightning-bolt" size={16} color={colors.accent} />
        )}
        <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatBalance(formatters, wallet, now)}
        </AppText>
      </View>
    </View>
  );
}

/** The remaining units, as a button that opens Store. */
export function CreditPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('wallet.balance.opensStore')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true })}
    >
      <BalancePill />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    ...floatingShadow,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 12,
    paddingEnd: 16,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: surfaces.chrome.surface,
  },
});
