import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { countUnits } from '../../domain/wallet/balance';
import { isVip } from '../../domain/wallet/subscription';
import type { MyLocation } from '../../hooks/useMyLocation';
import { useWallet } from '../../hooks/useWallet';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { BottomPanel } from '../common/Screen';

/** The panel's rounded corners cover this much of the map. */
export const PICK_PANEL_OVERLAP = radii.sheet;

function useTapCostText(): string {
  const { t } = useTranslation();
  const { wallet, now } = useWallet();
  if (isVip(wallet, now)) return t('map.pick.cost.vip');
  return countUnits(wallet, now) > 0 ? t('map.pick.cost.oneQuery') : t('map.pick.cost.noUnits');
}

interface PickPanelProps {
  showsParcels: boolean;
  myLocation: MyLocation;
}

/** Says what a tap does and costs, and offers My location. */
export function PickPanel({ showsParcels, myLocation }: PickPanelProps) {
  const { t } = useTranslation();
  const costText = useTapCostText();
  const hint = t(showsParcels ? 'map.pick.tapHint' : 'map.pick.zoomHint');
  useAnnouncement(hint);
  return (
    <View style={styles.overlap}>
      <BottomPanel>
        <View style={styles.row}>
          <View style={styles.texts}>
            {/* One line, so that the map keeps its size when the hint changes. */}
            <AppText variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
              {hint}
            </AppText>
            <AppText variant="caption" tone="secondaryText">
              {costText}
            </AppText>
          </View>
          {myLocation.isLocating && (
            <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
          )}
          {myLocation.isOffered && !myLocation.isLocating && (
            <IconButton
              icon="crosshairs-gps"
              tone="link"
              label={t('map.location.title')}
              onPress={() => void myLocation.locateUser()}
            />
          )}
        </View>
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  overlap: { marginTop: -PICK_PANEL_OVERLAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
