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

/** Returns a function that adds `biasCents` to a price and takes the allowed price at or below. */
function createGridFloor({ stepCents, endingCents }: PriceGrid, biasCents: number) {
  const maxPriceCents = MAX_PRICE_CENTS;
  return (priceCents: number) => {
    const biasedCents = priceCents + biasCents;
    const gridPriceCents = biasedCents - ((biasedCents - endingCents) % stepCents);
    return gridPriceCents > maxPriceCents ? maxPriceCents : gridPriceCents;
  };
}

/** Returns the price functions of `rule`. Neither gives more than `MAX_PRICE_CENTS`. */
export function createRounding(rule: RoundingRule) {
  const grid = PRICE_GRIDS[rule];
  return {
    roundPrice: createGridFloor(grid, grid.biasCents),
    /** Returns the smallest price above its argument that the rule allows. */
    getNextPrice: createGridFloor(grid, grid.stepCents),
  };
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
