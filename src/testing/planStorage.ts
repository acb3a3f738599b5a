import { openNodePlanDatabase } from '../../dev/nodePlanDatabase';
import { TEST_PACKAGE_PATH } from './testPlan';

/** `bundledPackage` is a path, the package's bytes, or null for a build without a package. */
export function createTestPlanStorage(bundledPackage: string | Buffer | null = TEST_PACKAGE_PATH) {
  return {
    installBundledPackage: async () => (bundledPackage === null ? null : 'bundled.db'),
    openDatabase: async () => openNodePlanDatabase(bundledPackage),
  };
}
