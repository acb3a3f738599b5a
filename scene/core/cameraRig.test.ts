import { Vector3 } from 'three';

import { CameraRig } from './cameraRig';

const NO_MOVE = { orbitX: 0, orbitY: 0, panX: 0, panY: 0, zoom: 0 };

function createPose(headingRadians = 0) {
  return { target: new Vector3(0, 10, 0), distanceM: 200, headingRadians, pitchRadians: 0.4 };
}

function createRig(headingRadians = 0) {
  return Object.assign(new CameraRig(), { pose: createPose(headingRadians) });
}

beforeAll(() => Object.assign(globalThis, { innerWidth: 390, innerHeight: 800 }));

test('a pinch to twice the size halves the distance', () => {
  const rig = createRig();

  rig.move({ ...NO_MOVE, zoom: Math.log(2) });

  expect(rig.pose.distanceM).toBeCloseTo(100);
});

test('the ground follows a pan to the right', () => {
  const rig = createRig(Math.PI / 2);

  rig.move({ ...NO_MOVE, panX: 100 });

  // Facing east, the target moves north, which is negative z.
  expect(rig.pose.target.z).toBeCloseTo(-25);
  expect(rig.pose.target.x).toBeCloseTo(0);
});

test('the camera stays above the ground and within the site', () => {
  const rig = createRig();

  rig.move({ orbitX: 0, orbitY: -1e5, panX: 1e5, panY: 1e5, zoom: 50 });
  rig.updateCamera({ top: 0, bottom: 0 });

  expect(rig.camera.position.y).toBeGreaterThan(10);
  expect(rig.camera.position.length()).toBeLessThan(600);
});

test('a flight to another site ends at its pose, relative to the new origin', () => {
  const rig = createRig();
  rig.flyTo(createPose(1), [8000, -3000]);

  rig.advance(1200);
  rig.moveOriginToDestination();
  rig.advance(1200);

  expect(rig.pose.target.distanceTo(createPose().target)).toBeCloseTo(0);
  expect(rig.headingDegrees).toBe(57);
});

test('facing north during a flight does not cancel it', () => {
  const rig = createRig();
  rig.flyTo(createPose(1), [8000, 0]);

  rig.faceNorth();
  rig.advance(Infinity);

  expect(rig.pose.target.x).toBeCloseTo(8000);
});
