import fc from 'fast-check';
import { buildRail } from '@dev/samples/builders';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX } from '@dev/samples/venues';
import { DEFAULT_CAP_RATES } from '../cap';
import { calculateSavings } from '../savings';

const TODAY = '2027-01-08';

/** $10,000 a month on cards and no cash, so yearly sales are $120,000. */
const CARD_ONLY_RAILS = [
  buildRail('EFTPOS', 20, 0.5),
  buildRail('DEBIT', 50, 1.2),
  buildRail('CREDIT', 30, 1.5),
];

/** At the default average sale of $20, the 8c cap is 0.40%, which is above 0.16%. */
function estimate({
  rails = CARD_ONLY_RAILS,
  averageTransactionCents = 2000,
  capRates = DEFAULT_CAP_RATES,
  today = TODAY,
  ...venueFields
} = {}) {
  const venue = {
    ...CAFE_DETAILS,
    monthlyCardTurnoverCents: 1_000_000,
    acquirerMarginPct: 0.4,
    dualNetworkSharePct: 90,
    isRoutingEnabled: false,
    hasOptedIntoCaps: false,
    paymentMix: { ...CAFE_PAYMENT_MIX, rails, averageTransactionCents },
    ...venueFields,
  };
  return calculateSavings(venue, capRates, today);
}

const listRailValues = (savings, field) => savings.rails.map((rail) => rail[field]);

describe('a venue without cash sales', () => {
  test('models each rate as the lower of itself and the cap plus the margin', () => {
    // eftpos: min(0.50, 0.40 + 0.40); debit: min(1.20, 0.40 + 0.40); credit: min(1.50, 0.30 + 0.40)
    expect(listRailValues(estimate(), 'modelledRatePct')).toEqual([0.5, 0.8, 0.7]);
  });

  test('saves the fall in each rate on that rail’s sales', () => {
    // debit: $60,000 × (1.20% − 0.80%) = $240; credit: $36,000 × (1.50% − 0.70%) = $288
    expect(listRailValues(estimate(), 'yearlyCapSavingCents')).toEqual([0, 24_000, 28_800]);
  });

  test('routes the dual-network share of debit at modelled rates', () => {
    // $60,000 × 90% = $54,000; $54,000 × (0.80% − 0.50%) = $162
    expect(estimate().routing).toMatchObject({
      yearlyCents: 16_200,
      yearlyMovedSalesCents: 5_400_000,
      fromRail: { kind: 'DEBIT' },
      toRail: { kind: 'EFTPOS' },
    });
  });

  test('totals the two savings', () => {
    // $240 + $288 + $162 = $690
    expect(estimate().totalYearlyCents).toBe(69_000);
  });

  test('routes at the entered rates without a margin', () => {
    // $54,000 × (1.20% − 0.50%) = $378
    expect(estimate({ acquirerMarginPct: null }).totalYearlyCents).toBe(37_800);
  });

  test('uses the percentage form of a cap when it is the higher', () => {
    // 8c of $80 is 0.10%, below 0.16%; debit: $60,000 × (1.20% − 0.56%) = $384
    expect(estimate({ averageTransactionCents: 8000 }).rails[1].yearlyCapSavingCents).toBe(38_400);
  });

  test('routes from eftpos when its fixed fee makes it the dearer', () => {
    // eftpos: 0.50% + 20c ÷ $20 = 1.50%; $24,000 × 90% × (1.50% − 0.80%) = $151.20
    const rails = [
      buildRail('EFTPOS', 20, 0.5, { fixedFeeCents: 20 }),
      ...CARD_ONLY_RAILS.slice(1),
    ];

    expect(estimate({ rails }).routing).toMatchObject({
      yearlyCents: 15_120,
      fromRail: { kind: 'EFTPOS' },
    });
  });

  test('routes to a rail that has a rate but no sales', () => {
    // $120,000 × 90% × (0.80% − 0.50%) = $324
    const rails = [buildRail('EFTPOS', 0, 0.5), buildRail('DEBIT', 100, 1.2)];

    expect(estimate({ rails }).routing.yearlyCents).toBe(32_400);
  });
});

describe('a venue with cash sales', () => {
  test('scales card turnover up to all sales before applying the shares', () => {
    // All sales: $10,000 ÷ 80% × 12 = $150,000, so debit is $60,000 and credit is $45,000.
    // Caps: $60,000 × 0.40% + $45,000 × 0.80% = $600. Routing: $60,000 × 90% × 0.30% = $162.
    const rails = [
      buildRail('EFTPOS', 10, 0.5),
      buildRail('DEBIT', 40, 1.2),
      buildRail('CREDIT', 30, 1.5),
      buildRail('CASH', 20),
    ];

    expect(estimate({ rails })).toMatchObject({
      caps: { yearlyCents: 60_000 },
      routing: { yearlyCents: 16_200 },
    });
  });

  test('estimates the sample café at a margin of 0.30%', () => {
    // All sales: $157,800 ÷ 91% × 12 = $2,080,879.12. Debit's limit: 8 ÷ 1850 + 0.30% = 0.732432%.
    // Debit: $873,969.23 × (1.25% − 0.732432%) = $4,523.38. Credit: $561,837.36 × 1.00% = $5,618.37.
    // Routing: $873,969.23 × 90% × (0.732432% − 0.60%) = $1,041.68.
    const savings = estimate({
      ...CAFE_DETAILS,
      paymentMix: CAFE_PAYMENT_MIX,
      acquirerMarginPct: 0.3,
    });

    expect(savings).toMatchObject({
      caps: { yearlyCents: 452_338 + 561_837 },
      routing: { yearlyCents: 104_168 },
    });
  });
});

test('never counts a dollar twice: the total is the fall in the yearly bill after both changes', () => {
  const createRate = (max) => fc.integer({ min: 1, max }).map((hundredths) => hundredths / 100);
  const inputs = fc.record({
    eftposPct: createRate(300),
    debitPct: createRate(300),
    creditPct: createRate(300),
    marginPct: createRate(150),
    dualNetworkSharePct: fc.integer({ min: 0, max: 100 }),
  });

  fc.assert(
    fc.property(inputs, ({ eftposPct, debitPct, creditPct, marginPct, dualNetworkSharePct }) => {
      // Yearly sales are $24,000 on eftpos, $60,000 on debit and $36,000 on credit.
      const billBeforeCents = 24_000 * eftposPct + 60_000 * debitPct + 36_000 * creditPct;
      const cappedEftposPct = Math.min(eftposPct, 0.4 + marginPct);
      const cappedDebitPct = Math.min(debitPct, 0.4 + marginPct);
      const dualShare = dualNetworkSharePct / 100;
      const billAfterCents =
        84_000 * dualShare * Math.min(cappedEftposPct, cappedDebitPct) +
        (24_000 * cappedEftposPct + 60_000 * cappedDebitPct) * (1 - dualShare) +
        36_000 * Math.min(creditPct, 0.3 + marginPct);

      const { totalYearlyCents } = estimate({
        rails: [
          buildRail('EFTPOS', 20, eftposPct),
          buildRail('DEBIT', 50, debitPct),
          buildRail('CREDIT', 30, creditPct),
        ],
        acquirerMarginPct: marginPct,
        dualNetworkSharePct,
      });

      expect(totalYearlyCents).toBe(Math.round(billBeforeCents - billAfterCents));
    }),
  );
});

describe('reasons', () => {
  test.each([
    ['NO_PAYMENT_MIX', { paymentMix: null }],
    ['NO_CARD_SALES', { monthlyCardTurnoverCents: 0 }],
    ['NO_CARD_SALES', { rails: [buildRail('CASH', 100)] }],
  ])('estimates nothing for %s', (reason, inputs) => {
    const saving = { yearlyCents: null, reason };

    expect(estimate(inputs)).toEqual({
      caps: saving,
      routing: saving,
      totalYearlyCents: null,
      rails: [],
    });
  });

  test.each([
    ['NO_MARGIN', null, { acquirerMarginPct: null }],
    ['CAPS_NOT_COUNTED', 0, { mode: 'GENERAL' }],
    ['NO_CAP_IN_EFFECT', 0, { capRates: [] }],
    ['NO_CAP_IN_EFFECT', 0, { today: '2026-09-30' }],
    ['NO_CAP_IN_EFFECT', 0, { rails: [buildRail('DEBIT', 0, 1), buildRail('AMEX', 100, 2)] }],
    ['RATES_WITHIN_CAPS', 0, { acquirerMarginPct: 1.2 }],
  ])('explains the cap saving with %s', (reason, yearlyCents, inputs) => {
    expect(estimate(inputs).caps).toEqual({ reason, yearlyCents });
  });

  test.each([
    ['ALREADY_ENABLED', 0, { isRoutingEnabled: true }],
    ['NO_DEBIT_RATES', null, { rails: [buildRail('DEBIT', 100, 1)] }],
    ['NO_DEBIT_RATES', null, { rails: [buildRail('EFTPOS', 50, 0), buildRail('DEBIT', 50, 1)] }],
    ['EQUAL_COSTS', 0, { acquirerMarginPct: 0.1 }],
    ['NO_SALES_TO_MOVE', 0, { dualNetworkSharePct: 0 }],
    ['NO_SALES_TO_MOVE', 0, { rails: [buildRail('EFTPOS', 100, 0.5), buildRail('DEBIT', 0, 1)] }],
  ])('explains the routing saving with %s', (reason, yearlyCents, inputs) => {
    expect(estimate(inputs).routing).toEqual({ reason, yearlyCents });
  });

  test('has no total when neither saving can be estimated', () => {
    const savings = estimate({ rails: [buildRail('CREDIT', 100, 1.5)], acquirerMarginPct: null });

    expect(savings.totalYearlyCents).toBeNull();
  });

  test('treats a margin of 0 as known', () => {
    // $24,000 × 0.10% + $60,000 × 0.80% + $36,000 × 1.20% = $936
    expect(estimate({ acquirerMarginPct: 0 }).caps.yearlyCents).toBe(93_600);
  });

  test('counts the caps for a General venue that opted in', () => {
    expect(estimate({ mode: 'GENERAL', hasOptedIntoCaps: true }).caps.yearlyCents).toBe(52_800);
  });

  test('routes at the entered rates for a General venue that did not opt in', () => {
    expect(estimate({ mode: 'GENERAL' }).routing.yearlyCents).toBe(37_800);
  });
});
