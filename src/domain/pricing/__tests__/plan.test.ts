import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import { findCrossedPoint, proposeLowerPrice } from '../price-point';
import {
  calculateChangePct,
  countLineActions,
  findVariantConflict,
  isLargeRise,
  listVariantIndexes,
} from '../priced-menu';
import { calculateCoveragePct, calculateMeasuredSharePct, isCoverageClose } from '../revenue';
import { getRoundingRuleLabel } from '../rounding';
import { isComparisonOnly } from '../scenario';
import { createEffectPredictor } from '../suggestions';
import { calculateMonthlyLossCents, calculateUplift } from '../uplift';
import { buildLine, buildVariants, priceLines } from './builders';

describe('uplift', () => {
  test('covers every card cost of a venue that never surcharged when asked to', () => {
    const rails = [buildRail('CREDIT', 100, 2, { surchargeable: false })];

    const uplift = calculateUplift({
      rails,
      averageTransactionCents: 1000,
      scenario: 'NO_SURCHARGE',
      coversAllCardCosts: true,
    });

    expect(uplift.upliftPct).toBeCloseTo(2.0408163, 7);
  });

  test('scales card turnover up to all sales for the monthly loss', () => {
    expect(calculateMonthlyLossCents(15_780_000, CAFE_PAYMENT_MIX)).toBeCloseTo(197_857, 0);
  });

  test('has no monthly loss without turnover', () => {
    expect(calculateMonthlyLossCents(0, CAFE_PAYMENT_MIX)).toBeNull();
  });
});

test.each([
  ['SURCHARGE', 'AU2026', '2026-10-01', true],
  ['SURCHARGE', 'AU2026', '2026-09-30', false],
  ['SURCHARGE', 'GENERAL', '2027-01-08', false],
  ['NO_SURCHARGE', 'AU2026', '2027-01-08', false],
])('isComparisonOnly(%s, %s, %s) is %s', (scenario, mode, today, expected) => {
  expect(isComparisonOnly(scenario, mode, today)).toBe(expected);
});

test.each([
  ['NONE', 'AUD', 'To the cent'],
  ['UP_0_50', 'AUD', 'Up to 50c'],
  ['NEAREST_0_10', 'GBP', 'Nearest 10p'],
  ['UP_0_10', 'CHF', 'Up to 0.10'],
  ['END_0_90', 'EUR', 'End in .90'],
])('labels %s in %s as %s', (rule, currency, expected) => {
  expect(getRoundingRuleLabel(rule, currency)).toBe(expected);
});

describe('revenue', () => {
  test('never reports a shortfall as 100%', () => {
    expect(calculateCoveragePct(9999, 10_000)).toBe(99);
  });

  test.each([
    [94, false],
    [95, true],
    [110, true],
    [111, false],
  ])('isCoverageClose(%i) is %s', (coveragePct, expected) => {
    expect(isCoverageClose(coveragePct)).toBe(expected);
  });

  test('measures the volumes against weekly sales, cash included', () => {
    const rails = [buildRail('DEBIT', 50, 1), buildRail('CASH', 50)];

    // $2,600 of card sales a month is $5,200 of all sales, or $1,200 a week.
    expect(calculateMeasuredSharePct([buildLine(1000, 30)], 260_000, rails)).toBeCloseTo(25);
  });

  test('has no measured share without turnover', () => {
    expect(calculateMeasuredSharePct([], 0, CAFE_PAYMENT_MIX.rails)).toBeNull();
  });

  test('leaves free lines out of the average rise', () => {
    expect(priceLines([buildLine(0), buildLine(1000)], 'UP_0_50').averageRisePct).toBeCloseTo(5);
  });
});

describe('price points', () => {
  test.each([
    [1020, 1000],
    [1031, 1021],
    [500, 490],
    [5, 0],
    [10_250, 10_000],
  ])('proposes to lower %i to %i', (priceCents, expectedCents) => {
    expect(proposeLowerPrice(priceCents)).toBe(expectedCents);
  });

  test.each([
    [1990, 2050, 2000],
    [1990, 2000, null],
    [500, 510, 500],
    [10_900, 11_100, 11_000],
    [0, 50, null],
  ])('finds that %i to %i crosses %s', (oldCents, newCents, expectedCents) => {
    expect(findCrossedPoint(oldCents, newCents)).toBe(expectedCents);
  });
});

describe('marks', () => {
  test.each([
    [550, false],
    [551, true],
  ])('a rise from 500 to %i is large: %s', (newCents, expected) => {
    expect(isLargeRise(500, newCents)).toBe(expected);
  });

  test.each([
    [400, 500, 25],
    [0, 500, null],
  ])('the change from %i to %i is %s', (oldCents, newCents, expectedPct) => {
    expect(calculateChangePct(oldCents, newCents)).toBe(expectedPct);
  });

  test.each([
    [[460, 480], [500, 500], 'MERGED'],
    [[460, 480], [500, 480], 'SWAPPED'],
    [[480, 460], [550, 500], null],
    [[480, 480], [500, 500], null],
  ])('variants at %j that become %j are %s', (oldPricesCents, newPricesCents, expected) => {
    const lines = buildVariants(oldPricesCents);

    expect(findVariantConflict({ lines, newPricesCents }, [0, 1])).toBe(expected);
  });

  test('lists an item’s variants without its extras or the next item', () => {
    const variants = buildVariants([400, 500]);
    const extra = buildLine(80, 0, { type: 'EXTRA', itemId: variants[0].itemId });

    expect(listVariantIndexes([...variants, extra, ...buildVariants([600])], 0)).toEqual([0, 1]);
  });

  test('counts the lines of each action', () => {
    const lines = [500, 500, 500, 500].map((priceCents) => buildLine(priceCents));

    expect(countLineActions({ lines, newPricesCents: [510, 520, 500, 490] })).toEqual({
      RAISE: 2,
      HOLD: 1,
      LOWER: 1,
    });
  });
});

describe('the effect of holding a price', () => {
  function predictHold(lines, rule, options) {
    return createEffectPredictor(lines, priceLines(lines, rule, options))(0, lines[0].priceCents);
  }

  test('is the coverage left without balancing', () => {
    expect(predictHold([buildLine(1000, 10), buildLine(3000, 10)], 'NONE')).toEqual({
      kind: 'COVERAGE',
      coveragePct: 75,
    });
  });

  test('is made up by other prices when balancing can', () => {
    expect(
      predictHold([buildLine(1000, 10), buildLine(3000, 10)], 'UP_0_50', { isBalanced: true }),
    ).toEqual({ kind: 'REBALANCED' });
  });

  test('is the coverage left when balancing cannot make it up', () => {
    expect(
      predictHold([buildLine(1000, 100), buildLine(3000, 10)], 'UP_0_50', { isBalanced: true }),
    ).toEqual({ kind: 'COVERAGE', coveragePct: 38 });
  });

  test('has no coverage without a target', () => {
    expect(predictHold([buildLine(1000, 10)], 'NONE', { upliftPpb: 0 })).toEqual({
      kind: 'NO_TARGET',
    });
  });
});
