import { buildParcelStack, removeLockedScreens } from './parcelStack';

const oldParcelId = 'baklali-142-7';

/** A name that ends in "*" stands for a screen of another parcel. */
function createRoute(name) {
  const params = { oldParcelId: name.endsWith('*') ? 'boyalik-207-4' : oldParcelId };
  return { name: name.replace('*', ''), params };
}

test.each([
  ['Tabs', 'Result', 'Tabs Result'],
  ['Tabs', 'Scene', 'Tabs Result Scene'],
  ['Tabs Preview Purchase', 'Scene', 'Tabs Result Scene'],
  ['Tabs PickFromMap Preview', 'Result', 'Tabs PickFromMap Result'],
  ['Tabs RequestForm', 'Scene', 'Tabs RequestForm Result Scene'],
  ['Tabs Result Map Preview', 'Scene', 'Tabs Result Map Scene'],
  ['Tabs Result Scene', 'Scene', 'Tabs Result Scene'],
  ['Tabs Result Report', 'Result', 'Tabs Result'],
  ['Tabs Result* Map* Scene*', 'Scene', 'Tabs Result Scene'],
])('from %s, opening %s gives %s', (current, destination, expected) => {
  const routes = current.split(' ').map(createRoute);
  const stack = buildParcelStack(routes, { oldParcelId, destination }, true);
  expect(stack.slice(1)).toEqual(expected.split(' ').slice(1).map(createRoute));
});

test('Home is the tab beneath a parcel', () => {
  const [tabs] = buildParcelStack([{ name: 'Tabs' }], { oldParcelId, destination: 'Result' }, true);
  expect(tabs.params).toEqual({ screen: 'Home' });
});

test('a locked Result is not put beneath 3D', () => {
  const stack = buildParcelStack([{ name: 'Tabs' }], { oldParcelId, destination: 'Scene' }, false);
  expect(stack.map((route) => route.name)).toEqual(['Tabs', 'Scene']);
});

test.each([
  ['Tabs Result', 'Tabs Preview'],
  ['Tabs Result Map', 'Tabs Preview'],
  ['Tabs Result Map Scene', 'Tabs Scene'],
  ['Tabs Scene Map', 'Tabs Scene Preview'],
  ['Tabs Result ReportAuthor', 'Tabs ReportAuthor'],
])('with only the 3D window open, %s becomes %s', (current, expected) => {
  const routes = current.split(' ').map(createRoute);
  const stack = removeLockedScreens(routes, ({ destination }) => destination === 'Scene');
  expect(stack.map((route) => route.name)).toEqual(expected.split(' '));
});

test.each(['Compare', 'Report'])('%s closes when one of its parcels is locked', (name) => {
  const params = { oldParcelIds: ['boyalik-207-4', oldParcelId] };
  const routes = [{ name: 'UnlockedParcels' }, { name, params }];
  const stack = removeLockedScreens(routes, (target) => target.oldParcelId === oldParcelId);
  expect(stack).toEqual([{ name: 'UnlockedParcels' }]);
});
