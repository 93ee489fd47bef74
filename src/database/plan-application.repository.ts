import { listPriceLines } from '@/domain/menu/price-line';
import { preparePriceCopy, type CopyDirection } from '@/domain/pricing/plan-drift';
import type { PlanLine, SavedPlan } from '@/domain/pricing/saved-plan';
import type { Transaction } from './database';
import { listMenuItems, updatePriceLines } from './menu-item.repository';

export class MenuPricesChangedError extends Error {
  constructor(readonly conflictingLines: PlanLine[]) {
    super(`${conflictingLines.length} menu prices differ from those that the plan expects`);
  }
}

async function copyPrices(transaction: Transaction, plan: SavedPlan, direction: CopyDirection) {
  const menuLines = listPriceLines(await listMenuItems(transaction, plan.menuId));
  const { updatedLines, conflictingLines } = preparePriceCopy(plan.lines, menuLines, direction);
  if (conflictingLines.length > 0) throw new MenuPricesChangedError(conflictingLines);
  const updates = updatedLines.map(({ targetId, type, priceCents }) => ({
    targetId,
    type,
    value: priceCents,
  }));
  await updatePriceLines(transaction, plan.menuId, 'price_cents', updates);
}

/** Copies the plan's prices to its menu. The menu stays marked as repriced if the plan is deleted. */
export async function applyPlan(transaction: Transaction, plan: SavedPlan) {
  await copyPrices(transaction, plan, 'APPLY');
  await transaction.execute(
    `UPDATE plans SET applied_at = ?,
       previous_repriced_at = (SELECT repriced_at FROM menus WHERE menus.id = menu_id)
     WHERE id = ?`,
    [transaction.timestamp, plan.id],
  );
  await transaction.execute('UPDATE menus SET repriced_at = ? WHERE id = ?', [
    transaction.timestamp,
    plan.menuId,
  ]);
}

export async function undoPlan(transaction: Transaction, plan: SavedPlan) {
  await copyPrices(transaction, plan, 'UNDO');
  await transaction.execute(
    'UPDATE menus SET repriced_at = (SELECT previous_repriced_at FROM plans WHERE id = ?) WHERE id = ?',
    [plan.id, plan.menuId],
  );
  await transaction.execute(
    'UPDATE plans SET applied_at = NULL, previous_repriced_at = NULL WHERE id = ?',
    [plan.id],
  );
}
