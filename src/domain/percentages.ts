const TENTHS_IN_WHOLE = 1000;

/**
 * Converts `ratios` to percentages with one decimal that total exactly 100, by the largest
 * remainder method. Ratios are scaled by their sum, which lacks only the digitizing noise.
 */
export function apportionPercentages(ratios: number[]): number[] {
  const ratioSum = ratios.reduce((sum, ratio) => sum + ratio, 0);
  const parts = ratios.map((ratio) => {
    const exactTenths = (ratio / ratioSum) * TENTHS_IN_WHOLE;
    return { tenths: Math.floor(exactTenths), remainder: exactTenths % 1 };
  });
  const missingTenths = TENTHS_IN_WHOLE - parts.reduce((sum, part) => sum + part.tenths, 0);
  const partsByRemainder = [...parts].sort((left, right) => right.remainder - left.remainder);
  for (const part of partsByRemainder.slice(0, missingTenths)) part.tenths += 1;
  return parts.map((part) => part.tenths / 10);
}

const MAX_DENOMINATOR = 12;
const FRACTION_TOLERANCE = 0.0005;

export interface Fraction {
  numerator: number;
  denominator: number;
}

/** Returns `ratio` as a fraction such as 1/2 or 3/8, or null if no small fraction equals it. */
export function findSimpleFraction(ratio: number): Fraction | null {
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator += 1) {
    const numerator = Math.round(ratio * denominator);
    if (numerator > 0 && Math.abs(numerator / denominator - ratio) <= FRACTION_TOLERANCE) {
      return { numerator, denominator };
    }
  }
  return null;
}
