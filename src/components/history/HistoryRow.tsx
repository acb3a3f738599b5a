import { StyleSheet, View } from 'react-native';

import { getOpenWindowEnd } from '../../domain/wallet/history';
import { isVip } from '../../domain/wallet/subscription';
import type { QueryRecord } from '../../domain/wallet/wallet';
import { useFormatters } from '../../hooks/useFormatters';
import { useParcelName } from '../../hooks/useParcelName';
import { usePlan } from '../../hooks/usePlan';
import { useWallet } from '../../hooks/useWallet';
import { formatFreeDuration } from '../../i18n/walletText';
import { surfaces } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ColorChip } from '../common/ColorChip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ParcelTitle } from '../common/ParcelTitle';
import { Touchable } from '../common/Touchable';

/** The remaining free time, or the day of the query. */
function RecordStatus({ record }: { record: QueryRecord }) {
  const formatters = useFormatters();
  const { wallet, now } = useWallet();
  const windowEnd = getOpenWindowEnd(record.at, now);
  if (windowEnd !== null && !isVip(wallet, now)) {
    return <Badge label={formatFreeDuration(formatters, windowEnd - now)} />;
  }
  return (
    <AppText variant="caption" tone="secondaryText">
      {formatters.formatDay(new Date(record.at), new Date(now))}
    </AppText>
  );
}

interface HistoryRowProps {
  record: QueryRecord;
  onOpen: (oldParcelId: string) => void;
  /** Adds a delete button in place of the chevron. */
  onDelete?: (oldParcelId: string) => void;
}

export function HistoryRow({ record, onOpen, onDelete }: HistoryRowProps) {
  const { t, formatName } = useFormatters();
  const plan = usePlan();
  const { oldParcelId, zoning } = record;
  const { fullName } = useParcelName(oldParcelId);
  // What the user saw under another plan version may no longer hold.
  const zoningType =
    zoning?.planVersion === plan.meta.version ? plan.findZoningType(zoning.zoningTypeId) : null;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpen(oldParcelId)} style={styles.parcel}>
        {zoningType ? (
          <ColorChip color={zoningType.legendColor} />
        ) : (
          <Icon name="map-marker-outline" size={16} tone="secondaryText" />
        )}
        <View style={styles.texts}>
          <ParcelTitle oldParcelId={oldParcelId} />
          {zoningType && (
            <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
              {formatName(zoningType.names)}
            </AppText>
          )}
        </View>
        <RecordStatus record={record} />
        {!onDelete && <Icon name="chevron-right" size={18} tone="secondaryText" />}
      </Touchable>
      {onDelete && (
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          tone="secondaryText"
          label={t('wallet.history.delete', { name: fullName })}
          onPress={() => onDelete(oldParcelId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: surfaces.chrome.divider,
  },
  parcel: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
  },
  texts: { flex: 1, marginStart: 2 },
});
