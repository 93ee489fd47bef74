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
const SHARE_TOLERANCE_PCT = 0.1;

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

export function isShareTotalValid(totalSharePct: number): boolean {
  return roundToDecimals(Math.abs(totalSharePct - 100), 6) <= SHARE_TOLERANCE_PCT;
}

/** Returns all sales, cash included, or null when the mix has no card share to scale from. */
export function calculateMonthlySalesCents(
  monthlyCardTurnoverCents: number,
  rails: readonly PaymentRail[],
): number | null {
  const cardSharePct = calculateCardSharePct(rails);
  return cardSharePct > 0 ? (monthlyCardTurnoverCents * 100) / cardSharePct : null;
}
