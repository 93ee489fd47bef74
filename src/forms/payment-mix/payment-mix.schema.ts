import { array, boolean, object, string, type InferType, type TestContext } from 'yup';

import { parsePriceCents } from '@/domain/money';
import { CARD_RAIL_KINDS, isFixedFeeValid, PRICING_PLANS } from '@/domain/payment-mix';
import { parsePercent } from '@/domain/percent';
import { createParsedRule, rateRule, shareRule } from '../rules';
import { averageTransactionRule } from './average-transaction.rule';

/** A rail with sales needs a rate or a fixed fee: with both blank it would silently cost 0. */
function isCostEntered(rate: string, { parent: rail }: TestContext): boolean {
  return rate !== '' || rail.fixedFee !== '' || !parsePercent(rail.share);
}

function isFixedFeeInRange(fixedFee: string, { from: ancestors }: TestContext): boolean {
  const averageTransactionCents = parsePriceCents(ancestors?.at(-1)?.value.averageTransaction);
  if (!averageTransactionCents) return true;
  return isFixedFeeValid(parsePriceCents(fixedFee) ?? 0, averageTransactionCents);
}

const cardRailSchema = object({
  kind: string().oneOf(CARD_RAIL_KINDS).required(),
  share: shareRule,
  rate: rateRule.test('entered', 'Enter a rate.', isCostEntered),
  fixedFee: createParsedRule(parsePriceCents, 'Enter a fee, such as 0.10.').test(
    'range',
    'Over half your average sale.',
    isFixedFeeInRange,
  ),
  surchargeable: boolean().required(),
});

export const paymentMixSchema = object({
  /** One entry for each of `CARD_RAIL_KINDS`, in that order. */
  cardRails: array(cardRailSchema).required(),
  cashShare: shareRule,
  isEstimate: boolean().required(),
  averageTransaction: averageTransactionRule,
  pricingPlan: string().oneOf(PRICING_PLANS).required(),
  acquirerMargin: rateRule,
});

export type PaymentMixFormValues = InferType<typeof paymentMixSchema>;
export type CardRailFormValues = InferType<typeof cardRailSchema>;
