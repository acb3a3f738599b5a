import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createTestPlanStorage } from '../testing/planStorage';
import { editPackage } from '../testing/planVersions';
import { pressButton, renderApp } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';
import { TEST_PACKAGE_PATH } from '../testing/testPlan';

const server = setUpStandInServer();

function renderWithStorage(planStorage) {
  return renderApp({ services: { ...server.createServices(), planStorage } });
}

test.each([
  ['No plan on this phone yet', null],
  ['The plan data could not be opened', readFileSync(TEST_PACKAGE_PATH).subarray(0, 100_000)],
  [
    'The plan data does not fit this app version',
    editPackage(TEST_PACKAGE_PATH, 'PRAGMA user_version = 99'),
  ],
])('shows "%s" instead of Home', async (title, bundledPackage) => {
  await renderWithStorage(createTestPlanStorage(bundledPackage));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Download opens Home on the published plan', async () => {
  await server.publishPlan(TEST_PACKAGE_PATH);
  await renderWithStorage(createTestPlanStorage(null));

  await pressButton('Download the plan');

  expect(await screen.findByRole('button', { name: 'Query' })).toBeOnTheScreen();
});

test('Download says so if no plan is published', async () => {
  await renderWithStorage(createTestPlanStorage(null));

  await pressButton('Download the plan');

  expect(await screen.findByText(/^No plan has been published yet/)).toBeOnTheScreen();
});

test('Retry opens Home once the bundled package can be copied', async () => {
  const planStorage = createTestPlanStorage();
  jest.spyOn(planStorage, 'installBundledPackage').mockRejectedValueOnce(new Error('Disk full'));
  await renderWithStorage(planStorage);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Query' })).toBeOnTheScreen();
});
