export type SqlParameter = string | number | null;

/** A read-only connection to one plan package. */
export interface PlanDatabase {
  getAll<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface PlanStorage {
  /** Copies the bundled package to the device if absent. Returns its file name, or null if none. */
  installBundledPackage(): Promise<string | null>;
  openDatabase(fileName: string): Promise<PlanDatabase>;
}
