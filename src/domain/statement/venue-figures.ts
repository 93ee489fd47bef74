import { sumBy } from '../collection';
import { MAX_PRICE_CENTS } from '../money';
import {
  isCardRail,
  MAX_RATE_PCT,
  RAIL_KINDS,
  type PaymentMix,
  type PaymentRail,
  type RailKind,
} from '../payment-mix';
import { roundToDecimals } from '../percent';
import { calculateAllInRatePct } from '../pricing/card-cost';
import { calculateMixCardRatePct } from './mix-check';
import type { StatementDraft } from './statement';
import { summarizeStatement } from './statement-summary';

/** Removes floating-point error, which could take a rate of exactly 10% over the limit. */
const RATE_DECIMAL_COUNT = 9;

/** What "Use these figures" writes to a venue. */
export interface VenueFigures {
  monthlyCardTurnoverCents: number;
  paymentMix: PaymentMix;
}

/** Why a statement's figures cannot be written to a venue. */
export type Refusal =
  | { reason: 'EFFECTIVE_RATE'; ratePct: number }
  | { reason: 'RAIL_RATE'; kind: RailKind; ratePct: number }
  | { reason: 'AVERAGE_TRANSACTION'; averageTransactionCents: number };

interface CompleteRail {
  kind: RailKind;
  feesCents: number;
  salesCents: number;
}

function listCompleteRails(statement: StatementDraft): CompleteRail[] {
  return statement.rails.flatMap(({ kind, feesCents, salesCents }) =>
    feesCents !== null && salesCents ? [{ kind, feesCents, salesCents }] : [],
  );
}

/** Returns the rails of `mix` with each fixed fee moved into the rate. */
function convertToAllInRates(mix: PaymentMix): PaymentRail[] {
  return mix.rails.map((rail) => ({
    ...rail,
    ratePct: calculateAllInRatePct(rail, mix.averageTransactionCents),
    fixedFeeCents: 0,
  }));
}

/** Gives each rail its share of the turnover, and its own rate plus the remaining fees. */
function buildRailsFromSales(
  statement: StatementDraft,
  completeRails: CompleteRail[],
  mix: PaymentMix,
): PaymentRail[] {
  const { turnoverCents, totalFeesCents } = statement;
  const currentRails = new Map(convertToAllInRates(mix).map((rail) => [rail.kind, rail]));
  const cardSharePct = 100 - (currentRails.get('CASH')?.sharePct ?? 0);
  const remainingFeesCents = totalFeesCents - sumBy(completeRails, (rail) => rail.feesCents);
  const remainingRatePct = (remainingFeesCents * 100) / turnoverCents;

  return RAIL_KINDS.flatMap((kind) => {
    const currentRail = currentRails.get(kind);
    const figures = completeRails.find((rail) => rail.kind === kind);
    if (figures) {
      return {
        kind,
        sharePct: (cardSharePct * figures.salesCents) / turnoverCents,
        ratePct: (figures.feesCents * 100) / figures.salesCents + remainingRatePct,
        fixedFeeCents: 0,
        surchargeable: currentRail?.surchargeable ?? true,
      };
    }
    if (!currentRail) return [];
    return isCardRail(currentRail) ? { ...currentRail, sharePct: 0 } : currentRail;
  });
}

/** Scales every card rate by one factor. Without card costs to scale, all get the same rate. */
function scaleRails(mix: PaymentMix, effectiveRatePct: number): PaymentRail[] {
  const mixCardRatePct = calculateMixCardRatePct(mix);
  const scaleRate = (ratePct: number) =>
    mixCardRatePct > 0 ? (ratePct * effectiveRatePct) / mixCardRatePct : effectiveRatePct;
  return convertToAllInRates(mix).map((rail) =>
    isCardRail(rail) ? { ...rail, ratePct: scaleRate(rail.ratePct) } : rail,
  );
}

/** A rail without a share adds no cost, so its rate is limited where another would be refused. */
function normalizeRate(rail: PaymentRail): PaymentRail {
  const ratePct = roundToDecimals(rail.ratePct, RATE_DECIMAL_COUNT);
  return { ...rail, ratePct: rail.sharePct > 0 ? ratePct : Math.min(ratePct, MAX_RATE_PCT) };
}

/** Returns figures whose card rate is the statement's effective rate. `mix` needs a card share. */
export function deriveVenueFigures(statement: StatementDraft, mix: PaymentMix): VenueFigures {
  const summary = summarizeStatement(statement);
  const completeRails = listCompleteRails(statement);
  const hasAllSales = sumBy(completeRails, (rail) => rail.salesCents) === statement.turnoverCents;
  const rails = hasAllSales
    ? buildRailsFromSales(statement, completeRails, mix)
    : scaleRails(mix, summary.effectiveRatePct);
  return {
    monthlyCardTurnoverCents: Math.round(summary.monthlyTurnoverCents),
    paymentMix: {
      ...mix,
      rails: rails.map(normalizeRate),
      averageTransactionCents: Math.round(summary.averageTransactionCents),
      isEstimate: mix.isEstimate && !hasAllSales,
    },
  };
}

/** With null `figures`, checks only what the statement decides whatever the payment mix is. */
export function findRefusal(
  statement: StatementDraft,
  figures: VenueFigures | null,
): Refusal | null {
  const summary = summarizeStatement(statement);
  if (summary.effectiveRatePct > MAX_RATE_PCT) {
    return { reason: 'EFFECTIVE_RATE', ratePct: summary.effectiveRatePct };
  }
  const averageTransactionCents = Math.round(summary.averageTransactionCents);
  if (averageTransactionCents < 1 || averageTransactionCents > MAX_PRICE_CENTS) {
    return { reason: 'AVERAGE_TRANSACTION', averageTransactionCents };
  }
  const rail = figures?.paymentMix.rails.find(({ ratePct }) => ratePct > MAX_RATE_PCT);
  return rail ? { reason: 'RAIL_RATE', kind: rail.kind, ratePct: rail.ratePct } : null;
}
