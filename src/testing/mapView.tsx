import { act, screen } from '@testing-library/react-native';
import { Fragment, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { type Bounds, fitBounds, type Position } from '../domain/geometry';
import type { MapViewProps } from '../platform/mapView';

const CAMERA_ASPECT_RATIO = 0.6;

/** Renders only the markers. The camera arrives at once wherever it is sent. */
export function TestMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => props.onCameraIdle(fitBounds(bounds, CAMERA_ASPECT_RATIO, 1)),
  }));
  return (
    <View testID="map">
      {props.markers.map((marker) => (
        <Fragment key={marker.key}>{marker.content}</Fragment>
      ))}
    </View>
  );
}

export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(TestMapView).props;
}

export function moveMapCamera(bounds: Bounds) {
  act(() => getMapProps().onCameraIdle(bounds));
}

export function tapMap(position: Position) {
  return act(async () => getMapProps().onPress(position));
}
