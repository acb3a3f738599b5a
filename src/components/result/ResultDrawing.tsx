import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNewParcelName } from '../../i18n/resultText';
import { focusOnAllocatedParcel, focusOnOldParcel } from '../../report/parcelSection';
import { spacing } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { SampleDataTag } from '../common/SampleDataTag';
import { ParcelSection } from './ParcelSection';

const HEIGHT_TO_WINDOW_RATIO = 0.23;

/** Draws the old parcel, and offers a view of each allocated parcel that lies elsewhere. */
export function ResultDrawing({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { width, height: windowHeight } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const views = useMemo(() => {
    const movedParcels = result.allocation?.parcels.filter((parcel) => parcel.relocation) ?? [];
    return [
      { label: t('result.oldParcel'), focus: focusOnOldParcel(result) },
      ...movedParcels.map((parcel) => ({
        label: formatNewParcelName(formatters, parcel.newParcel, result.neighbourhood.id),
        focus: focusOnAllocatedParcel(parcel),
      })),
    ] as const;
  }, [result, formatters, t]);
  const selectedView = views[selectedIndex] ?? views[0];

  return (
    <View style={styles.container}>
      <SampleDataTag style={styles.sampleTag} />
      <ParcelSection
        focus={selectedView.focus}
        width={width}
        height={Math.round(windowHeight * HEIGHT_TO_WINDOW_RATIO)}
        label={t('result.sectionLabel', { parcel: selectedView.label })}
      />
      {views.length > 1 && (
        <ScrollView horizontal role="radiogroup" contentContainerStyle={styles.chips}>
          {views.map((view, index) => (
            <Chip
              key={index}
              label={view.label}
              isSelected={view === selectedView}
              onPress={() => setSelectedIndex(index)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.page, marginTop: -spacing.page },
  sampleTag: { alignSelf: 'stretch', justifyContent: 'center', borderRadius: 0 },
  chips: {
    flexGrow: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.medium,
  },
  chip: { flexGrow: 1 },
});
