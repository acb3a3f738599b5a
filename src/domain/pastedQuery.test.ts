import { MAX_PASTED_CHARACTER_COUNT, parsePastedQuery } from './pastedQuery';

const NEIGHBOURHOODS = [
  { id: 'baklali', names: { tr: 'Baklalı', ru: 'Баклалы' }, hasBlocklessParcels: false },
  { id: 'boyalik', names: { tr: 'Boyalık' }, hasBlocklessParcels: false },
  { id: 'yassioren', names: { tr: 'Yassıören' }, hasBlocklessParcels: true },
];

const parseText = (text) => parsePastedQuery(text, NEIGHBOURHOODS);

test.each([
  'Arnavutköy Baklalı mah. 142 ada 7 parsel satılık 3.640 m2',
  'BAKLALI 142 ADA, 7 NOLU PARSEL',
  'baklali 142ada7parsel',
  'Baklalı ada 142 parsel 7',
  'Mahalle: Baklalı\nAda No: 142\nParsel No: 7\nFiyat: 8.400.000 TL',
  'Baklalı 3640 Ada: 142 Parsel: 7',
  'Baklalı ada/parsel: 142/7',
  'Baklalı 142/7, ilan tarihi 12/01/2027',
  'Baklalı’da 142 ada 7 parsel, 1/2 hisse, 7/24 arayın',
  'Baklalı 142/7, 1/1000 imar planında, 1/2 hisse, 7/24 arayın',
  'Baklalı block 142 parcel 7',
  'Баклалы ١٤٢/٧',
  'Baklalı 142 ada 7 parsel. Tekrar: 142 ada 7 parsel.',
])('reads Baklalı 142/7 from %j', (text) => {
  expect(parseText(text)).toEqual({
    neighbourhoodId: 'baklali',
    blockText: '142',
    parcelText: '7',
    isBlockless: false,
  });
});

test.each([
  'Baklalı 142 ada 7 parsel ve 143 ada 2 parsel',
  'Baklalı 142 ada 7-8 parsel',
  'Baklalı 142 ada 7 ve 8 parseller',
  'Baklalı 142/7 142/8',
])('does not choose among the parcels of %j', (text) => {
  expect(parseText(text)).toBe('severalParcels');
});

test.each(['', 'Baklalı satılık arsa 3.640 m2', '12/01/2027'])('finds no parcel in %j', (text) => {
  expect(parseText(text)).toBe('noParcel');
});

test.each(['142 ada 7 parsel', 'Boyalık yolunda, Baklalı 142 ada 7 parsel'])(
  'leaves the neighbourhood open for %j',
  (text) => {
    expect(parseText(text)).toMatchObject({ neighbourhoodId: null, blockText: '142' });
  },
);

test.each(['Yassıören 0 ada 15 parsel', 'Yassıören köyü 15 parsel'])(
  'reads a parcel without a block from %j',
  (text) => {
    expect(parseText(text)).toMatchObject({ isBlockless: true, parcelText: '15' });
  },
);

test('refuses text past the limit', () => {
  expect(parseText('1'.repeat(MAX_PASTED_CHARACTER_COUNT + 1))).toBe('tooLong');
});
