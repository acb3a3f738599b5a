import { startDevice } from '../testing/device';
import { createTestPlanStorage } from '../testing/planStorage';
import {
  editPackage,
  FIRST_VERSION,
  PARCEL_IDS,
  publishBytes,
  SECOND_VERSION,
} from '../testing/planVersions';
import { createTestServices } from '../testing/services';
import { setUpStandInServer } from '../testing/standInServer';
import { TEST_PACKAGE_PATH, TEST_V2_PACKAGE_PATH } from '../testing/testPlan';
import { createAppStores } from './appStores';
import { runBackgroundUpdate } from './backgroundUpdate';

const server = setUpStandInServer();

const REZONING_ALERT = { oldParcelId: PARCEL_IDS.rezoned, planVersion: SECOND_VERSION };

const getStatus = (device) => device.stores.planUpdate.getState().status;
const publishSecondVersion = () => server.publishPlan(TEST_V2_PACKAGE_PATH);
const listPushes = () => server.send('GET', '/dev/pushes');

function publishThirdVersion() {
  const sql = "UPDATE plan_meta SET version = '2027.03.1'";
  return publishBytes(server, editPackage(TEST_V2_PACKAGE_PATH, sql));
}

async function startFollowingDevice(services = server.createServices()) {
  const device = await startDevice(services);
  await device.followParcel(PARCEL_IDS.rezoned);
  return device;
}

describe('checking', () => {
  test('concurrent checks download a package once', async () => {
    const device = await startDevice(server.createServices());
    const downloadFile = jest.spyOn(device.services.planStorage, 'downloadFile');
    await publishSecondVersion();

    await Promise.all([device.checkForUpdate(), device.checkForUpdate()]);

    expect(device.getPlanVersion()).toBe(SECOND_VERSION);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('an older published plan is ignored', async () => {
    const planStorage = createTestPlanStorage(TEST_V2_PACKAGE_PATH);
    const device = await startDevice({ ...server.createServices(), planStorage });
    await server.publishPlan(TEST_PACKAGE_PATH);

    await device.checkForUpdate();

    expect(device.getPlanVersion()).toBe(SECOND_VERSION);
    expect(getStatus(device)).toEqual({ phase: 'current' });
  });

  test('an automatic check reports no failure while offline', async () => {
    const device = await startDevice();

    expect(await device.stores.planUpdate.getState().checkForUpdate()).toBe(false);
    expect(getStatus(device)).toEqual({ phase: 'idle' });
  });

  test('only a manual check downloads a damaged package again', async () => {
    const device = await startDevice(server.createServices());
    jest.spyOn(device.services.planStorage, 'readFile').mockResolvedValueOnce(new Uint8Array(1));
    await publishSecondVersion();
    await device.checkForUpdate();

    await device.stores.planUpdate.getState().checkForUpdate();
    expect(getStatus(device)).toEqual({ phase: 'failed', failure: 'damaged' });

    await device.checkForUpdate();
    expect(device.getPlanVersion()).toBe(SECOND_VERSION);
  });
});

describe('alerts while signed out', () => {
  test('only the followed parcels that changed raise an alert', async () => {
    const device = await startDevice(server.createServices());
    for (const id of Object.values(PARCEL_IDS)) await device.followParcel(id);
    await publishSecondVersion();

    await device.checkForUpdate();

    const bodies = device.services.notifications.shownNotifications.map(({ body }) => body);
    expect(bodies.sort()).toEqual([
      expect.stringMatching(/^The zoning of Dursunköy 96\/11 changed in plan version 2027.02.1/),
      expect.stringMatching(/^The zoning of Sazlıbosna 118\/23 changed/),
      'Yeniköy 400/1 is not part of plan version 2027.02.1.',
    ]);
  });

  test('a change in a skipped version raises an alert', async () => {
    const device = await startFollowingDevice();
    await publishSecondVersion();
    await publishThirdVersion();

    await device.checkForUpdate();

    expect(device.getAlerts()).toEqual([{ ...REZONING_ALERT, planVersion: '2027.03.1' }]);
  });

  test('an app release with a newer bundled plan raises an alert', async () => {
    const { services } = await startFollowingDevice();
    const planStorage = createTestPlanStorage(TEST_V2_PACKAGE_PATH);
    const device = await startDevice({ ...services, planStorage });

    await device.synchronize();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('a kill between the switch and the alerts loses no alert', async () => {
    const killedDevice = await startFollowingDevice();
    killedDevice.stores.follows.setState({ synchronize: async () => {} });
    await publishSecondVersion();
    await killedDevice.checkForUpdate();
    const device = await startDevice(killedDevice.services);

    await device.synchronize();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('a notification that fails is raised by the next run', async () => {
    const device = await startFollowingDevice();
    device.services.notifications.showNotification.mockRejectedValueOnce(new Error('Failed'));
    await publishSecondVersion();
    await device.checkForUpdate();

    await device.synchronize();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('a fallback to the bundled plan and a second download repeat no alert', async () => {
    const { services, checkForUpdate } = await startFollowingDevice();
    await publishSecondVersion();
    await checkForUpdate();
    const device = await startDevice({ ...services, planStorage: createTestPlanStorage() });
    expect(device.getPlanVersion()).toBe(FIRST_VERSION);

    await device.synchronize();
    await device.checkForUpdate();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('with alerts switched off, the change is recorded without a notification', async () => {
    const device = await startFollowingDevice();
    await device.stores.settings.getState().update({ notificationsOn: false });
    await publishSecondVersion();

    await device.checkForUpdate();

    expect(device.getAlerts()).toEqual([]);
    expect(device.getFollows()[0].change).toMatchObject({ isSeen: false });
  });
});

describe('alerts while signed in', () => {
  let services;

  beforeEach(async () => {
    await server.publishPlan(TEST_PACKAGE_PATH);
    services = createTestServices(await server.createSignedInServices());
  });

  test('a pushed change raises no local alert, even after a skipped version', async () => {
    const device = await startFollowingDevice(services);
    await publishSecondVersion();
    await publishThirdVersion();

    await device.checkForUpdate();

    expect(await listPushes()).toMatchObject([{ data: REZONING_ALERT }]);
    expect(device.getAlerts()).toEqual([]);
  });

  test('a device without a push token alerts locally', async () => {
    services.notifications.getPushToken.mockRejectedValue(new Error('No projectId'));
    const device = await startFollowingDevice(services);
    await publishSecondVersion();

    await device.checkForUpdate();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('an alert waits until the server says that it has not pushed it', async () => {
    await startFollowingDevice(services);
    const planStorage = createTestPlanStorage(TEST_V2_PACKAGE_PATH);
    const device = await startDevice({ ...services, planStorage });
    server.setReachable(false);
    await device.synchronize();
    expect(device.getAlerts()).toEqual([]);

    server.setReachable(true);
    await device.synchronize();
    await publishSecondVersion();

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
    expect(await listPushes()).toEqual([]);
  });

  test('a push uses the language that the user chose last', async () => {
    const device = await startFollowingDevice(services);
    await device.stores.settings.getState().changeLanguage('tr');
    await device.synchronize();

    await publishSecondVersion();

    expect(await listPushes()).toMatchObject([{ title: 'İmar durumu değişti' }]);
  });

  test('switching alerts off stops the pushes', async () => {
    const device = await startFollowingDevice(services);
    await device.stores.settings.getState().update({ notificationsOn: false });
    await device.synchronize();

    await publishSecondVersion();

    expect(await listPushes()).toEqual([]);
  });
});

describe('background task', () => {
  test('a headless run loads the stores, updates the plan and alerts', async () => {
    const device = await startFollowingDevice();
    await publishSecondVersion();

    await runBackgroundUpdate(createAppStores(device.services));

    expect(device.getAlerts()).toEqual([REZONING_ALERT]);
  });

  test('a run beside the open app keeps its state', async () => {
    const device = await startDevice(server.createServices());
    device.stores.queryForm.setState({ neighbourhoodId: 'boyalik' });
    await publishSecondVersion();

    await runBackgroundUpdate(device.stores);

    expect(device.getPlanVersion()).toBe(SECOND_VERSION);
    expect(device.stores.queryForm.getState().neighbourhoodId).toBe('boyalik');
  });
});
