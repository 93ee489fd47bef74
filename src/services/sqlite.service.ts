import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/database';

const DATABASE_FILE_NAME = 'tillmark.db';

export async function connectExpoSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    execute: async (sql, parameters = []) => {
      await sqlite.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
  };
}
