import { formatCount } from '../count';
import { formatMoney, formatWholeMoney } from '../money';
import { formatDecimalRate, formatPercent, roundToDecimals } from '../percent';
import { formatPeriod } from '../statement/period';
import { isWorthClaiming, type NegotiatingPosition } from './position';
import { listRequests } from './requests';

/** In the order of the letter. */
export const BRIEF_SECTIONS = ['EFFECTIVE_RATE', 'BENCHMARK_GAP', 'SAVINGS', 'REQUESTS'] as const;
export type BriefSection = (typeof BRIEF_SECTIONS)[number];

/** The figure that a section lacks, or that is in the provider's favour. */
export type OmissionReason =
  | 'NO_STATEMENT'
  | 'NO_FEES'
  | 'NO_BENCHMARK'
  | 'NOT_ABOVE_BENCHMARK'
  | 'NO_PAYMENT_MIX'
  | 'NO_CARD_SALES'
  | 'NO_MARGIN'
  | 'NO_DEBIT_RATES'
  | 'NO_SAVING'
  | 'NO_REQUESTS';

/** A paragraph and its one-line summary. With both `text` and `omission`, a part is omitted. */
type SectionContent =
  | { text: string; summary: string; omission?: OmissionReason }
  | { text: null; omission: OmissionReason };

function omitSection(omission: OmissionReason): SectionContent {
  return { text: null, omission };
}

function formatYearlyAmount(yearlyCents: number, currency: string): string {
  return `${formatWholeMoney(yearlyCents, currency)} a year`;
}

function writeEffectiveRate({ venue, statement }: NegotiatingPosition): SectionContent {
  if (!statement) return omitSection('NO_STATEMENT');
  if (statement.totalFeesCents === 0) return omitSection('NO_FEES');
  const period = formatPeriod(statement);
  const fees = formatMoney(statement.totalFeesCents, venue.currency);
  const turnover = formatMoney(statement.turnoverCents, venue.currency);
  const rate = formatPercent(statement.effectiveRatePct);
  return {
    text: `Our statement for ${period} shows ${fees} in fees on ${turnover} of card sales, an effective rate of ${rate}.`,
    summary: `${rate} of card sales, ${period}`,
  };
}

function writeBenchmarkGap({ venue, statement }: NegotiatingPosition): SectionContent {
  if (!statement) return omitSection('NO_STATEMENT');
  const { gap } = statement;
  if (!gap) return omitSection('NO_BENCHMARK');
  if (gap.comparison !== 'ABOVE') return omitSection('NOT_ABOVE_BENCHMARK');
  const points = roundToDecimals(gap.gapPoints, 2).toFixed(2);
  const benchmark = `${formatDecimalRate(gap.benchmark.ratePct)}% (${gap.benchmark.source})`;
  const yearlyAmount = formatYearlyAmount(gap.yearlyValueCents, venue.currency);
  return {
    text: `Our rate is ${points} percentage points above the benchmark of ${benchmark}. At our turnover, that costs us about ${yearlyAmount}.`,
    summary: `${points} points above, ${yearlyAmount}`,
  };
}

function writeCapSentence({ venue, savings: { caps } }: NegotiatingPosition) {
  if (venue.acquirerMarginPct === null || !isWorthClaiming(caps.yearlyCents)) return null;
  const yearlyAmount = formatYearlyAmount(caps.yearlyCents, venue.currency);
  const margin = `${formatDecimalRate(venue.acquirerMarginPct)}%`;
  const basis = venue.paymentMix?.isEstimate ? 'Assuming a typical mix of cards, we' : 'We';
  return `${basis} estimate that we pay ${yearlyAmount} more than the current interchange caps plus a margin of ${margin}.`;
}

function writeRoutingSentence({ venue, savings: { caps, routing } }: NegotiatingPosition) {
  if (routing.reason !== null || !isWorthClaiming(routing.yearlyCents)) return null;
  const network = routing.toRail.kind === 'EFTPOS' ? 'eftpos' : 'Visa or Mastercard';
  const qualifier = isWorthClaiming(caps.yearlyCents) ? 'a further' : 'an estimated';
  const yearlyAmount = formatYearlyAmount(routing.yearlyCents, venue.currency);
  return `Routing dual-network debit cards through ${network}, which costs us less, would save ${qualifier} ${yearlyAmount}.`;
}

function findSavingsOmission({ savings: { caps, routing } }: NegotiatingPosition): OmissionReason {
  const { reason } = caps;
  if (reason === 'NO_PAYMENT_MIX' || reason === 'NO_CARD_SALES' || reason === 'NO_MARGIN') {
    return reason;
  }
  return routing.reason === 'NO_DEBIT_RATES' ? routing.reason : 'NO_SAVING';
}

function writeSavings(position: NegotiatingPosition): SectionContent {
  const { savings, venue } = position;
  const sentences = [writeCapSentence(position), writeRoutingSentence(position)].filter(Boolean);
  const omission = findSavingsOmission(position);
  if (savings.totalYearlyCents === null || sentences.length === 0) return omitSection(omission);
  return {
    text: sentences.join(' '),
    summary: `About ${formatYearlyAmount(savings.totalYearlyCents, venue.currency)}`,
    omission: omission === 'NO_SAVING' ? undefined : omission,
  };
}

function writeRequests(position: NegotiatingPosition): SectionContent {
  const requests = listRequests(position);
  if (requests.length === 0) {
    return omitSection(position.venue.paymentMix ? 'NO_REQUESTS' : 'NO_PAYMENT_MIX');
  }
  return {
    text: ['Could you please:', ...requests.map((request) => `• ${request}`)].join('\n'),
    summary: `${formatCount(requests.length, 'thing')} to ask for`,
  };
}

export function writeSections(position: NegotiatingPosition): Record<BriefSection, SectionContent> {
  return {
    EFFECTIVE_RATE: writeEffectiveRate(position),
    BENCHMARK_GAP: writeBenchmarkGap(position),
    SAVINGS: writeSavings(position),
    REQUESTS: writeRequests(position),
  };
}
