import { DEFAULT_CAP_RATES, type CapRate } from '@/domain/routing/cap';
import type { CapRateDraft } from '@/domain/routing/cap-table';
import type { Transaction } from './database';
import { insertRows } from './rows';

export async function isCapTableEdited(transaction: Transaction): Promise<boolean> {
  const markerRows = await transaction.query('SELECT id FROM edited_cap_table');
  return markerRows.length > 0;
}

/** Returns the user's cap table, or the bundled one while it has not been edited. */
export async function listCapRates(transaction: Transaction): Promise<readonly CapRate[]> {
  if (!(await isCapTableEdited(transaction))) return DEFAULT_CAP_RATES;
  return transaction.query<CapRate>(
    `SELECT id, rail, cap_pct AS capPct, cap_fixed_cents AS capFixedCents,
       effective_from AS effectiveFrom, note
     FROM cap_rates ORDER BY rowid`,
  );
}

export function restoreDefaultCapRates(transaction: Transaction) {
  return transaction.execute('DELETE FROM edited_cap_table');
}

/** Replaces the whole cap table with `capRates`. */
export async function saveCapRates(transaction: Transaction, capRates: readonly CapRate[]) {
  await restoreDefaultCapRates(transaction);
  await transaction.execute('INSERT INTO edited_cap_table (id) VALUES (1)');
  await insertRows(
    transaction,
    'cap_rates',
    ['id', 'rail', 'cap_pct', 'cap_fixed_cents', 'effective_from', 'note'],
    capRates.map((cap) => [
      cap.id,
      cap.rail,
      cap.capPct,
      cap.capFixedCents,
      cap.effectiveFrom,
      cap.note,
    ]),
  );
}

export async function insertCapRate(transaction: Transaction, draft: CapRateDraft) {
  const capRates = await listCapRates(transaction);
  await saveCapRates(transaction, [...capRates, { ...draft, id: transaction.generateId() }]);
}

export async function updateCapRate(transaction: Transaction, id: string, draft: CapRateDraft) {
  const capRates = await listCapRates(transaction);
  await saveCapRates(
    transaction,
    capRates.map((cap) => (cap.id === id ? { ...draft, id } : cap)),
  );
}

export async function deleteCapRate(transaction: Transaction, id: string) {
  const capRates = await listCapRates(transaction);
  await saveCapRates(
    transaction,
    capRates.filter((cap) => cap.id !== id),
  );
}
