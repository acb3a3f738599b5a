import { normalizeDigits } from './text';

const UNIT = /^(₺|try|tl)|(₺|try|tl|lira|m2|m²)\.?$/g;
const GROUP_SEPARATOR_VARIANTS = /[\s'’\u066c]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Digits, plain or in groups of three, then up to two decimals after another separator. */
const AMOUNT_PATTERN =
  /^([0-9]+|[1-9][0-9]{0,2}([., ])[0-9]{3}(?:\2[0-9]{3})*)(?:([.,])([0-9]{1,2}))?$/;

/** Below this, a fraction such as "1,5" stands for millions or for dönüm, and is not guessed. */
const SMALLEST_AMOUNT_WITH_DECIMALS = 100;

/** Reads lira or square metres in any common grouping, rounded. Returns null if it is unclear. */
export function parseAmount(text: string): number | null {
  const amountText = normalizeDigits(text)
    .toLowerCase()
    .trim()
    .replace(UNIT, '')
    .trim()
    .replace(GROUP_SEPARATOR_VARIANTS, ' ')
    .replace(ARABIC_DECIMAL_SEPARATOR, ',');
  const [, wholeText, groupSeparator, decimalSeparator, decimals] =
    AMOUNT_PATTERN.exec(amountText) ?? [];
  if (wholeText === undefined) return null;
  const whole = Number(wholeText.replace(/[., ]/g, ''));
  if (decimals === undefined) return whole;
  if (decimalSeparator === groupSeparator || whole < SMALLEST_AMOUNT_WITH_DECIMALS) return null;
  return Math.round(Number(`${whole}.${decimals}`));
}

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/[^0-9]/g, '');
}

function hasOneMoreDigit(longer: string, shorter: string): boolean {
  return [...longer].some(
    (character, index) =>
      extractDigits(character) !== '' &&
      longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * Regroups a formatted amount after one digit is typed or deleted: "1,5000" becomes "15,000".
 * Any other edit stays as it is, so that the user's own separators keep their meaning.
 */
export function regroupAmount(
  previousText: string,
  text: string,
  formatInteger: (value: number) => string,
): string {
  const wasFormatted = previousText === formatInteger(Number(extractDigits(previousText)));
  const isDigitEdit = hasOneMoreDigit(text, previousText) || hasOneMoreDigit(previousText, text);
  const digits = extractDigits(text);
  const isRegroupable = wasFormatted && isDigitEdit && /^[1-9][0-9]{0,14}$/.test(digits);
  return isRegroupable ? formatInteger(Number(digits)) : text;
}
