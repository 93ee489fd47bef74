import fc from 'fast-check';
import { buildRail } from '@dev/samples/builders';

import { CARD_RAIL_KINDS } from '../../payment-mix';
import { ROUNDING_RULES } from '../rounding';
import { calculateUplift } from '../uplift';
import { buildLine, priceLines } from './builders';

const STEP_CENTS = { NEAREST_0_10: 10, UP_0_10: 10, NEAREST_0_50: 50, UP_0_50: 50, END_0_90: 100 };

const upliftPpbArbitrary = fc.integer({ min: 1_000_000, max: 60_000_000 });

/** Each item has its own category, so each is its own group. */
const smallMenuArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 100, max: 4000 }), fc.integer({ min: 1, max: 300 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((pairs) =>
    pairs.map(([priceCents, volume], index) =>
      buildLine(priceCents, volume, { category: `C${index}` }),
    ),
  );

const balanceArguments = [
  smallMenuArbitrary,
  fc.constantFrom(...Object.keys(STEP_CENTS)),
  upliftPpbArbitrary,
];

/** Finds each line's candidate price by counting up, independently of the code under test. */
function listCandidatePrices(lines, rule, upliftPpb) {
  return priceLines(lines, rule, { upliftPpb }).newPricesCents.map((rulePriceCents, index) => {
    if (rulePriceCents > lines[index].priceCents) return rulePriceCents;
    let priceCents = rulePriceCents + 1;
    while (priceCents % STEP_CENTS[rule] !== (rule === 'END_0_90' ? 90 : 0)) priceCents++;
    return priceCents;
  });
}

/** Tries every subset of lines; returns Infinity when none meets the target. */
function findSmallestLargestRisePct(lines, candidatesCents, targetCents) {
  let smallestPct = Infinity;
  for (let subset = 0; subset < 2 ** lines.length; subset++) {
    let gainCents = 0;
    let largestPct = 0;
    lines.forEach(({ priceCents, weeklyVolume }, index) => {
      if (!(subset & (1 << index))) return;
      gainCents += (candidatesCents[index] - priceCents) * weeklyVolume;
      largestPct = Math.max(largestPct, (100 * (candidatesCents[index] - priceCents)) / priceCents);
    });
    if (gainCents >= targetCents) smallestPct = Math.min(smallestPct, largestPct);
  }
  return smallestPct;
}

function balanceWithBruteForce(lines, rule, upliftPpb) {
  const outcome = priceLines(lines, rule, { upliftPpb, isBalanced: true });
  fc.pre(outcome.weeklyTargetCents > 0);
  const candidatesCents = listCandidatePrices(lines, rule, upliftPpb);
  const bestRisePct = findSmallestLargestRisePct(lines, candidatesCents, outcome.weeklyTargetCents);
  return { outcome, bestRisePct };
}

test('the unrounded uplift keeps the venue’s position', () => {
  const railArbitrary = fc.record({
    sharePct: fc.integer({ min: 0, max: 20 }),
    rateBasisPoints: fc.integer({ min: 0, max: 1000 }),
    fixedFeeCents: fc.integer({ min: 0, max: 30 }),
    surchargeable: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(railArbitrary, { minLength: 5, maxLength: 5 }),
      fc.integer({ min: 300, max: 20_000 }),
      (railFields, averageTransactionCents) => {
        const rails = railFields.map(({ sharePct, rateBasisPoints, ...fields }, index) =>
          buildRail(CARD_RAIL_KINDS[index], sharePct, rateBasisPoints / 100, fields),
        );
        const getCost = (rail) =>
          (rail.sharePct / 100) *
          (rail.ratePct / 100 + rail.fixedFeeCents / averageTransactionCents);
        const cost = rails.reduce((total, rail) => total + getCost(rail), 0);
        const absorbedCost = rails.reduce(
          (total, rail) => total + (rail.surchargeable ? 0 : getCost(rail)),
          0,
        );

        const { upliftPct } = calculateUplift({
          rails,
          averageTransactionCents,
          scenario: 'NO_SURCHARGE',
        });

        expect((1 + upliftPct / 100) * (1 - cost)).toBeCloseTo(1 - absorbedCost, 8);
      },
    ),
  );
});

test('no rule lowers a price', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 999_999 })),
      fc.constantFrom(...ROUNDING_RULES),
      fc.integer({ min: -50_000_000, max: 200_000_000 }),
      fc.boolean(),
      (pricesCents, rule, upliftPpb, isBalanced) => {
        const lines = pricesCents.map((priceCents) => buildLine(priceCents, 5));

        const { newPricesCents } = priceLines(lines, rule, { upliftPpb, isBalanced });

        expect(
          newPricesCents.filter((priceCents, index) => priceCents < pricesCents[index]),
        ).toEqual([]);
      },
    ),
  );
});

test('balancing meets the target whenever its candidate prices can', () => {
  fc.assert(
    fc.property(...balanceArguments, (lines, rule, upliftPpb) => {
      const { outcome, bestRisePct } = balanceWithBruteForce(lines, rule, upliftPpb);

      expect(outcome.weeklySurplusCents >= 0).toBe(bestRisePct < Infinity);
    }),
  );
});

test('balancing has the smallest largest rise that meets the target', () => {
  fc.assert(
    fc.property(...balanceArguments, (lines, rule, upliftPpb) => {
      const { outcome, bestRisePct } = balanceWithBruteForce(lines, rule, upliftPpb);
      fc.pre(bestRisePct < Infinity);

      expect(outcome.largestRisePct).toBeCloseTo(bestRisePct, 9);
    }),
  );
});

test('balancing raises no price that the target could do without', () => {
  fc.assert(
    fc.property(...balanceArguments, (lines, rule, upliftPpb) => {
      const { outcome } = balanceWithBruteForce(lines, rule, upliftPpb);

      const gainsCents = lines.map(
        (line, index) => (outcome.newPricesCents[index] - line.priceCents) * line.weeklyVolume,
      );

      expect(gainsCents.filter((gain) => gain > 0 && gain <= outcome.weeklySurplusCents)).toEqual(
        [],
      );
    }),
  );
});

test('balancing leaves an override alone', () => {
  fc.assert(
    fc.property(
      ...balanceArguments,
      fc.nat(),
      fc.nat(5000),
      (lines, rule, upliftPpb, seed, overrideCents) => {
        const index = seed % lines.length;
        const overrides = new Map([[lines[index].targetId, overrideCents]]);

        const outcome = priceLines(lines, rule, { upliftPpb, isBalanced: true, overrides });

        expect(outcome.newPricesCents[index]).toBe(overrideCents);
      },
    ),
  );
});
