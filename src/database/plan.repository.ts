import type {
  PlanDraft,
  PlanInputs,
  PlanLine,
  SavedPlan,
  SavedPlanSummary,
} from '@/domain/pricing/saved-plan';
import type { Transaction } from './database';
import { insertRows, queryRequiredRow, type StoredRow } from './rows';

type SummaryRow = StoredRow<SavedPlanSummary>;

const SUMMARY_COLUMNS = `
  id, menu_id AS menuId, inputs_json ->> 'scenario' AS scenario,
  inputs_json ->> 'roundingRule' AS roundingRule, inputs_json ->> 'isBalanced' AS isBalanced,
  uplift_pct AS upliftPct, weekly_target_cents AS weeklyTargetCents,
  weekly_revenue_change_cents AS weeklyRevenueChangeCents, raised_count AS raisedCount,
  line_count AS lineCount, created_at AS createdAt, applied_at AS appliedAt`;

const LINE_COLUMNS = [
  'plan_id',
  'sort_index',
  'target_id',
  'target_type',
  'item_id',
  'category',
  'item_name',
  'description',
  'label',
  'sku',
  'weekly_volume',
  'old_price_cents',
  'new_price_cents',
  'is_overridden',
];

function mapSummaryRow(row: SummaryRow): SavedPlanSummary {
  return { ...row, isBalanced: row.isBalanced === 1 };
}

/** Returns the menu's plans, newest first. */
export async function listPlanSummaries(transaction: Transaction, menuId: string) {
  const rows = await transaction.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM plans WHERE menu_id = ? ORDER BY created_at DESC, rowid DESC`,
    [menuId],
  );
  return rows.map(mapSummaryRow);
}

export async function getPlan(transaction: Transaction, planId: string): Promise<SavedPlan> {
  const { inputsJson, ...row } = await queryRequiredRow<SummaryRow & { inputsJson: string }>(
    transaction,
    `SELECT ${SUMMARY_COLUMNS}, inputs_json AS inputsJson FROM plans WHERE id = ?`,
    [planId],
  );
  const lineRows = await transaction.query<StoredRow<PlanLine>>(
    `SELECT target_id AS targetId, target_type AS type, item_id AS itemId, category,
       item_name AS itemName, description, label, sku, weekly_volume AS weeklyVolume,
       old_price_cents AS priceCents, new_price_cents AS newPriceCents,
       is_overridden AS isOverridden
     FROM plan_lines WHERE plan_id = ? ORDER BY sort_index`,
    [planId],
  );
  return {
    ...mapSummaryRow(row),
    inputs: JSON.parse(inputsJson) as PlanInputs,
    lines: lineRows.map((line) => ({ ...line, isOverridden: line.isOverridden === 1 })),
  };
}

/** Returns the id of the new plan. */
export async function insertPlan(transaction: Transaction, plan: PlanDraft) {
  const planId = transaction.generateId();
  await transaction.execute(
    `INSERT INTO plans (id, menu_id, inputs_json, uplift_pct, weekly_target_cents,
       weekly_revenue_change_cents, raised_count, line_count, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      planId,
      plan.menuId,
      JSON.stringify(plan.inputs),
      plan.upliftPct,
      plan.weeklyTargetCents,
      plan.weeklyRevenueChangeCents,
      plan.raisedCount,
      plan.lines.length,
      transaction.timestamp,
    ],
  );
  const lineRows = plan.lines.map((line, sortIndex) => [
    planId,
    sortIndex,
    line.targetId,
    line.type,
    line.itemId,
    line.category,
    line.itemName,
    line.description,
    line.label,
    line.sku,
    line.weeklyVolume,
    line.priceCents,
    line.newPriceCents,
    line.isOverridden,
  ]);
  await insertRows(transaction, 'plan_lines', LINE_COLUMNS, lineRows);
  return planId;
}

export function deletePlan(transaction: Transaction, planId: string) {
  return transaction.execute('DELETE FROM plans WHERE id = ?', [planId]);
}
