import { Box2, type Camera, MathUtils, Vector2, Vector3 } from 'three';

import type { SceneSettings } from '../../src/domain/scene/messages';
import type { SiteLabel } from '../../src/domain/scene/site';
import { liftPoint } from '../core/path';
import type { SiteLayout } from '../layout/siteLayout';

const STEM_HEIGHT_PIXELS = 14;
const MARGIN_PIXELS = 6;
const MAX_VISIBLE_COUNT = 4;
const MAX_DISTANCE_M = 800;
const ANCHOR_HEIGHTS_M = { oldParcel: 1, park: 10, school: 24, health: 30, mosque: 58 };

interface Label {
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

/** Name tags that follow points of the scene. They are HTML, so any script renders correctly. */
export class Labels {
  private readonly labels: Label[];

  constructor(labels: SiteLabel[], { toPoint, mass }: SiteLayout) {
    this.labels = labels.map((label) => {
      const heightM =
        label.kind === 'newParcel' ? (mass?.heightM ?? 0) : ANCHOR_HEIGHTS_M[label.kind];
      const anchor = new Vector3(...liftPoint(toPoint(label.position), heightM));
      return { element: createElement(label), anchor, size: new Vector2() };
    });
  }

  attach(): void {
    document.body.append(...this.labels.map(({ element }) => element));
    for (const { element, size } of this.labels)
      size.set(element.offsetWidth, element.offsetHeight);
  }

  update(camera: Camera, insets: SceneSettings['insets']): void {
    const takenBoxes: Box2[] = [];
    for (const { element, anchor, size } of this.labels) {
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
        takenBoxes.length < MAX_VISIBLE_COUNT &&
        projected.z < 1 &&
        Math.abs(left - centeredLeft) < size.x / 2 - 2 * MARGIN_PIXELS &&
        top > insets.top &&
        box.max.y < innerHeight - insets.bottom &&
        anchor.distanceTo(camera.position) < MAX_DISTANCE_M &&
        !takenBoxes.some((taken) => taken.intersectsBox(box));
      element.style.visibility = isVisible ? 'visible' : 'hidden';
      if (!isVisible) continue;
      takenBoxes.push(box.expandByScalar(MARGIN_PIXELS));
      element.style.transform = `translate(${left}px, ${top}px)`;
      element.style.setProperty('--stem-offset', `${centeredLeft - left}px`);
    }
  }

  remove(): void {
    for (const { element } of this.labels) element.remove();
  }
}
