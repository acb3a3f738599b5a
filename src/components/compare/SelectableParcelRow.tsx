import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { useParcelName } from '../../hooks/useParcelName';
import { describeZoning } from '../../i18n/comparisonRows';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SelectableParcelRowProps {
  result: ParcelResult;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function SelectableParcelRow(props: SelectableParcelRowProps) {
  const { result, isSelected, isDisabled, onToggle } = props;
  const { fullName } = useParcelName(result.oldParcel.id);
  const zoning = describeZoning(useFormatters(), result);
  return (
    <Touchable
      role="checkbox"
      aria-label={fullName}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
    >
      <Card isEmphasized={isSelected} style={styles.row}>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={isSelected ? 'link' : 'secondaryText'}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{fullName}</AppText>
          <View style={styles.zoning}>
            {zoning.legendColor !== undefined && <ColorChip color={zoning.legendColor} size={12} />}
            <AppText variant="caption" tone="secondaryText" style={styles.texts}>
              {zoning.text}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  zoning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
