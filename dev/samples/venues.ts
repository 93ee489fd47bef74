// The venues and their figures are invented.
import type { PaymentMix } from '@/domain/payment-mix';
import type { VenueDetails } from '@/domain/venue';
import { buildItem, buildRail } from './builders';
import { CAFE_MENU_ITEMS } from './cafe-menu';
import { CAFE_STATEMENTS } from './cafe-statements';
import type { SampleVenue } from './sample-venue';

export const CAFE_DETAILS: VenueDetails = {
  name: 'Wattle Street Café',
  mode: 'AU2026',
  currency: 'AUD',
  gstInclusive: true,
  monthlyCardTurnoverCents: 15_780_000,
};

export const CAFE_PAYMENT_MIX: PaymentMix = {
  rails: [
    buildRail('EFTPOS', 18, 0.6),
    buildRail('DEBIT', 42, 1.25),
    buildRail('CREDIT', 27, 1.6),
    buildRail('AMEX', 4, 1.9),
    buildRail('OTHER', 0),
    buildRail('CASH', 9),
  ],
  averageTransactionCents: 1850,
  pricingPlan: 'BLENDED',
  isEstimate: false,
};

export const SAMPLE_CAFE: SampleVenue = {
  details: CAFE_DETAILS,
  paymentMix: CAFE_PAYMENT_MIX,
  menus: [{ name: 'All-day menu', items: CAFE_MENU_ITEMS }],
  statements: CAFE_STATEMENTS,
};

/** Has fixed fees, a margin, a rail that was not surcharged, and menus without volumes. */
export const SAMPLE_WINE_BAR: SampleVenue = {
  details: { ...CAFE_DETAILS, name: 'Harbour Wine Bar', monthlyCardTurnoverCents: 9_400_000 },
  paymentMix: {
    rails: [
      buildRail('EFTPOS', 10, 0.5, { fixedFeeCents: 10, surchargeable: false }),
      buildRail('DEBIT', 36, 1.2, { fixedFeeCents: 10 }),
      buildRail('CREDIT', 42, 1.5, { fixedFeeCents: 10 }),
      buildRail('AMEX', 9, 2.1),
      buildRail('OTHER', 0),
      buildRail('CASH', 3),
    ],
    averageTransactionCents: 6200,
    pricingPlan: 'IC_PLUS',
    isEstimate: false,
  },
  routingSettings: { acquirerMarginPct: 0.65 },
  menus: [
    {
      name: 'Drinks',
      items: [
        {
          category: 'Wine',
          name: 'Clare Valley riesling',
          variants: [
            { label: 'Glass', sku: null, priceCents: 1400, weeklyVolume: 0 },
            { label: 'Bottle', sku: null, priceCents: 6200, weeklyVolume: 0 },
          ],
        },
        { category: 'Wine', name: 'Prosecco', priceCents: 1300 },
        { category: 'Cocktails', name: 'Negroni', priceCents: 2000 },
        { category: 'Cocktails', name: 'Spritz', priceCents: 1800 },
      ].map(buildItem),
    },
    {
      name: 'Bar snacks',
      items: [
        { name: 'Warm olives', priceCents: 900, weeklyVolume: 60 },
        { name: 'Oysters, half dozen', priceCents: 3000, weeklyVolume: 35 },
        { name: 'Cheese plate', priceCents: 2600 },
      ].map(buildItem),
    },
  ],
};

/** Has no payment mix and no menu. */
export const SAMPLE_KITCHEN: SampleVenue = {
  details: {
    name: 'Kōwhai Kitchen',
    mode: 'GENERAL',
    currency: 'NZD',
    gstInclusive: true,
    monthlyCardTurnoverCents: 6_100_000,
  },
};
