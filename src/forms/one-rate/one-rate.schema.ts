import { boolean, object, type InferType } from 'yup';

import { parsePercent } from '@/domain/percent';
import { averageTransactionRule } from '../payment-mix/average-transaction.rule';
import { createParsedRule, rateRule } from '../rules';

/** Leaves a card share for the rate to apply to. */
const MAX_CASH_SHARE_PCT = 99;

export const oneRateSchema = object({
  rate: rateRule.required('Enter the rate you pay on cards.'),
  cashShare: createParsedRule(
    parsePercent,
    `Enter a share from 0 to ${MAX_CASH_SHARE_PCT}%.`,
    (sharePct) => sharePct <= MAX_CASH_SHARE_PCT,
  ).required('Enter your cash share, or 0 if you take no cash.'),
  averageTransaction: averageTransactionRule,
  hasSurcharged: boolean().required(),
});

export type OneRateFormValues = InferType<typeof oneRateSchema>;
