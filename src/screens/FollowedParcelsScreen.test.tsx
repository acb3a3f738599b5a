import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startDevice } from '../testing/device';
import { createTestNotifications } from '../testing/notifications';
import { PARCEL_IDS, SECOND_VERSION } from '../testing/planVersions';
import { openResult, pressButton, renderApp, selectTab } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';
import { TEST_PACKAGE_PATH, TEST_V2_PACKAGE_PATH } from '../testing/testPlan';
import { failNextStorageWrite, readWallet, seedWallet, WALLETS } from '../testing/wallet';

const server = setUpStandInServer();

const RATIO_CHANGE = 'Floor area ratio: was 1.00, now 1.50';
const ALERT = { oldParcelId: PARCEL_IDS.rezoned, planVersion: SECOND_VERSION };

const publishUpdate = () => server.publishPlan(TEST_V2_PACKAGE_PATH);

/** Stores follows, and returns the device on which a later `renderApp` finds them. */
async function seedFollows(oldParcelIds, services = server.createServices()) {
  const device = await startDevice(services);
  for (const oldParcelId of oldParcelIds) await device.followParcel(oldParcelId);
  return device;
}

async function seedChangedFollow(oldParcelId) {
  await seedWallet(WALLETS.empty);
  const device = await seedFollows([oldParcelId]);
  await publishUpdate();
  await device.checkForUpdate();
  return device.services;
}

async function openList() {
  await selectTab('Account');
  await pressButton(/^Followed parcels/);
}

test('acceptance 10: a package that changes a followed parcel raises an alert, which opens Result', async () => {
  const { services } = await renderApp({ services: server.createServices() });
  const { shownNotifications, tapAlert } = services.notifications;
  await openResult('Dursunköy', '96', '11');
  await pressButton('Follow');
  await pressButton('Back');

  await act(publishUpdate);
  await selectTab('Account');
  await screen.findByText(/^Plan 2027\.02\.1/);
  await waitFor(() => expect(shownNotifications).toMatchObject([{ title: 'Zoning changed' }]));
  await act(async () => tapAlert(shownNotifications[0].data));

  expect(await screen.findAllByLabelText(RATIO_CHANGE)).not.toHaveLength(0);
  expect((await readWallet()).freeLeft).toBe(2);
});

describe('a tapped alert', () => {
  test('fetches the plan after a cold start, and opens Result without a unit', async () => {
    await seedWallet(WALLETS.empty);
    await server.publishPlan(TEST_PACKAGE_PATH);
    const device = await seedFollows([PARCEL_IDS.rezoned], await server.createSignedInServices());
    await publishUpdate();
    const [push] = await server.send('GET', '/dev/pushes');
    const notifications = createTestNotifications({ launchAlert: push.data });
    notifications.setPermission('granted');

    await renderApp({ services: { ...device.services, notifications } });

    expect(await screen.findAllByLabelText(RATIO_CHANGE)).not.toHaveLength(0);
    expect(notifications.shownNotifications).toEqual([]);
  });

  test('keeps its free opening while the plan cannot be fetched', async () => {
    const { services } = await renderApp();

    await act(async () => services.notifications.tapAlert(ALERT));

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect((await readWallet()).usedAlertKeys).toEqual([]);
  });

  test('asks first once its free opening has ended', async () => {
    const services = await seedChangedFollow(PARCEL_IDS.rezoned);
    await seedWallet({ usedAlertKeys: [`${PARCEL_IDS.rezoned}@${SECOND_VERSION}`] });
    await renderApp({ services });

    await act(async () => services.notifications.tapAlert(ALERT));

    expect(await screen.findByRole('button', { name: /Use 1 query/ })).toBeOnTheScreen();
  });

  test('explains that its parcel has left the plan', async () => {
    const services = await seedChangedFollow(PARCEL_IDS.removed);
    await renderApp({ services });

    await act(async () =>
      services.notifications.tapAlert({ ...ALERT, oldParcelId: PARCEL_IDS.removed }),
    );

    expect(await screen.findByText(/not in the current plan version/)).toBeOnTheScreen();
  });
});

describe('Result', () => {
  test('switches to the new plan while it is open', async () => {
    const { services } = await seedFollows([PARCEL_IDS.rezoned]);
    await renderApp({ services });
    await openResult('Dursunköy', '96', '11');

    await act(publishUpdate);

    expect(await screen.findAllByLabelText(RATIO_CHANGE)).not.toHaveLength(0);
    expect(screen.getByText(/^Plan 2027\.02\.1/)).toBeOnTheScreen();
  });

  test('saves a follow when permission is denied, and says that alerts are off', async () => {
    const notifications = createTestNotifications({ answer: 'blocked' });
    await renderApp({ services: { notifications } });
    await openResult('Baklalı', '142', '7');

    await pressButton('Follow');

    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
    expect(screen.getByText('Following, but alerts are off.')).toBeOnTheScreen();
    await pressButton('Turn on');
    expect(notifications.openSettings).toHaveBeenCalled();
  });

  test('reports a follow that could not be saved', async () => {
    await renderApp();
    await openResult('Baklalı', '142', '7');
    failNextStorageWrite();

    await pressButton('Follow');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('marks a changed parcel without showing its zoning', async () => {
    await renderApp({ services: await seedChangedFollow(PARCEL_IDS.rezoned) });

    await openList();

    expect(screen.getByText('Changed in plan 2027.02.1')).toBeOnTheScreen();
    expect(screen.queryByText(/1\.50|Residential/, { includeHiddenElements: true })).toBeNull();
  });

  test('opens an unseen change free, and then no longer marks it as new', async () => {
    await renderApp({ services: await seedChangedFollow(PARCEL_IDS.rezoned) });
    await openList();

    await pressButton(/See what changed, free/);
    await screen.findAllByLabelText(RATIO_CHANGE);
    await pressButton('Back');

    expect(screen.getByText('Changed in plan 2027.02.1')).toBeOnTheScreen();
    expect(screen.queryByText('See what changed, free')).toBeNull();
  });

  test('asks before spending a unit on an unchanged parcel', async () => {
    await renderApp({ services: (await seedFollows([PARCEL_IDS.unchanged])).services });
    await openList();

    await pressButton(/Following since/);

    expect(await screen.findByRole('button', { name: /Use 1 query/ })).toBeOnTheScreen();
  });

  test('undoes an unfollow', async () => {
    await renderApp({ services: (await seedFollows([PARCEL_IDS.unchanged])).services });
    await openList();

    await pressButton('Stop following Baklalı 142/7');
    expect(screen.getByText('No followed parcels yet')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.getByText('142/7')).toBeOnTheScreen();
  });

  test('says that alerts are off after the toggle, and turns them on again', async () => {
    await renderApp({ services: (await seedFollows([PARCEL_IDS.unchanged])).services });
    await selectTab('Account');
    await act(async () =>
      fireEvent(screen.getByLabelText('Zoning change alerts'), 'valueChange', false),
    );
    await pressButton(/^Followed parcels/);
    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();

    await pressButton('Turn on');

    expect(screen.queryByText('Alerts are off')).toBeNull();
  });
});

test('Check for updates reports a missing connection, and Retry confirms the plan', async () => {
  server.setReachable(false);
  await renderApp({ services: server.createServices() });
  await selectTab('Account');
  await pressButton(/^Check for updates/);
  await screen.findByText('Needs connection');

  server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('You have the latest plan.')).toBeOnTheScreen();
});
