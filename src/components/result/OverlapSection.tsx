import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { remainderColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { BelowTheFold } from '../common/BelowTheFold';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { NewParcelCard } from './NewParcelCard';
import { ShareBar } from './ShareBar';

/** More cards than this do not fit a phone's screen. */
const FIRST_FRAME_CARD_COUNT = 3;

/** What the plan puts on the old ground: every overlapping new parcel, then the remainder. */
export function OverlapSection({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const { formatPercent, formatRoundedArea } = useFormatters();
  const formatGroundArea = (ratio: number) => formatRoundedArea(ratio * result.oldParcel.areaM2);
  const overlapCards = result.overlaps.map(({ newParcel, percent, ratio }) => (
    <NewParcelCard
      key={newParcel.rowId}
      newParcel={newParcel}
      oldNeighbourhoodId={result.neighbourhood.id}
      share={formatPercent(percent)}
      shareDetail={formatGroundArea(ratio)}
    />
  ));
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="label">
          {t('result.oldGround')}
        </AppText>
        <ShareBar result={result} />
        <AppText variant="caption" tone="secondaryText">
          {t('result.oldGroundHint')}
        </AppText>
      </View>
      {overlapCards.slice(0, FIRST_FRAME_CARD_COUNT)}
      <BelowTheFold>{overlapCards.slice(FIRST_FRAME_CARD_COUNT)}</BelowTheFold>
      {result.remainders.map(({ kind, percent, ratio }) => (
        <Card key={kind} style={styles.remainder}>
          <ColorChip color={remainderColors[kind]} />
          <AppText variant="cardTitle" style={styles.remainderName}>
            {t(`result.remainders.${kind}`)}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {formatGroundArea(ratio)}
          </AppText>
          <AppText variant="cardTitle">{formatPercent(percent)}</AppText>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.small, marginTop: spacing.tiny },
  remainder: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  remainderName: { flex: 1 },
});
