import { array, boolean, object, string, type InferType, type TestContext } from 'yup';

import { parseCount } from '@/domain/count';
import { parseAmountCents } from '@/domain/money';
import { parseDayFirstDate } from '@/domain/parse-date';
import { CARD_RAIL_KINDS } from '@/domain/payment-mix';
import { dateRule } from '../date-rule';
import { amountRule, createParsedRule } from '../rules';
import { benchmarkSchema } from './benchmark.schema';

/** False when either text is not an amount, or the limit is 0: other rules report those. */
function exceedsAmount(text: string, limitText: string): boolean {
  const limitCents = parseAmountCents(limitText);
  if (!limitCents) return false;
  return (parseAmountCents(text) ?? 0) > limitCents;
}

function isOnOrAfterStart(text: string, { parent }: TestContext): boolean {
  const periodStart = parseDayFirstDate(parent.periodStart);
  const periodEnd = parseDayFirstDate(text);
  return !periodStart || !periodEnd || periodEnd >= periodStart;
}

const uncheckedRailSchema = object({
  kind: string().oneOf(CARD_RAIL_KINDS).required(),
  fees: string().defined(),
  sales: string().defined(),
});

type RailFormValues = InferType<typeof uncheckedRailSchema>;

const railSchema = uncheckedRailSchema.shape({
  fees: amountRule.test(
    'within-sales',
    'These fees are more than their sales.',
    (text, { parent }) => !exceedsAmount(text, parent.sales),
  ),
  sales: amountRule,
});

/** Reports `message` at the field that takes the running sum of `column` above `totalName`. */
function createColumnTest(column: 'fees' | 'sales', totalName: string, message: string) {
  return (rails: RailFormValues[], { parent, path, createError }: TestContext) => {
    const totalCents = parseAmountCents(parent[totalName]) ?? Infinity;
    let sumCents = 0;
    for (const [index, rail] of rails.entries()) {
      sumCents += parseAmountCents(rail[column]) ?? 0;
      if (sumCents > totalCents)
        return createError({ path: `${path}.${index}.${column}`, message });
    }
    return true;
  };
}

const railsSchema = array(railSchema)
  .required()
  .test(createColumnTest('fees', 'totalFees', 'These add up to more than your total fees.'))
  .test(createColumnTest('sales', 'turnover', 'These add up to more than your card turnover.'));

export const statementSchema = object({
  periodStart: dateRule.required('Enter the first day.'),
  periodEnd: dateRule
    .required('Enter the last day.')
    .test('after-start', 'The last day can’t be before the first.', isOnOrAfterStart),
  turnover: createParsedRule(
    parseAmountCents,
    'Enter an amount above 0, such as 50,000.',
    (amountCents) => amountCents > 0,
  ).required('Enter your card sales for the period.'),
  totalFees: amountRule
    .required('Enter the fees you were charged.')
    .test(
      'within-turnover',
      'Fees can’t be more than your card turnover.',
      (text, { parent }) => !exceedsAmount(text, parent.turnover),
    ),
  transactionCount: createParsedRule(
    parseCount,
    'Enter a whole number above 0.',
    (count) => count > 0,
  ).required('Enter the number of card sales.'),
  hasRails: boolean().required(),
  rails: array(uncheckedRailSchema)
    .required()
    .when('hasRails', { is: true, then: () => railsSchema }),
}).concat(benchmarkSchema);

export type StatementFormValues = InferType<typeof statementSchema>;
