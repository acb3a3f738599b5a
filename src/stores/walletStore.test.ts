import AsyncStorage from '@react-native-async-storage/async-storage';

import { failNextStorageWrite, loadWalletStore } from '../testing/wallet';
import { createWalletStore } from './walletStore';

const REQUEST = {
  oldParcelId: 'baklali-142-7',
  destination: 'Result',
  asksFirst: false,
  zoning: null,
};

test('two simultaneous requests for one parcel charge once', async () => {
  const store = await loadWalletStore();
  const { unlockParcel } = store.getState();
  expect(await Promise.all([unlockParcel(REQUEST), unlockParcel(REQUEST)])).toEqual([true, true]);
  expect(store.getState().wallet.freeLeft).toBe(2);
});

test('simultaneous requests cannot spend the last unit twice', async () => {
  const { unlockParcel } = (await loadWalletStore()).getState();
  const requests = [1, 2, 3, 4].map((parcel) => ({ ...REQUEST, oldParcelId: `a-1-${parcel}` }));
  expect(await Promise.all(requests.map(unlockParcel))).toEqual([true, true, true, false]);
});

test('the charge, its record and its queue entry are stored in one write', async () => {
  const store = await loadWalletStore();
  AsyncStorage.setItem.mockClear();
  await store.getState().unlockParcel(REQUEST);
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect((await loadWalletStore()).getState().wallet).toMatchObject({
    freeLeft: 2,
    records: [{ oldParcelId: 'baklali-142-7', charged: true, source: 'free' }],
    queue: [{ kind: 'charge', source: 'free' }],
  });
});

test('a failed write charges nothing, and the retry charges once', async () => {
  const store = await loadWalletStore();
  failNextStorageWrite();
  await expect(store.getState().unlockParcel(REQUEST)).rejects.toThrow();
  expect(store.getState().wallet).toMatchObject({ freeLeft: 3, records: [], queue: [] });
  await store.getState().unlockParcel(REQUEST);
  expect(store.getState().wallet.freeLeft).toBe(2);
});

test('a wallet in an unknown format is rejected, not replaced', async () => {
  const storedText = JSON.stringify({ version: 2, state: { credits: 40 } });
  await AsyncStorage.setItem('pafta.wallet', storedText);
  await expect(createWalletStore().getState().load()).rejects.toThrow();
  expect(await AsyncStorage.getItem('pafta.wallet')).toBe(storedText);
});
