import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { PlanStorage } from '../platform/planStorage';
import { adaptSqliteDatabase } from './sqliteDatabase';

/** `bundledAssetId` is the result of requiring the package file, or null if none is bundled. */
export function createNativePlanStorage(bundledAssetId: number | null): PlanStorage {
  const directory = new Directory(Paths.document, 'plans');
  const getFile = (fileName: string) => new File(directory, fileName);

  return {
    async installBundledPackage() {
      if (bundledAssetId === null) return null;
      const asset = Asset.fromModule(bundledAssetId);
      const file = getFile(`${asset.hash}.db`);
      if (!file.exists) {
        directory.create({ idempotent: true });
        const { localUri, uri } = await asset.downloadAsync();
        const partialFile = getFile(`${asset.hash}.partial`);
        await new File(localUri ?? uri).copy(partialFile, { overwrite: true });
        await partialFile.move(file);
      }
      return file.name;
    },
    openDatabase: async (fileName) =>
      adaptSqliteDatabase(await openDatabaseAsync(fileName, {}, directory.uri)),
    listFiles: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    readFile: (fileName) => getFile(fileName).bytes(),
    // Both platforms' HTTP clients decode gzip, and fail a download that stalls.
    async downloadFile(url, fileName, onProgress) {
      directory.create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(fileName), {
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    renameFile: (fileName, newFileName) =>
      getFile(fileName).move(getFile(newFileName), { overwrite: true }),
    deleteFile: (fileName) => getFile(fileName).delete(),
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
