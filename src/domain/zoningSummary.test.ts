import { summarizeOverlaps } from './zoningSummary';

const createOverlap = (id, percent, far) => ({
  percent,
  newParcel: { zoningType: { id }, rights: { far } },
});

test('adds up the shares of one zoning type, largest sum first', () => {
  const shares = summarizeOverlaps([
    createOverlap('park', 40, null),
    createOverlap('residential', 35, 1),
    createOverlap('residential', 25, 1),
  ]);

  expect(shares).toEqual([
    { zoningType: { id: 'residential' }, percent: 60, far: 1 },
    { zoningType: { id: 'park' }, percent: 40, far: null },
  ]);
});

test('states no floor area ratio when the parcels of one zoning type differ', () => {
  const overlaps = [1, 2, 1].map((far) => createOverlap('residential', 30, far));

  expect(summarizeOverlaps(overlaps)[0].far).toBeNull();
});
