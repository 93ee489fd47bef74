import { sumBy } from './collection';
import { roundToDecimals } from './percent';

export const CARD_RAIL_KINDS = ['EFTPOS', 'DEBIT', 'CREDIT', 'AMEX', 'OTHER'] as const;
export const RAIL_KINDS = [...CARD_RAIL_KINDS, 'CASH'] as const;
export type CardRailKind = (typeof CARD_RAIL_KINDS)[number];
export type RailKind = (typeof RAIL_KINDS)[number];

export const RAIL_LABELS: Record<RailKind, string> = {
  EFTPOS: 'eftpos',
  DEBIT: 'Debit',
  CREDIT: 'Credit',
  AMEX: 'Amex',
  OTHER: 'Other cards',
  CASH: 'Cash',
};

export const PRICING_PLANS = ['BLENDED', 'IC_PLUS', 'FLAT'] as const;
export type PricingPlan = (typeof PRICING_PLANS)[number];

export const PRICING_PLAN_LABELS: Record<PricingPlan, string> = {
  BLENDED: 'Blended',
  IC_PLUS: 'Interchange-plus',
  FLAT: 'Flat rate',
};

export const MAX_RATE_PCT = 10;
export const SHARE_DECIMAL_COUNT = 2;
const SHARE_TOLERANCE_PCT = 0.1;
const MAX_FIXED_FEE_FRACTION = 0.5;

export interface PaymentRail {
  kind: RailKind;
  /** Share of all sales by value, cash included. */
  sharePct: number;
  ratePct: number;
  fixedFeeCents: number;
  surchargeable: boolean;
}

export interface PaymentMix {
  /** At most one rail of each kind, in the order of `RAIL_KINDS`. */
  rails: PaymentRail[];
  averageTransactionCents: number;
  pricingPlan: PricingPlan;
  /** True when the shares are a typical split and not the venue's own figures. */
  isEstimate: boolean;
}

export function isCardRail(rail: PaymentRail): rail is PaymentRail & { kind: CardRailKind } {
  return rail.kind !== 'CASH';
}

export function calculateCardSharePct(rails: readonly PaymentRail[]): number {
  return sumBy(rails.filter(isCardRail), (rail) => rail.sharePct);
}

export function calculateTotalSharePct(rails: readonly PaymentRail[]): number {
  return sumBy(rails, (rail) => rail.sharePct);
}

/** Returns the share that `totalSharePct` lacks of 100; negative when it exceeds 100. */
export function calculateUnassignedSharePct(totalSharePct: number): number {
  return roundToDecimals(100 - totalSharePct, 6);
}

export function isShareTotalValid(totalSharePct: number): boolean {
  return Math.abs(calculateUnassignedSharePct(totalSharePct)) <= SHARE_TOLERANCE_PCT;
}

/** `18` becomes `18` and `41.8649` becomes `41.86`. */
export function formatDecimalShare(sharePct: number): string {
  return String(roundToDecimals(sharePct, SHARE_DECIMAL_COUNT));
}

/** True when the cost of `rails` depends on the average transaction. */
export function hasFixedFee(rails: readonly PaymentRail[]): boolean {
  return rails.some((rail) => isCardRail(rail) && rail.sharePct > 0 && rail.fixedFeeCents > 0);
}

/** Keeps a rail's cost well below 100% of a sale, where no uplift could cover it. */
export function isFixedFeeValid(fixedFeeCents: number, averageTransactionCents: number): boolean {
  return fixedFeeCents <= averageTransactionCents * MAX_FIXED_FEE_FRACTION;
}

/** Returns all sales, cash included, or null when the mix has no card share to scale from. */
export function calculateMonthlySalesCents(
  monthlyCardTurnoverCents: number,
  rails: readonly PaymentRail[],
): number | null {
  const cardSharePct = calculateCardSharePct(rails);
  return cardSharePct > 0 ? (monthlyCardTurnoverCents * 100) / cardSharePct : null;
}
