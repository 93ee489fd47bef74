import { sumBy } from './collection';
import { RAIL_KINDS, SHARE_DECIMAL_COUNT, type PaymentMix, type RailKind } from './payment-mix';
import { roundToDecimals } from './percent';

/** Typical fractions of card sales. Debit takes the rest, 0.46, and with it any rounding error. */
const TYPICAL_CARD_FRACTIONS = new Map<RailKind, number>([
  ['EFTPOS', 0.15],
  ['CREDIT', 0.35],
  ['AMEX', 0.04],
]);

interface OneRateInputs {
  ratePct: number;
  cashSharePct: number;
  averageTransactionCents: number;
  hasSurcharged: boolean;
}

function estimateSharesPct(cashSharePct: number): Map<RailKind, number> {
  const roundShare = (sharePct: number) => roundToDecimals(sharePct, SHARE_DECIMAL_COUNT);
  const sharesPct = new Map<RailKind, number>([['CASH', roundShare(cashSharePct)]]);
  for (const [kind, fraction] of TYPICAL_CARD_FRACTIONS) {
    sharesPct.set(kind, roundShare((100 - cashSharePct) * fraction));
  }
  const assignedSharePct = sumBy([...sharesPct.values()], (sharePct) => sharePct);
  return sharesPct.set('DEBIT', roundShare(100 - assignedSharePct));
}

/** Builds a flat-rate mix of all six rails, whose card shares are a typical split. */
export function createOneRateMix(inputs: OneRateInputs): PaymentMix {
  const sharesPct = estimateSharesPct(inputs.cashSharePct);
  return {
    rails: RAIL_KINDS.map((kind) => ({
      kind,
      sharePct: sharesPct.get(kind) ?? 0,
      ratePct: kind === 'CASH' ? 0 : inputs.ratePct,
      fixedFeeCents: 0,
      surchargeable: kind !== 'CASH' && inputs.hasSurcharged,
    })),
    averageTransactionCents: inputs.averageTransactionCents,
    pricingPlan: 'FLAT',
    isEstimate: true,
  };
}
