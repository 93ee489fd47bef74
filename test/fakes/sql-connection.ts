import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/database/database';

interface FakeSqlConnection extends SqlConnection {
  /** Makes the next `execute` whose SQL matches `pattern` throw. */
  failNextWrite(pattern?: RegExp): void;
  /** Every statement passed to `query` or `execute` so far. */
  statements: string[];
  /** Returns the database file. sql.js reopens it to do so, which turns foreign keys off. */
  exportBytes(): Uint8Array;
}

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** An in-memory SQLite database that runs the app's real SQL. */
export async function createFakeSqlConnection(fileBytes?: Uint8Array): Promise<FakeSqlConnection> {
  const { Database } = await (sqlJsPromise ??= initSqlJs());
  const sqlite = new Database(fileBytes);
  const statements: string[] = [];
  let failingPattern: RegExp | null = null;

  return {
    statements,
    exportBytes: () => sqlite.export(),
    failNextWrite(pattern = /./) {
      failingPattern = pattern;
    },
    async executeScript(sql) {
      sqlite.exec(sql);
    },
    async execute(sql, parameters = []) {
      statements.push(sql);
      if (failingPattern?.test(sql)) {
        failingPattern = null;
        throw new Error('database or disk is full');
      }
      sqlite.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      statements.push(sql);
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
