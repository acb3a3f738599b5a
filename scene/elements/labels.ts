import { Box2, type Camera, MathUtils, Vector2, Vector3 } from 'three';

import type { SceneSettings } from '../../src/domain/scene/messages';
import type { SiteLabel } from '../../src/domain/scene/site';
import { getDistanceFromCenter, liftPoint, type Point3 } from '../core/path';
import type { SiteLayout } from '../layout/siteLayout';

const STEM_HEIGHT_PIXELS = 14;
const MARGIN_PIXELS = 6;
const MAX_DISTANCE_M = 800;
const ANCHOR_HEIGHTS_M = { oldParcel: 1, park: 10, school: 24, health: 30, mosque: 58 };

interface Label {
  kind: SiteLabel['kind'];
  element: HTMLElement;
  anchor: Vector3;
  size: Vector2;
}

function createElement({ kind, title, detail }: SiteLabel): HTMLElement {
  const element = Object.assign(document.createElement('div'), { className: `label ${kind}` });
  element.dir = 'auto';
  element.append(
    Object.assign(document.createElement('b'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: detail, dir: 'auto' }),
  );
  return element;
}

function getAnchor({ kind, position }: SiteLabel, { toPoint, mass, oldRings }: SiteLayout): Point3 {
  const point = toPoint(position);
  if (kind === 'newParcel') return liftPoint(point, mass?.heightM ?? 0);
  if (kind !== 'oldParcel' || !mass) return liftPoint(point, ANCHOR_HEIGHTS_M[kind]);
  // On the old outline's outermost corner, the label leaves the mass uncovered.
  const corner = oldRings
    .flat()
    .reduce((best, next) =>
      getDistanceFromCenter(next) > getDistanceFromCenter(best) ? next : best,
    );
  return liftPoint(corner, ANCHOR_HEIGHTS_M.oldParcel);
}

/** Name tags that follow points of the scene. They are HTML, so any script renders correctly. */
export class Labels {
  private readonly labels: Label[];

  constructor(labels: SiteLabel[], layout: SiteLayout) {
    this.labels = labels.map((label) => ({
      kind: label.kind,
      element: createElement(label),
      anchor: new Vector3(...getAnchor(label, layout)),
      size: new Vector2(),
    }));
  }

  attach(): void {
    document.body.append(...this.labels.map(({ element }) => element));
    for (const { element, size } of this.labels)
      size.set(element.offsetWidth, element.offsetHeight);
  }

  /** Shows the first label of each kind that is in view and overlaps no earlier one. */
  update(camera: Camera, insets: SceneSettings['insets']): void {
    const takenBoxes = new Map<Label['kind'], Box2>();
    for (const { kind, element, anchor, size } of this.labels) {
      const projected = anchor.clone().project(camera);
      const centeredLeft = ((projected.x + 1) * innerWidth - size.x) / 2;
      const left = MathUtils.clamp(
        centeredLeft,
        MARGIN_PIXELS,
        innerWidth - size.x - MARGIN_PIXELS,
      );
      const top = ((1 - projected.y) * innerHeight) / 2 - size.y - STEM_HEIGHT_PIXELS;
      const box = new Box2(new Vector2(left, top), new Vector2(left, top).add(size));
      const isVisible =
        !takenBoxes.has(kind) &&
        projected.z < 1 &&
        Math.abs(left - centeredLeft) < size.x / 2 - 2 * MARGIN_PIXELS &&
        top > insets.top &&
        box.max.y < innerHeight - insets.bottom &&
        anchor.distanceTo(camera.position) < MAX_DISTANCE_M &&
        ![...takenBoxes.values()].some((taken) => taken.intersectsBox(box));
      element.style.visibility = isVisible ? 'visible' : 'hidden';
      if (!isVisible) continue;
      takenBoxes.set(kind, box.expandByScalar(MARGIN_PIXELS));
      element.style.transform = `translate(${left}px, ${top}px)`;
      element.style.setProperty('--stem-offset', `${centeredLeft - left}px`);
    }
  }

  remove(): void {
    for (const { element } of this.labels) element.remove();
  }
}
