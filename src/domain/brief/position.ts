import type { IsoDate } from '../date';
import type { CapRate } from '../routing/cap';
import { calculateSavings, type Savings } from '../routing/savings';
import type { Statement } from '../statement/statement';
import { summarizeStatement, type StatementSummary } from '../statement/statement-summary';
import type { Venue } from '../venue';

/** Everything that a venue's letter may argue from. */
export interface NegotiatingPosition {
  venue: Venue;
  statement: (Statement & StatementSummary) | null;
  savings: Savings;
}

export function calculatePosition(
  venue: Venue,
  latestStatement: Statement | undefined,
  capRates: readonly CapRate[],
  today: IsoDate,
): NegotiatingPosition {
  return {
    venue,
    statement: latestStatement
      ? { ...latestStatement, ...summarizeStatement(latestStatement) }
      : null,
    savings: calculateSavings(venue, capRates, today),
  };
}

/** A smaller yearly amount would be written as `$0 a year`. */
const MIN_YEARLY_AMOUNT_CENTS = 50;

export function isWorthClaiming(yearlyCents: number | null): yearlyCents is number {
  return yearlyCents !== null && yearlyCents >= MIN_YEARLY_AMOUNT_CENTS;
}
