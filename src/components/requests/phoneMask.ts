import { formatWithMask } from 'react-native-mask-input';

import { COUNTRY_CODE, NATIONAL_DIGIT_COUNT, readNationalDigits } from '../../domain/phoneInput';

const NATIONAL_MASK = [...'### ### ## ##'].map((symbol) => (symbol === '#' ? /[0-9]/ : symbol));

export const PHONE_PLACEHOLDER = `${COUNTRY_CODE} 5__ ___ __ __`;

/**
 * Formats a complete or partial Turkish number. Other text stays as it is, since a mask drops what
 * does not fit and would turn a foreign or overlong number into a valid, different one.
 */
export function maskPhoneNumber(text: string): string {
  const digits = readNationalDigits(text);
  if (digits === null || digits.length > NATIONAL_DIGIT_COUNT) return text;
  return `${COUNTRY_CODE} ${formatWithMask({ text: digits, mask: NATIONAL_MASK }).masked}`;
}
