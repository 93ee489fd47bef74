import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import { calculateDraftCostPct } from '../draft-cost';

const RAILS_WITH_FIXED_FEE = [buildRail('DEBIT', 100, 1, { fixedFeeCents: 10 })];

test('includes a fixed fee once the average transaction is known', () => {
  expect(calculateDraftCostPct(RAILS_WITH_FIXED_FEE, 2000)).toBeCloseTo(1.5, 9);
});

test.each([null, 0])('is unknown with a fixed fee and an average transaction of %s', (cents) => {
  expect(calculateDraftCostPct(RAILS_WITH_FIXED_FEE, cents)).toBeNull();
});

test('needs no average transaction without a fixed fee', () => {
  expect(calculateDraftCostPct(CAFE_PAYMENT_MIX.rails, null)).toBeCloseTo(1.141, 9);
});
