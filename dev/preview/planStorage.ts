import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { adaptSqliteDatabase } from '../../src/native/sqliteDatabase';
import type { PlanStorage } from '../../src/platform/planStorage';
import planAssetId from '../assets/plan.db';

const BUNDLED_FILE_NAME = 'bundled.db';

/** Keeps the packages in memory, since a browser has no file system. */
export function createPreviewPlanStorage(): PlanStorage {
  const files = new Map<string, Uint8Array>();
  return {
    async installBundledPackage() {
      const response = await fetch(Asset.fromModule(planAssetId).uri);
      if (!response.ok) return null;
      files.set(BUNDLED_FILE_NAME, new Uint8Array(await response.arrayBuffer()));
      return BUNDLED_FILE_NAME;
    },
    async openDatabase(fileName) {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`File "${fileName}" does not exist`);
      return adaptSqliteDatabase(await deserializeDatabaseAsync(bytes));
    },
  };
}
