import { createLoopingVehicle, Fleet, type Route, type Vehicle } from '../core/fleet';
import { createRectangleRing } from '../core/meshBuilder';
import { getDistanceFromCenter, liftPoint, type Point, spreadEvenly } from '../core/path';
import { Random } from '../core/random';
import { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import type { BridgeLayout } from '../layout/waterwayLayout';
import { SolidPattern } from '../materials/solid';
import { getDeckLaneOffsets, STATION_LENGTH_M } from './bridges/deck';
import { getLanes } from './streets';

const PAINT = { color: 'white', pattern: SolidPattern.painted };
const GLASS = { color: '#1c2733' };
const CHASSIS = { color: '#17191c' };
const CAR_COLORS = [
  '#f2f2f0',
  '#f2f2f0',
  '#b9bec4',
  '#2a2e35',
  '#b3261e',
  '#1f4f9c',
  '#f5c518',
  '#6d747c',
];
const BUS_COLORS = ['#f2c014', '#19a7b8', '#f0f0ee'];
const BUS_RATIO = 0.09;
const TRAFFIC_RADIUS_M = 620;
const BRIDGE_TRAFFIC_RADIUS_M = 1800;
const SPACING_M = { arterial: 55, collector: 75, local: 150 };
const SPEED_MPS = { arterial: 13, collector: 10, local: 7 };
const CARRIAGE_LENGTH_M = 20;
const CARRIAGE_COUNT = 5;
const TRAIN_ROUND_TRIP_SECONDS = 110;

function addLights({ builders }: Scenery, lengthM: number): void {
  for (const z of [-0.65, 0.65]) {
    builders.glows.addSprite([lengthM / 2, 0.8, z], { color: '#fff1d0', parameter: 1.3 });
    builders.glows.addSprite([-lengthM / 2, 0.9, z], { color: '#ff1a0d', parameter: 1 });
  }
}

function createCarModel(): Scenery {
  const model = new Scenery();
  const { solids } = model.builders;
  const createSection = (center: Point, lengthM: number, widthM: number, heightM: number) =>
    createRectangleRing(center, lengthM, widthM).map((point) => liftPoint(point, heightM));
  const roof = createSection([-0.4, 0], 1.7, 1.45, 1.5);
  solids.addWalls(createRectangleRing([0, 0], 3.7, 1.9), 0, 0.35, CHASSIS);
  solids.addBox([0, 0.3, 0], [4.4, 0.62, 1.85], PAINT);
  solids.addLoft(createSection([-0.3, 0], 3, 1.75, 0.92), roof, GLASS);
  solids.addPolygon(roof.slice(0, 4), PAINT);
  addLights(model, 4.4);
  return model;
}

/** A bus or a railway carriage: a long body with a band of windows. */
function createCoachModel(lengthM: number, heightM: number): Scenery {
  const model = new Scenery();
  const { solids } = model.builders;
  const ring = createRectangleRing([0, 0], lengthM, 2.6);
  solids.addWalls(createRectangleRing([0, 0], lengthM - 1.5, 2.5), 0, 0.4, CHASSIS);
  solids.addWalls(ring, 0.4, 0.45 * heightM, PAINT);
  const windows = { color: '#e9ecef', pattern: SolidPattern.cabinWindows };
  solids.addWalls(ring, 0.45 * heightM, heightM - 0.4, {
    ...windows,
    cellSizeM: [2, 0.55 * heightM - 0.4],
  });
  solids.addBox([0, heightM - 0.4, 0], [lengthM, 0.4, 2.6], PAINT, { color: '#eef0f2' });
  return model;
}

function createRoadFleets(vehicles: Vehicle[]): Fleet[] {
  const random = new Random(vehicles.length);
  const cars: Vehicle[] = [];
  const buses: Vehicle[] = [];
  for (const vehicle of vehicles) {
    const isBus = vehicle.route.offsetM > 4 && random.getBoolean(BUS_RATIO);
    (isBus ? buses : cars).push({
      ...vehicle,
      color: random.pickItem(isBus ? BUS_COLORS : CAR_COLORS),
    });
  }
  const busModel = createCoachModel(11.5, 3.1);
  addLights(busModel, 11.5);
  return [new Fleet(createCarModel(), cars, 4), new Fleet(busModel, buses, 8)];
}

/** Vehicles in one lane share a speed, so they never overtake one another. */
function fillLane(route: Route, spacingM: number, speedMps: number, random: Random): Vehicle[] {
  const laneSpeedMps = speedMps * random.getNumber(0.85, 1.15);
  return spreadEvenly(0, route.path.lengthM, spacingM).map((distanceM) =>
    createLoopingVehicle(route, distanceM + random.getNumber(0, 0.65 * spacingM), laneSpeedMps),
  );
}

export function createStreetTraffic({ streets }: SiteLayout): Fleet[] {
  const random = new Random(2);
  const vehicles = streets.flatMap((street) => {
    const { laneCount, laneWidthM } = getLanes(street);
    const parts = street.path.filter(
      20,
      (point) => getDistanceFromCenter(point) < TRAFFIC_RADIUS_M,
    );
    return parts
      .flatMap((part) => [part, part.reverse()])
      .flatMap((path) =>
        Array.from({ length: laneCount }, (_, lane) => {
          const offsetM = street.medianOffsetM + (lane + 0.5) * laneWidthM;
          const { roadClass } = street;
          return fillLane(
            { path, offsetM, fadeLengthM: 5 },
            SPACING_M[roadClass],
            SPEED_MPS[roadClass],
            random,
          );
        }).flat(),
      );
  });
  return createRoadFleets(vehicles);
}

function createDeckRoute(bridge: BridgeLayout, offsetM: number, path = bridge.path): Route {
  // The deck is symmetric, so one profile serves both directions.
  const getHeight = (distanceM: number) => bridge.getDeckHeight(distanceM - bridge.halfLengthM);
  return { path, offsetM, fadeLengthM: 5, getHeight };
}

/** The train shuttles between the stations at the two ends of the deck. */
function createTrain(bridge: BridgeLayout): Vehicle[] {
  const route = createDeckRoute(bridge, 2);
  const travelM = bridge.halfLengthM - STATION_LENGTH_M / 2;
  return Array.from({ length: CARRIAGE_COUNT }, (_, index) => ({
    route,
    color: '#d3222a',
    getDistance: (time) =>
      bridge.halfLengthM +
      travelM * Math.sin((2 * Math.PI * time) / TRAIN_ROUND_TRIP_SECONDS - 0.15) +
      (index - (CARRIAGE_COUNT - 1) / 2) * CARRIAGE_LENGTH_M,
  }));
}

export function createBridgeTraffic(layout: SiteLayout): Fleet[] {
  const random = new Random(3);
  const bridges = layout.bridges.filter(
    ({ center }) => getDistanceFromCenter(center) < BRIDGE_TRAFFIC_RADIUS_M,
  );
  const vehicles = bridges.flatMap((bridge) =>
    [bridge.path, bridge.path.reverse()].flatMap((path) =>
      getDeckLaneOffsets(bridge).flatMap((offsetM) =>
        fillLane(createDeckRoute(bridge, offsetM, path), 48, 17, random),
      ),
    ),
  );
  const carriages = bridges.filter((bridge) => bridge.hasRailway).flatMap(createTrain);
  const carriageModel = createCoachModel(CARRIAGE_LENGTH_M - 0.7, 4.2);
  return [...createRoadFleets(vehicles), new Fleet(carriageModel, carriages, 10)];
}
