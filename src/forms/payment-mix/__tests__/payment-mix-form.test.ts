import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import {
  mergeStoredChanges,
  toPaymentMixFormValues,
  toPaymentSettings,
} from '../payment-mix.mapping';
import { paymentMixSchema } from '../payment-mix.schema';

const toValues = (paymentMix) => toPaymentMixFormValues({ paymentMix, acquirerMarginPct: null });
const STORED_VALUES = toValues(CAFE_PAYMENT_MIX);

function editFirstRail(fields) {
  const [firstRail, ...otherRails] = STORED_VALUES.cardRails;
  return { ...STORED_VALUES, cardRails: [{ ...firstRail, ...fields }, ...otherRails] };
}

describe('validation', () => {
  test.each([
    [{ share: '101' }, 'Enter a share from 0 to 100%.'],
    [{ rate: '10.01' }, 'Enter a rate from 0 to 10%.'],
    [{ rate: '', fixedFee: '' }, 'Enter a rate.'],
    [{ fixedFee: '-1' }, 'Enter a fee, such as 0.10.'],
    [{ fixedFee: '10' }, 'Over half your average sale.'],
  ])('rejects a rail with %j', (fields, expectedMessage) => {
    expect(() => paymentMixSchema.validateSync(editFirstRail(fields))).toThrow(expectedMessage);
  });

  test.each([
    { share: '', rate: '', fixedFee: '' },
    { rate: '', fixedFee: '0.25' },
    { rate: '0,6' },
  ])('accepts a rail with %j', (fields) => {
    expect(paymentMixSchema.isValidSync(editFirstRail(fields))).toBe(true);
  });

  test.each(['', '0', '10000', 'abc'])('rejects an average sale of "%s"', (averageTransaction) => {
    expect(paymentMixSchema.isValidSync({ ...STORED_VALUES, averageTransaction })).toBe(false);
  });
});

describe('mapping', () => {
  test('keeps the full precision of an unedited share and rate', () => {
    const rail = buildRail('EFTPOS', 100 / 3, 1.3209759);
    const storedMix = { ...CAFE_PAYMENT_MIX, rails: [rail] };

    expect(toPaymentSettings(toValues(storedMix), storedMix).paymentMix.rails[0]).toEqual(rail);
  });

  test('maps a blank margin to null, not 0', () => {
    expect(toPaymentSettings(STORED_VALUES, CAFE_PAYMENT_MIX).acquirerMarginPct).toBeNull();
  });
});

describe('merging a stored change', () => {
  test('keeps an edit to another field', () => {
    const edited = editFirstRail({ share: '20' });
    const current = { ...editFirstRail({ rate: '0.70' }), acquirerMargin: '0.50' };

    expect(mergeStoredChanges(edited, STORED_VALUES, current)).toEqual({
      ...editFirstRail({ share: '20', rate: '0.70' }),
      acquirerMargin: '0.50',
    });
  });

  test('replaces an edit to the same field', () => {
    const edited = editFirstRail({ rate: '0.65' });
    const current = editFirstRail({ rate: '0.70' });

    expect(mergeStoredChanges(edited, STORED_VALUES, current)).toEqual(current);
  });
});
