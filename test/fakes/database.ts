import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/database/open-database';
import { createFakeSqlConnection } from './sql-connection';

/** Midday on 8 Jan 2027 in the local time zone. */
const CURRENT_TIME = new Date(2027, 0, 8, 12);

export const fakeDatabaseDependencies = {
  generateId: () => randomUUID(),
  clock: { getCurrentTime: () => CURRENT_TIME },
};

/** Returns a migrated in-memory database and its connection. */
export async function createFakeDatabase() {
  const connection = await createFakeSqlConnection();
  return { connection, database: await openDatabase(connection, fakeDatabaseDependencies) };
}
