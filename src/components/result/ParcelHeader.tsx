import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_BLOCK, parseOldParcelId } from '../../domain/parcelId';
import type { OldParcel } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { useParcelName } from '../../hooks/useParcelName';
import { usePlan } from '../../hooks/usePlan';
import { describeOldArea, type LabelledValue } from '../../i18n/resultText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ScreenHeader } from '../common/ScreenHeader';

const PINNED_MAX_FONT_SCALE = 1.2;
const NO_VALUE = '–';

/** When space is short, the wide tile wraps its label and shrinks its value. */
function FactTile({ label, value, isWide }: LabelledValue & { isWide?: boolean }) {
  return (
    <View
      accessible
      aria-label={`${label} ${value}`}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <AppText variant="label" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
      <AppText
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      >
        {value}
      </AppText>
    </View>
  );
}

interface ParcelHeaderProps {
  oldParcelId: string;
  /** Adds the area once the parcel is read. */
  oldParcel?: OldParcel | null;
  hasArticle18Badge?: boolean;
  trailing?: ReactNode;
}

/** The pinned header of Result and Preview. It holds no paid data. */
export function ParcelHeader(props: ParcelHeaderProps) {
  const { oldParcelId, oldParcel, hasArticle18Badge, trailing } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { district } = usePlan().meta;
  const { neighbourhood } = useParcelName(oldParcelId);
  const { block, parcel } = parseOldParcelId(oldParcelId) ?? {};
  const area = oldParcel
    ? describeOldArea(formatters, oldParcel)
    : { label: t('result.deedArea'), value: NO_VALUE };
  return (
    <ScreenHeader
      hasBackButton
      // The district is a Turkish name, whatever the language of the app.
      overline={district.toLocaleUpperCase('tr')}
      title={neighbourhood}
      badge={hasArticle18Badge && <Badge isCompact label={t('common.article18')} />}
      trailing={trailing}
    >
      <View style={styles.tiles}>
        <FactTile label={t('common.block')} value={block === NO_BLOCK ? NO_VALUE : String(block)} />
        <FactTile label={t('common.parcel')} value={String(parcel)} />
        <FactTile isWide {...area} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.small },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  wideTile: { flexGrow: 1.4, flexShrink: 1 },
});
