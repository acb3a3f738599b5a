import { isAvailableAsync, requestReview } from 'expo-store-review';

import { nativeStoreReview } from './storeReview';

jest.mock('expo-store-review', () => ({
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
  storeUrl: () => 'https://store.example/pafta',
}));

beforeEach(() => requestReview.mockClear());

test('returns the store page of the build', () => {
  expect(nativeStoreReview.getStoreUrl()).toBe('https://store.example/pafta');
});

test.each([
  [true, 1],
  [false, 0],
])('when availability is %s, requests %d reviews', async (isAvailable, expectedCount) => {
  isAvailableAsync.mockResolvedValue(isAvailable);

  await nativeStoreReview.requestReview();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
