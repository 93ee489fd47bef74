import { buildItem } from './builders';
import type { SampleVenue } from './sample-venue';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX } from './venues';

/** Has 60-character names and seven-figure amounts, for checking that layouts hold. */
export const EXTREME_VENUE: SampleVenue = {
  details: {
    ...CAFE_DETAILS,
    name: 'The Grand Esplanade Hotel Dining Room and Rooftop Oyster Bar',
    monthlyCardTurnoverCents: 987_654_321,
  },
  paymentMix: CAFE_PAYMENT_MIX,
  routingSettings: { acquirerMarginPct: 0.3 },
  statements: [
    {
      periodStart: '2026-11-01',
      periodEnd: '2026-11-30',
      turnoverCents: 987_654_321,
      totalFeesCents: 23_456_789,
      transactionCount: 123_456,
      rails: [{ kind: 'CREDIT', feesCents: 12_345_678, salesCents: 456_789_012 }],
      benchmark: {
        ratePct: 0.99,
        source: 'Rate card of a national acquirer for large hospitality groups',
      },
    },
  ],
  menus: [
    {
      name: 'Weddings, conferences and private dining banquets for summer',
      items: [
        {
          category: 'Banquet packages for private rooms and the rooftop terrace',
          name: 'Slow-roasted Gippsland lamb shoulder with smoked eggplant jus',
          description: 'Served family style with seasonal vegetables, house pickles and flatbread',
          variants: [
            {
              label: 'Table of ten with matched regional wines',
              sku: 'BANQ-0010',
              priceCents: 249_000,
              weeklyVolume: 1200,
            },
            { label: 'Whole room', sku: 'BANQ-0040', priceCents: 950_000, weeklyVolume: 400 },
          ],
          extras: [
            {
              label: 'Shaved Tasmanian black truffle for the table',
              priceCents: 100_000,
              weeklyVolume: 30,
            },
          ],
        },
        {
          category: 'Drinks',
          name: 'Vintage champagne tower',
          priceCents: 500_000,
          weeklyVolume: 12,
        },
      ].map(buildItem),
    },
  ],
};
