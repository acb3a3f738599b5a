import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useOpenParcel } from '../../hooks/useOpenParcel';
import { useParcelName } from '../../hooks/useParcelName';
import {
  focusOnAllocatedParcel,
  focusOnOldParcel,
  getSectionBounds,
} from '../../report/parcelSection';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { PlanDrawing } from '../common/PlanDrawing';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_HEIGHT = 84;

/** A drawing of the land that the compared figures describe. */
export function ComparisonThumbnail({ result, width }: { result: ParcelResult; width: number }) {
  const { bounds, options } = useMemo(() => {
    const allocatedParcel = result.allocation?.parcels[0];
    const focus = allocatedParcel
      ? focusOnAllocatedParcel(allocatedParcel)
      : focusOnOldParcel(result);
    return {
      bounds: getSectionBounds(focus, width, THUMBNAIL_HEIGHT),
      options: { ...focus, width, height: THUMBNAIL_HEIGHT, surface: 'chrome' as const },
    };
  }, [result, width]);
  return (
    <View style={styles.thumbnail}>
      <PlanDrawing bounds={bounds} options={options} />
    </View>
  );
}

/** Names a column, and opens that parcel's Result. */
export function ComparisonColumnHeader({ oldParcelId }: { oldParcelId: string }) {
  const { neighbourhood, number, fullName } = useParcelName(oldParcelId);
  const openParcel = useOpenParcel();
  return (
    <Touchable
      aria-label={fullName}
      onPress={() => void openParcel({ oldParcelId, destination: 'Result', asksFirst: true })}
      style={styles.tile}
    >
      <AppText variant="caption" tone="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {neighbourhood}
      </AppText>
      <AppText variant="cardTitle" maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control, overflow: 'hidden' },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.rule,
  },
});
