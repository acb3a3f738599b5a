import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import {
  type Bounds,
  createLocalProjection,
  getBoundsCenter,
  type LocalProjection,
  type Position,
} from '../../src/domain/geometry';
import type { MapDrawing } from '../../src/domain/map/drawing';
import type { MapViewProps } from '../../src/platform/mapView';
import { colors } from '../../src/theme/colors';
import { mapColors } from '../../src/theme/mapColors';
import { type PreviewCamera, toMetricPoint, usePreviewCamera } from './mapCamera';

const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;
const MAP_STYLE = {
  ...FILL_PARENT,
  overflow: 'hidden',
  background: mapColors.ground,
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as const;
const USER_DOT_STYLE = {
  width: 14,
  height: 14,
  borderRadius: '50%',
  border: `3px solid ${colors.onPrimary}`,
  background: colors.primary,
  boxShadow: `0 0 0 14px ${mapColors.planAreaFill}`,
};

/** Draws in metres, with y pointing north. */
function drawShapes({ polygons, lines }: MapDrawing, { toMetric }: LocalProjection) {
  const tracePath = (path: Position[]) => `M${path.map(toMetric).join('L')}`;
  return [
    ...polygons.map((polygon) => (
      <path
        key={polygon.key}
        data-key={polygon.key}
        d={polygon.rings.map(tracePath).join('')}
        fill={polygon.fillColor}
        stroke={polygon.strokeColor}
        strokeWidth={polygon.strokeWidth}
        vectorEffect="non-scaling-stroke"
      />
    )),
    ...[...lines]
      .sort((first, second) => first.zIndex - second.zIndex)
      .map((line) => (
        <path
          key={line.key}
          data-key={line.key}
          d={tracePath(line.positions)}
          fill="none"
          stroke={line.color}
          strokeWidth={line.width}
          vectorEffect="non-scaling-stroke"
        />
      )),
  ];
}

/** Draws the same shapes as the native map, on a plain ground instead of satellite imagery. */
export function PreviewMapView({ ref, polygons, lines, ...props }: MapViewProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [projection] = useState(() => createLocalProjection(getBoundsCenter(props.initialBounds)));
  const getCameraSize = (): [number, number] => {
    const { clientWidth = 0, clientHeight = 0 } = elementRef.current ?? {};
    return [clientWidth, clientHeight - props.bottomPadding];
  };

  const { camera, setCamera, gestureHandlers } = usePreviewCamera({
    onMove: props.onCameraMoveStart,
    onTap: (point) => props.onPress(projection.toPosition(point)),
    onIdle(idleCamera) {
      const [west, north] = projection.toPosition(toMetricPoint(idleCamera, [0, 0]));
      const [east, south] = projection.toPosition(toMetricPoint(idleCamera, getCameraSize()));
      props.onCameraIdle({ west, south, east, north });
    },
  });

  function fitBounds(bounds: Bounds) {
    const [width, height] = getCameraSize();
    const [left, top] = projection.toMetric([bounds.west, bounds.north]);
    const [right, bottom] = projection.toMetric([bounds.east, bounds.south]);
    const scale = Math.max((right - left) / width, (top - bottom) / height);
    setCamera({
      left: (left + right - width * scale) / 2,
      top: (top + bottom + height * scale) / 2,
      scale,
    });
  }
  useImperativeHandle(ref, () => ({ fitBounds }));
  const fitInitialBounds = useEffectEvent(() => fitBounds(props.initialBounds));
  useLayoutEffect(() => fitInitialBounds(), []);

  const shapes = useMemo(
    () => drawShapes({ polygons, lines }, projection),
    [polygons, lines, projection],
  );

  function getMarkerStyle({ left, top, scale }: PreviewCamera, position: Position, anchorY = 0.5) {
    const [east, north] = projection.toMetric(position);
    return {
      position: 'absolute',
      left: (east - left) / scale,
      top: (top - north) / scale,
      width: 'max-content',
      transform: `translate(-50%, ${-100 * anchorY}%)`,
    } as const;
  }

  return (
    <div
      ref={elementRef}
      role="application"
      aria-label={props.accessibilityLabel}
      style={MAP_STYLE}
      {...gestureHandlers}
    >
      {camera && (
        <>
          <svg style={FILL_PARENT} fillRule="evenodd" strokeLinejoin="round">
            <g
              transform={`scale(${1 / camera.scale} ${-1 / camera.scale}) translate(${-camera.left} ${-camera.top})`}
            >
              {shapes}
            </g>
          </svg>
          {props.markers.map(({ key, position, anchorY, content }) => (
            <div key={key} style={getMarkerStyle(camera, position, anchorY)}>
              {content}
            </div>
          ))}
          {props.userPosition && (
            <div style={{ ...getMarkerStyle(camera, props.userPosition), ...USER_DOT_STYLE }} />
          )}
        </>
      )}
    </div>
  );
}
