import {
  BufferGeometry,
  Color,
  type ColorRepresentation,
  Float32BufferAttribute,
  Matrix4,
  ShapeUtils,
  Vector2,
  Vector3,
} from 'three';

import { getPairs, liftPoint, type Path, type Point, type Point3 } from './path';

/** How a surface looks. The mesh's material gives `pattern` and `parameter` their meaning. */
export interface Finish {
  color: ColorRepresentation;
  pattern?: number;
  parameter?: number;
  /** Size of one repeat of the pattern on a wall: a bay and a storey. */
  cellSizeM?: Point;
}

const QUAD_CORNERS: Point[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const colorCache = new Map<ColorRepresentation, Color>();
const vertex = new Vector3();
const direction = new Vector3();

function parseColor(value: ColorRepresentation): Color {
  if (value instanceof Color) return value;
  const color = colorCache.get(value) ?? new Color(value);
  colorCache.set(value, color);
  return color;
}

/** Returns the closed outline of an axis-aligned rectangle. */
export function createRectangleRing([x, z]: Point, sizeX: number, sizeZ: number): Point[] {
  const corners = QUAD_CORNERS.map<Point>(([u, v]) => [x + (u * sizeX) / 2, z + (v * sizeZ) / 2]);
  return [...corners, ...corners.slice(0, 1)];
}

/** Collects many shapes into one geometry, so that they cost one draw call. */
export class MeshBuilder {
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly colors: number[] = [];
  private readonly surfaces: number[] = [];
  private readonly indices: number[] = [];

  /** `transform` applies to each shape as it is added. */
  constructor(private readonly transform = new Matrix4()) {}

  get isEmpty(): boolean {
    return this.indices.length === 0;
  }

  /** Adds a flat convex polygon. Materials are double-sided, so its winding does not matter. */
  addPolygon(corners: Point3[], finish: Finish, coordinates?: Point[]): void {
    const [first, second, third] = corners.map((corner) => new Vector3(...corner));
    if (!first || !second || !third) return;
    const normal = second.sub(first).cross(third.sub(first)).toArray();
    const firstIndex = this.positions.length / 3;
    corners.forEach((corner, index) => {
      this.addVertex(corner, normal, finish, coordinates?.[index]);
      if (index >= 2) this.indices.push(firstIndex, firstIndex + index - 1, firstIndex + index);
    });
  }

  /** Adds a horizontal polygon of any shape: a closed outer ring, then its holes. */
  addArea(rings: Point[][], heightM: number, finish: Finish): void {
    const openRings = rings.map((ring) => ring.slice(0, -1));
    const [outline = [], ...holes] = openRings.map((ring) =>
      ring.map((point) => new Vector2(...point)),
    );
    const firstIndex = this.positions.length / 3;
    for (const point of openRings.flat()) {
      // The triangulator's faces point down in the x-z plane.
      this.addVertex(liftPoint(point, heightM), [0, -1, 0], finish, point);
    }
    for (const index of ShapeUtils.triangulateShape(outline, holes).flat()) {
      this.indices.push(firstIndex + index);
    }
  }

  /** Adds a strip between two offsets from `path`. Its coordinates are distance and offset. */
  addRibbon(path: Path, [leftM, rightM]: Point, finish: Finish, heightM = 0): void {
    const firstIndex = this.positions.length / 3;
    path.distances.forEach((distanceM, index) => {
      for (const offsetM of [leftM, rightM]) {
        const position = liftPoint(path.getPoint(distanceM, offsetM), heightM);
        this.addVertex(position, [0, 1, 0], finish, [distanceM, offsetM]);
      }
      const left = firstIndex + 2 * index;
      if (index > 0) this.indices.push(left - 2, left - 1, left, left, left - 1, left + 1);
    });
  }

  /** Adds walls along `outline`, each with a whole number of bays. */
  addWalls(outline: Point[], bottomM: number, topM: number, finish: Finish): void {
    const [bayWidthM, storeyHeightM] = finish.cellSizeM ?? [3, 3];
    const storeyCount = (topM - bottomM) / storeyHeightM;
    let firstBay = 0;
    for (const [start, end] of getPairs(outline)) {
      const lastBay =
        firstBay + Math.round(Math.hypot(end[0] - start[0], end[1] - start[1]) / bayWidthM);
      const bottomCorners = [liftPoint(start, bottomM), liftPoint(end, bottomM)];
      this.addPolygon([...bottomCorners, liftPoint(end, topM), liftPoint(start, topM)], finish, [
        [firstBay, 0],
        [lastBay, 0],
        [lastBay, storeyCount],
        [firstBay, storeyCount],
      ]);
      firstBay = lastBay;
    }
  }

  /** Adds a box without a bottom. `base` is the centre of its footprint. */
  addBox(base: Point3, size: Point3, finish: Finish, topFinish?: Finish): void {
    const ring = createRectangleRing([base[0], base[2]], size[0], size[2]);
    const topM = base[1] + size[1];
    this.addWalls(ring, base[1], topM, finish);
    const corners = ring.slice(0, 4);
    const top = corners.map((point) => liftPoint(point, topM));
    this.addPolygon(top, topFinish ?? finish, corners);
  }

  /** Joins two outlines that have the same number of points. */
  addLoft(firstOutline: Point3[], secondOutline: Point3[], finish: Finish): void {
    const secondEdges = getPairs(secondOutline);
    getPairs(firstOutline).forEach(([start, end], index) => {
      const [secondStart = start, secondEnd = end] = secondEdges[index] ?? [];
      this.addPolygon([start, end, secondEnd, secondStart], finish);
    });
  }

  /** Adds a square beam that tapers from `startSizeM` to `endSizeM`. */
  addBeam(start: Point3, end: Point3, finish: Finish, startSizeM: number, endSizeM = startSizeM) {
    const axis = new Vector3(...end).sub(new Vector3(...start)).normalize();
    const reference = Math.abs(axis.z) > 0.9 ? new Vector3(1, 0, 0) : new Vector3(0, 0, 1);
    const side = axis.clone().cross(reference).normalize();
    const up = axis.clone().cross(side);
    const createSection = (center: Point3, sizeM: number) =>
      createRectangleRing([0, 0], sizeM, sizeM).map(([u, v]) =>
        new Vector3(...center).addScaledVector(side, u).addScaledVector(up, v).toArray(),
      );
    const endSection = createSection(end, endSizeM);
    this.addLoft(createSection(start, startSizeM), endSection, finish);
    this.addPolygon(endSection.slice(0, 4), finish);
  }

  /** Adds an indexed three.js primitive, with its smooth normals. */
  addPrimitive(geometry: BufferGeometry, position: Point3, finish: Finish): void {
    const positions = geometry.translate(...position).getAttribute('position');
    const normals = geometry.getAttribute('normal');
    const firstIndex = this.positions.length / 3;
    for (let index = 0; index < positions.count; index += 1) {
      const normal = direction.fromBufferAttribute(normals, index).toArray();
      this.addVertex(vertex.fromBufferAttribute(positions, index).toArray(), normal, finish);
    }
    for (const index of geometry.index?.array ?? []) this.indices.push(firstIndex + index);
  }

  /** Adds a quad whose corners the vertex shader spreads around `center`. */
  addSprite(center: Point3, finish: Finish): void {
    const first = this.positions.length / 3;
    for (const corner of QUAD_CORNERS) this.addVertex(center, [0, 1, 0], finish, corner);
    this.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }

  /** Adds quads that the vertex shader widens. Their normals hold the line's direction. */
  addLine(points: Point3[], finish: Finish): void {
    for (const [start, end] of getPairs(points)) {
      const first = this.positions.length / 3;
      const axis: Point3 = [end[0] - start[0], end[1] - start[1], end[2] - start[2]];
      for (const corner of QUAD_CORNERS) {
        this.addVertex(corner[0] < 0 ? start : end, axis, finish, corner);
      }
      this.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
    }
  }

  createGeometry(): BufferGeometry {
    return new BufferGeometry()
      .setAttribute('position', new Float32BufferAttribute(this.positions, 3))
      .setAttribute('normal', new Float32BufferAttribute(this.normals, 3))
      .setAttribute('color', new Float32BufferAttribute(this.colors, 3))
      .setAttribute('surface', new Float32BufferAttribute(this.surfaces, 4))
      .setIndex(this.indices);
  }

  private addVertex(position: Point3, normal: Point3, finish: Finish, coordinates?: Point): void {
    const { x, y, z } = vertex.fromArray(position).applyMatrix4(this.transform);
    direction.fromArray(normal).transformDirection(this.transform);
    const { r, g, b } = parseColor(finish.color);
    const [u, v] = coordinates ?? [0, 0];
    this.positions.push(x, y, z);
    this.normals.push(direction.x, direction.y, direction.z);
    this.colors.push(r, g, b);
    this.surfaces.push(u, v, finish.pattern ?? 0, finish.parameter ?? 0);
  }
}
