import { createLocalProjection, getBoundsCenter, type Position } from '../geometry';
import { isInBounds, type Viewport } from './viewport';

export type MapLabelKind =
  | 'oldParcel'
  | 'allocatedParcel'
  | 'zoningType'
  | 'bridge'
  | 'planArea'
  | 'neighbourhood'
  | 'parcelNumber';

export interface MapLabel {
  kind: MapLabelKind;
  text: string;
  position: Position;
  /** Where the label stands relative to `position`. */
  placement: 'above' | 'center' | 'below';
}

/** Each label is a native view that is rendered to a bitmap. */
export const MAX_LABEL_COUNT = 80;

/** The fraction of a label's height that lies above its position. */
export const LABEL_ANCHORS = { above: 1, center: 0.5, below: 0 } as const;

/** The gap, in points, between a position and a label above or below it. */
export const LABEL_CLEARANCE = 7;

// Text cannot be measured before it is rendered, so these are estimates, in points.
const COMPACT_METRICS = { characterWidth: 6.5, padding: 8, height: 18 };
const PROMINENT_METRICS = { characterWidth: 7, padding: 20, height: 28 };

export function isCompactLabel({ kind }: MapLabel): boolean {
  return kind === 'parcelNumber' || kind === 'neighbourhood' || kind === 'bridge';
}

/** Returns the labels in view that overlap no earlier one. */
export function selectLabels(labels: MapLabel[], { bounds, metresPerPoint }: Viewport): MapLabel[] {
  const { toMetric } = createLocalProjection(getBoundsCenter(bounds));
  const boxes: { label: MapLabel; x: number; y: number; width: number; height: number }[] = [];
  for (const label of labels.filter(({ position }) => isInBounds(position, bounds))) {
    const { characterWidth, padding, height } = isCompactLabel(label)
      ? COMPACT_METRICS
      : PROMINENT_METRICS;
    const [eastM, northM] = toMetric(label.position);
    const x = eastM / metresPerPoint;
    const offsetY = (LABEL_ANCHORS[label.placement] - 0.5) * (height + 2 * LABEL_CLEARANCE);
    const y = northM / metresPerPoint + offsetY;
    const width = label.text.length * characterWidth + padding;
    const hasCollision = boxes.some(
      (box) =>
        2 * Math.abs(box.x - x) < box.width + width &&
        2 * Math.abs(box.y - y) < box.height + height,
    );
    if (!hasCollision) boxes.push({ label, x, y, width, height });
    if (boxes.length === MAX_LABEL_COUNT) break;
  }
  return boxes.map((box) => box.label);
}
