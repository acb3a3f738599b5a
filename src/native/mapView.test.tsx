import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import GoogleMap, { Marker, Polygon, Polyline } from 'react-native-maps';

import { NativeMapView } from './mapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: jest.requireActual('react-native-maps/src/ProviderConstants').PROVIDER_GOOGLE,
    default: function MockMap({ ref, children }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return children;
    },
    Marker: ({ children }) => children,
    Polygon: jest.fn(() => null),
    Polyline: () => null,
  };
});

const BOUNDS = { west: 28, south: 41, east: 29, north: 41.5 };
const REGION = { longitude: 28.5, latitude: 41.25, longitudeDelta: 1, latitudeDelta: 0.5 };
const OUTER_RING = [
  [28, 41],
  [29, 41],
  [29, 42],
  [28, 41],
];
const HOLE = [
  [28.7, 41.1],
  [28.8, 41.1],
  [28.8, 41.2],
  [28.7, 41.1],
];
const POLYGON = {
  key: '1:newParcels:7:0',
  rings: [OUTER_RING, HOLE],
  fillColor: '#FFFA26BF',
  strokeColor: '#081120',
  strokeWidth: 1,
};

const toCoordinates = (ring) => ring.map(([longitude, latitude]) => ({ latitude, longitude }));
const getProps = (type) => screen.UNSAFE_getByType(type).props;
const fireMapEvent = (name, event) => fireEvent(screen.UNSAFE_getByType(GoogleMap), name, event);

function createMap(props = {}) {
  return (
    <NativeMapView
      initialBounds={BOUNDS}
      bottomPadding={90}
      polygons={[]}
      lines={[]}
      markers={[]}
      userPosition={null}
      {...props}
    />
  );
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('the map is Google satellite, north up, with its attribution above the padding', () => {
  render(createMap());
  expect(getProps(GoogleMap)).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    initialRegion: REGION,
    mapPadding: { bottom: 90 },
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('a polygon gets its coordinates, holes and colours, and leaves taps to the map', () => {
  render(createMap({ polygons: [POLYGON] }));
  expect(getProps(Polygon)).toEqual({
    coordinates: toCoordinates(OUTER_RING),
    holes: [toCoordinates(HOLE)],
    fillColor: '#FFFA26BF',
    strokeColor: '#081120',
    strokeWidth: 1,
    tappable: false,
  });
});

test('a line gets its coordinates, style and drawing order', () => {
  const line = { key: 'line', positions: OUTER_RING, color: '#36aaff', width: 3.5, zIndex: 11 };
  render(createMap({ lines: [line] }));
  expect(getProps(Polyline)).toMatchObject({
    coordinates: toCoordinates(OUTER_RING),
    strokeColor: '#36aaff',
    strokeWidth: 3.5,
    zIndex: 11,
  });
});

test('a polygon with an unchanged key and style is not rendered again', () => {
  render(createMap({ polygons: [POLYGON] }));
  const addedPolygon = { ...POLYGON, key: '1:newParcels:6:0', fillColor: '#249C22BF' };
  screen.rerender(createMap({ polygons: [addedPolygon, { ...POLYGON }] }));
  expect(Polygon.mock.calls.map(([props]) => props.fillColor)).toEqual(['#FFFA26BF', '#249C22BF']);
});

test('a new key gives a polygon its new geometry', () => {
  render(createMap({ polygons: [POLYGON] }));
  screen.rerender(
    createMap({ polygons: [{ ...POLYGON, key: '2:newParcels:7:0', rings: [HOLE] }] }),
  );
  expect(getProps(Polygon).coordinates).toEqual(toCoordinates(HOLE));
});

test('a polygon takes a new fill colour', () => {
  render(createMap({ polygons: [POLYGON] }));
  screen.rerender(createMap({ polygons: [{ ...POLYGON, fillColor: '#FFFA2640' }] }));
  expect(getProps(Polygon).fillColor).toBe('#FFFA2640');
});

test('a marker stops tracking its view once it is drawn', () => {
  jest.useFakeTimers();
  const marker = { key: 'label', position: [28, 41], anchorY: 1, content: <Text>142/7</Text> };
  render(createMap({ markers: [marker] }));
  expect(getProps(Marker)).toMatchObject({ anchor: { x: 0.5, y: 1 }, tracksViewChanges: true });
  act(() => jest.runAllTimers());
  expect(getProps(Marker).tracksViewChanges).toBe(false);
});

test('a settled region is reported as bounds, unless it is empty', () => {
  const onCameraIdle = jest.fn();
  render(createMap({ onCameraIdle }));
  fireMapEvent('regionChangeComplete', { ...REGION, latitudeDelta: 0, longitudeDelta: 0 });
  fireMapEvent('regionChangeComplete', REGION);
  expect(onCameraIdle.mock.calls).toEqual([[BOUNDS]]);
});

test('a tap on the map reports its position', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  fireMapEvent('press', { nativeEvent: { coordinate: { latitude: 41, longitude: 28 } } });
  expect(onPress.mock.calls).toEqual([[[28, 41]]]);
});

test('a tap on a marker is reported once', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  const nativeEvent = { action: 'marker-press', coordinate: { latitude: 41, longitude: 28 } };
  fireMapEvent('press', { nativeEvent });
  fireMapEvent('markerPress', { nativeEvent });
  expect(onPress.mock.calls).toEqual([[[28, 41]]]);
});

test('fitBounds animates the camera to the region', () => {
  const ref = createRef();
  render(createMap({ ref }));
  ref.current.fitBounds(BOUNDS, 900);
  expect(mockAnimateToRegion).toHaveBeenCalledWith(REGION, 900);
});

test("the user's location is off until there is a position, since it would prompt on iOS", () => {
  render(createMap());
  expect(getProps(GoogleMap).showsUserLocation).toBe(false);
  screen.rerender(createMap({ userPosition: [28, 41] }));
  expect(getProps(GoogleMap).showsUserLocation).toBe(true);
});
