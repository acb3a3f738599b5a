import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createBoundsAround } from '../../domain/geometry';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePlan } from '../../hooks/usePlan';
import { radii, spacing } from '../../theme/metrics';
import { PlanDrawing } from '../common/PlanDrawing';
import { SampleDataTag } from '../common/SampleDataTag';
import { CanalAnimation } from './CanalAnimation';

const VIEW_WIDTH_M = 2200;
const HEIGHT_TO_WINDOW_RATIO = 0.24;
/** Keeps the Query button above the tab bar on a small phone. */
const NARROW_HEIGHT_TO_WINDOW_RATIO = 0.17;

/** The plan around its middle bridge. The form's rounded top edge overlaps its bottom. */
export const HomeDrawing = memo(function HomeDrawing() {
  const { center } = usePlan().meta;
  const { width, height: windowHeight } = useWindowDimensions();
  const ratio = useIsNarrowWindow() ? NARROW_HEIGHT_TO_WINDOW_RATIO : HEIGHT_TO_WINDOW_RATIO;
  const height = Math.round(windowHeight * ratio);
  const { bounds, options } = useMemo(
    () => ({
      bounds: createBoundsAround(center, VIEW_WIDTH_M, (VIEW_WIDTH_M * height) / width),
      options: { width, height, surface: 'chrome' as const },
    }),
    [center, width, height],
  );
  return (
    <View style={styles.container}>
      <PlanDrawing bounds={bounds} options={options} />
      <CanalAnimation bounds={bounds} width={width} height={height} />
      <SampleDataTag style={styles.sampleTag} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: -radii.sheet },
  sampleTag: { position: 'absolute', start: spacing.page, bottom: radii.sheet + spacing.small },
});
