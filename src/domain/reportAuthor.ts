import { z } from 'zod';

import { normalizeDigits } from './text';

export const MAX_AUTHOR_TEXT_LENGTH = 80;

/** 7 to 15 digits of any country, with the separators that people write between them. */
const PHONE_PATTERN = /^\(?\+?(?:[ ()./-]{0,3}[0-9]){7,15}$/;

const lineSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .max(MAX_AUTHOR_TEXT_LENGTH);

/** Every field may be empty. */
export const reportAuthorSchema = z.object({
  name: lineSchema,
  firm: lineSchema,
  phone: z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/\s+/g, ' ').trim())
    .refine((text) => text === '' || PHONE_PATTERN.test(text)),
});

export type ReportAuthor = z.infer<typeof reportAuthorSchema>;

export const EMPTY_AUTHOR: ReportAuthor = { name: '', firm: '', phone: '' };
