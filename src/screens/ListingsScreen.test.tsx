import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectOption } from '../testing/onlineFlows';
import { pressButton, renderApp, selectTab } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';

const server = setUpStandInServer();

const LISTINGS = [
  { oldParcelId: 'baklali-142-7', priceTry: 8_400_000, areaM2: 1200 },
  { neighbourhoodId: 'boyalik', zoningTypeId: 'commercial', priceTry: 9_000_000, areaM2: 600 },
];

const listPrices = () => screen.queryAllByText(/^₺[0-9,]+$/).map((text) => text.props.children);
const waitForPrices = (expected) => waitFor(() => expect(listPrices()).toEqual(expected));
const pullToRefresh = () => act(async () => fireEvent(screen.getByTestId('listings'), 'refresh'));

async function openListings(listings = LISTINGS) {
  const addedListings = await server.addListings(listings);
  await renderApp({ services: server.createServices() });
  await selectTab('Listings');
  await screen.findAllByText(/per m²/);
  return addedListings;
}

test('shows the price, place, area, zoning and unit price of a listing', async () => {
  await openListings();

  expect(screen.getByRole('button', { name: /₺8,400,000/ })).toHaveTextContent(
    /Baklalı · 1,200 m².*Residential.*₺7,000 per m²/,
  );
});

test('labels only the drawing of a listing without a parcel as approximate', async () => {
  await openListings();

  await screen.findByText('Approximate');

  expect(screen.getByRole('button', { name: /Approximate/ })).toHaveTextContent(/Boyalık/);
});

test('shows a listing whose neighbourhood and zoning are not in the plan', async () => {
  await openListings([{ neighbourhoodId: 'tayakadin_2', zoningTypeId: 'marina_2' }]);

  expect(screen.getByText('marina_2')).toBeOnTheScreen();
});

test.each([
  [/^Neighbourhood:/, 'Boyalık', ['₺9,000,000']],
  [/^Zoning:/, 'Residential development area', ['₺8,400,000']],
  [/^Sort:/, 'Lowest price', ['₺8,400,000', '₺9,000,000']],
])('applies %s %s', async (chipName, option, expectedPrices) => {
  await openListings();

  await pressButton(chipName);
  await selectOption(option);

  await waitForPrices(expectedPrices);
});

test('offers to clear filters that match nothing', async () => {
  await openListings();
  await pressButton(/^Neighbourhood:/);
  await selectOption('Sazlıbosna');

  await pressButton('Clear filters');

  await waitForPrices(['₺9,000,000', '₺8,400,000']);
});

test('appends the next page', async () => {
  await openListings(Array.from({ length: 21 }, () => ({})));
  expect(screen.getByTestId('listings').props.data).toHaveLength(20);

  await pressButton('Show more');

  await screen.findByText('Not finding the right land?');
  expect(screen.getByTestId('listings').props.data).toHaveLength(21);
});

test('lets a slow next page finish while listings change', async () => {
  await openListings(Array.from({ length: 21 }, () => ({})));
  await server.setFaults({ delayMs: 1000, pathPrefix: '/listings' });

  await pressButton('Show more');
  await server.addListings([{}]);

  expect(await screen.findByText('Not finding the right land?')).toBeOnTheScreen();
});

test('shows skeletons while the server is slow', async () => {
  await server.setFaults({ delayMs: 5000, pathPrefix: '/listings' });
  await renderApp({ services: server.createServices() });

  await selectTab('Listings');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('needs a connection, and loads on Retry', async () => {
  server.setReachable(false);
  await renderApp({ services: server.createServices() });
  await selectTab('Listings');
  await screen.findByText('Needs connection');

  server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('No listings yet.')).toBeOnTheScreen();
});

test('keeps "Needs connection" on the screen during a retry', async () => {
  await server.setFaults({ status: 503 });
  await renderApp({ services: server.createServices() });
  await selectTab('Listings');
  await screen.findByText('Needs connection');
  await server.setFaults({ delayMs: 1000, pathPrefix: '/listings' });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
});

test('keeps the loaded listings when a refresh fails', async () => {
  await openListings();
  await server.setFaults({ status: 503 });

  await pullToRefresh();

  await screen.findByText('Needs connection');
  expect(listPrices()).toHaveLength(2);
});

test('removes a listing live when it is sold', async () => {
  const [listing] = await openListings();

  await server.setListingStatus(listing.id, 'sold');

  await waitForPrices(['₺9,000,000']);
});

test.each([
  ['sold', 'SOLD'],
  ['withdrawn', 'This listing has been withdrawn'],
])('says that the open listing is %s', async (status, expectedText) => {
  const [listing] = await openListings();
  await pressButton(/₺8,400,000/);

  await server.setListingStatus(listing.id, status);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('pre-fills the form from a listing, offline too', async () => {
  await openListings();
  server.setReachable(false);

  await pressButton(/₺8,400,000/);
  await pressButton('Request similar');

  expect(screen.getByLabelText('Minimum budget (₺)')).toHaveDisplayValue('6,700,000');
  expect(screen.getByLabelText('Maximum size (m²)')).toHaveDisplayValue('1,400');
});
