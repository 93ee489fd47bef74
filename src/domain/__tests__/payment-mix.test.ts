import { buildRail } from '@dev/samples/builders';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import {
  calculateCardSharePct,
  calculateMonthlySalesCents,
  calculateTotalSharePct,
  calculateUnassignedSharePct,
  formatDecimalShare,
  hasFixedFee,
  isFixedFeeValid,
  isShareTotalValid,
} from '../payment-mix';

const { rails } = CAFE_PAYMENT_MIX;

test('the total share includes cash', () => {
  expect(calculateTotalSharePct(rails)).toBe(100);
});

test('the card share excludes cash', () => {
  expect(calculateCardSharePct(rails)).toBe(91);
});

test.each([
  [90, 10],
  [99.7, 0.3],
  [112.5, -12.5],
])('a total share of %d leaves %d unassigned', (totalSharePct, expectedSharePct) => {
  expect(calculateUnassignedSharePct(totalSharePct)).toBe(expectedSharePct);
});

test.each([99.9, 100, 100.1, 33.3 + 33.3 + 33.3])('a total share of %d is valid', (sharePct) => {
  expect(isShareTotalValid(sharePct)).toBe(true);
});

test.each([0, 90, 99.89, 100.11])('a total share of %d is invalid', (sharePct) => {
  expect(isShareTotalValid(sharePct)).toBe(false);
});

test.each([
  [18, '18'],
  [13.2, '13.2'],
  [41.8649, '41.86'],
])('formats a share of %d as %s', (sharePct, expectedText) => {
  expect(formatDecimalShare(sharePct)).toBe(expectedText);
});

test('monthly sales scale the card turnover up by the cash share', () => {
  expect(calculateMonthlySalesCents(91_000, rails)).toBe(100_000);
});

test('monthly sales are unknown without a card share', () => {
  expect(calculateMonthlySalesCents(91_000, [buildRail('CASH', 100)])).toBeNull();
});

test('finds a fixed fee on a card rail with sales', () => {
  expect(hasFixedFee([buildRail('DEBIT', 100, 1, { fixedFeeCents: 10 })])).toBe(true);
});

test.each([
  ['cash', buildRail('CASH', 100, 0, { fixedFeeCents: 10 })],
  ['a rail without sales', buildRail('AMEX', 0, 1, { fixedFeeCents: 10 })],
])('ignores a fixed fee on %s', (_, rail) => {
  expect(hasFixedFee([rail])).toBe(false);
});

test('a fixed fee is valid up to half of the average transaction', () => {
  expect(isFixedFeeValid(925, 1850)).toBe(true);
  expect(isFixedFeeValid(926, 1850)).toBe(false);
});
