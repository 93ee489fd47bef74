import type { StatementDraft } from '@/domain/statement/statement';

const benchmark = { ratePct: 0.99, source: 'Published small business rate' };

/** September has totals only, October has fees and sales by rail, November has fees by rail. */
export const CAFE_STATEMENTS: StatementDraft[] = [
  {
    periodStart: '2026-09-01',
    periodEnd: '2026-09-30',
    turnoverCents: 14_920_000,
    totalFeesCents: 211_860,
    transactionCount: 8110,
    rails: [],
    benchmark,
  },
  {
    periodStart: '2026-10-01',
    periodEnd: '2026-10-31',
    turnoverCents: 15_460_000,
    totalFeesCents: 208_710,
    transactionCount: 8390,
    rails: [
      { kind: 'EFTPOS', feesCents: 18_240, salesCents: 3_040_000 },
      { kind: 'DEBIT', feesCents: 90_424, salesCents: 7_120_000 },
      { kind: 'CREDIT', feesCents: 75_143, salesCents: 4_610_000 },
      { kind: 'AMEX', feesCents: 13_110, salesCents: 690_000 },
    ],
    benchmark,
  },
  {
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    turnoverCents: 15_780_000,
    totalFeesCents: 208_450,
    transactionCount: 8530,
    rails: [
      { kind: 'EFTPOS', feesCents: 18_728, salesCents: null },
      { kind: 'DEBIT', feesCents: 91_038, salesCents: null },
      { kind: 'CREDIT', feesCents: 74_912, salesCents: null },
      { kind: 'AMEX', feesCents: 13_179, salesCents: null },
    ],
    benchmark,
  },
];
