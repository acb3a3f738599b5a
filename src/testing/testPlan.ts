import path from 'node:path';

import { openNodePlanDatabase } from '../../dev/nodePlanDatabase';
import { REPOSITORY_ROOT } from '../../dev/scripts/python';
import { openPlanPackage } from '../services/planPackage';

/** The real builder makes these packages before the tests start. */
export const TEST_PACKAGE_PATH = path.join(REPOSITORY_ROOT, '.cache/plans/test.db');
export const TEST_V2_PACKAGE_PATH = path.join(REPOSITORY_ROOT, '.cache/plans/test-v2.db');

export function openTestPlan(packagePath = TEST_PACKAGE_PATH) {
  return openPlanPackage(openNodePlanDatabase(packagePath));
}
