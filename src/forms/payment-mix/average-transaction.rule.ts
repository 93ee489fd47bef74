import { formatNumber } from '@/domain/count';
import { MAX_PRICE_CENTS, parsePriceCents } from '@/domain/money';
import { createParsedRule } from '../rules';

export const averageTransactionRule = createParsedRule(
  parsePriceCents,
  `Enter an amount above 0 and under ${formatNumber(Math.ceil(MAX_PRICE_CENTS / 100))}.`,
  (amountCents) => amountCents > 0,
).required('Enter your average sale.');
