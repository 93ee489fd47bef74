import fc from 'fast-check';

import {
  formatDecimalAmount,
  formatMoney,
  formatSignedMoney,
  formatWholeMoney,
  getCurrencySymbol,
  MAX_PRICE_CENTS,
  parseAmountCents,
  parsePriceCents,
} from '../money';

test.each([
  ['0', 0],
  ['4', 400],
  ['4.', 400],
  ['.5', 50],
  ['4.5', 450],
  ['4,50', 450],
  ['4.5000', 450],
  ['4,-', 400],
  [' $4.50 ', 450],
  ['A$ 4.50', 450],
  ['4.50 AUD', 450],
  ['8,90 €', 890],
  ['R$ 18,00', 1800],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1 234,50', 123_450],
  ['1’234.50', 123_450],
  ['9999.99', MAX_PRICE_CENTS],
])('parsePriceCents reads %j as %i', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test.each(['', '$', 'abc', '-1', '4.505', '4.500', '1,70/1,90', '4.5.0', '1e3', '10%', '10000'])(
  'parsePriceCents rejects %j',
  (text) => {
    expect(parsePriceCents(text)).toBeNull();
  },
);

test.each([
  ['50,000', 5_000_000],
  ['1.250.000', 125_000_000],
  ['$1,250,000.75', 125_000_075],
])('parseAmountCents reads %j as %i', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test('parsePriceCents reads back every formatted price', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), (priceCents) => {
      expect(parsePriceCents(formatDecimalAmount(priceCents))).toBe(priceCents);
      expect(parsePriceCents(formatMoney(priceCents, 'EUR'))).toBe(priceCents);
    }),
  );
});

test.each([
  [208_450, 'AUD', '$2,084.50'],
  [-450, 'GBP', '−£4.50'],
  [-0.4, 'AUD', '$0.00'],
  [450, 'CHF', 'CHF\u00a04.50'],
])('formatMoney writes %d %s as %s', (amountCents, currency, expectedText) => {
  expect(formatMoney(amountCents, currency)).toBe(expectedText);
});

test('formatWholeMoney rounds to whole units', () => {
  expect(formatWholeMoney(197_856, 'AUD')).toBe('$1,979');
});

test.each([
  [46_850, '+$468.50'],
  [0, '$0.00'],
  [-50, '−$0.50'],
])('formatSignedMoney writes %i as %s', (amountCents, expectedText) => {
  expect(formatSignedMoney(amountCents, 'AUD')).toBe(expectedText);
});

test.each([
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('getCurrencySymbol of %s is %s', (currency, expectedSymbol) => {
  expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
});
