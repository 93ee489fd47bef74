import { RAIL_LABELS, type PricingPlan } from '@/domain/payment-mix';
import type {
  CapSavingReason,
  MissingInputReason,
  RoutingSavingReason,
  Savings,
} from '@/domain/routing/savings';

const MISSING_INPUT_MESSAGES: Record<MissingInputReason, string> = {
  NO_PAYMENT_MIX: 'Needs your payment mix.',
  NO_CARD_SALES: 'Needs your card sales.',
};

const CAP_MESSAGES: Record<CapSavingReason, string> = {
  ...MISSING_INPUT_MESSAGES,
  CAPS_NOT_COUNTED: 'The caps are Australian, so they are not counted for this venue.',
  NO_CAP_IN_EFFECT: 'No cap is in effect today for the cards you take.',
  NO_MARGIN: 'Needs your provider’s margin, which you pay on top of each cap.',
  RATES_WITHIN_CAPS: 'Your rates are already within each cap plus your provider’s margin.',
};

const ROUTING_MESSAGES: Record<RoutingSavingReason, string> = {
  ...MISSING_INPUT_MESSAGES,
  ALREADY_ENABLED: 'Routing is already on, so its saving is in your rates.',
  NO_DEBIT_RATES: 'Needs a rate or fee for both eftpos and debit in your payment mix.',
  EQUAL_COSTS: 'eftpos and debit cost you the same, so there is no cheaper way to send a sale.',
  NO_SALES_TO_MOVE: 'You have no dual-network sales on the dearer of eftpos and debit.',
};

export const PRICING_PLAN_TITLES: Record<PricingPlan, string> = {
  BLENDED: 'You are on a blended plan.',
  FLAT: 'You are on a flat rate.',
  IC_PLUS: 'You are on interchange-plus.',
};

/** What `pricingPlan` means for the saving. */
export function describePricingPlan(pricingPlan: PricingPlan, areCapsCounted: boolean): string {
  if (pricingPlan !== 'IC_PLUS') {
    return 'Lower bank fees don’t reach you by themselves, so any saving is worth asking for.';
  }
  return areCapsCounted
    ? 'The cap cuts should have come off by themselves. If you still pay more, ask why.'
    : 'Once routing is on, its saving reaches you by itself.';
}

export function describeCapSaving({ caps }: Savings): string {
  return caps.reason
    ? CAP_MESSAGES[caps.reason]
    : 'The bank’s part of each fee is capped. You pay this much beyond the caps and your provider’s margin.';
}

export function describeRoutingSaving({ caps, routing }: Savings): string {
  if (routing.reason === 'EQUAL_COSTS' && caps.reason === null) {
    return 'With the caps, eftpos and debit would cost you the same, so routing adds nothing.';
  }
  if (routing.reason) return ROUTING_MESSAGES[routing.reason];
  const [fromLabel, toLabel] = [routing.fromRail, routing.toRail].map(({ kind }) =>
    RAIL_LABELS[kind].toLowerCase(),
  );
  return `If your terminal sent ${fromLabel} sales through ${toLabel}, which costs you less.`;
}

/** The sentence under the total. */
export function describeTotal({ caps, routing }: Savings): string {
  if (caps.reason === null && routing.reason === null) {
    return 'If your provider passes on the caps and turns on least-cost routing.';
  }
  if (caps.reason === null) return 'If your provider passes on the caps.';
  if (caps.reason === 'NO_MARGIN') {
    const routingSentence = routing.reason === null ? 'From least-cost routing alone. ' : '';
    return `${routingSentence}Add your provider’s margin to count the caps.`;
  }
  if (routing.reason === null) return 'If your provider turns on least-cost routing.';
  if (routing.reason === 'NO_CARD_SALES') return 'This venue has no card sales to estimate from.';
  if (routing.reason === 'NO_DEBIT_RATES')
    return 'Add your eftpos and debit rates to compare them.';
  return 'Your figures show nothing to gain from the caps or from routing.';
}
