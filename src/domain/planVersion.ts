import type { PlanMeta } from './plan';

export type PlanVersion = Pick<PlanMeta, 'version' | 'publishedAt' | 'isSample'>;

function compareTexts(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Natural order, as on the server: "2027.1.10" follows "2027.1.9". Positive if `first` is later. */
export function compareVersionNames(first: string, second: string): number {
  // The capture group puts text at even indices and digits at odd ones.
  const firstParts = first.split(/([0-9]+)/);
  const secondParts = second.split(/([0-9]+)/);
  for (const [index, part] of firstParts.entries()) {
    const otherPart = secondParts[index];
    if (otherPart === undefined) break;
    const order =
      index % 2 === 1 ? Number(part) - Number(otherPart) : compareTexts(part, otherPart);
    if (order !== 0) return order;
  }
  return firstParts.length - secondParts.length;
}

/** An official plan supersedes any sample. Otherwise the date decides, then the version name. */
export function supersedesPlan(candidate: PlanVersion, current: PlanVersion): boolean {
  if (candidate.isSample !== current.isSample) return current.isSample;
  const order =
    compareTexts(candidate.publishedAt, current.publishedAt) ||
    compareVersionNames(candidate.version, current.version);
  return order > 0;
}
