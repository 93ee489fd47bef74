import type { IsoDate } from '../date';
import type { CardRailKind } from '../payment-mix';

/** The figures that a statement gives for one rail; at least one of the two is not null. */
export interface StatementRail {
  kind: CardRailKind;
  feesCents: number | null;
  salesCents: number | null;
}

export interface Benchmark {
  ratePct: number;
  source: string;
}

export interface StatementDraft {
  periodStart: IsoDate;
  periodEnd: IsoDate;
  /** Card sales only. */
  turnoverCents: number;
  totalFeesCents: number;
  transactionCount: number;
  rails: StatementRail[];
  benchmark: Benchmark | null;
}

export interface Statement extends StatementDraft {
  id: string;
  venueId: string;
}
