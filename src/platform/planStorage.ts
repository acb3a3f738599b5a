export type SqlParameter = string | number | null;

/** A read-only connection to one plan package. */
export interface PlanDatabase {
  getAll<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** One directory of plan packages. */
export interface PlanStorage {
  /** Copies the bundled package to the device if absent. Returns its file name, or null if none. */
  installBundledPackage(): Promise<string | null>;
  /** The connection stays readable after its file is deleted. */
  openDatabase(fileName: string): Promise<PlanDatabase>;
  listFiles(): string[];
  readFile(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces an existing file. A failure may leave a part of the download behind. */
  downloadFile(
    url: string,
    fileName: string,
    onProgress: (writtenBytes: number) => void,
  ): Promise<void>;
  /** Replaces an existing file. `newFileName` never holds a part of the content. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): void;
  getFreeBytes(): number;
}
