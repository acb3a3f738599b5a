import type { PlanDatabase, PlanStorage } from '../src/platform/planStorage';

const BUNDLED_FILE_NAME = 'bundled.db';

type Bytes = Uint8Array<ArrayBuffer>;

interface MemoryPlanStorageOptions {
  readBundledPackage(): Promise<Bytes | null>;
  openBytes(bytes: Bytes): Promise<PlanDatabase>;
}

/** A plan directory in memory, for the preview and for Jest. */
export function createMemoryPlanStorage(
  options: MemoryPlanStorageOptions,
): PlanStorage & { files: Map<string, Bytes> } {
  const files = new Map<string, Bytes>();

  async function readFile(fileName: string): Promise<Bytes> {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`File "${fileName}" does not exist`);
    return bytes;
  }

  return {
    files,
    readFile,
    async installBundledPackage() {
      const bytes = files.get(BUNDLED_FILE_NAME) ?? (await options.readBundledPackage());
      if (!bytes) return null;
      files.set(BUNDLED_FILE_NAME, bytes);
      return BUNDLED_FILE_NAME;
    },
    openDatabase: async (fileName) => options.openBytes(await readFile(fileName)),
    listFiles: () => [...files.keys()],
    async downloadFile(url, fileName, onProgress) {
      const response = await fetch(url);
      if (!response.ok || !response.body) throw new Error(`${url} returned ${response.status}`);
      const reader = response.body.getReader();
      const chunks: Bytes[] = [];
      let writtenBytes = 0;
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        chunks.push(chunk.value);
        writtenBytes += chunk.value.length;
        onProgress(writtenBytes);
      }
      files.set(fileName, new Uint8Array(await new Blob(chunks).arrayBuffer()));
    },
    async renameFile(fileName, newFileName) {
      files.set(newFileName, await readFile(fileName));
      files.delete(fileName);
    },
    deleteFile: (fileName) => void files.delete(fileName),
    getFreeBytes: () => Infinity,
  };
}
