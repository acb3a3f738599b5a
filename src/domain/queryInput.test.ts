import * as fc from 'fast-check';

import { parseQuery, splitBlockAndParcel } from './queryInput';

const INPUT = { neighbourhoodId: 'baklali', blockText: '142', parcelText: '7', isBlockless: false };

test.each(['142', '0142', ' 142 ', '١٤٢', '۱۴۲', '\u200f142'])('reads block %j as 142', (text) => {
  expect(parseQuery({ ...INPUT, blockText: text })).toEqual({
    number: { neighbourhoodId: 'baklali', block: 142, parcel: 7 },
  });
});

test.each([
  ['', 'required'],
  ['0', 'zero'],
  ['-3', 'notPositiveInteger'],
  ['1.5', 'notPositiveInteger'],
  ['1e3', 'notPositiveInteger'],
  ['abc', 'notPositiveInteger'],
  ['14 2', 'notPositiveInteger'],
  ['12345678901234567890', 'tooLong'],
])('rejects parcel %j as %s', (text, expectedError) => {
  expect(parseQuery({ ...INPUT, parcelText: text })).toEqual({ errors: { parcel: expectedError } });
});

test('requires a neighbourhood', () => {
  expect(parseQuery({ ...INPUT, neighbourhoodId: null })).toEqual({
    errors: { neighbourhood: 'required' },
  });
});

test('ignores the block text of a parcel without a block', () => {
  expect(parseQuery({ ...INPUT, isBlockless: true })).toMatchObject({ number: { block: 0 } });
});

test.each(['142/7', '142 / 7', '142-7', '١٤٢/٧'])('splits %j into both fields', (text) => {
  expect(splitBlockAndParcel(text)).toEqual({ blockText: '142', parcelText: '7' });
});

test('never joins the digits on both sides of a separator', () => {
  const numberArbitrary = fc.integer({ min: 1, max: 9999 });
  const separatorArbitrary = fc.constantFrom('/', '-', ' ', '.', ',');
  fc.assert(
    fc.property(numberArbitrary, separatorArbitrary, numberArbitrary, (left, separator, right) => {
      const blockText = `${left}${separator}${right}`;
      expect(parseQuery({ ...INPUT, blockText })).toHaveProperty('errors.block');
    }),
    { seed: 1 },
  );
});
