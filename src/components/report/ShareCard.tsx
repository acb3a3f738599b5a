import { type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { describeOldArea, formatPlanVersion } from '../../i18n/resultText';
import { CARD_DRAWING_SIZE, renderCardDrawing } from '../../report/cardDrawing';
import { formatOldParcelName, listWarnings } from '../../report/exportText';
import type { CardData } from '../../services/reportRepository';
import { colors, surfaces } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Logo } from '../common/Logo';
import { CardAllocation } from './CardAllocation';
import { CardText } from './CardText';
import { CardZoning } from './CardZoning';

export const CARD_WIDTH = CARD_DRAWING_SIZE.width;
/** A card with more text than fits grows taller. */
export const MIN_CARD_HEIGHT = CARD_WIDTH * 1.7;
const QR_CODE_SIZE = 88;

function CardHeading({ result, qrCodeSvg }: CardData) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { oldParcel, plan } = result;
  const area = describeOldArea(formatters, oldParcel);
  const details = [`${area.label} ${area.value}`, oldParcel.isArticle18 && t('common.article18')];
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <CardText variant="label">{plan.district.toLocaleUpperCase('tr')}</CardText>
        <CardText variant="keyFigure">{formatOldParcelName(formatters, result)}</CardText>
        <CardText variant="caption" tone="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </CardText>
      </View>
      <View accessible role="img" aria-label={t('report.card.qrCode')} style={styles.qrCode}>
        <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
    </View>
  );
}

/** The image that is shared. It has the same width on every phone. */
export function ShareCard({ data, ref }: { data: CardData; ref: Ref<View> }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { result, section, link } = data;
  const drawingSvg = useMemo(
    () => renderCardDrawing(formatters, result, section),
    [formatters, result, section],
  );
  return (
    // Android can capture only a view that it has not flattened into its parent.
    <View ref={ref} collapsable={false} style={styles.card}>
      {result.plan.isSample && (
        <CardText
          variant="caption"
          weight="semibold"
          color={colors.onHighlight}
          isCentered
          style={styles.sampleNotice}
        >
          {t('common.sampleData')}
        </CardText>
      )}
      <View aria-hidden style={CARD_DRAWING_SIZE}>
        <SvgXml xml={drawingSvg} />
        <View style={styles.brand}>
          <Logo size={26} />
          <CardText weight="bold">{t('common.appName')}</CardText>
        </View>
      </View>
      <View style={styles.panel}>
        <CardHeading {...data} />
        {listWarnings(formatters, result).map((warning) => (
          <CardText key={warning} variant="caption" weight="semibold" tone="warning">
            {warning}
          </CardText>
        ))}
        {result.allocation && (
          <CardAllocation
            allocation={result.allocation}
            oldNeighbourhoodId={result.neighbourhood.id}
          />
        )}
        <CardZoning result={result} />
        <View style={styles.footer}>
          <CardText variant="caption" weight="semibold" tone="link">
            {link.replace(/^https?:\/\//, '')}
          </CardText>
          <CardText variant="caption" tone="secondaryText" style={styles.smallPrint}>
            {t('common.disclaimer')}
          </CardText>
          <CardText variant="caption" tone="secondaryText" style={styles.smallPrint}>
            {formatPlanVersion(formatters, result.plan)}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, minHeight: MIN_CARD_HEIGHT, backgroundColor: surfaces.chrome.surface },
  sampleNotice: { padding: 2, backgroundColor: colors.highlight },
  brand: {
    position: 'absolute',
    top: 6,
    end: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingStart: spacing.tiny,
    paddingEnd: 10,
    borderRadius: radii.control,
    backgroundColor: surfaces.landing.background,
  },
  panel: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.medium,
    borderTopWidth: sizes.headerRule,
    borderColor: colors.rule,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  titles: { flex: 1 },
  qrCode: { borderRadius: radii.tag, overflow: 'hidden' },
  footer: { marginTop: 'auto' },
  smallPrint: { fontSize: 10, lineHeight: 15 },
});
