import { MathUtils, Vector3 } from 'three';

import type { SiteFocus } from '../../src/domain/scene/site';
import type { CameraPose } from '../core/cameraRig';
import { getDistanceFromCenter, getFractions, liftPoint, type Point } from '../core/path';
import type { SiteLayout } from './siteLayout';
import { type BridgeLayout, findNearestDistance } from './waterwayLayout';

const PARCEL_PITCH_RADIANS = 0.37;
const LANDMARK_RADIUS_M = 1300;
/** North-west, so that the midday sun lights the faces in view. */
const DEFAULT_HEADING_RADIANS = -0.5;

function getHeadingTo([x, z]: Point): number {
  return Math.atan2(x, -z);
}

/** Returns the heading along, or against, `angleRadians` that is nearer to `preferredRadians`. */
function getHeadingAlong(angleRadians: number, preferredRadians: number): number {
  const heading = angleRadians + Math.PI / 2;
  return Math.cos(heading - preferredRadians) >= 0 ? heading : heading + Math.PI;
}

/** Returns the heading towards a nearby bridge, else towards the canal if it is near. */
function findLandmarkHeading({ bridges, canal }: SiteLayout): number {
  const landmarks = bridges.map((bridge) => bridge.center);
  if (canal?.fairway) landmarks.push(canal.fairway.getPoint(findNearestDistance(canal.fairway)));
  const landmark = landmarks.find((point) => getDistanceFromCenter(point) < LANDMARK_RADIUS_M);
  return landmark ? getHeadingTo(landmark) : DEFAULT_HEADING_RADIANS;
}

/** Sums by how many metres the buildings near the line of sight to the centre rise above it. */
function measureOcclusion({ buildings }: SiteLayout, headingRadians: number): number {
  const [backX, backZ] = [-Math.sin(headingRadians), Math.cos(headingRadians)];
  return buildings.reduce((sum, { center: [x, z], heightM }) => {
    const distanceM = x * backX + z * backZ;
    const isInLine = distanceM > 0 && Math.abs(x * backZ - z * backX) < 18;
    return isInLine ? sum + Math.max(0, heightM - distanceM * Math.tan(PARCEL_PITCH_RADIANS)) : sum;
  }, 0);
}

function getParcelPose(layout: SiteLayout, sizeM: number): CameraPose {
  const heightM = layout.mass?.heightM ?? 0;
  const preferredRadians = findLandmarkHeading(layout);
  const getCost = (turn: number) =>
    measureOcclusion(layout, preferredRadians + turn) + 14 * Math.abs(turn);
  const turn = getFractions(16)
    .map((fraction) => (2 * fraction - 1) * Math.PI)
    .reduce((best, next) => (getCost(next) < getCost(best) ? next : best));
  return {
    target: new Vector3(0, heightM + 6, 0),
    distanceM: MathUtils.clamp(Math.max(1.9 * sizeM, 3 * heightM) + 50, 130, 700),
    headingRadians: preferredRadians + turn,
    pitchRadians: PARCEL_PITCH_RADIANS,
  };
}

function getFacilityPose({ facilities }: SiteLayout): CameraPose {
  const [plot] = facilities
    .map((facility) => facility.plot)
    .sort(
      (first, second) => getDistanceFromCenter(first.center) - getDistanceFromCenter(second.center),
    );
  return {
    target: new Vector3(...liftPoint(plot?.center ?? [0, 0], 8)),
    distanceM: MathUtils.clamp(2 * (plot?.lengthM ?? 0), 140, 210),
    // Looks at the front, which is on the plot's positive z side.
    headingRadians: (plot?.angleRadians ?? 0) - 0.6,
    pitchRadians: 0.42,
  };
}

function getCanalPose(layout: SiteLayout): CameraPose {
  const fairway = layout.canal?.fairway;
  const angleRadians = fairway?.getAngle(findNearestDistance(fairway)) ?? 0;

  return {
    target: new Vector3(0, 10, 0),
    distanceM: 330,
    // Southwards, where the sun and the moon glitter on the water.
    headingRadians: getHeadingAlong(angleRadians, Math.PI) + 0.5,
    pitchRadians: 0.2,
  };
}

function getBridgePose(bridge: BridgeLayout): CameraPose {
  const [start, end] = bridge.span;
  const headingRadians = getHeadingAlong(bridge.angleRadians, -Math.PI / 2);
  // Perspective enlarges the nearer tower, so the target moves towards it.
  const shiftM = -0.1 * (end - start) * Math.sin(headingRadians - bridge.angleRadians);
  const center = bridge.path.getPoint(bridge.halfLengthM + (start + end) / 2 + shiftM);
  const distanceRatio = MathUtils.clamp((0.72 * innerHeight) / innerWidth, 1.15, 1.6);
  return {
    target: new Vector3(...liftPoint(center, 50)),
    distanceM: MathUtils.clamp(distanceRatio * (end - start), 300, 1000),
    // An oblique view fits the whole span on a narrow screen.
    headingRadians: headingRadians + 0.6,
    pitchRadians: 0.13,
  };
}

export function getOpeningPose(layout: SiteLayout, focus: SiteFocus): CameraPose {
  if (focus.kind === 'parcel') return getParcelPose(layout, focus.sizeM);
  if (focus.kind === 'facility') return getFacilityPose(layout);
  const bridge = layout.bridges.find(
    ({ rowId }) => focus.kind === 'bridge' && rowId === focus.rowId,
  );
  return bridge ? getBridgePose(bridge) : getCanalPose(layout);
}
