import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../domain/geometry';
import { type MapDrawing, sortByKey } from '../../domain/map/drawing';
import { LABEL_ANCHORS, type MapLabel, selectLabels } from '../../domain/map/labels';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { MapCamera } from '../../hooks/useMapCamera';
import type { MapMarker } from '../../platform/mapView';
import { useServices } from '../../platform/services';
import { mapColors } from '../../theme/mapColors';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SampleDataTag } from '../common/SampleDataTag';
import { MapLabelView } from './MapLabelView';
import { MapNote } from './MapNote';

const EMPTY_DRAWING: MapDrawing = { polygons: [], lines: [] };

interface PlanMapProps {
  camera: MapCamera;
  drawingQuery: UseQueryResult<MapDrawing>;
  /** In order of priority. */
  labels: MapLabel[];
  userPosition: Position | null;
  /** Lowers the notes below a pill that straddles the header's rule. */
  clearsPill?: boolean;
  onPress(position: Position): void;
  /** Controls that float over the map. */
  children?: ReactNode;
}

function createMarker(label: MapLabel): MapMarker {
  return {
    key: [label.kind, label.text, ...label.position].join(':'),
    position: label.position,
    anchorY: LABEL_ANCHORS[label.placement],
    content: <MapLabelView label={label} />,
  };
}

/** The satellite map of both map screens, with its labels, notes and read error. */
export function PlanMap(props: PlanMapProps) {
  const { camera, drawingQuery, labels, userPosition, clearsPill, onPress, children } = props;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isOffline = useIsOffline();
  // A second live map, or a map under the 3D view, can exhaust an Android phone's memory.
  const isFocused = useIsFocused();
  const { polygons, lines } = drawingQuery.data ?? EMPTY_DRAWING;
  return (
    <View style={styles.container}>
      {isFocused && (
        <MapView
          {...camera.mapProps}
          accessibilityLabel={t('map.satelliteMap')}
          polygons={polygons}
          lines={lines}
          markers={sortByKey(selectLabels(labels, camera.viewport).map(createMarker))}
          userPosition={userPosition}
          onPress={onPress}
        />
      )}
      <View style={[styles.notes, clearsPill && styles.notesBelowPill]}>
        <SampleDataTag />
        {isOffline && <MapNote icon="cloud-off-outline" text={t('map.offline')} />}
        {drawingQuery.isError && (
          <Notice
            tone="danger"
            message={t('result.readFailed')}
            action={
              <Button
                variant="text"
                label={t('common.retry')}
                onPress={() => void drawingQuery.refetch()}
              />
            }
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
  notes: {
    position: 'absolute',
    top: spacing.medium,
    start: spacing.medium,
    end: spacing.medium,
    gap: 6,
    pointerEvents: 'box-none',
  },
  notesBelowPill: { top: spacing.large },
});
