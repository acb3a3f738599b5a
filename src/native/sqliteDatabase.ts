import type { SQLiteDatabase } from 'expo-sqlite';

import type { PlanDatabase } from '../platform/planStorage';

export function adaptSqliteDatabase(database: SQLiteDatabase): PlanDatabase {
  return {
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
