import Database from 'better-sqlite3';

import type { PlanDatabase, SqlParameter } from '../src/platform/planStorage';

/** Opens a package file, or its bytes, in Node. Like expo-sqlite, it prepares each statement anew. */
export function openNodePlanDatabase(source: string | Buffer): PlanDatabase {
  const database = new Database(source, { readonly: true });
  return {
    getAll: async <Row>(sql: string, parameters: SqlParameter[] = []) =>
      database.prepare(sql).all(parameters) as Row[],
    close: async () => void database.close(),
  };
}
