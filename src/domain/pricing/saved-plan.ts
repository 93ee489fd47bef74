import type { IsoTimestamp } from '../date';
import type { PriceLine } from '../menu/price-line';
import type { RoundingRule } from './rounding';
import type { Scenario } from './scenario';
import type { UpliftInputs } from './uplift';

export interface PlanInputs extends UpliftInputs {
  roundingRule: RoundingRule;
  isBalanced: boolean;
}

/** A copy of a menu line, whose `priceCents` is the old price, with the plan's price for it. */
export interface PlanLine extends PriceLine {
  newPriceCents: number;
  /** True when the user held, lowered or typed the price. */
  isOverridden: boolean;
}

/** The result of a plan. The weekly figures are null when no line has a volume. */
export interface PlanResult {
  upliftPct: number;
  weeklyTargetCents: number | null;
  weeklyRevenueChangeCents: number | null;
  raisedCount: number;
}

export interface PlanDraft extends PlanResult {
  menuId: string;
  inputs: PlanInputs;
  lines: PlanLine[];
}

export interface SavedPlanSummary extends PlanResult {
  id: string;
  menuId: string;
  scenario: Scenario;
  roundingRule: RoundingRule;
  isBalanced: boolean;
  lineCount: number;
  createdAt: IsoTimestamp;
  /** When the plan's prices were copied to the menu. */
  appliedAt: IsoTimestamp | null;
}

export type SavedPlan = SavedPlanSummary & PlanDraft;
