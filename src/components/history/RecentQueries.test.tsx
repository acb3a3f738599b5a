import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { openResult, pressButton, renderApp } from '../../testing/renderApp';
import { createRecord, readWallet, seedWallet } from '../../testing/wallet';

const RESULT_HEADING = 'PLANNED ON THE OLD GROUND';

async function renderHistory(ageHours, overrides = {}) {
  const at = Date.now() - ageHours * millisecondsInHour;
  await seedWallet({ records: [createRecord('baklali-142-7', { at, ...overrides })] });
  await renderApp();
}

test('a query replaces the empty state with the zoning that the user saw', async () => {
  await renderApp();
  expect(screen.getByText(/^Parcels you look up appear here/)).toBeOnTheScreen();
  await openResult('Baklalı', '142', '7');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /142\/7/ })).toHaveTextContent(/tourism/);
});

test('zoning from another plan version is not shown', async () => {
  await renderHistory(1, { zoning: { zoningTypeId: 'residential', planVersion: '1999.1' } });

  expect(screen.getByRole('button', { name: /142\/7/ })).not.toHaveTextContent(/Residential/);
});

test('Home lists the last five queries, and the sheet all of them', async () => {
  const records = [1, 2, 3, 4, 5, 6].map((parcel) => createRecord(`baklali-9-${parcel}`));
  await seedWallet({ records });
  await renderApp();
  expect(screen.getAllByText(/^9\/\d$/)).toHaveLength(5);
  await pressButton('All');

  expect(screen.getByText('9/6')).toBeOnTheScreen();
});

test('an entry inside its window shows the remaining time and reopens free', async () => {
  await renderHistory(2.5);
  await pressButton(/FREE FOR 21 H/);

  expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
  expect((await readWallet()).freeLeft).toBe(3);
});

test('an entry older than 24 hours asks before it spends a unit', async () => {
  await renderHistory(25);
  await pressButton(/142\/7/);
  await screen.findByText('We found this parcel');
  expect((await readWallet()).freeLeft).toBe(3);
  await pressButton('Use 1 query');

  expect(await screen.findByText(RESULT_HEADING)).toBeOnTheScreen();
  expect((await readWallet()).freeLeft).toBe(2);
});

test('an entry that has left the plan is reported and not offered for a unit', async () => {
  await seedWallet({ records: [createRecord('baklali-999-99', { at: 0 })] });
  await renderApp();
  await pressButton(/999\/99/);

  expect(await screen.findByText('Parcel not found in plan data')).toBeOnTheScreen();
  expect(screen.queryByText('We found this parcel')).toBeNull();
});

test('a deleted entry leaves the history and stays free', async () => {
  await renderHistory(1);
  await pressButton('All');
  await pressButton('Delete Baklalı 142/7');
  await pressButton('Close');
  expect(screen.queryByText('142/7')).toBeNull();
  await openResult('Baklalı', '142', '7');

  expect((await readWallet()).freeLeft).toBe(3);
});

test('a review is requested once, on returning to Home after the third query', async () => {
  await seedWallet({ queryCount: 2 });
  const { requestReview } = (await renderApp()).services.storeReview;
  await openResult('Baklalı', '142', '7');
  expect(requestReview).not.toHaveBeenCalled();
  await pressButton('Back');
  await openResult('Boyalık', '207', '4');
  await pressButton('Back');

  expect(requestReview).toHaveBeenCalledTimes(1);
});
