import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  isCompactLabel,
  LABEL_CLEARANCE,
  type MapLabel,
  type MapLabelKind,
} from '../../domain/map/labels';
import { colors } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';

const MAX_FONT_SCALE = 1.2;

function createOutlinedStyle(borderColor: string): ViewStyle {
  return {
    paddingHorizontal: spacing.small,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor,
    backgroundColor: mapColors.labelBackground,
  };
}

const KIND_STYLES: Record<MapLabelKind, ViewStyle> = {
  oldParcel: createOutlinedStyle(colors.oldParcelOutline),
  allocatedParcel: createOutlinedStyle(colors.allocatedOutline),
  zoningType: createOutlinedStyle(colors.highlight),
  planArea: createOutlinedStyle(mapColors.planAreaOutline),
  bridge: { backgroundColor: colors.bridge },
  neighbourhood: {},
  parcelNumber: {},
};

export function MapLabelView({ label }: { label: MapLabel }) {
  const { kind, text, placement } = label;
  return (
    <View collapsable={false} style={placement !== 'center' && styles.clearance}>
      <View style={[styles.label, KIND_STYLES[kind]]}>
        <AppText
          variant="caption"
          weight="semibold"
          color={kind === 'bridge' ? colors.outlineCasing : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            isCompactLabel(label) && styles.compactText,
            kind === 'planArea' && styles.turkishText,
          ]}
        >
          {text}
        </AppText>
      </View>
      {kind === 'zoningType' && <View style={styles.stem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a label off the outline that it names.
  clearance: { paddingVertical: LABEL_CLEARANCE },
  label: {
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.tag,
    backgroundColor: mapColors.faintLabelBackground,
  },
  // A plan area's name, such as "1. Etap", is not translated.
  turkishText: { writingDirection: 'ltr' },
  compactText: { fontSize: 11 },
  stem: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: 3,
    height: LABEL_CLEARANCE,
    backgroundColor: mapColors.labelBackground,
  },
});
