import type { ReviewRow, ReviewRowValues } from '@/domain/capture/price-review';
import { formatDecimalAmount, parsePriceCents } from '@/domain/money';
import { parseValidated } from '../rules';
import type { ReviewRowFormValues } from './review-row.schema';

export function toReviewRowFormValues(row: ReviewRow | null): ReviewRowFormValues {
  const priceCents = row?.priceCents ?? null;
  return {
    name: row?.name ?? '',
    price: priceCents === null ? '' : formatDecimalAmount(priceCents),
  };
}

export function toReviewRowValues({ name, price }: ReviewRowFormValues): ReviewRowValues {
  return { name, priceCents: parseValidated(parsePriceCents, price) };
}
