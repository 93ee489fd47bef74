import fc from 'fast-check';
import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import {
  calculateTransactionSensitivity,
  compareCapCut,
  compareScenarios,
} from '../scenario-comparison';

/** Costs 1.1% of sales: 0.2 on eftpos and 0.9 on credit. */
function createMix({ eftpos = {}, credit = {}, averageTransactionCents = 2000 } = {}) {
  return {
    rails: [buildRail('EFTPOS', 40, 0.5, eftpos), buildRail('CREDIT', 60, 1.5, credit)],
    averageTransactionCents,
  };
}

const ABSORBED = { surchargeable: false };

function findCustomerPrice(mix, kind) {
  return compareScenarios(mix).customerPrices.find((price) => price.kind === kind);
}

describe('net take', () => {
  test('is the whole sale in both scenarios when every rail was surcharged', () => {
    const { scenarios } = compareScenarios(createMix());

    expect(scenarios.NO_SURCHARGE.netTake.perReferenceSalesCents).toBeCloseTo(10_000, 4);
    expect(scenarios.SURCHARGE.netTake.perReferenceSalesCents).toBe(10_000);
  });

  test('falls by the blended cost when nothing changes', () => {
    expect(compareScenarios(createMix()).unchangedNetTake).toEqual({
      perReferenceSalesCents: expect.closeTo(9890, 6),
      perTransactionCents: expect.closeTo(1978, 6),
    });
  });

  test('was reduced by the absorbed cost before', () => {
    const { beforeNetTake } = compareScenarios(createMix({ eftpos: ABSORBED }));

    expect(beforeNetTake.perReferenceSalesCents).toBeCloseTo(9980, 6);
  });

  test('recovers the absorbed cost when the surcharge is kept', () => {
    const { scenarios } = compareScenarios(createMix({ eftpos: ABSORBED }));

    expect(scenarios.SURCHARGE.netTake.perReferenceSalesCents).toBeCloseTo(9999.96, 6);
  });

  test('without a surcharge equals the net take before, for any rates and flags', () => {
    const railFields = fc.record({
      ratePct: fc.double({ min: 0, max: 10, noNaN: true }),
      fixedFeeCents: fc.nat(50),
      surchargeable: fc.boolean(),
    });
    fc.assert(
      fc.property(railFields, railFields, (eftpos, credit) => {
        const { scenarios, beforeNetTake } = compareScenarios(createMix({ eftpos, credit }));

        expect(scenarios.NO_SURCHARGE.netTake.perReferenceSalesCents).toBeCloseTo(
          beforeNetTake.perReferenceSalesCents,
          4,
        );
      }),
    );
  });
});

describe('customer prices', () => {
  test('list cash, then each card rail with sales', () => {
    const kinds = compareScenarios(CAFE_PAYMENT_MIX).customerPrices.map((price) => price.kind);

    expect(kinds).toEqual(['CASH', 'EFTPOS', 'DEBIT', 'CREDIT', 'AMEX']);
  });

  test('are equal for every rail without a surcharge', () => {
    const { customerPrices } = compareScenarios(createMix());

    expect(customerPrices.map((price) => Math.round(price.scenarioCents.NO_SURCHARGE))).toEqual([
      2022, 2022, 2022,
    ]);
  });

  test('include the rate and the fixed fee in a surcharge', () => {
    const price = findCustomerPrice(createMix({ credit: { fixedFeeCents: 10 } }), 'CREDIT');

    expect(price.beforeCents).toBeCloseTo(2040, 6);
    expect(price.scenarioCents.SURCHARGE).toBeCloseTo(2040, 6);
  });

  test('include only the uplift for a rail that is not surchargeable', () => {
    const price = findCustomerPrice(createMix({ eftpos: ABSORBED }), 'EFTPOS');

    expect(price.scenarioCents.SURCHARGE).toBeCloseTo(2004, 6);
  });
});

describe('rail costs', () => {
  test('are sorted from the highest and omit rails without a cost', () => {
    expect(compareScenarios(CAFE_PAYMENT_MIX).railCosts).toEqual([
      { kind: 'DEBIT', costCents: expect.closeTo(52.5, 6) },
      { kind: 'CREDIT', costCents: expect.closeTo(43.2, 6) },
      { kind: 'EFTPOS', costCents: expect.closeTo(10.8, 6) },
      { kind: 'AMEX', costCents: expect.closeTo(7.6, 6) },
    ]);
  });

  test('count as absorbed only on a rail that has a cost', () => {
    const mix = createMix({ eftpos: { ...ABSORBED, ratePct: 0 }, credit: ABSORBED });

    expect(compareScenarios(mix).absorbedRailKinds).toEqual(['CREDIT']);
  });

  test('were not recovered when no rail is surchargeable', () => {
    const mix = createMix({ eftpos: ABSORBED, credit: ABSORBED });

    expect(compareScenarios(mix).hasRecoveredCost).toBe(false);
  });
});

describe('transaction sensitivity', () => {
  const listAmounts = (points) => points.map((point) => point.averageTransactionCents);

  test('inserts the mix’s own average transaction in order', () => {
    const points = calculateTransactionSensitivity(CAFE_PAYMENT_MIX);

    expect(listAmounts(points)).toEqual([500, 1000, 1850, 2000, 4000, 8000]);
    expect(listAmounts(points.filter((point) => point.isCurrent))).toEqual([1850]);
  });

  test('does not repeat an average transaction that is already a point', () => {
    expect(calculateTransactionSensitivity(createMix())).toHaveLength(5);
  });

  test('weighs a fixed fee more on a small transaction', () => {
    const points = calculateTransactionSensitivity(createMix({ credit: { fixedFeeCents: 10 } }));

    expect(points[0].blendedCostPct).toBeCloseTo(2.3, 9);
    expect(points.at(-1).blendedCostPct).toBeCloseTo(1.175, 9);
  });

  test('has no uplift where the cost exceeds the transaction', () => {
    const mix = createMix({ credit: { fixedFeeCents: 1000 } });

    expect(calculateTransactionSensitivity(mix)[0].upliftPct).toBeNull();
  });
});

describe('cap cut', () => {
  const CAPS = [{ rail: 'CREDIT', capPct: 0.3, capFixedCents: null }];

  test('lowers the cost and the uplift to the cap plus the margin', () => {
    expect(compareCapCut(createMix(), CAPS, 0.7)).toEqual({
      entered: { costPct: expect.closeTo(1.1, 6), upliftPct: expect.closeTo(1.1122, 4) },
      capped: { costPct: expect.closeTo(0.8, 6), upliftPct: expect.closeTo(0.8065, 4) },
      hasSaving: true,
    });
  });

  test('saves nothing when the rates are below the cap plus the margin', () => {
    expect(compareCapCut(createMix(), CAPS, 1.3).hasSaving).toBe(false);
  });
});
