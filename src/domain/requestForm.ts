import { z } from 'zod';

import { parseAmount } from './amountInput';
import { isForeignNumber, parsePhoneNumber } from './phoneInput';

export const PURPOSES = ['build', 'invest', 'other'] as const;
export const TIMINGS = ['now', 'within_3_months', 'within_6_months', 'later'] as const;

const MAX_BUDGET_TRY = 1_000_000_000_000;
const MAX_SIZE_M2 = 100_000_000;
const MAX_NAME_LENGTH = 120;
const SIMILAR_RANGE_RATIO = 0.2;

/** The message of each validation issue. The form translates it. */
export type RequestProblem =
  | 'choiceMissing'
  | 'amountMissing'
  | 'amountUnclear'
  | 'amountTooLarge'
  | 'maximumZero'
  | 'rangeReversed'
  | 'nameMissing'
  | 'nameTooLong'
  | 'phoneInvalid'
  | 'phoneForeign';

const describeIssue = (problem: RequestProblem) => ({ message: problem });

function rejectInput(context: z.RefinementCtx, problem: RequestProblem): never {
  context.addIssue(problem);
  return z.NEVER;
}

function createRangeSchema(limit: number) {
  const amountSchema = z.string().transform((text, context) => {
    if (text.trim() === '') return rejectInput(context, 'amountMissing');
    const amount = parseAmount(text);
    if (amount === null) return rejectInput(context, 'amountUnclear');
    return amount > limit ? rejectInput(context, 'amountTooLarge') : amount;
  });
  return z
    .object({
      min: amountSchema,
      max: amountSchema.pipe(z.number().positive(describeIssue('maximumZero'))),
    })
    .refine(({ min, max }) => min <= max, { ...describeIssue('rangeReversed'), path: ['max'] });
}

const nameSchema = z
  .string()
  .transform((text) => text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, ' ').trim())
  .pipe(
    z
      .string()
      .min(1, describeIssue('nameMissing'))
      .max(MAX_NAME_LENGTH, describeIssue('nameTooLong')),
  );

const phoneSchema = z
  .string()
  .transform(
    (text, context) =>
      parsePhoneNumber(text) ??
      rejectInput(context, isForeignNumber(text) ? 'phoneForeign' : 'phoneInvalid'),
  );

export const requestFormSchema = z.object({
  /** The same in every attempt to send one form, so that a retry creates no second request. */
  id: z.string(),
  purpose: z.enum(PURPOSES, describeIssue('choiceMissing')),
  timing: z.enum(TIMINGS, describeIssue('choiceMissing')),
  budget: createRangeSchema(MAX_BUDGET_TRY),
  size: createRangeSchema(MAX_SIZE_M2),
  name: nameSchema,
  phone: phoneSchema,
});

export type RequestFormInput = z.input<typeof requestFormSchema>;
export type RequestFormValues = z.output<typeof requestFormSchema>;

/** Returns the budget and size ranges around a listing, in round figures. */
export function getSimilarRanges(listing: { priceTry: number; areaM2: number }) {
  const getRange = (value: number, limit: number) => {
    const scaleValue = (factor: number) =>
      Math.min(limit, Math.ceil(Number((value * factor).toPrecision(2))));
    return { min: scaleValue(1 - SIMILAR_RANGE_RATIO), max: scaleValue(1 + SIMILAR_RANGE_RATIO) };
  };
  return {
    budget: getRange(listing.priceTry, MAX_BUDGET_TRY),
    size: getRange(listing.areaM2, MAX_SIZE_M2),
  };
}
