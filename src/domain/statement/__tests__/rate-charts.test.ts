import { buildStatement } from '@test/support/statement-builder';

import { calculateRateScale, calculateRateTrend } from '../rate-charts';

describe('calculateRateScale', () => {
  it('positions both rates on a scale from 0', () => {
    expect(calculateRateScale(1.5, 1.2)).toEqual({
      maxRatePct: 2,
      rateFraction: 0.75,
      benchmarkFraction: 0.6,
    });
  });

  it('extends past a benchmark above the rate', () => {
    expect(calculateRateScale(1, 2.5).maxRatePct).toBe(3);
  });

  it('has a range when both rates are 0', () => {
    expect(calculateRateScale(0, 0).maxRatePct).toBe(0.5);
  });
});

describe('calculateRateTrend', () => {
  function buildStatements(ratesPct: number[], benchmark = null) {
    return ratesPct.map((ratePct, index) => ({
      ...buildStatement({ turnoverCents: 10_000, totalFeesCents: ratePct * 100, benchmark }),
      id: `statement-${index}`,
      venueId: 'venue',
    }));
  }

  const listRatesPct = (trend) => trend.points.map((point) => point.ratePct);

  it('charts the latest statements, oldest first', () => {
    const statements = buildStatements([1, 2, 3, 4]);

    expect(listRatesPct(calculateRateTrend(statements, statements[1], 3))).toEqual([3, 2, 1]);
  });

  it('moves back to include an older selected statement', () => {
    const statements = buildStatements([1, 2, 3, 4, 5]);

    expect(listRatesPct(calculateRateTrend(statements, statements[3], 3))).toEqual([4, 3, 2]);
  });

  it('gives the change from the first point to the last', () => {
    const statements = buildStatements([1, 5, 3]);

    expect(calculateRateTrend(statements, statements[0], 6).changePoints).toBe(-2);
  });

  it('fits the benchmark and the rates into the height', () => {
    const statements = buildStatements([2, 3], { ratePct: 1, source: 'Quote' });

    expect(calculateRateTrend(statements, statements[0], 6)).toMatchObject({
      points: [{ heightFraction: 1 }, { heightFraction: 0.5 }],
      benchmarkFraction: 0,
    });
  });

  it('centres equal rates', () => {
    const statements = buildStatements([2, 2]);

    expect(calculateRateTrend(statements, statements[0], 6)).toMatchObject({
      points: [{ heightFraction: 0.5 }, { heightFraction: 0.5 }],
      benchmarkFraction: null,
    });
  });
});
