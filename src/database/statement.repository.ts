import { groupBy } from '@/domain/collection';
import type { Statement, StatementDraft, StatementRail } from '@/domain/statement/statement';
import type { Transaction } from './database';
import { insertRows } from './rows';

interface StatementRow extends Omit<Statement, 'rails' | 'benchmark'> {
  benchmarkRatePct: number | null;
  benchmarkSource: string | null;
}

/** Returns the venue's statements, latest period first. */
export async function listStatements(
  transaction: Transaction,
  venueId: string,
): Promise<Statement[]> {
  const rows = await transaction.query<StatementRow>(
    `SELECT id, venue_id AS venueId, period_start AS periodStart, period_end AS periodEnd,
       turnover_cents AS turnoverCents, total_fees_cents AS totalFeesCents,
       transaction_count AS transactionCount, benchmark_rate_pct AS benchmarkRatePct,
       benchmark_source AS benchmarkSource
     FROM statements WHERE venue_id = ? ORDER BY period_end DESC, rowid DESC`,
    [venueId],
  );
  const railRows = await transaction.query<StatementRail & { statementId: string }>(
    `SELECT statement_id AS statementId, kind, fees_cents AS feesCents, sales_cents AS salesCents
     FROM statement_rails JOIN statements ON id = statement_id
     WHERE venue_id = ? ORDER BY statement_rails.rowid`,
    [venueId],
  );
  const railRowsByStatementId = groupBy(railRows, (row) => row.statementId);
  return rows.map(({ benchmarkRatePct: ratePct, benchmarkSource: source, ...row }) => ({
    ...row,
    benchmark: ratePct !== null && source !== null ? { ratePct, source } : null,
    rails: (railRowsByStatementId.get(row.id) ?? []).map(({ kind, feesCents, salesCents }) => ({
      kind,
      feesCents,
      salesCents,
    })),
  }));
}

function listColumnValues(statement: StatementDraft) {
  return [
    statement.periodStart,
    statement.periodEnd,
    statement.turnoverCents,
    statement.totalFeesCents,
    statement.transactionCount,
    statement.benchmark?.ratePct ?? null,
    statement.benchmark?.source ?? null,
  ];
}

function insertRails(transaction: Transaction, statementId: string, rails: StatementRail[]) {
  return insertRows(
    transaction,
    'statement_rails',
    ['statement_id', 'kind', 'fees_cents', 'sales_cents'],
    rails.map((rail) => [statementId, rail.kind, rail.feesCents, rail.salesCents]),
  );
}

/** Returns the id of the new statement. */
export async function insertStatement(
  transaction: Transaction,
  venueId: string,
  statement: StatementDraft,
) {
  const statementId = transaction.generateId();
  await transaction.execute(
    `INSERT INTO statements (period_start, period_end, turnover_cents, total_fees_cents,
       transaction_count, benchmark_rate_pct, benchmark_source, venue_id, id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listColumnValues(statement), venueId, statementId],
  );
  await insertRails(transaction, statementId, statement.rails);
  return statementId;
}

export async function updateStatement(
  transaction: Transaction,
  statementId: string,
  statement: StatementDraft,
) {
  await transaction.execute(
    `UPDATE statements SET period_start = ?, period_end = ?, turnover_cents = ?,
       total_fees_cents = ?, transaction_count = ?, benchmark_rate_pct = ?, benchmark_source = ?
     WHERE id = ?`,
    [...listColumnValues(statement), statementId],
  );
  await transaction.execute('DELETE FROM statement_rails WHERE statement_id = ?', [statementId]);
  await insertRails(transaction, statementId, statement.rails);
}

export function deleteStatement(transaction: Transaction, statementId: string) {
  return transaction.execute('DELETE FROM statements WHERE id = ?', [statementId]);
}
