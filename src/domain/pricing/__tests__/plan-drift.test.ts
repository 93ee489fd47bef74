import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import {
  carryOverOverrides,
  hasMenuChanged,
  hasPaymentMixChanged,
  preparePriceCopy,
} from '../plan-drift';
import { buildLine } from './builders';

const toast = buildLine(850, 10);
const latte = buildLine(500, 20);
const planLines = [
  { ...toast, newPriceCents: 900, isOverridden: true },
  { ...latte, newPriceCents: 500, isOverridden: true },
];
const raisedToast = { ...toast, priceCents: 900 };

describe('hasMenuChanged', () => {
  const plan = { lines: planLines, appliedAt: null };

  test('ignores a new order', () => {
    expect(hasMenuChanged(plan, [latte, toast])).toBe(false);
  });

  test('expects the new prices once the plan is applied', () => {
    expect(hasMenuChanged({ ...plan, appliedAt: '2027-01-08' }, [raisedToast, latte])).toBe(false);
  });

  test.each([
    ['a price', [raisedToast, latte]],
    ['a volume', [{ ...toast, weeklyVolume: 11 }, latte]],
    ['a name', [{ ...toast, itemName: 'Rye' }, latte]],
    ['a removed line', [latte]],
    ['a substituted line', [buildLine(850, 10), latte]],
  ])('notices %s', (_, menuLines) => {
    expect(hasMenuChanged(plan, menuLines)).toBe(true);
  });
});

test.each([
  ['nothing', {}, false],
  ['the average sale', { averageTransactionCents: 1 }, true],
  ['a rail', { rails: [] }, true],
  ['a margin that the plan did not use', { acquirerMarginPct: 1 }, false],
  ['a margin that the plan used', { acquirerMarginPct: 1, includeCaps: true }, true],
])('hasPaymentMixChanged when %s differs', (_, fields, expected) => {
  const inputs = { ...CAFE_PAYMENT_MIX, includeCaps: false, ...fields };

  expect(
    hasPaymentMixChanged(inputs, { paymentMix: CAFE_PAYMENT_MIX, acquirerMarginPct: null }),
  ).toBe(expected);
});

describe('carryOverOverrides', () => {
  test('keeps a typed price while the old price stands', () => {
    expect(carryOverOverrides(planLines, [toast]).get(toast.targetId)).toBe(900);
  });

  test('drops a typed price once the old price has changed', () => {
    expect(carryOverOverrides(planLines, [{ ...toast, priceCents: 1000 }]).size).toBe(0);
  });

  test('holds a held line at its current price', () => {
    expect(carryOverOverrides(planLines, [{ ...latte, priceCents: 550 }]).get(latte.targetId)).toBe(
      550,
    );
  });
});

describe('preparePriceCopy', () => {
  test('updates only the prices that the plan changes', () => {
    expect(preparePriceCopy(planLines, [toast, latte], 'APPLY')).toEqual({
      updatedLines: [raisedToast],
      conflictingLines: [],
    });
  });

  test('restores the old prices on undo', () => {
    expect(preparePriceCopy(planLines, [raisedToast, latte], 'UNDO').updatedLines).toEqual([toast]);
  });

  test('finds a line by name after an import gave it a new id', () => {
    const { updatedLines } = preparePriceCopy(
      planLines,
      [{ ...toast, targetId: 'new' }, latte],
      'APPLY',
    );

    expect(updatedLines).toEqual([{ ...raisedToast, targetId: 'new' }]);
  });

  test('reports a held line whose price has changed', () => {
    const menuLines = [toast, { ...latte, priceCents: 550 }];

    expect(preparePriceCopy(planLines, menuLines, 'APPLY').conflictingLines).toEqual([
      planLines[1],
    ]);
  });

  test('reports a raised line that was deleted', () => {
    expect(preparePriceCopy(planLines, [latte], 'APPLY').conflictingLines).toEqual([planLines[0]]);
  });

  test('ignores a held line that was deleted', () => {
    expect(preparePriceCopy(planLines, [toast], 'APPLY').conflictingLines).toEqual([]);
  });
});
