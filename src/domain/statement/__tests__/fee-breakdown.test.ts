import { buildRail } from '@dev/samples/builders';
import { buildStatement } from '@test/support/statement-builder';

import { calculateFeeBreakdown } from '../fee-breakdown';

/** Costs 1.25% of card sales, of which debit is 40%. */
const MIX = {
  rails: [
    buildRail('DEBIT', 40, 1),
    buildRail('CREDIT', 40, 1.5),
    buildRail('AMEX', 0, 2),
    buildRail('CASH', 20),
  ],
  averageTransactionCents: 2000,
};

describe('with rail fees', () => {
  const statement = buildStatement({
    rails: [
      { kind: 'EFTPOS', feesCents: 500, salesCents: 0 },
      { kind: 'DEBIT', feesCents: 20_000, salesCents: null },
      { kind: 'CREDIT', feesCents: 40_000, salesCents: 2_000_000 },
      { kind: 'AMEX', feesCents: null, salesCents: 100_000 },
    ],
  });
  const breakdown = calculateFeeBreakdown(statement, MIX);

  it('lists the rails that have fees, highest first', () => {
    expect(breakdown.rails.map((rail) => rail.kind)).toEqual(['CREDIT', 'DEBIT', 'EFTPOS']);
  });

  it('gives a rate only to a rail with sales above 0', () => {
    expect(breakdown.rails.map((rail) => rail.ratePct)).toEqual([2, null, null]);
  });

  it('counts the rest of the total as other fees', () => {
    expect(breakdown).toMatchObject({ otherFeesCents: 14_500, isEstimate: false });
  });
});

describe('without rail fees', () => {
  it('estimates the split from the mix', () => {
    expect(calculateFeeBreakdown(buildStatement(), MIX)).toEqual({
      rails: [
        { kind: 'CREDIT', feesCents: expect.closeTo(37_500), ratePct: null },
        { kind: 'DEBIT', feesCents: expect.closeTo(25_000), ratePct: null },
      ],
      otherFeesCents: 12_500,
      isEstimate: true,
    });
  });

  it('limits the estimate to the total fees', () => {
    expect(calculateFeeBreakdown(buildStatement({ totalFeesCents: 50_000 }), MIX)).toMatchObject({
      rails: [{ feesCents: expect.closeTo(30_000) }, { feesCents: expect.closeTo(20_000) }],
      otherFeesCents: 0,
    });
  });

  it.each([
    ['no mix', null],
    ['a mix without card costs', { ...MIX, rails: [buildRail('DEBIT', 100, 0)] }],
  ])('has no result with %s', (_, mix) => {
    expect(calculateFeeBreakdown(buildStatement(), mix)).toBeNull();
  });
});
