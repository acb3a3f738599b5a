import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { adaptSqliteDatabase } from '../../src/native/sqliteDatabase';
import type { PlanStorage } from '../../src/platform/planStorage';
import planAssetId from '../assets/plan.db';
import { createMemoryPlanStorage } from '../memoryPlanStorage';

/** A browser has no file system, so a downloaded package lasts until the page reloads. */
export function createPreviewPlanStorage(): PlanStorage {
  return createMemoryPlanStorage({
    async readBundledPackage() {
      const response = await fetch(Asset.fromModule(planAssetId).uri);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    openBytes: async (bytes) => adaptSqliteDatabase(await deserializeDatabaseAsync(bytes)),
  });
}
