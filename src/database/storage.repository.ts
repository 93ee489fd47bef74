import type { Transaction } from './database';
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
