import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, {
  type MapPressEvent,
  Marker,
  type MarkerPressEvent,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { type Bounds, getBoundsCenter } from '../domain/geometry';
import type { MapLine, MapPolygon } from '../domain/map/drawing';
import { toLatLng } from '../domain/map/viewport';
import type { MapMarker, MapViewProps } from '../platform/mapView';

const MIN_ZOOM_LEVEL = 8;
const MAX_ZOOM_LEVEL = 21;
/** Long enough for a marker's text to be laid out and drawn. */
const MARKER_TRACKING_MS = 500;

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

// A key stands for its geometry or content, so these components compare only the style.

const NativePolygon = memo(
  function NativePolygon({ polygon }: { polygon: MapPolygon }) {
    const [outerRing = [], ...holes] = polygon.rings.map((ring) => ring.map(toLatLng));
    return (
      <Polygon
        coordinates={outerRing}
        holes={holes}
        fillColor={polygon.fillColor}
        strokeColor={polygon.strokeColor}
        strokeWidth={polygon.strokeWidth}
        tappable={false}
      />
    );
  },
  ({ polygon: previous }, { polygon: next }) =>
    previous.fillColor === next.fillColor &&
    previous.strokeColor === next.strokeColor &&
    previous.strokeWidth === next.strokeWidth,
);

const NativeLine = memo(
  function NativeLine({ line }: { line: MapLine }) {
    return (
      <Polyline
        coordinates={line.positions.map(toLatLng)}
        strokeColor={line.color}
        strokeWidth={line.width}
        zIndex={line.zIndex}
        lineCap="butt"
        lineJoin="round"
        tappable={false}
      />
    );
  },
  ({ line: previous }, { line: next }) =>
    previous.color === next.color && previous.width === next.width,
);

const NativeMarker = memo(
  function NativeMarker({ marker }: { marker: MapMarker }) {
    // While it tracks changes, the map redraws the marker's bitmap on every frame.
    const [tracksViewChanges, setTracksViewChanges] = useState(true);
    useEffect(() => {
      const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_MS);
      return () => clearTimeout(timer);
    }, []);
    return (
      <Marker
        coordinate={toLatLng(marker.position)}
        anchor={{ x: 0.5, y: marker.anchorY }}
        tracksViewChanges={tracksViewChanges}
        tappable={false}
      >
        {marker.content}
      </Marker>
    );
  },
  (previous, next) => previous.marker.anchorY === next.marker.anchorY,
);

export function NativeMapView({ ref, ...props }: MapViewProps) {
  const { polygons, lines, markers, bottomPadding, onCameraIdle, onPress } = props;
  const mapRef = useRef<GoogleMap>(null);
  const [initialRegion] = useState(() => toRegion(props.initialBounds));
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds, durationMs) =>
      mapRef.current?.animateToRegion(toRegion(bounds), durationMs),
  }));

  const reportRegion = (region: Region) => {
    // The region is empty until the map has a size.
    if (region.latitudeDelta > 0 && region.longitudeDelta > 0) onCameraIdle(toBounds(region));
  };
  const reportPress = ({ nativeEvent: { coordinate } }: MapPressEvent | MarkerPressEvent) =>
    onPress([coordinate.longitude, coordinate.latitude]);

  return (
    <GoogleMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialRegion={initialRegion}
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM_LEVEL}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={props.userPosition !== null}
      onRegionChangeStart={props.onCameraMoveStart}
      onRegionChangeComplete={reportRegion}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && reportPress(event)}
      // On Android a marker always takes the tap, and reports its own position.
      onMarkerPress={reportPress}
    >
      {polygons.map((polygon) => (
        <NativePolygon key={polygon.key} polygon={polygon} />
      ))}
      {lines.map((line) => (
        <NativeLine key={line.key} line={line} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </GoogleMap>
  );
}
