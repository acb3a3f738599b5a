import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import type { BuildingRight } from '../../domain/plan';
import { summarizeOverlaps } from '../../domain/zoningSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { formatRatioRight } from '../../i18n/resultText';
import { colors, remainderColors } from '../../theme/colors';
import { ColorChip } from '../common/ColorChip';
import { ShareBar } from '../result/ShareBar';
import { CardText } from './CardText';

const MAX_ZONING_ROW_COUNT = 4;

interface ShareRowProps {
  color: string;
  name: string;
  far?: BuildingRight;
  percent: number;
}

function ShareRow({ color, name, far = null, percent }: ShareRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <View style={styles.row}>
      <ColorChip color={color} />
      <CardText weight="semibold" style={styles.name}>
        {name}
      </CardText>
      {far !== null && (
        <CardText variant="caption" tone="secondaryText">
          {t('report.card.far', { value: formatRatioRight(formatters, far) })}
        </CardText>
      )}
      <CardText weight="bold">{formatters.formatPercent(percent)}</CardText>
    </View>
  );
}

/** The old ground by zoning type. The smallest types share one row, so the rows total 100%. */
export function CardZoning({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const shares = summarizeOverlaps(result.overlaps);
  const namedCount =
    shares.length > MAX_ZONING_ROW_COUNT ? MAX_ZONING_ROW_COUNT - 1 : shares.length;
  const otherPercent = shares.slice(namedCount).reduce((sum, share) => sum + share.percent, 0);
  return (
    <View style={styles.section}>
      <CardText variant="label">{t('result.oldGround')}</CardText>
      <ShareBar result={result} />
      {shares.slice(0, namedCount).map(({ zoningType, far, percent }) => (
        <ShareRow
          key={zoningType.id}
          color={zoningType.legendColor}
          name={formatName(zoningType.names)}
          far={far}
          percent={percent}
        />
      ))}
      {namedCount < shares.length && (
        <ShareRow
          color={colors.transparent}
          name={t('report.card.otherZoning')}
          percent={otherPercent}
        />
      )}
      {result.remainders.map(({ kind, percent }) => (
        <ShareRow
          key={kind}
          color={remainderColors[kind]}
          name={t(`result.remainders.${kind}`)}
          percent={percent}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1, fontSize: 13 },
});
