import {
  createDatabase,
  type Database,
  type DatabaseDependencies,
  type SqlConnection,
} from './database';
import { MIGRATIONS } from './migrations';
import { queryRequiredRow } from './rows';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. Writes nothing to a newer database. */
export async function openDatabase(
  connection: SqlConnection,
  dependencies: DatabaseDependencies,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  // `secure_delete` overwrites deleted rows, which would otherwise stay in the file's free pages.
  await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const { user_version: storedVersion } = await queryRequiredRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  const database = createDatabase(connection, dependencies);
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
  return database;
}
