export interface StoreReview {
  /** The app's page in the store of this phone, or null in a build that has none. */
  getStoreUrl(): string | null;
  /** Asks the system for its rating dialog. It must not be called from a button. */
  requestReview(): Promise<void>;
}
