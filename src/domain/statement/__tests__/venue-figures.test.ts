import fc from 'fast-check';
import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';
import { buildStatement } from '@test/support/statement-builder';

import { sumBy } from '../../collection';
import { CARD_RAIL_KINDS } from '../../payment-mix';
import { calculateMixCardRatePct } from '../mix-check';
import { calculateEffectiveRatePct } from '../statement-summary';
import { deriveVenueFigures, findRefusal } from '../venue-figures';

const buildMix = (...rails) => ({ ...CAFE_PAYMENT_MIX, rails, averageTransactionCents: 1000 });

function deriveRails(statement, mix) {
  return deriveVenueFigures(statement, mix).paymentMix.rails;
}

function deriveRatesPct(statement, mix) {
  return deriveRails(statement, mix).map((rail) => rail.ratePct);
}

describe('deriveVenueFigures', () => {
  it('sets the monthly turnover and the average transaction in whole cents', () => {
    const statement = buildStatement({ periodStart: '2026-09-01', transactionCount: 3000 });

    expect(deriveVenueFigures(statement, CAFE_PAYMENT_MIX)).toMatchObject({
      monthlyCardTurnoverCents: 1_666_667,
      paymentMix: { averageTransactionCents: 1667 },
    });
  });

  describe('when the rails with both figures add up to the turnover', () => {
    const statement = buildStatement({
      rails: [
        { kind: 'DEBIT', feesCents: 30_000, salesCents: 3_000_000 },
        { kind: 'CREDIT', feesCents: 40_000, salesCents: 2_000_000 },
      ],
    });
    const mix = buildMix(
      buildRail('EFTPOS', 30, 0.5),
      buildRail('DEBIT', 60, 1.25, { surchargeable: false }),
      buildRail('CASH', 10),
    );

    it('splits the card share by sales and keeps the cash share', () => {
      expect(deriveRails(statement, mix).map((rail) => [rail.kind, rail.sharePct])).toEqual([
        ['EFTPOS', 0],
        ['DEBIT', 54],
        ['CREDIT', 36],
        ['CASH', 10],
      ]);
    });

    it('adds the remaining fees to each rail’s own rate', () => {
      expect(deriveRatesPct(statement, mix)).toEqual([0.5, 1.1, 2.1, 0]);
    });

    it('keeps each surcharge flag and flags a new rail', () => {
      const flags = deriveRails(statement, mix).map((rail) => rail.surchargeable);

      expect(flags).toEqual([true, false, true, false]);
    });

    it('treats a mix without a cash rail as all cards', () => {
      const rails = deriveRails(statement, buildMix(buildRail('DEBIT', 100, 1)));

      expect(rails.map((rail) => rail.sharePct)).toEqual([60, 40]);
    });

    it('no longer marks the split as an estimate', () => {
      const { paymentMix } = deriveVenueFigures(statement, { ...mix, isEstimate: true });

      expect(paymentMix.isEstimate).toBe(false);
    });
  });

  describe('otherwise', () => {
    const mix = buildMix(
      buildRail('DEBIT', 40, 0.5),
      buildRail('CREDIT', 40, 0.5, { fixedFeeCents: 10 }),
      buildRail('CASH', 20),
    );

    it('scales each rate, with its fixed fee, by one factor', () => {
      expect(deriveRatesPct(buildStatement(), mix)).toEqual([0.75, 2.25, 0]);
    });

    it('keeps the shares when the rail sales are a cent short of the turnover', () => {
      const rails = [{ kind: 'DEBIT' as const, feesCents: 100, salesCents: 4_999_999 }];

      const sharesPct = deriveRails(buildStatement({ rails }), mix).map((rail) => rail.sharePct);

      expect(sharesPct).toEqual([40, 40, 20]);
    });

    it('keeps an estimated split marked', () => {
      const { paymentMix } = deriveVenueFigures(buildStatement(), { ...mix, isEstimate: true });

      expect(paymentMix.isEstimate).toBe(true);
    });

    it('gives every card rail the effective rate when the mix has no costs', () => {
      const freeMix = buildMix(buildRail('DEBIT', 50), buildRail('CREDIT', 50));

      expect(deriveRatesPct(buildStatement(), freeMix)).toEqual([1.5, 1.5]);
    });

    it('limits the rate of a rail without a share to 10%', () => {
      const unusedRailMix = buildMix(buildRail('DEBIT', 100, 0.5), buildRail('AMEX', 0, 5));

      expect(deriveRatesPct(buildStatement(), unusedRailMix)).toEqual([1.5, 10]);
    });
  });

  describe('for any statement and any mix with a card share', () => {
    const createRailArray = (arbitrary) =>
      fc.array(arbitrary, { minLength: 1, maxLength: CARD_RAIL_KINDS.length });

    const mixArbitrary = fc
      .record({
        cashSharePct: fc.nat(99),
        averageTransactionCents: fc.integer({ min: 100, max: 50_000 }),
        rails: createRailArray(
          fc.record({
            weight: fc.integer({ min: 1, max: 100 }),
            rateBasisPoints: fc.nat(1000),
            fixedFeeCents: fc.nat(50),
          }),
        ),
      })
      .map(({ cashSharePct, averageTransactionCents, rails }) => {
        const shareScale = (100 - cashSharePct) / sumBy(rails, (rail) => rail.weight);
        const cardRails = rails.map(({ weight, rateBasisPoints, fixedFeeCents }, index) =>
          buildRail(CARD_RAIL_KINDS[index], weight * shareScale, rateBasisPoints / 100, {
            fixedFeeCents,
          }),
        );
        const mix = buildMix(...cardRails, buildRail('CASH', cashSharePct));
        return { ...mix, averageTransactionCents };
      });

    const statementArbitrary = fc
      .record({
        unassignedSalesCents: fc.oneof(fc.constant(0), fc.nat(1_000_000)),
        otherFeesCents: fc.nat(50_000),
        rails: createRailArray(
          fc.record({
            feesCents: fc.nat(50_000),
            salesCents: fc.integer({ min: 500_000, max: 100_000_000 }),
          }),
        ),
      })
      .map(({ unassignedSalesCents, otherFeesCents, rails }) =>
        buildStatement({
          turnoverCents: sumBy(rails, (rail) => rail.salesCents) + unassignedSalesCents,
          totalFeesCents: sumBy(rails, (rail) => rail.feesCents) + otherFeesCents,
          rails: rails.map((rail, index) => ({ ...rail, kind: CARD_RAIL_KINDS[index] })),
        }),
      );

    function assertForAllMixes(assertMix) {
      fc.assert(
        fc.property(statementArbitrary, mixArbitrary, (statement, mix) => {
          assertMix(deriveVenueFigures(statement, mix).paymentMix, statement);
        }),
      );
    }

    it('makes the card rate equal the effective rate', () => {
      assertForAllMixes((mix, statement) => {
        expect(calculateMixCardRatePct(mix)).toBeCloseTo(calculateEffectiveRatePct(statement), 8);
      });
    });

    it('leaves shares that total 100', () => {
      assertForAllMixes((mix) => {
        expect(sumBy(mix.rails, (rail) => rail.sharePct)).toBeCloseTo(100, 9);
      });
    });

    it('leaves no fixed fee and no negative rate', () => {
      assertForAllMixes((mix) => {
        expect(mix.rails.filter((rail) => rail.fixedFeeCents > 0 || rail.ratePct < 0)).toEqual([]);
      });
    });
  });
});

describe('findRefusal', () => {
  const findRefusalWithMix = (statement, mix) =>
    findRefusal(statement, deriveVenueFigures(statement, mix));

  it('accepts a rate of exactly 10%', () => {
    const mix = buildMix(buildRail('DEBIT', 91, 1.1), buildRail('CASH', 9));

    expect(findRefusalWithMix(buildStatement({ totalFeesCents: 500_000 }), mix)).toBeNull();
  });

  it('refuses an effective rate above 10% before a mix is known', () => {
    expect(findRefusal(buildStatement({ totalFeesCents: 600_000 }), null)).toEqual({
      reason: 'EFFECTIVE_RATE',
      ratePct: 12,
    });
  });

  it('names the rail whose rate would exceed 10%', () => {
    const mix = buildMix(buildRail('DEBIT', 90, 0), buildRail('AMEX', 10, 2));

    expect(findRefusalWithMix(buildStatement(), mix)).toEqual({
      reason: 'RAIL_RATE',
      kind: 'AMEX',
      ratePct: expect.closeTo(15),
    });
  });

  it.each([
    [5, 1_000_000],
    [20_000_000, 0],
  ])('refuses %d sales, an average of %d cents', (transactionCount, averageTransactionCents) => {
    expect(findRefusal(buildStatement({ transactionCount }), null)).toEqual({
      reason: 'AVERAGE_TRANSACTION',
      averageTransactionCents,
    });
  });
});
