import type { PriceLine } from '../menu/price-line';
import { calculateRevenueChangeCents } from './revenue';
import { createRounding, type RoundingRule } from './rounding';

/** The lines that balancing works with. They do not depend on the rounding rule. */
interface BalanceBasis {
  /** The indexes of the lines that move together, in menu order. Each group has some volume. */
  groups: number[][];
  /** The indexes of the extras without an override, which balancing holds. */
  heldExtraIndexes: number[];
}

interface BalancedPrices {
  newPricesCents: number[];
  /** The prices with every group raised: the most that balancing can take. */
  maxPricesCents: number[];
}

/** Groups an item's variants, and the items of one category whose old prices are the same in order. */
export function createBalanceBasis(
  lines: readonly PriceLine[],
  overridesCents: readonly (number | undefined)[],
): BalanceBasis {
  const groupsByKey = new Map<string, number[]>();
  const heldExtraIndexes: number[] = [];
  let pricesKey = '';
  let itemIndexes: number[] = [];

  lines.forEach((line, index) => {
    const isOverridden = overridesCents[index] !== undefined;
    if (line.type !== 'EXTRA') pricesKey += `${line.priceCents},`;
    if (!isOverridden) (line.type === 'EXTRA' ? heldExtraIndexes : itemIndexes).push(index);
    if (lines[index + 1]?.itemId === line.itemId) return;

    const key = `${pricesKey}:${line.category}`;
    const group = groupsByKey.get(key);
    if (group) group.push(...itemIndexes);
    else groupsByKey.set(key, itemIndexes);
    pricesKey = '';
    itemIndexes = [];
  });

  const groups = [...groupsByKey.values()].filter((group) =>
    group.some((index) => lines[index]!.weeklyVolume > 0),
  );
  return { groups, heldExtraIndexes };
}

interface Candidate {
  group: number[];
  weeklyGainCents: number;
  largestRise: number;
}

/** Returns the candidates with the smallest rises that gain `neededCents`, or all when they cannot. */
function selectCandidates(candidates: Candidate[], neededCents: number): Candidate[] {
  const selected: Candidate[] = [];
  let surplusCents = -neededCents;
  // The sort is stable, so equal rises stay in menu order.
  for (const candidate of candidates.sort((left, right) => left.largestRise - right.largestRise)) {
    if (surplusCents >= 0) break;
    selected.push(candidate);
    surplusCents += candidate.weeklyGainCents;
  }
  return selected.reverse().filter(({ weeklyGainCents }) => {
    if (weeklyGainCents > surplusCents) return true;
    surplusCents -= weeklyGainCents;
    return false;
  });
}

/** Raises only as many groups as `weeklyTargetCents` needs, choosing those that rise least. */
export function balancePrices(
  lines: readonly PriceLine[],
  { groups, heldExtraIndexes }: BalanceBasis,
  rule: RoundingRule,
  rulePricesCents: readonly number[],
  weeklyTargetCents: number,
): BalancedPrices {
  const { getNextPrice } = createRounding(rule);
  const newPricesCents = [...rulePricesCents];
  for (const index of heldExtraIndexes) newPricesCents[index] = lines[index]!.priceCents;
  const maxPricesCents = [...newPricesCents];

  const candidates = groups.map((group) => {
    let weeklyGainCents = 0;
    let largestRise = 0;
    for (const index of group) {
      const { priceCents, weeklyVolume } = lines[index]!;
      if (priceCents === 0) continue;
      const rulePriceCents = rulePricesCents[index]!;
      const raisedCents = rulePriceCents > priceCents ? rulePriceCents : getNextPrice(priceCents);
      newPricesCents[index] = priceCents;
      maxPricesCents[index] = raisedCents;
      weeklyGainCents += (raisedCents - priceCents) * weeklyVolume;
      const rise = (raisedCents - priceCents) / priceCents;
      if (rise > largestRise) largestRise = rise;
    }
    return { group, weeklyGainCents, largestRise };
  });

  const neededCents = weeklyTargetCents - calculateRevenueChangeCents(lines, newPricesCents);
  for (const { group } of selectCandidates(candidates, neededCents)) {
    for (const index of group) newPricesCents[index] = maxPricesCents[index]!;
  }
  return { newPricesCents, maxPricesCents };
}
