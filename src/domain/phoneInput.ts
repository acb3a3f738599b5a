import { normalizeDigits } from './text';

export const COUNTRY_CODE = '+90';
export const NATIONAL_DIGIT_COUNT = 10;

const PUNCTUATION = /[\s()./\u2010-\u2015-]/g;

/** An optional country code, an optional trunk zero, and the national number so far. */
const TURKISH_NUMBER_PATTERN = /^(?:\+90|0090|90)?0?([1-9][0-9]*)$/;
const INCOMPLETE_PREFIX_PATTERN = /^(90?|900)$/;
const FOREIGN_NUMBER_PATTERN = /^(\+|00)([1-8]|9[1-9])/;

function removePunctuation(text: string): string {
  return normalizeDigits(text).replace(PUNCTUATION, '');
}

/** Returns the digits after the prefixes of a complete or partial Turkish number, else null. */
export function readNationalDigits(text: string): string | null {
  const compactText = removePunctuation(text);
  if (INCOMPLETE_PREFIX_PATTERN.test(compactText)) return null;
  return TURKISH_NUMBER_PATTERN.exec(compactText)?.[1] ?? null;
}

export function isForeignNumber(text: string): boolean {
  return FOREIGN_NUMBER_PATTERN.test(removePunctuation(text));
}

/** Returns "+90" and ten digits, or null. */
export function parsePhoneNumber(text: string): string | null {
  const digits = readNationalDigits(text);
  return digits?.length === NATIONAL_DIGIT_COUNT ? COUNTRY_CODE + digits : null;
}
