import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { PlanStorage } from '../platform/planStorage';
import { adaptSqliteDatabase } from './sqliteDatabase';

/** `bundledAssetId` is the result of requiring the package file, or null if none is bundled. */
export function createNativePlanStorage(bundledAssetId: number | null): PlanStorage {
  const directory = new Directory(Paths.document, 'plans');
  return {
    async installBundledPackage() {
      if (bundledAssetId === null) return null;
      const asset = Asset.fromModule(bundledAssetId);
      const file = new File(directory, `${asset.hash}.db`);
      if (!file.exists) {
        directory.create({ idempotent: true });
        const { localUri, uri } = await asset.downloadAsync();
        const partialFile = new File(directory, `${asset.hash}.partial`);
        await new File(localUri ?? uri).copy(partialFile, { overwrite: true });
        await partialFile.move(file);
      }
      return file.name;
    },
    openDatabase: async (fileName) =>
      adaptSqliteDatabase(await openDatabaseAsync(fileName, {}, directory.uri)),
  };
}
