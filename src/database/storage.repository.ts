import type { Database, Transaction } from './database';
import { queryRequiredRow } from './rows';

/** Returns the number of stored records of each kind, keyed by its singular noun. */
export function countStoredRecords(transaction: Transaction) {
  return queryRequiredRow<Record<string, number>>(
    transaction,
    `SELECT
       (SELECT count(*) FROM venues) AS venue,
       (SELECT count(*) FROM menus) AS menu,
       (SELECT count(*) FROM plans) AS plan,
       (SELECT count(*) FROM menu_photos) AS photo,
       (SELECT count(*) FROM statements) AS statement,
       (SELECT count(*) FROM briefs) AS brief`,
  );
}

/** Rewrites the database file without its free pages, which still hold deleted rows. */
export function vacuumDatabase(database: Database) {
  // VACUUM cannot run in a transaction, but it must wait its turn in the same queue.
  return database.runTransaction((transaction) =>
    transaction.executeScript('COMMIT; VACUUM; BEGIN'),
  );
}
