import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { isNight } from '../domain/scene/sun';
import { storedWallet } from '../stores/walletStore';
import { openResult, pressButton, renderApp } from '../testing/renderApp';
import { createTestSceneView } from '../testing/sceneView';
import { openTestPlan } from '../testing/testPlan';
import { seedWallet, WALLETS } from '../testing/wallet';

async function enterScene(neighbourhood: string, block: string, parcel: string) {
  await openResult(neighbourhood, block, parcel);
  await pressButton('3D');
  await screen.findByLabelText(`3D view of parcel ${neighbourhood} ${block}/${parcel}`);
}

async function openScene(neighbourhood = 'Baklalı', block = '142', parcel = '7') {
  const scene = createTestSceneView();
  await renderApp({ services: { SceneView: scene.SceneView } });
  await enterScene(neighbourhood, block, parcel);
  return scene;
}

function sendFailure(failure: string) {
  fireEvent(screen.getByTestId('scene-view', { includeHiddenElements: true }), 'sceneEvent', {
    type: 'failed',
    failure,
  });
}

function countSites(scene) {
  return scene.commands.filter((command) => command.type === 'showSite').length;
}

afterEach(() => focusManager.setFocused(undefined));

test('acceptance 06: a VIP opens 3D on ten parcels and is charged nothing', async () => {
  const plan = await openTestPlan();
  const parcels = await plan.database.getAll(
    "SELECT block, parcel FROM old_parcels WHERE neighbourhood_id = 'baklali' LIMIT 10",
  );
  await plan.database.close();
  await seedWallet({ ...WALLETS.vip, credits: 5 });
  await renderApp();

  for (const { block, parcel } of parcels) {
    await enterScene('Baklalı', String(block), String(parcel));
    await pressButton('Back');
    await pressButton('Back');
  }

  const wallet = await storedWallet.read();
  expect(wallet).toMatchObject({ freeLeft: 3, credits: 5, queue: [] });
  expect(wallet.usageByPeriodEnd).toEqual({});
  expect(wallet.records.map((record) => record.charged)).toEqual(Array(10).fill(false));
});

test('acceptance 07: dragging the time slider to 20:00 brings night to the scene', async () => {
  const scene = await openScene();
  expect(isNight(scene.getSettings().sun)).toBe(false);

  fireEvent(screen.getByLabelText('Time of day'), 'valueChange', 20 * 60);

  expect(screen.getByText('20:00')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Night' })).toBeChecked();
  expect(isNight(scene.getSettings().sun)).toBe(true);
});

test('the night toggle moves the clock to night and back', async () => {
  const scene = await openScene();

  fireEvent.press(screen.getByRole('switch', { name: 'Night' }));
  expect(screen.getByText('22:00')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('switch', { name: 'Night' }));

  expect(isNight(scene.getSettings().sun)).toBe(false);
});

test('the shortest day lowers the sun', async () => {
  const scene = await openScene();
  const equinoxAltitude = scene.getSettings().sun.altitudeDegrees;

  await pressButton('Season: 21 Mar');
  fireEvent.press(screen.getByRole('radio', { name: 'Shortest day' }));

  expect(scene.getSettings().sun.altitudeDegrees).toBeLessThan(equinoxAltitude - 10);
});

test('the road layer can be turned off', async () => {
  const scene = await openScene();

  await pressButton('Layers');
  fireEvent(screen.getByLabelText('Roads and traffic'), 'valueChange', false);

  expect(scene.getSettings()).toMatchObject({ isRoadLayerOn: false, isZoningLayerOn: true });
});

test('opens on the allocated parcel and labels its mass as an illustration', async () => {
  await openScene();

  expect(screen.getByText('Allocated · 1/2 share')).toBeOnTheScreen();
  expect(screen.getByText('Illustration: 4 storeys, 12 m')).toBeOnTheScreen();
  expect(screen.getByText('Sample data, not the official plan')).toBeOnTheScreen();
});

test('switches to the next new parcel', async () => {
  const scene = await openScene('Boyalık', '207', '4');
  const firstRowId = scene.getSite().subject.parcelRowId;

  await pressButton('Next new parcel');

  await waitFor(() => expect(scene.getSite().subject.parcelRowId).not.toBe(firstRowId));
});

test.each([
  ['Taşoluk', '88', '1', 'No building: the plan keeps this land open'],
  ['Çilingir', '55', '1', 'No building: no new parcel lies on this ground'],
])('%s %s/%s shows no mass and says why', async (neighbourhood, block, parcel, reason) => {
  const scene = await openScene(neighbourhood, block, parcel);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(scene.getSite().subject.mass).toBeNull();
});

test('a bridge button sends the site around that bridge', async () => {
  const scene = await openScene();

  fireEvent.press(screen.getByRole('radio', { name: 'Sazlıbosna Bridge' }));

  await waitFor(() => expect(scene.getSite().focus).toEqual({ kind: 'bridge', rowId: 1 }));
});

test('pressing the current viewpoint flies back to it', async () => {
  const scene = await openScene();

  fireEvent.press(screen.getByRole('radio', { name: 'Parcel' }));

  expect(countSites(scene)).toBe(2);
});

test('rendering pauses in the background', async () => {
  const scene = await openScene();

  act(() => focusManager.setFocused(false));

  expect(scene.getSettings().isActive).toBe(false);
});

test('a retry after a lost context restores the view and charges nothing', async () => {
  const scene = await openScene();
  fireEvent.press(screen.getByRole('switch', { name: 'Night' }));
  const walletBefore = await storedWallet.read();

  sendFailure('contextLost');
  expect(screen.getByText('The 3D view was interrupted')).toBeOnTheScreen();
  await pressButton('Retry');

  await waitFor(() => expect(countSites(scene)).toBe(2));
  expect(screen.getByText('22:00')).toBeOnTheScreen();
  expect(await storedWallet.read()).toEqual(walletBefore);
});

test('offers the map on a phone without WebGL', async () => {
  await openScene();

  sendFailure('noWebGl');

  expect(screen.getByText('3D cannot start on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open the map' })).toBeOnTheScreen();
});
