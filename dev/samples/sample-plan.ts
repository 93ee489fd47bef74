import type { Transaction } from '@/database/database';
import { listMenuItems } from '@/database/menu-item.repository';
import { applyPlan } from '@/database/plan-application.repository';
import { getPlan, insertPlan } from '@/database/plan.repository';
import { listPriceLines } from '@/domain/menu/price-line';
import { calculateRuleOutcomes } from '@/domain/pricing/plan';
import { createPlanDraft } from '@/domain/pricing/plan-snapshot';
import type { PlanInputs } from '@/domain/pricing/saved-plan';
import { calculateUplift } from '@/domain/pricing/uplift';
import { CAFE_PAYMENT_MIX } from './venues';

const INPUTS: PlanInputs = {
  rails: CAFE_PAYMENT_MIX.rails,
  averageTransactionCents: CAFE_PAYMENT_MIX.averageTransactionCents,
  scenario: 'NO_SURCHARGE',
  coversAllCardCosts: false,
  includeCaps: false,
  caps: [],
  acquirerMarginPct: null,
  roundingRule: 'UP_0_50',
  isBalanced: true,
};

/** Stores a balanced plan for the menu at the sample café's card costs, and returns its id. */
export async function insertSamplePlan(transaction: Transaction, menuId: string) {
  const lines = listPriceLines(await listMenuItems(transaction, menuId));
  const overrides = new Map<string, number>();
  const options = { ...INPUTS, ...calculateUplift(INPUTS), overrides };
  const outcome = calculateRuleOutcomes(lines, options)[INPUTS.roundingRule];
  const pricedMenu = { lines, newPricesCents: outcome.newPricesCents, overrides };
  return insertPlan(transaction, createPlanDraft(menuId, INPUTS, pricedMenu, outcome));
}

export async function insertAppliedSamplePlan(transaction: Transaction, menuId: string) {
  const planId = await insertSamplePlan(transaction, menuId);
  await applyPlan(transaction, await getPlan(transaction, planId));
}
