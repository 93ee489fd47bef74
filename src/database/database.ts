import { Mutex } from 'async-mutex';

import type { IsoTimestamp } from '@/domain/date';

export type SqlValue = string | number | null;

/** The SQLite driver: expo-sqlite in the app, sql.js in tests. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The first parameter of every repository function. */
export interface Transaction extends SqlConnection {
  generateId(): string;
  timestamp: IsoTimestamp;
}

export interface Database {
  /** Commits when `task` resolves and rolls back when it rejects. Calls run one at a time. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export interface DatabaseDependencies {
  generateId(): string;
  clock: { getCurrentTime(): Date };
}

export function createDatabase(
  connection: SqlConnection,
  { generateId, clock }: DatabaseDependencies,
): Database {
  // All statements share one connection, so an overlapping call would join the open transaction.
  const mutex = new Mutex();
  return {
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        const timestamp = clock.getCurrentTime().toISOString();
        await connection.executeScript('BEGIN');
        try {
          const result = await task({ ...connection, generateId, timestamp });
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then
          // fails, and that failure must not replace `error`.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
