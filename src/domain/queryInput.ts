import { NO_BLOCK } from './parcelId';
import type { ParcelNumber } from './plan';
import { normalizeDigits } from './text';

const MAX_NUMBER_DIGIT_COUNT = 9;

export interface QueryInput {
  neighbourhoodId: string | null;
  blockText: string;
  parcelText: string;
  isBlockless: boolean;
}

export type NumberError = 'required' | 'notPositiveInteger' | 'zero' | 'tooLong';

export interface QueryErrors {
  neighbourhood?: 'required';
  block?: NumberError;
  parcel?: NumberError;
}

function parsePositiveInteger(text: string): number | NumberError {
  const digits = normalizeDigits(text).trim();
  if (digits === '') return 'required';
  if (!/^[0-9]+$/.test(digits)) return 'notPositiveInteger';
  const value = Number(digits);
  if (value === 0) return 'zero';
  return value < 10 ** MAX_NUMBER_DIGIT_COUNT ? value : 'tooLong';
}

/** Splits "142/7", "142 / 7" or "142-7" into the texts of the two fields. */
export function splitBlockAndParcel(
  text: string,
): Pick<QueryInput, 'blockText' | 'parcelText'> | null {
  const [, blockText, parcelText] =
    /^([0-9]+)\s*[/\\\-–—]\s*([0-9]+)$/.exec(normalizeDigits(text).trim()) ?? [];
  return blockText && parcelText ? { blockText, parcelText } : null;
}

export function parseQuery(input: QueryInput): { number: ParcelNumber } | { errors: QueryErrors } {
  const { neighbourhoodId } = input;
  const block = input.isBlockless ? NO_BLOCK : parsePositiveInteger(input.blockText);
  const parcel = parsePositiveInteger(input.parcelText);
  if (neighbourhoodId !== null && typeof block === 'number' && typeof parcel === 'number') {
    return { number: { neighbourhoodId, block, parcel } };
  }
  return {
    errors: {
      neighbourhood: neighbourhoodId === null ? 'required' : undefined,
      block: typeof block === 'number' ? undefined : block,
      parcel: typeof parcel === 'number' ? undefined : parcel,
    },
  };
}
