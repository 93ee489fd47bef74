import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { buildStatement } from '@test/support/statement-builder';

import { formatMoney } from '../../money';
import { formatPercent } from '../../percent';
import {
  formatSignedPoints,
  summarizePartialStatement,
  summarizeStatement,
} from '../statement-summary';

function calculateGap(ratePct: number) {
  return summarizeStatement(buildStatement({ benchmark: { ratePct, source: 'Quote' } })).gap;
}

describe('worked examples', () => {
  const cafeSummary = summarizeStatement(CAFE_STATEMENTS[2]);

  it('gives 1.50% for $750 on $50,000', () => {
    expect(summarizeStatement(buildStatement()).effectiveRatePct).toBe(1.5);
  });

  it('puts 1.50% at +0.30 points from a benchmark of 1.2%', () => {
    expect(formatSignedPoints(calculateGap(1.2).gapPoints)).toBe('+0.30 points');
  });

  it('gives 2.88% for $2,450 on $85,000', () => {
    const statement = buildStatement({ totalFeesCents: 245_000, turnoverCents: 8_500_000 });

    expect(formatPercent(summarizeStatement(statement).effectiveRatePct)).toBe('2.88%');
  });

  it('gives the sample café’s November results', () => {
    expect([
      formatPercent(cafeSummary.effectiveRatePct),
      formatMoney(cafeSummary.costPerTransactionCents, 'AUD'),
      formatMoney(cafeSummary.averageTransactionCents, 'AUD'),
      formatSignedPoints(cafeSummary.gap.gapPoints),
      formatMoney(cafeSummary.gap.yearlyValueCents, 'AUD'),
    ]).toEqual(['1.32%', '$0.24', '$18.50', '+0.33 points', '$6,267.36']);
  });

  it('leaves $105.93 of other fees after the sample café’s rail fees', () => {
    expect(cafeSummary.otherFeesCents).toBe(10_593);
  });
});

describe('summarizeStatement', () => {
  it('scales a quarter to a month and a year', () => {
    const statement = buildStatement({ periodStart: '2026-09-01', turnoverCents: 6_000_000 });

    expect(summarizeStatement(statement)).toMatchObject({
      monthlyTurnoverCents: 2_000_000,
      yearlyTurnoverCents: 24_000_000,
      yearlyFeesCents: 300_000,
    });
  });

  it('has no gap without a benchmark', () => {
    expect(summarizeStatement(buildStatement()).gap).toBeNull();
  });

  it('gives a negative yearly value below the benchmark', () => {
    expect(calculateGap(1.6).yearlyValueCents).toBeCloseTo(-60_000);
  });

  it.each([
    [1.49, 'ABOVE'],
    [1.496, 'AT'],
    [1.504, 'AT'],
    [1.51, 'BELOW'],
  ])('classifies 1.5 against a benchmark of %d as %s', (ratePct, expectedComparison) => {
    expect(calculateGap(ratePct).comparison).toBe(expectedComparison);
  });
});

describe('summarizePartialStatement', () => {
  const figures = {
    turnoverCents: 5_000_000,
    totalFeesCents: 75_000,
    transactionCount: null,
    benchmarkRatePct: null,
  };

  it('gives the rate from the turnover and fees alone', () => {
    expect(summarizePartialStatement(figures)).toEqual({
      effectiveRatePct: 1.5,
      costPerTransactionCents: null,
      gapPoints: null,
    });
  });

  it('adds the cost per transaction and the gap once their inputs are known', () => {
    expect(
      summarizePartialStatement({ ...figures, transactionCount: 2500, benchmarkRatePct: 1 }),
    ).toMatchObject({ costPerTransactionCents: 30, gapPoints: 0.5 });
  });

  it.each([
    { turnoverCents: null },
    { turnoverCents: 0 },
    { totalFeesCents: null },
    { turnoverCents: 500 },
  ])('gives no result with %j', (changes) => {
    expect(summarizePartialStatement({ ...figures, ...changes })).toBeNull();
  });
});

test.each([
  [-0.1, '−0.10 points'],
  [-0.004, '0.00 points'],
])('formatSignedPoints writes %d as "%s"', (gapPoints, expectedText) => {
  expect(formatSignedPoints(gapPoints)).toBe(expectedText);
});
