import { formatMoney } from '../money';
import { isCardRail } from '../payment-mix';
import { formatDecimalRate } from '../percent';
import { formatPeriod } from '../statement/period';
import { isWorthClaiming, type NegotiatingPosition } from './position';

function writeCapRequest({ venue, savings: { caps } }: NegotiatingPosition) {
  if (caps.reason === 'NO_MARGIN') {
    return 'Confirm whether the cuts to the interchange caps have been passed on to us.';
  }
  if (!isWorthClaiming(caps.yearlyCents)) return null;
  return venue.paymentMix?.pricingPlan === 'IC_PLUS'
    ? 'Explain why our interchange-plus rates do not reflect the lower caps, and correct them.'
    : 'Pass the cuts to the interchange caps on to our rates.';
}

function writeRoutingRequest({ savings }: NegotiatingPosition) {
  if (!isWorthClaiming(savings.routing.yearlyCents)) return null;
  return 'Turn on least-cost routing for our debit card payments.';
}

function writeQuoteRequest({ venue: { paymentMix } }: NegotiatingPosition) {
  if (!paymentMix || paymentMix.pricingPlan === 'IC_PLUS') return null;
  return 'Quote us an interchange-plus plan, with your margin shown separately.';
}

function writeBenchmarkRequest({ statement }: NegotiatingPosition) {
  if (statement?.gap?.comparison !== 'ABOVE') return null;
  return `Match the benchmark rate of ${formatDecimalRate(statement.gap.benchmark.ratePct)}%.`;
}

function writeOtherFeesRequest({ venue, statement }: NegotiatingPosition) {
  if (!statement || statement.otherFeesCents <= 0) return null;
  const kindsWithFees = statement.rails
    .filter((rail) => rail.feesCents !== null)
    .map((rail) => rail.kind);
  const knownRails = venue.paymentMix?.isEstimate === false ? venue.paymentMix.rails : [];
  // While a rail's fees have not been entered, `otherFeesCents` includes them and is overstated.
  const hasAllRailFees = knownRails
    .filter(isCardRail)
    .every((rail) => rail.sharePct === 0 || kindsWithFees.includes(rail.kind));
  if (kindsWithFees.length === 0 || !hasAllRailFees) return null;
  const amount = formatMoney(statement.otherFeesCents, venue.currency);
  return `Explain the ${amount} of other fees on our statement for ${formatPeriod(statement)}.`;
}

/** Returns one sentence for each request that `position` supports. */
export function listRequests(position: NegotiatingPosition): string[] {
  return [
    writeBenchmarkRequest(position),
    writeCapRequest(position),
    writeRoutingRequest(position),
    writeQuoteRequest(position),
    writeOtherFeesRequest(position),
  ].filter((request) => request !== null);
}
