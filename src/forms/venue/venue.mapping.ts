import { formatDecimalAmount, parseAmountCents } from '@/domain/money';
import type { VenueDetails } from '@/domain/venue';
import { parseValidated } from '../rules';
import type { VenueFormValues } from './venue.schema';

export const AUSTRALIAN_CURRENCY = 'AUD';

export function toVenueFormValues(venue: VenueDetails | null): VenueFormValues {
  return {
    name: venue?.name ?? '',
    mode: venue?.mode ?? 'AU2026',
    currency: venue?.currency ?? AUSTRALIAN_CURRENCY,
    gstInclusive: venue?.gstInclusive ?? true,
    monthlyCardTurnover: venue ? formatDecimalAmount(venue.monthlyCardTurnoverCents) : '',
  };
}

export function toVenueDetails({ monthlyCardTurnover, ...values }: VenueFormValues): VenueDetails {
  return {
    ...values,
    monthlyCardTurnoverCents: parseValidated(parseAmountCents, monthlyCardTurnover),
  };
}
