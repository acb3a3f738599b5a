import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { findParcelResult } from '../services/planRepository';
import { chooseNeighbourhood, pressButton, renderApp, submitQuery } from '../testing/renderApp';
import { openTestPlan } from '../testing/testPlan';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const getFreeQueryCount = (stores) => stores.wallet.getState().wallet.freeLeft;

test('shows an error at each empty field', async () => {
  await renderApp({ settings: { lastNeighbourhoodId: null } });

  await pressButton('Query');

  expect(screen.getByText('Choose a neighbourhood.')).toBeOnTheScreen();
  expect(screen.getAllByText('Enter the number.')).toHaveLength(2);
});

test('filters the neighbourhoods without regard to Turkish letters', async () => {
  await renderApp();
  await pressButton(/^Neighbourhood:/);

  fireEvent.changeText(screen.getByLabelText('Search neighbourhoods'), 'CILINGIR');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Çilingir');
});

test('remembers the neighbourhood after a restart', async () => {
  await renderApp();
  await chooseNeighbourhood('Boyalık');
  await screen.findByRole('button', { name: 'Neighbourhood: Boyalık' });
  screen.unmount();

  await renderApp({ settings: null });

  expect(screen.getByRole('button', { name: 'Neighbourhood: Boyalık' })).toBeOnTheScreen();
});

test('splits a pasted block/parcel over both fields', async () => {
  await renderApp();

  fireEvent.changeText(screen.getByLabelText('Block'), '142/7');

  expect(screen.getByLabelText('Block')).toHaveDisplayValue('142');
  expect(screen.getByLabelText('Parcel')).toHaveDisplayValue('7');
});

test('fills the form from a copied advert without charging', async () => {
  getStringAsync.mockResolvedValue('Arnavutköy Boyalık mah. 207 ada 4 parsel satılık 3.640 m2');
  const { stores } = await renderApp();

  await pressButton('Paste');

  expect(await screen.findByRole('button', { name: 'Neighbourhood: Boyalık' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Block')).toHaveDisplayValue('207');
  expect(getFreeQueryCount(stores)).toBe(3);
});

test('offers "No block" for block 0 where such parcels exist', async () => {
  await renderApp();

  await submitQuery('Yassıören', '0', '15');

  expect(screen.getByText('For block 0, choose “No block” below.')).toBeOnTheScreen();
});

test('hides "No block" in other neighbourhoods', async () => {
  await renderApp();

  expect(screen.queryByRole('switch', { name: 'No block' })).toBeNull();
});

test('opens a parcel without a block', async () => {
  await renderApp({ settings: { lastNeighbourhoodId: 'yassioren' } });
  fireEvent(screen.getByRole('switch', { name: 'No block' }), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Parcel'), '15');

  await pressButton('Query');

  expect(await screen.findByLabelText('Parcel 15')).toBeOnTheScreen();
});

test("charges for a new parcel's number only once an old parcel is chosen", async () => {
  const { allocation } = await findParcelResult(await openTestPlan(), 'baklali-142-7');
  const { neighbourhood, block, parcel } = allocation.parcels[0].newParcel.number;
  const { stores } = await renderApp();

  await submitQuery(neighbourhood.names.tr, String(block), String(parcel));
  await screen.findByText(`${block}/${parcel} is a new parcel number`);
  expect(getFreeQueryCount(stores)).toBe(3);

  await pressButton(/Baklalı 142\/7/);
  await screen.findByText('2,002 m²');
  expect(getFreeQueryCount(stores)).toBe(2);
});

test('asks which parcel is meant when a number is both old and new', async () => {
  const { database, findNeighbourhood } = await openTestPlan();
  const [shared] = await database.getAll(
    'SELECT neighbourhood_id, block, parcel FROM old_parcels JOIN new_parcels USING (neighbourhood_id, block, parcel)',
  );
  await renderApp();

  const { names } = findNeighbourhood(shared.neighbourhood_id);
  await submitQuery(names.tr, String(shared.block), String(shared.parcel));

  const title = `Which ${shared.block}/${shared.parcel} do you mean?`;
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
