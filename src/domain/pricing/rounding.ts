import { getCurrencySymbol, MAX_PRICE_CENTS } from '../money';

export const ROUNDING_RULES = [
  'NONE',
  'NEAREST_0_10',
  'UP_0_10',
  'NEAREST_0_50',
  'UP_0_50',
  'END_0_90',
] as const;
export type RoundingRule = (typeof ROUNDING_RULES)[number];

/**
 * A rule allows the prices `endingCents + n × stepCents`. It adds `biasCents` to a price and takes
 * the allowed price at or below the sum: half a step rounds half up, a step less 1c rounds up.
 */
interface PriceGrid {
  stepCents: number;
  endingCents: number;
  biasCents: number;
}

const PRICE_GRIDS: Record<RoundingRule, PriceGrid> = {
  NONE: { stepCents: 1, endingCents: 0, biasCents: 0 },
  NEAREST_0_10: { stepCents: 10, endingCents: 0, biasCents: 5 },
  UP_0_10: { stepCents: 10, endingCents: 0, biasCents: 9 },
  NEAREST_0_50: { stepCents: 50, endingCents: 0, biasCents: 25 },
  UP_0_50: { stepCents: 50, endingCents: 0, biasCents: 49 },
  END_0_90: { stepCents: 100, endingCents: 90, biasCents: 99 },
};

function floorToGrid(priceCents: number, grid: PriceGrid): number {
  const gridPriceCents = priceCents - ((priceCents - grid.endingCents) % grid.stepCents);
  return gridPriceCents > MAX_PRICE_CENTS ? MAX_PRICE_CENTS : gridPriceCents;
}

/** Rounds `priceCents` by `rule`, to at most `MAX_PRICE_CENTS`. */
export function roundPrice(priceCents: number, rule: RoundingRule): number {
  const grid = PRICE_GRIDS[rule];
  return floorToGrid(priceCents + grid.biasCents, grid);
}

/** Returns the smallest price above `priceCents` that `rule` allows, to at most the maximum. */
export function getNextPrice(priceCents: number, rule: RoundingRule): number {
  const grid = PRICE_GRIDS[rule];
  return floorToGrid(priceCents + grid.stepCents, grid);
}

const MINOR_UNIT_SUFFIXES: Record<string, string> = { $: 'c', '€': 'c', '£': 'p' };

export function getRoundingRuleLabel(rule: RoundingRule, currency: string): string {
  if (rule === 'NONE') return 'To the cent';
  if (rule === 'END_0_90') return 'End in .90';
  const { stepCents } = PRICE_GRIDS[rule];
  const suffix = MINOR_UNIT_SUFFIXES[getCurrencySymbol(currency)];
  const step = suffix ? `${stepCents}${suffix}` : `0.${stepCents}`;
  return `${rule.startsWith('UP') ? 'Up to' : 'Nearest'} ${step}`;
}
