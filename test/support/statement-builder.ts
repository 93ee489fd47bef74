import type { StatementDraft } from '@/domain/statement/statement';

/** Defaults to $750 of fees on $50,000 and 2,500 sales in November 2026: a rate of 1.5%. */
export function buildStatement(fields: Partial<StatementDraft> = {}): StatementDraft {
  return {
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    turnoverCents: 5_000_000,
    totalFeesCents: 75_000,
    transactionCount: 2500,
    rails: [],
    benchmark: null,
    ...fields,
  };
}
