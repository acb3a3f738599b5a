/** One text in the device's secure storage. It holds the bearer token and its account. */
export interface TokenStorage {
  /** Resolves to null if nothing is stored. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}
