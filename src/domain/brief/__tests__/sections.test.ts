import { buildRail } from '@dev/samples/builders';

import { writeSections } from '../sections';
import { buildPosition } from './build-position';

const writeSection = (section, overrides) => writeSections(buildPosition(overrides))[section];
const withBenchmark = (ratePct) => ({ statement: { benchmark: { ratePct, source: 'A quote' } } });
const CREDIT_ONLY_MIX = { rails: [buildRail('CREDIT', 100, 1.6)] };

test.each([
  ['EFFECTIVE_RATE', 'NO_STATEMENT', { statement: null }],
  ['EFFECTIVE_RATE', 'NO_FEES', { statement: { totalFeesCents: 0, rails: [] } }],
  ['BENCHMARK_GAP', 'NO_STATEMENT', { statement: null }],
  ['BENCHMARK_GAP', 'NO_BENCHMARK', { statement: { benchmark: null } }],
  ['BENCHMARK_GAP', 'NOT_ABOVE_BENCHMARK', withBenchmark(1.32)],
  ['BENCHMARK_GAP', 'NOT_ABOVE_BENCHMARK', withBenchmark(1.6)],
  ['SAVINGS', 'NO_PAYMENT_MIX', { mix: null }],
  ['SAVINGS', 'NO_CARD_SALES', { venue: { monthlyCardTurnoverCents: 0 } }],
  ['SAVINGS', 'NO_MARGIN', { venue: { acquirerMarginPct: null, isRoutingEnabled: true } }],
  ['SAVINGS', 'NO_DEBIT_RATES', { venue: { mode: 'GENERAL' }, mix: CREDIT_ONLY_MIX }],
  ['SAVINGS', 'NO_SAVING', { venue: { acquirerMarginPct: 2, isRoutingEnabled: true } }],
  ['SAVINGS', 'NO_SAVING', { venue: { monthlyCardTurnoverCents: 500 } }],
  ['REQUESTS', 'NO_PAYMENT_MIX', { mix: null, statement: null }],
  [
    'REQUESTS',
    'NO_REQUESTS',
    {
      venue: { acquirerMarginPct: 2, isRoutingEnabled: true },
      mix: { pricingPlan: 'IC_PLUS' },
      statement: null,
    },
  ],
])('omits %s with the reason %s for %j', (section, omission, overrides) => {
  expect(writeSection(section, overrides)).toEqual({ text: null, omission });
});

test('states the routing saving alone while the margin is missing', () => {
  expect(writeSection('SAVINGS', { venue: { acquirerMarginPct: null } })).toMatchObject({
    text: 'Routing dual-network debit cards through eftpos, which costs us less, would save an estimated $5,113 a year.',
    omission: 'NO_MARGIN',
  });
});

test('states the cap saving alone when routing is already on', () => {
  expect(writeSection('SAVINGS', { venue: { isRoutingEnabled: true } })).toEqual({
    text: 'We estimate that we pay $5,834 a year more than the current interchange caps plus a margin of 0.60%.',
    summary: 'About $5,834 a year',
  });
});

test('names the card networks when they cost less than eftpos', () => {
  const mix = { rails: [buildRail('EFTPOS', 50, 0.9), buildRail('DEBIT', 50, 0.5)] };

  expect(writeSection('SAVINGS', { mix }).text).toContain('through Visa or Mastercard');
});

test('says when the cap saving rests on an estimated split', () => {
  expect(writeSection('SAVINGS', { mix: { isEstimate: true } }).text).toMatch(
    /^Assuming a typical mix of cards/,
  );
});

test('quotes a benchmark with all its decimals', () => {
  expect(writeSection('BENCHMARK_GAP', withBenchmark(1.125)).text).toContain('1.125% (A quote)');
});
