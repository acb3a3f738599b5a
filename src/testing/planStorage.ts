import { readFileSync } from 'node:fs';

import { createMemoryPlanStorage } from '../../dev/memoryPlanStorage';
import { openNodePlanDatabase } from '../../dev/nodePlanDatabase';
import { TEST_PACKAGE_PATH } from './testPlan';

/** `bundledPackage` is a path, the package's bytes, or null for a build without a package. */
export function createTestPlanStorage(bundledPackage: string | Buffer | null = TEST_PACKAGE_PATH) {
  return createMemoryPlanStorage({
    readBundledPackage: async () =>
      typeof bundledPackage === 'string' ? readFileSync(bundledPackage) : bundledPackage,
    openBytes: async (bytes) => openNodePlanDatabase(Buffer.from(bytes)),
  });
}
