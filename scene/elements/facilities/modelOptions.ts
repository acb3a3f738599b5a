export interface ModelOptions {
  /** The package's height, in the model's own units, or null if it states none. */
  heightM: number | null;
  /** False for a distant model, which gets coarser curves. */
  isDetailed: boolean;
}
