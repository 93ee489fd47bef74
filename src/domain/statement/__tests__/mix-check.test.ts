import { buildRail } from '@dev/samples/builders';
import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';
import { buildStatement } from '@test/support/statement-builder';

import { calculateMixCardRatePct, checkStatementAgainstMix } from '../mix-check';

const buildMix = (...rails) => ({ rails, averageTransactionCents: 2000 });

describe('calculateMixCardRatePct', () => {
  it('includes fixed fees and excludes cash', () => {
    const mix = buildMix(buildRail('DEBIT', 50, 1, { fixedFeeCents: 10 }), buildRail('CASH', 50));

    expect(calculateMixCardRatePct(mix)).toBe(1.5);
  });

  it('is 0 without a card share', () => {
    expect(calculateMixCardRatePct(buildMix(buildRail('CASH', 100)))).toBe(0);
  });
});

describe('checkStatementAgainstMix', () => {
  it('leaves $105.93 of the sample café’s November fees unexplained', () => {
    expect(checkStatementAgainstMix(CAFE_STATEMENTS[2], CAFE_PAYMENT_MIX)).toMatchObject({
      explainedFeesCents: 197_857,
      unexplainedFeesCents: 10_593,
      comparison: 'ABOVE',
    });
  });

  it('gives a negative remainder when the mix costs more than the statement', () => {
    const check = checkStatementAgainstMix(buildStatement(), buildMix(buildRail('DEBIT', 100, 2)));

    expect(check).toMatchObject({ unexplainedFeesCents: -25_000, comparison: 'BELOW' });
  });
});
