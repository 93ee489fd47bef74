import { createFakeDatabase } from '@test/fakes/database';
import { createFakeServices } from '@test/fakes/services';
import { fillEveryTable } from '@test/support/every-table';

import { deleteAllVenues } from '@/database/venue.repository';
import { deleteAllData } from '../delete-all-data';

async function createFilledServices() {
  const { connection, database } = await createFakeDatabase();
  const services = { ...createFakeServices(connection), database };
  const { fileName } = await services.photos.pickPhoto();
  await database.runTransaction((transaction) => fillEveryTable(transaction, fileName));
  await services.preferences.update({ defaultRoundingRule: 'UP_0_50', hasSeenDisclaimer: true });
  return { connection, services };
}

async function listTableNames(connection, { isEmpty }) {
  const tables = await connection.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const names = [];
  for (const { name } of tables) {
    const rows = await connection.query(`SELECT 1 FROM ${name} LIMIT 1`);
    if ((rows.length === 0) === isEmpty) names.push(name);
  }
  return names;
}

const readFileText = (connection) => Buffer.from(connection.exportBytes()).toString('utf8');

const PRIVATE_TEXT = /Wattle Street|Smashed avo|Sticky chai/;

test('empties every table', async () => {
  const { connection, services } = await createFilledServices();
  expect(await listTableNames(connection, { isEmpty: true })).toEqual([]);

  await deleteAllData(services);

  expect(await listTableNames(connection, { isEmpty: false })).toEqual([]);
});

test('leaves no deleted text in the database file', async () => {
  const { connection, services } = await createFilledServices();

  await deleteAllData(services);

  expect(readFileText(connection).match(PRIVATE_TEXT)?.[0]).toBeUndefined();
});

test('also erases the text of venues that were deleted earlier', async () => {
  const { connection, services } = await createFilledServices();
  await services.database.runTransaction(deleteAllVenues);

  await deleteAllData(services);

  expect(readFileText(connection).match(PRIVATE_TEXT)?.[0]).toBeUndefined();
});

test('deletes photos and temporary files', async () => {
  const { services } = await createFilledServices();

  await deleteAllData(services);

  expect(services.photos.storedFileNames.size).toBe(0);
  expect(services.sharing.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('resets the preferences', async () => {
  const { services } = await createFilledServices();

  await deleteAllData(services);

  expect(await services.preferences.load()).toEqual({
    defaultRoundingRule: 'NONE',
    hasSeenDisclaimer: false,
  });
});

test('removes nothing when the transaction fails partway', async () => {
  const { connection, services } = await createFilledServices();
  connection.failNextWrite(/edited_cap_table/);

  await expect(deleteAllData(services)).rejects.toThrow('disk is full');

  expect(await listTableNames(connection, { isEmpty: true })).toEqual([]);
  expect(services.photos.storedFileNames.size).toBe(1);
});

test('runs the other steps when one fails, and reports it', async () => {
  const { services } = await createFilledServices();
  services.photos.deleteFilesExcept.mockRejectedValue(new Error('Locked'));

  expect(await deleteAllData(services)).toEqual({ isComplete: false });

  expect(await services.preferences.load()).toMatchObject({ hasSeenDisclaimer: false });
});
