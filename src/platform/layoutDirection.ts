export interface LayoutDirection {
  /** The direction that the app started with. */
  isRightToLeft: boolean;
  /** A change of direction takes effect only after a restart. */
  restartWithDirection(isRightToLeft: boolean): Promise<void>;
}
