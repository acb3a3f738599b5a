import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';

interface ShareButtonsProps {
  /** The outlined button beside Share. */
  alternative: { label: string; icon: IconName; isBusy?: boolean; onPress: () => void };
  isSharing: boolean;
  onShare: () => void;
}

export function ShareButtons({ alternative, isSharing, onShare }: ShareButtonsProps) {
  const { t } = useTranslation();
  const hasIcons = !useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <Button
        {...alternative}
        icon={hasIcons ? alternative.icon : undefined}
        variant="outlined"
        style={styles.alternative}
      />
      <Button
        label={t('report.share')}
        icon={hasIcons ? 'share-variant-outline' : undefined}
        isBusy={isSharing}
        onPress={onShare}
        style={styles.share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  alternative: { flexGrow: 1, flexShrink: 1 },
  share: { flexGrow: 1, maxWidth: '55%' },
});
