import { act, screen } from '@testing-library/react-native';

import { openResult, pressButton, renderApp } from '../testing/renderApp';

function changePlanMeta(stores, changes) {
  const { plan } = stores.plan.getState();
  const meta = { ...plan.meta, ...changes };
  act(() => stores.plan.setState({ plan: { ...plan, meta } }));
}

test('leads with the allocation of an Article 18 parcel', async () => {
  await renderApp();
  await openResult('Baklalı', '142', '7');

  for (const text of [
    'ARTICLE 18',
    '2,002 m²',
    'after a 45% deduction',
    '1/2 share',
    /^Moved 1\.\d km/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the disclaimer, the sample notice and the plan version', async () => {
  await renderApp();
  await openResult('Dursunköy', '96', '11');

  expect(screen.getByText(/^Independent of any official body/)).toBeOnTheScreen();
  expect(screen.getAllByText('Sample data, not the official plan')).not.toHaveLength(0);
  expect(screen.getByText(/^Plan 2027\.01\.1 · .* · Final$/)).toBeOnTheScreen();
});

test('warns that land with an unknown allocation may have moved', async () => {
  await renderApp();
  await openResult('Boyalık', '207', '9');

  expect(screen.getByText(/The land may have moved/)).toBeOnTheScreen();
});

test('says that a park has no stated building rights', async () => {
  await renderApp();
  await openResult('Taşoluk', '88', '1');

  expect(screen.getByText('The plan states no building rights')).toBeOnTheScreen();
});

test('warns about an annulled plan', async () => {
  const { stores } = await renderApp();
  changePlanMeta(stores, { legalStatus: 'annulled' });
  await openResult('Dursunköy', '96', '11');

  expect(screen.getByText(/^This plan has been annulled/)).toBeOnTheScreen();
});

test.each([true, false])('claims a register check only if it passed (%s)', async (hasPassed) => {
  const { stores } = await renderApp();
  changePlanMeta(stores, { isSample: false, isRegisterChecked: hasPassed });
  await openResult('Dursunköy', '96', '11');

  expect(screen.queryByText('Checked against the cadastral register') !== null).toBe(hasPassed);
});

test('starts a new query with empty numbers in the same neighbourhood', async () => {
  await renderApp();
  await openResult('Dursunköy', '96', '11');

  await pressButton('New query');

  expect(screen.getByRole('button', { name: 'Neighbourhood: Dursunköy' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Block')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Parcel')).toHaveDisplayValue('');
});
