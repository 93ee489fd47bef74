import { formatDecimalAmount, parsePriceCents } from '@/domain/money';
import { createOneRateMix } from '@/domain/one-rate';
import type { PaymentMix } from '@/domain/payment-mix';
import { formatDecimalRate, parsePercent } from '@/domain/percent';
import { parseValidated } from '../rules';
import type { OneRateFormValues } from './one-rate.schema';

export interface KnownFigures {
  effectiveRatePct: number;
  averageTransactionCents: number;
}

export function toOneRateFormValues({
  effectiveRatePct,
  averageTransactionCents,
}: Partial<KnownFigures>): OneRateFormValues {
  return {
    rate: effectiveRatePct === undefined ? '' : formatDecimalRate(effectiveRatePct),
    cashShare: '',
    averageTransaction:
      averageTransactionCents === undefined ? '' : formatDecimalAmount(averageTransactionCents),
    hasSurcharged: true,
  };
}

export function toOneRateMix(values: OneRateFormValues): PaymentMix {
  return createOneRateMix({
    ratePct: parseValidated(parsePercent, values.rate),
    cashSharePct: parseValidated(parsePercent, values.cashShare),
    averageTransactionCents: parseValidated(parsePriceCents, values.averageTransaction),
    hasSurcharged: values.hasSurcharged,
  });
}
