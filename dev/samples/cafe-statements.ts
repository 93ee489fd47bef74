import type { StatementDraft } from '@/domain/statement/statement';

const benchmark = { ratePct: 0.99, source: 'Published small business rate' };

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
    rails: [],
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
