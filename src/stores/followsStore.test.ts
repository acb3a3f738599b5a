import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_FOLLOW_COUNT } from '../domain/follows/followList';
import { startDevice } from '../testing/device';
import { PARCEL_IDS } from '../testing/planVersions';
import { setUpStandInServer } from '../testing/standInServer';
import { failNextStorageWrite } from '../testing/wallet';

const server = setUpStandInServer();

const { rezoned: FIRST_ID, unchanged: SECOND_ID } = PARCEL_IDS;

let session, device;

beforeEach(async () => {
  session = await server.createSession();
  device = await startDevice(server.createServices(session));
});

async function listRemoteIds({ token } = session) {
  const { items } = await server.send('GET', '/follows', undefined, token);
  return items.map((item) => item.oldParcelId).sort();
}

async function signIn(email) {
  const nextSession = await server.createSession(email);
  await device.stores.auth.getState().signIn(nextSession);
  await device.synchronize();
  return nextSession;
}

async function signOut() {
  await device.stores.auth.getState().signOut();
  await device.synchronize();
}

async function runOffline(action) {
  server.setReachable(false);
  await action();
  server.setReachable(true);
}

describe('editing', () => {
  test('a failed write follows nothing', async () => {
    failNextStorageWrite();

    await expect(device.followParcel(FIRST_ID)).rejects.toThrow('The disk is full');
    expect(device.getFollowedIds()).toEqual([]);
  });

  test('a double tap follows once', async () => {
    await Promise.all([device.followParcel(FIRST_ID), device.followParcel(FIRST_ID)]);

    expect(device.getFollowedIds()).toEqual([FIRST_ID]);
  });

  test('a follow past the limit is refused', async () => {
    await device.followParcel(FIRST_ID);
    const { follows } = device.stores;
    const fullList = Array(MAX_FOLLOW_COUNT).fill(device.getFollows()[0]);
    follows.setState({ list: { ...follows.getState().list, follows: fullList } });

    expect(await follows.getState().followParcel(SECOND_ID)).toBe(false);
    await device.synchronize();
  });
});

describe('sync', () => {
  test('offline edits survive a restart and reach the account', async () => {
    await device.followParcel(FIRST_ID);
    await runOffline(async () => {
      await device.unfollowParcel(FIRST_ID);
      await device.followParcel(SECOND_ID);
    });

    await (await startDevice(device.services)).synchronize();

    expect(await listRemoteIds()).toEqual([SECOND_ID]);
  });

  test('an offline unfollow and follow keep the parcel', async () => {
    await device.followParcel(FIRST_ID);
    await runOffline(async () => {
      await device.unfollowParcel(FIRST_ID);
      await device.followParcel(FIRST_ID);
    });

    await device.synchronize();

    expect(await listRemoteIds()).toEqual([FIRST_ID]);
  });

  test('an unfollow during a sync is not undone by its reply', async () => {
    await device.followParcel(FIRST_ID);
    const { auth, follows } = device.stores;
    const { callApi } = auth.getState();
    auth.setState({
      async callApi(request) {
        auth.setState({ callApi });
        const reply = await callApi(request);
        await follows.getState().unfollowParcel(FIRST_ID);
        return reply;
      },
    });

    await device.synchronize();
    await device.synchronize();

    expect(device.getFollowedIds()).toEqual([]);
    expect(await listRemoteIds()).toEqual([]);
  });

  test('a new device restores the follows', async () => {
    await device.followParcel(FIRST_ID);
    await AsyncStorage.clear();
    device = await startDevice(server.createServices());

    await signIn();

    expect(device.getFollowedIds()).toEqual([FIRST_ID]);
  });

  test('an unfollow on another device removes the parcel here', async () => {
    await device.followParcel(FIRST_ID);
    await server.send('DELETE', `/follows?oldParcelId=${FIRST_ID}`, undefined, session.token);

    await device.synchronize();

    expect(device.getFollowedIds()).toEqual([]);
  });
});

describe('accounts', () => {
  test('follows made while signed out join the account at sign-in', async () => {
    await device.followParcel(FIRST_ID);
    await signOut();
    await device.followParcel(SECOND_ID);

    expect(await listRemoteIds(await signIn())).toEqual([SECOND_ID, FIRST_ID]);
  });

  test('sign-out removes the follows from the device', async () => {
    await device.followParcel(FIRST_ID);

    await signOut();

    expect(device.getFollowedIds()).toEqual([]);
    expect(await AsyncStorage.getItem('pafta.follows')).not.toContain(FIRST_ID);
  });

  test('a kill during sign-out shows no follows after the restart', async () => {
    await device.followParcel(FIRST_ID);
    const storedText = await AsyncStorage.getItem('pafta.follows');
    await signOut();
    await AsyncStorage.setItem('pafta.follows', storedText);

    expect((await startDevice(device.services)).getFollowedIds()).toEqual([]);
  });

  test('an unsynced follow waits for its own account', async () => {
    await runOffline(async () => {
      await device.followParcel(FIRST_ID);
      await signOut();
    });

    expect(await listRemoteIds(await signIn('other@example.com'))).toEqual([]);
    await signOut();
    expect(await listRemoteIds(await signIn())).toEqual([FIRST_ID]);
  });

  test('an expired session keeps its follows, and another account does not get them', async () => {
    await device.followParcel(FIRST_ID);
    await server.send('POST', '/auth/sign-out', undefined, session.token);
    await device.synchronize();
    expect(device.getFollowedIds()).toEqual([FIRST_ID]);

    const otherSession = await signIn('other@example.com');

    expect(device.getFollowedIds()).toEqual([]);
    expect(await listRemoteIds(otherSession)).toEqual([]);
  });

  test('deleting the account leaves none of its follows on the device', async () => {
    await runOffline(() => device.followParcel(FIRST_ID));

    await device.stores.auth.getState().deleteAccount();
    await device.synchronize();

    expect(await AsyncStorage.getItem('pafta.follows')).not.toContain(FIRST_ID);
  });
});
