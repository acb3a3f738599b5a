import { getFormatters } from './formatters';
import { formatHeight, formatOwnership, formatRatioRight } from './resultText';

const english = getFormatters('en');

test.each([
  ['tr', '3.429,93\u00a0m²'],
  ['en', '3,429.93\u00a0m²'],
  ['ru', '3\u00a0429,93\u00a0м²'],
  ['fa', '۳٬۴۲۹٫۹۳\u00a0م²'],
])('formats an area in %s', (language, expectedText) => {
  expect(getFormatters(language).formatArea(3429.93)).toBe(expectedText);
});

test.each([
  [1, '1\u00a0этаж'],
  [3, '3\u00a0этажа'],
  [5, '5\u00a0этажей'],
  [21, '21\u00a0этаж'],
])('uses the Russian plural for %d', (count, expectedText) => {
  expect(getFormatters('ru').t('result.rights.storeys', { count })).toBe(expectedText);
});

test('dates in Persian use the Gregorian calendar', () => {
  expect(getFormatters('fa').formatDate(new Date(2027, 0, 10))).toContain('۲۰۲۷');
});

test('a share that rounds to zero does not show as 0%', () => {
  expect(english.formatPercent(0)).toBe('<0.1%');
});

test.each([
  [1.5, '1.50'],
  ['unrestricted', 'Unrestricted'],
  [null, 'Not stated'],
])('shows the right %j as %s', (right, expectedText) => {
  expect(formatRatioRight(english, right)).toBe(expectedText);
});

test.each([
  [12.5, 4, '12.5\u00a0m · 4\u00a0storeys'],
  [null, 1, '1\u00a0storey'],
  ['unrestricted', 5, '5\u00a0storeys'],
  [null, 'unrestricted', 'Unrestricted'],
  [null, null, 'Not stated'],
])('shows height %j with %j storeys as %s', (maxHeightM, storeyCount, expectedText) => {
  expect(formatHeight(english, { maxHeightM, storeyCount })).toBe(expectedText);
});

test.each([
  [1, 'Whole'],
  [0.5, '1/2 share'],
  [0.437, '43.7% share'],
])('shows the ownership ratio %d as %s', (ratio, expectedText) => {
  expect(formatOwnership(english, ratio)).toBe(expectedText);
});

test('an Arabic edge length reads right to left inside a drawing', () => {
  expect(getFormatters('ar').formatEdgeLength(85.8)).toMatch(/^\u200f/);
});
