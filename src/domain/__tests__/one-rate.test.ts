import fc from 'fast-check';

import { createOneRateMix } from '../one-rate';
import { calculateTotalSharePct, isCardRail } from '../payment-mix';
import { calculateBlendedCostPct } from '../pricing/card-cost';

function createMix(overrides = {}) {
  return createOneRateMix({
    ratePct: 1.6,
    cashSharePct: 10,
    averageTransactionCents: 2400,
    hasSurcharged: true,
    ...overrides,
  });
}

test('splits the card share in the typical proportions', () => {
  expect(createMix().rails.map((rail) => [rail.kind, rail.sharePct])).toEqual([
    ['EFTPOS', 13.5],
    ['DEBIT', 41.4],
    ['CREDIT', 31.5],
    ['AMEX', 3.6],
    ['OTHER', 0],
    ['CASH', 10],
  ]);
});

test('is an estimate on a flat plan', () => {
  expect(createMix()).toMatchObject({ isEstimate: true, pricingPlan: 'FLAT' });
});

test('costs the rate on the card share', () => {
  expect(calculateBlendedCostPct(createMix())).toBeCloseTo(1.44, 9);
});

test.each([true, false])('sets every card rail’s surchargeable flag to %s', (hasSurcharged) => {
  const cardRails = createMix({ hasSurcharged }).rails.filter(isCardRail);

  expect(cardRails.map((rail) => rail.surchargeable)).toEqual(Array(5).fill(hasSurcharged));
});

test('the shares total 100 for any cash share', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 99, noNaN: true }), (cashSharePct) => {
      expect(calculateTotalSharePct(createMix({ cashSharePct }).rails)).toBeCloseTo(100, 10);
    }),
  );
});
