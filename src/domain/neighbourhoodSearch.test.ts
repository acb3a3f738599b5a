import { searchNeighbourhoods, sortNeighbourhoods } from './neighbourhoodSearch';

const NEIGHBOURHOODS = [
  { id: 'dursunkoy', names: { tr: 'Dursunköy' } },
  { id: 'cilingir', names: { tr: 'Çilingir', ru: 'Чилингир', fa: 'چیلینگیر' } },
  { id: 'baklali', names: { tr: 'Baklalı' } },
];

test.each([
  ['BAKLALI', 'baklali'],
  ['baklali', 'baklali'],
  ['Baklalı Mah.', 'baklali'],
  [' baklalı  mahallesi ', 'baklali'],
  ['cilingir', 'cilingir'],
  ['ÇİLİNGİR', 'cilingir'],
  ['чилин', 'cilingir'],
  ['چيلينگير', 'cilingir'],
])('%j finds %s', (searchText, expectedId) => {
  expect(searchNeighbourhoods(NEIGHBOURHOODS, searchText).map(({ id }) => id)).toEqual([
    expectedId,
  ]);
});

test('sorts in Turkish alphabetical order', () => {
  expect(sortNeighbourhoods(NEIGHBOURHOODS).map(({ names }) => names.tr)).toEqual([
    'Baklalı',
    'Çilingir',
    'Dursunköy',
  ]);
});
