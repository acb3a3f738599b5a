import { z } from 'zod';

import { normalizeDigits } from './text';

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /(?:^|[^0-9])([0-9]{3})[\s-]?([0-9]{3})(?![0-9])/;
const emailSchema = z.email().max(254);

/** Returns the address in lower case, or null if it is not one. */
export function parseEmail(text: string): string | null {
  // A Turkish keyboard capitalizes "i" as "İ", which toLowerCase turns into two code points.
  const email = normalizeDigits(text).trim().replace(/İ/g, 'i').toLowerCase();
  return emailSchema.safeParse(email).success ? email : null;
}

/** Returns the digits to show after an edit. A pasted code replaces `previousCode`. */
export function readCode(previousCode: string, editedText: string): string {
  const text = normalizeDigits(editedText);
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const wholeCode = WHOLE_CODE_PATTERN.exec(addedText)?.slice(1).join('');
  return wholeCode ?? text.replace(/[^0-9]/g, '').slice(0, CODE_LENGTH);
}
