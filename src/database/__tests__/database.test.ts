import { CAFE_DETAILS } from '@dev/samples/venues';
import { createFakeDatabase, fakeDatabaseDependencies } from '@test/fakes/database';
import { createFakeSqlConnection } from '@test/fakes/sql-connection';

import { NewerDatabaseError, openDatabase } from '../open-database';
import { insertVenue, listVenueSummaries } from '../venue.repository';

const FIRST_MIGRATION = 'CREATE TABLE first (id INTEGER)';

async function insertVenueAndFail(transaction) {
  await insertVenue(transaction, CAFE_DETAILS);
  throw new Error('task failed');
}

async function describeSchema(connection) {
  const [{ user_version: version }] = await connection.query('PRAGMA user_version');
  const tables = await connection.query('SELECT name FROM sqlite_schema');
  return { version, tableNames: tables.map((table) => table.name) };
}

describe('runTransaction', () => {
  test('rolls back when the task rejects', async () => {
    const { database } = await createFakeDatabase();

    await expect(database.runTransaction(insertVenueAndFail)).rejects.toThrow('task failed');

    expect(await database.runTransaction(listVenueSummaries)).toEqual([]);
  });

  test('keeps an overlapping write out of a transaction that fails', async () => {
    const { database } = await createFakeDatabase();

    await Promise.allSettled([
      database.runTransaction(insertVenueAndFail),
      database.runTransaction((transaction) => insertVenue(transaction, CAFE_DETAILS)),
    ]);

    expect(await database.runTransaction(listVenueSummaries)).toHaveLength(1);
  });

  test('reports the task’s error when SQLite has already rolled back', async () => {
    const { database } = await createFakeDatabase();

    const result = database.runTransaction(async (transaction) => {
      await transaction.executeScript('ROLLBACK');
      throw new Error('disk full');
    });

    await expect(result).rejects.toThrow('disk full');
  });
});

describe('openDatabase', () => {
  test('applies only the pending migrations', async () => {
    const connection = await createFakeSqlConnection();
    await openDatabase(connection, fakeDatabaseDependencies, [FIRST_MIGRATION]);

    await openDatabase(connection, fakeDatabaseDependencies, [
      FIRST_MIGRATION,
      'CREATE TABLE second (id INTEGER)',
    ]);

    expect(await describeSchema(connection)).toEqual({
      version: 2,
      tableNames: ['first', 'second'],
    });
  });

  test('rolls back a migration that fails partway', async () => {
    const connection = await createFakeSqlConnection();
    const migrations = [FIRST_MIGRATION, 'CREATE TABLE second (id INTEGER); NOT SQL'];

    await expect(openDatabase(connection, fakeDatabaseDependencies, migrations)).rejects.toThrow();

    expect(await describeSchema(connection)).toEqual({ version: 1, tableNames: ['first'] });
  });

  test('leaves a newer database untouched', async () => {
    const connection = await createFakeSqlConnection();
    await connection.executeScript(`${FIRST_MIGRATION}; PRAGMA user_version = 999`);
    const expectedBytes = connection.exportBytes();

    await expect(openDatabase(connection, fakeDatabaseDependencies)).rejects.toThrow(
      NewerDatabaseError,
    );

    expect(connection.exportBytes()).toEqual(expectedBytes);
  });

  test('starts no transaction on a damaged database', async () => {
    const connection = await createFakeSqlConnection(new Uint8Array(4096).fill(7));
    const executeScript = jest.spyOn(connection, 'executeScript');

    await expect(openDatabase(connection, fakeDatabaseDependencies)).rejects.toThrow(
      'not a database',
    );

    expect(executeScript).not.toHaveBeenCalledWith('BEGIN');
  });
});
