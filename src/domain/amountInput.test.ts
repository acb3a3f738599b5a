import * as fc from 'fast-check';

import { parseAmount, regroupAmount } from './amountInput';
import { LANGUAGES } from './language';

const createFormatter = (language) => new Intl.NumberFormat(language).format;

function typeAmount(text, language) {
  return [...text].reduce(
    (shownText, character) =>
      regroupAmount(shownText, shownText + character, createFormatter(language)),
    '',
  );
}

test.each([
  ['1500000', 1_500_000],
  ['1.500.000', 1_500_000],
  ['1,500,000', 1_500_000],
  ['1 500 000', 1_500_000],
  ['₺1.500.000', 1_500_000],
  [' 1.500.000 TL ', 1_500_000],
  ['1.500.000,00', 1_500_000],
  ['1,500,000.00', 1_500_000],
  ['١٤٢', 142],
  ['۱۴۲', 142],
  ['۱٬۵۰۰٬۰۰۰', 1_500_000],
  ['1.500', 1500],
  ['3.640 m2', 3640],
  ['3.429,93 m²', 3430],
  ['640,26', 640],
  ['0', 0],
])('reads %j as %i', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '',
  'abc',
  '-3',
  '1e3',
  '1,5',
  '1,5 milyon',
  '5 dönüm',
  '$150,000',
  '1.500.00',
  '1.500,000',
  '15.00.000',
  '0.500',
  '1000-2000',
])('does not guess at %j', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('reads back every amount that the app formats', () => {
  const property = fc.property(
    fc.maxSafeNat(),
    fc.constantFrom(...LANGUAGES),
    (amount, language) => {
      expect(parseAmount(createFormatter(language)(amount))).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('groups digits while they are typed', () => {
  expect(typeAmount('1500000', 'tr')).toBe('1.500.000');
});

test.each(LANGUAGES)('keeps the meaning of separators typed key by key in %s', (language) => {
  const texts = ['1.500.000', '1,500,000', '1 500 000', '1.500.000,00', '1,500,000.00'];

  const amounts = texts.map((text) => parseAmount(typeAmount(text, language)));

  expect(amounts).toEqual(texts.map(() => 1_500_000));
});

test('regroups after a digit is deleted', () => {
  expect(regroupAmount('1,500,000', '1,500,00', createFormatter('en'))).toBe('150,000');
});

test('keeps the zeros while the first digit is replaced', () => {
  expect(regroupAmount('1,000,000', ',000,000', createFormatter('en'))).toBe(',000,000');
});

test('leaves a pasted amount as it is', () => {
  expect(regroupAmount('1,500', '640,26', createFormatter('en'))).toBe('640,26');
});
