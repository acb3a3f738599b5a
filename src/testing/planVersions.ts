import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

export const FIRST_VERSION = '2027.01.1';
export const SECOND_VERSION = '2027.02.1';

/** What the second test version does to these parcels. */
export const PARCEL_IDS = {
  rezoned: 'dursunkoy-96-11',
  reallocated: 'sazlibosna-118-23',
  removed: 'yenikoy-400-1',
  unchanged: 'baklali-142-7',
};

/** Returns the bytes of the package at `packagePath` after running `sql` on a copy. */
export function editPackage(packagePath: string, sql: string) {
  const database = new Database(readFileSync(packagePath));
  database.exec(sql);
  const bytes = database.serialize();
  database.close();
  return bytes;
}

export async function publishBytes(server, bytes: Buffer) {
  const directory = mkdtempSync(path.join(tmpdir(), 'pafta-plan-'));
  const packagePath = path.join(directory, 'plan.db');
  writeFileSync(packagePath, bytes);
  await server.publishPlan(packagePath).finally(() => rmSync(directory, { recursive: true }));
}
