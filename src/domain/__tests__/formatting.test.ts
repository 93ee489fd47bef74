import { formatDate, formatShortDate } from '../date';
import { formatDecimalRate, formatPercent, formatSignedPercent, parsePercent } from '../percent';
import { formatList, normalizeSearchText } from '../text';
import { describeTaxBasis } from '../venue';

test.each([
  ['1.375', 1.375],
  ['1,375', 1.375],
  [' 2 % ', 2],
  ['.5', 0.5],
  ['', null],
  ['-1', null],
  ['1.2.3', null],
])('parsePercent(%j) is %s', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});

test.each([
  [1.005, '1.01%'],
  [-0.3, '−0.30%'],
  [-0.001, '0.00%'],
])('formatPercent(%d) is %s', (valuePct, expected) => {
  expect(formatPercent(valuePct)).toBe(expected);
});

test.each([
  [1.1542, '+1.15%'],
  [0.001, '0.00%'],
  [-2, '−2.00%'],
])('formatSignedPercent(%d) is %s', (valuePct, expected) => {
  expect(formatSignedPercent(valuePct)).toBe(expected);
});

test.each([
  [0.6, '0.60'],
  [1.375, '1.375'],
  [1.23456, '1.2346'],
])('formatDecimalRate(%d) is %s', (ratePct, expected) => {
  expect(formatDecimalRate(ratePct)).toBe(expected);
});

test('formats a date day first', () => {
  expect(formatDate('2027-01-08')).toBe('8 Jan 2027');
});

test.each([
  ['2027-01-08', '8 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formatShortDate(%s) in 2027 is %s', (date, expected) => {
  expect(formatShortDate(date, '2027-06-01')).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList(%j) is %j', (parts, expected) => {
  expect(formatList(parts)).toBe(expected);
});

test('removes case and accents from search text', () => {
  expect(normalizeSearchText(' Açaí ')).toBe('acai');
});

test.each([
  ['AU2026', true, 'include GST'],
  ['GENERAL', false, 'exclude tax'],
])('describes the tax basis in %s', (mode, gstInclusive, expected) => {
  expect(describeTaxBasis({ mode, gstInclusive })).toBe(expected);
});
