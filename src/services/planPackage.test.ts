import { readFileSync } from 'node:fs';

import { openNodePlanDatabase } from '../../dev/nodePlanDatabase';
import { TEST_PACKAGE_PATH } from '../testing/testPlan';
import { openPlanPackage } from './planPackage';

const USER_VERSION_OFFSET = 60;

const openBytes = (bytes) => openPlanPackage(openNodePlanDatabase(bytes));

test('reads the plan metadata', async () => {
  const { meta } = await openBytes(readFileSync(TEST_PACKAGE_PATH));

  expect(meta).toMatchObject({ version: '2027.01.1', isSample: true, legalStatus: 'final' });
});

test('refuses a package of a later format', async () => {
  const bytes = readFileSync(TEST_PACKAGE_PATH);
  bytes.writeUInt32BE(99, USER_VERSION_OFFSET);

  await expect(openBytes(bytes)).rejects.toMatchObject({ failure: 'unknownFormat' });
});

test.each([0.1, 0.5, 0.99])('refuses a package truncated to %d of its size', async (ratio) => {
  const bytes = readFileSync(TEST_PACKAGE_PATH);

  await expect(openBytes(bytes.subarray(0, bytes.length * ratio))).rejects.toMatchObject({
    failure: 'damaged',
  });
});

test('refuses a file that is not a database', async () => {
  await expect(openBytes(Buffer.from('<html>'.repeat(200)))).rejects.toMatchObject({
    failure: 'damaged',
  });
});
