import { listRequests } from '../requests';
import { buildPosition } from './build-position';

const writeRequests = (overrides) => listRequests(buildPosition(overrides)).join('\n');
const CREDIT_FEES = [{ kind: 'CREDIT', feesCents: 200_000, salesCents: null }];

test.each([
  ['a benchmark', 'none is entered', { statement: { benchmark: null } }, /benchmark/],
  [
    'a benchmark',
    'it is higher than the rate',
    { statement: { benchmark: { ratePct: 1.6, source: 'A quote' } } },
    /benchmark/,
  ],
  ['the caps', 'the rates are within them', { venue: { acquirerMarginPct: 2 } }, /caps/],
  ['the caps', 'they do not apply to the venue', { venue: { mode: 'GENERAL' } }, /caps/],
  ['routing', 'it is already on', { venue: { isRoutingEnabled: true } }, /routing/],
  ['a quote', 'the plan is interchange-plus', { mix: { pricingPlan: 'IC_PLUS' } }, /Quote/],
  ['a quote', 'the plan is unknown', { mix: null }, /Quote/],
  ['other fees', 'there are none', { statement: { totalFeesCents: 197_857 } }, /other fees/],
  ['other fees', 'no fee has a card type', { mix: null, statement: { rails: [] } }, /other fees/],
  [
    'other fees',
    'a card type’s fees are missing',
    { statement: { rails: CREDIT_FEES } },
    /other fees/,
  ],
])('does not mention %s when %s', (_topic, _condition, overrides, pattern) => {
  expect(writeRequests(overrides)).not.toMatch(pattern);
});

test('asks why the caps did not reach an interchange-plus plan', () => {
  expect(writeRequests({ mix: { pricingPlan: 'IC_PLUS' } })).toContain(
    'Explain why our interchange-plus rates do not reflect the lower caps',
  );
});

test('only asks whether the caps were passed on while the margin is missing', () => {
  expect(writeRequests({ venue: { acquirerMarginPct: null } })).toContain('Confirm whether');
});

test('trusts the statement’s card types over those of an estimated split', () => {
  const overrides = { mix: { isEstimate: true }, statement: { rails: CREDIT_FEES } };

  expect(writeRequests(overrides)).toContain('Explain the $84.50 of other fees');
});
