import type { PaymentMix } from './payment-mix';

export const VENUE_MODES = ['AU2026', 'GENERAL'] as const;
export type VenueMode = (typeof VENUE_MODES)[number];

export const VENUE_MODE_LABELS: Record<VenueMode, string> = {
  AU2026: 'Australia 2026',
  GENERAL: 'General',
};

export interface VenueDetails {
  name: string;
  mode: VenueMode;
  currency: string;
  /** Only labels prices: the uplift is the same on either basis. */
  gstInclusive: boolean;
  monthlyCardTurnoverCents: number;
}

export interface RoutingSettings {
  /** Everything that the provider charges on top of interchange; null when unknown. */
  acquirerMarginPct: number | null;
  dualNetworkSharePct: number;
  isRoutingEnabled: boolean;
  /** Whether a `GENERAL` venue counts the Australian caps. An `AU2026` venue always does. */
  hasOptedIntoCaps: boolean;
}

export interface Venue extends VenueDetails, RoutingSettings {
  id: string;
  paymentMix: PaymentMix | null;
}

export function getTaxName(mode: VenueMode): string {
  return mode === 'AU2026' ? 'GST' : 'tax';
}

/** `include GST` or `exclude tax`, to follow the word "prices". */
export function describeTaxBasis(venue: Pick<VenueDetails, 'mode' | 'gstInclusive'>): string {
  return `${venue.gstInclusive ? 'include' : 'exclude'} ${getTaxName(venue.mode)}`;
}
