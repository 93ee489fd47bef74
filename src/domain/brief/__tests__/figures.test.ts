import fc from 'fast-check';

import { formatMoney } from '../../money';
import { hasSameFigures, listFigures } from '../figures';

describe('listFigures', () => {
  test.each([
    ['We paid $2,084.50.', ['$2,084.50']],
    ['A rate of 1.32%, or $0.24 a sale', ['1.32%', '$0.24 a sale']],
    ['0.33 percentage points above', ['0.33 percentage points']],
    ['from 1 Nov 2026 to 30 Nov 2026', ['1 Nov 2026', '30 Nov 2026']],
    ['since Nov 2026, and by March', ['Nov 2026', 'March']],
    ['for May – Jul 2026', ['May', 'Jul 2026']],
    ['by May 14, 2027', ['May 14, 2027']],
    ['CHF\u00a01,200 or 8,90 € or A$5', ['CHF 1,200', '8,90 €', 'A$5']],
    ['a cap of 8c or .16%', ['8c', '.16%']],
    ['$1.2 million a year', ['$1.2 million a year']],
    ['merchant MID4471, phone 0491 570 006', ['MID4471', '0491 570 006']],
    ['a customer for twelve years', ['twelve years']],
    ['a change of -0.2%', ['-0.2%']],
  ])('reads %j', (text, expectedFigures) => {
    expect(listFigures(text)).toEqual(expectedFigures);
  });

  test('lists a repeated figure once', () => {
    expect(listFigures('The benchmark is 0.99%. Please match 0.99%.')).toEqual(['0.99%']);
  });

  test('ignores the numbers of a list', () => {
    expect(listFigures('1. Lower our rate.\n2) Reply.')).toEqual([]);
  });

  test('ignores words that only resemble figures', () => {
    expect(listFigures('May I ask? No one often attends Marching practice.')).toEqual([]);
  });
});

describe('hasSameFigures', () => {
  test.each([
    ['other wording', 'We paid $750.00, or 1.50%.', 'Fees came to $750.00: a rate of 1.50%!'],
    ['a month in full', 'on 1 Nov 2026', 'on 1 November 2026'],
    ['"per" in place of "a"', '$6,267 a year', '$6,267 per year'],
    ['"per cent" in place of the sign', '1.32%', '1.32 per cent'],
    ['another kind of space', 'CHF\u00a0750.00', 'CHF 750.00'],
    ['a capital letter', 'for two years', 'Two years on'],
    ['a numbered list', '• Match 0.99%.', '1. Match 0.99%.'],
  ])('accepts %s', (_, draftText, polishedText) => {
    expect(hasSameFigures(draftText, polishedText)).toBe(true);
  });

  test.each([
    ['a dropped figure', '$750.00, or 1.50%', '$750.00'],
    ['a dropped repetition', 'It is 0.99%. Match 0.99%.', 'It is 0.99%. Match it.'],
    ['an invented figure', 'We pay 1.50%.', 'We pay 1.50%. Reply within 14 days.'],
    ['an invented figure in words', 'We are customers.', 'We are customers of ten years.'],
    ['swapped figures', 'We pay 1.32%, not 0.99%.', 'We pay 0.99%, not 1.32%.'],
    ['a rounded figure', '$2,084.50', '$2,085'],
    ['an added digit', '1.32%', '11.32%'],
    ['another currency', '$750.00', '€750.00'],
    ['another unit', '0.33 percentage points', '0.33%'],
    ['another period', '$6,267 a year', '$6,267 a month'],
    ['another month', '1 Nov 2026', '1 Dec 2026'],
    ['another scale', '$1.2', '$1.2 million'],
    ['a dropped sign', '−0.20%', '0.20%'],
  ])('rejects %s', (_, draftText, polishedText) => {
    expect(hasSameFigures(draftText, polishedText)).toBe(false);
  });

  test('rejects any change to an amount', () => {
    const amountCents = fc.integer({ min: -999_999_999, max: 999_999_999 });
    const twoAmounts = fc.uniqueArray(amountCents, { minLength: 2, maxLength: 2 });
    fc.assert(
      fc.property(twoAmounts, fc.constantFrom('AUD', 'EUR', 'CHF'), (amounts, currency) => {
        const texts = amounts.map((cents) => `We paid ${formatMoney(cents, currency)}.`);
        expect(hasSameFigures(texts[0], texts[1])).toBe(false);
      }),
    );
  });
});
